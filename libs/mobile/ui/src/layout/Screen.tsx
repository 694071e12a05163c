import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { useScreenLayout } from './useScreenLayout';

/** The root of a screen: its background, below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { topInset } = useScreenLayout();

  return <View style={[styles.screen, { paddingTop: topInset }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
