import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

interface ScreenLayout {
  isTablet: boolean;
  isCompactHeight: boolean;
  /** The horizontal padding that keeps content at a readable width and inside the safe area. */
  gutter: number;
  /** The status bar's height, or a small margin where there is none. */
  topInset: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useSafeAreaFrame();
  const { top, left, right } = useSafeAreaInsets();

  return {
    isTablet: width >= sizes.tabletMinWidth,
    isCompactHeight: height <= sizes.compactMaxHeight,
    gutter: Math.max(spacing.lg + Math.max(left, right), (width - sizes.readableWidth) / 2),
    topInset: Math.max(top, spacing.sm),
  };
}
