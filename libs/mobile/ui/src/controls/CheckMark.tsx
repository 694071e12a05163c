import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../theme';
import { Icon } from '../typography';

/** Shows the state of the row around it, which carries the checkbox or radio role. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon glyph={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
