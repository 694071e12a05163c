import {
  createThemedStyles,
  IconButton,
  MAX_BAR_FONT_SCALE,
  spacing,
  Text,
  useScreenLayout,
} from '@pinfold/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../navigation/routes';

interface DetailBarProps {
  locationId: string;
  /** Given once the header has scrolled away; the bar is then opaque. */
  title?: string;
}

export function DetailBar({ locationId, title }: DetailBarProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { gutter, topInset } = useScreenLayout();
  const padding = { paddingTop: topInset + spacing.xs, paddingHorizontal: gutter };

  return (
    <View style={[styles.bar, padding, title !== undefined && styles.opaqueBar]}>
      <IconButton label="Back" glyph={ChevronLeft} variant="floating" onPress={navigation.goBack} />
      {title !== undefined && (
        <Text
          variant="barTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <IconButton
        label="Edit"
        glyph={Pencil}
        variant="floating"
        onPress={() => navigation.navigate('LocationEditor', { locationId })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaqueBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  title: { flexShrink: 1 },
}));
