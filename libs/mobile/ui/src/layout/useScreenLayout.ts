import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

interface ScreenLayout {
  isTablet: boolean;
  /** The horizontal padding that keeps content at a readable width and inside the safe area. */
  gutter: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();

  return {
    isTablet: width >= sizes.tabletMinWidth,
    gutter: Math.max(spacing.lg + Math.max(left, right), (width - sizes.readableWidth) / 2),
  };
}
