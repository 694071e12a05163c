import { formatInteger, type Category } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { deleteCategory, useLocations } from '@pinfold/features/catalog';
import { CategoryTile, ConfirmationSheet, sizes, type SheetVisibility } from '@pinfold/ui';
import { useMemo, type ReactElement } from 'react';
import { useUndoableWrite } from '../hooks/useWrite';

interface DeleteCategorySheetProps extends SheetVisibility {
  category: Category;
  onDeleted?: () => void;
}

function describeDeletion(locationCount: number): string {
  if (locationCount === 0) {
    return 'It holds no places.';
  }
  return locationCount === 1
    ? 'Its 1 place is kept and moves to Uncategorised.'
    : `Its ${formatInteger(locationCount)} places are kept and move to Uncategorised.`;
}

/** Confirms the deletion, performs it and offers Undo. */
export function DeleteCategorySheet({
  category,
  onDeleted,
  ...visibility
}: DeleteCategorySheetProps): ReactElement {
  const { catalog } = useFeatures();
  const runUndoableWrite = useUndoableWrite();
  const locations = useLocations();
  const locationCount = useMemo(
    () => locations.filter(({ categoryId }) => categoryId === category.id).length,
    [locations, category.id],
  );

  function confirmDeletion(): void {
    if (runUndoableWrite('Category deleted', () => deleteCategory(catalog, category.id))) {
      onDeleted?.();
    }
  }

  return (
    <ConfirmationSheet
      illustration={<CategoryTile category={category} size={sizes.sheetTile} />}
      title={`Delete “${category.name}”?`}
      description={describeDeletion(locationCount)}
      confirmLabel="Delete category"
      onConfirm={confirmDeletion}
      {...visibility}
    />
  );
}
