import { spacing, useScreenLayout } from '@pinfold/ui';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const WIDE_MIN_WIDTH = 520;
// Below this width, six cells reach 44 pt only with the smaller gap.
const REGULAR_MIN_WIDTH = 324;

interface GridLayout {
  columnCount: number;
  gap: number;
  cellSize: number;
}

/** The columns that the color palette and the icon grid share. */
export function useGridLayout(): GridLayout {
  const width = useSafeAreaFrame().width - 2 * useScreenLayout().gutter;
  const columnCount = width >= WIDE_MIN_WIDTH ? 9 : 6;
  const gap = width >= REGULAR_MIN_WIDTH ? spacing.md : spacing.xs;

  return { columnCount, gap, cellSize: (width + gap) / columnCount - gap };
}
