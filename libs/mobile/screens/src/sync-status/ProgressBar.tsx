import { createThemedStyles, radii } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
  indicator: { height: 4, backgroundColor: colors.primary },
}));
