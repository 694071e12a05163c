import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../theme';
import { Icon, Text } from '../typography';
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
  return (
    <Touchable aria-label="Back" onPress={onPress} style={styles.backButton}>
      <Icon glyph={ChevronLeft} size={24} color="primary" />
      <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Back
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Equal sides center the title; a wider side displaces it instead of overlapping it.
  side: { minWidth: '25%', flexDirection: 'row', alignItems: 'center' },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flex: 1, paddingHorizontal: spacing.sm, textAlign: 'center' },
  // The margin offsets the chevron's own padding, which aligns it with the content below.
  backButton: { flexDirection: 'row', alignItems: 'center', marginLeft: -6 },
});
