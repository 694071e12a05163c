import { findCategoryColor, type CategoryStyle } from '@pinfold/domain';
import {
  createThemedStyles,
  getCategoryIcon,
  Pin,
  PIN_WIDTHS,
  radii,
  spacing,
  useScreenLayout,
} from '@pinfold/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { MapBackdrop } from './MapBackdrop';

export const PREVIEW_HEIGHTS = { expanded: 128, collapsed: 64 };

const SCROLL_RANGE = [0, PREVIEW_HEIGHTS.expanded - PREVIEW_HEIGHTS.collapsed];
const HEIGHT_RANGE = [PREVIEW_HEIGHTS.expanded, PREVIEW_HEIGHTS.collapsed];
const PIN_SCALE_RANGE = [1, PIN_WIDTHS.regular / PIN_WIDTHS.preview];

interface PinPreviewProps {
  category: CategoryStyle;
  scrollOffset: SharedValue<number>;
}

/** Overlays the top of the form, and shrinks as the form scrolls beneath it. */
export function PinPreview({ category, scrollOffset }: PinPreviewProps): ReactElement {
  const styles = useStyles();
  const { gutter } = useScreenLayout();
  const iconLabel = getCategoryIcon(category.iconKey).label;
  const colorName = findCategoryColor(category.colorHex)?.name ?? category.colorHex;

  const frameSize = useAnimatedStyle(() => ({
    height: interpolate(scrollOffset.get(), SCROLL_RANGE, HEIGHT_RANGE, 'clamp'),
  }));
  const pinSize = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(scrollOffset.get(), SCROLL_RANGE, PIN_SCALE_RANGE, 'clamp') }],
  }));

  return (
    <View style={[styles.overlay, { paddingHorizontal: gutter }]}>
      <Animated.View
        accessible
        role="img"
        aria-label={`Pin preview: ${iconLabel}, ${colorName}`}
        style={[styles.frame, frameSize]}
      >
        <MapBackdrop />
        <Animated.View style={pinSize}>
          <Pin category={category} width={PIN_WIDTHS.preview} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
}));
