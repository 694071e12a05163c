import { Sheet, type SheetVisibility } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { CategoryOptions } from './CategoryOptions';
import { useCategorySelection } from './useCategorySelection';

interface CategoryPickerSheetProps extends SheetVisibility {
  title: string;
  /** Null is Uncategorised; undefined checks no row. */
  selectedCategoryId?: string | null;
  /** Runs after the sheet has closed. */
  onSelect: (categoryId: string | null) => void;
}

export function CategoryPickerSheet({
  selectedCategoryId,
  onSelect,
  ...sheetProps
}: CategoryPickerSheetProps): ReactElement {
  const { selectCategory, selectNewCategory } = useCategorySelection(onSelect);

  return (
    <Sheet {...sheetProps}>
      {(closeSheet) => (
        <CategoryOptions
          selectedCategoryId={selectedCategoryId}
          onSelect={(categoryId) => closeSheet(() => selectCategory(categoryId))}
          onCreate={(name) => closeSheet(() => selectNewCategory(name))}
        />
      )}
    </Sheet>
  );
}
