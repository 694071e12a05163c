import { useFeatures } from '@pinfold/features/app';
import { reorderCategories, useCategories } from '@pinfold/features/catalog';
import { createThemedStyles, LargeTitle, radii, spacing, useScreenLayout } from '@pinfold/ui';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWrite } from '../hooks/useWrite';
import { moveItem } from './dragGeometry';
import { ReorderRow } from './ReorderRow';
import { useLocationCounts } from './useLocationCounts';
import { useRowDrag } from './useRowDrag';

const DEFAULT_ROW_HEIGHT = 65;

/** Each drop is stored at once. Uncategorised is always last, so it is not listed. */
export function ReorderList(): ReactElement {
  const styles = useStyles();
  const { gutter } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();
  const { catalog } = useFeatures();
  const runWrite = useWrite();
  const categories = useCategories();
  const countLocations = useLocationCounts();
  const [rowHeight, setRowHeight] = useState(DEFAULT_ROW_HEIGHT);
  const storedIds = useMemo(() => categories.map(({ id }) => id), [categories]);
  const rowCount = categories.length;

  const moveCategory = useCallback(
    (categoryId: string, toIndex: number) => {
      if (runWrite(() => reorderCategories(catalog, moveItem(storedIds, categoryId, toIndex)))) {
        AccessibilityInfo.announceForAccessibility(
          `Position ${toIndex + 1} of ${storedIds.length}`,
        );
      }
    },
    [catalog, runWrite, storedIds],
  );

  const { dropTarget, draggedRowTop, handlers, scrollViewProps } = useRowDrag(
    rowCount,
    rowHeight,
    moveCategory,
  );
  const displayedIds = dropTarget
    ? moveItem(storedIds, dropTarget.rowId, dropTarget.index)
    : storedIds;

  return (
    <>
      <View style={{ paddingHorizontal: gutter, paddingBottom: spacing.xs }}>
        <LargeTitle title="Reorder" subtitle="Drag a category by its handle" />
      </View>
      <ScrollView
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: bottom + spacing.xl }}
        {...scrollViewProps}
      >
        <View style={[styles.card, { height: rowCount * rowHeight + 1 }]}>
          {categories.map((category) => (
            <ReorderRow
              key={category.id}
              category={category}
              locationCount={countLocations(category.id)}
              index={displayedIds.indexOf(category.id)}
              rowCount={rowCount}
              rowHeight={rowHeight}
              draggedTop={category.id === dropTarget?.rowId ? draggedRowTop : undefined}
              dragHandlers={handlers}
              onMove={moveCategory}
              onHeightChange={setRowHeight}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceMuted,
  },
}));
