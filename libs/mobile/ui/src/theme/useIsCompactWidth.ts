import { useWindowDimensions } from 'react-native';

const MIN_TEXT_WIDTH = 190;

/**
 * True when the window's width divided by the font scale is below `minWidth`. By default, that is
 * when a long word no longer fits between a tile and a control.
 */
export function useIsCompactWidth(minWidth = MIN_TEXT_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
