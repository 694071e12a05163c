import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { KeyboardPadding } from './KeyboardPadding';
import { useScreenLayout } from './useScreenLayout';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content: readable in width, and clear of the keyboard and the home bar. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const { gutter } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();
  const padding = { paddingHorizontal: gutter, paddingBottom: bottom + spacing.xl };

  return (
    // iOS uses keyboard insets instead, which also scroll the focused field into view.
    <KeyboardPadding isEnabled={Platform.OS === 'android'}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding, contentContainerStyle]}
        {...props}
      />
    </KeyboardPadding>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
