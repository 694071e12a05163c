import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { TextButton, type Action } from '../controls';
import { createThemedStyles, durations, radii, shadows, sizes, spacing } from '../theme';
import { Text } from '../typography';
import { useAnnouncement } from './useAnnouncement';

interface SnackbarProps {
  message: string;
  action?: Action;
  onDismiss: () => void;
}

export function Snackbar({ message, action, onDismiss }: SnackbarProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeInDown.duration(durations.medium)} style={styles.snackbar}>
      <Text role="alert" variant="caption" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton label={action.label} color="inversePrimary" onPress={handleActionPress} />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.snackbar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
}));
