import { useFeatures } from '@pinfold/features/app';
import { useDefaultCategory } from '@pinfold/features/catalog';
import { IconTile, ListRow, useSheetState } from '@pinfold/ui';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { CategoryPickerSheet } from '../category-picker/CategoryPickerSheet';
import { useWrite } from '../hooks/useWrite';

export function DefaultCategoryRow(): ReactElement {
  const { settings } = useFeatures();
  const runWrite = useWrite();
  const category = useDefaultCategory();
  const sheet = useSheetState();

  return (
    <>
      <ListRow
        title="Default category"
        subtitle={category.name}
        leading={<IconTile glyph={LayoutGrid} />}
        onPress={sheet.open}
      />
      <CategoryPickerSheet
        title="Default category"
        selectedCategoryId={category.id}
        onSelect={(defaultCategoryId) =>
          runWrite(() => settings.updateValues({ defaultCategoryId }))
        }
        {...sheet.visibility}
      />
    </>
  );
}
