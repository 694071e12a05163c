import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../controls';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../theme';
import { Text } from '../typography';
import { useScreenLayout } from './useScreenLayout';

interface TopBarProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TopBar({ title, leading, trailing }: TopBarProps): ReactElement {
  const { gutter } = useScreenLayout();

  return (
    <View style={[styles.bar, { paddingHorizontal: gutter }]}>
      <View style={styles.side}>{leading}</View>
      {title ? (
        <Text
          role="heading"
          variant="barTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  return <TextButton label="Back" glyph={ChevronLeft} onPress={onPress} />;
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  trailingSide: { justifyContent: 'flex-end' },
  title: { maxWidth: '44%' },
});
