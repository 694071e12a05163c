import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useInitialKeyboardInset } from './useInitialKeyboardInset';

interface KeyboardPaddingProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/**
 * Keeps `children` above the keyboard, also on Android, where edge-to-edge defeats `adjustResize`.
 * It measures itself against its parent, so it must be a direct child of `Screen`.
 */
export function KeyboardPadding({
  isEnabled = true,
  children,
}: KeyboardPaddingProps): ReactElement {
  const marginBottom = useInitialKeyboardInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isEnabled}
      style={[styles.container, { marginBottom }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
