import type { Category } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { useCategories } from '@pinfold/features/catalog';
import {
  IconButton,
  Screen,
  TextButton,
  TopBar,
  useCollapsedTitle,
  useSheetState,
} from '@pinfold/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useBackButton } from '../hooks/useBackButton';
import { useAppNavigation } from '../navigation/routes';
import { useHiddenTabBar } from '../navigation/TabBar';
import { CategoryList } from './CategoryList';
import { DeleteCategorySheet } from './DeleteCategorySheet';
import { ReorderList } from './ReorderList';

export function CategoriesScreen(): ReactElement {
  const [isReordering, setIsReordering] = useState(false);
  const endReordering = useCallback(() => setIsReordering(false), []);
  useHiddenTabBar(isReordering);
  useBackButton(isReordering, endReordering);

  if (isReordering) {
    return (
      <Screen>
        <TopBar trailing={<TextButton label="Done" onPress={endReordering} />} />
        <ReorderList />
      </Screen>
    );
  }
  return <CategoryOverview onReorder={() => setIsReordering(true)} />;
}

function CategoryOverview({ onReorder }: { onReorder: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { catalog } = useFeatures();
  const categories = useCategories();
  const { collapsedTitle, handleScroll } = useCollapsedTitle('Categories');
  const {
    subject: categoryToDelete,
    open: openDeleteSheet,
    visibility,
  } = useSheetState<Category | undefined>();

  function openNewCategory(): void {
    navigation.navigate('CategoryEditor', { newCategoryId: catalog.createId() });
  }

  const requestDeletion = useCallback(
    (categoryId: string) => openDeleteSheet(catalog.store.getState().categories.get(categoryId)),
    [catalog, openDeleteSheet],
  );

  return (
    <Screen>
      <TopBar
        title={collapsedTitle}
        trailing={
          <>
            {categories.length > 1 && <TextButton label="Reorder" onPress={onReorder} />}
            <IconButton label="New category" glyph={Plus} onPress={openNewCategory} />
          </>
        }
      />
      <CategoryList onCreate={openNewCategory} onDelete={requestDeletion} onScroll={handleScroll} />
      {categoryToDelete && <DeleteCategorySheet category={categoryToDelete} {...visibility} />}
    </Screen>
  );
}
