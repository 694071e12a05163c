import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme';

/** The root of a screen: its background, below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return <View style={[styles.screen, { paddingTop: Math.max(top, spacing.sm) }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
