import type { SettingsValues } from '@pinfold/features/settings';
import { COLORS_BY_SCHEME, ThemeContext } from '@pinfold/ui';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';

interface AppearanceProviderProps {
  appearance: SettingsValues['appearance'];
  children: ReactNode;
}

export function AppearanceProvider({
  appearance,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const backgroundColor = COLORS_BY_SCHEME[colorScheme].background;

  return (
    <ThemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
