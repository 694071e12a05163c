import { isSameCategoryName, type CategoryFormValues, type DisplayCategory } from '@pinfold/domain';
import { useCategories, useDisplayCategory } from '@pinfold/features/catalog';
import { useSetting } from '@pinfold/features/settings';
import { suggestCategoryStyle } from '@pinfold/ui';
import { useState, type ComponentProps } from 'react';
import type { CategoryField } from '../category-picker/CategoryField';

/** `sharedName` is the category with the name in the link, whether or not it exists yet. */
type Choice = 'none' | 'sharedName' | { categoryId: string | null };

interface ImportCategoryState {
  /** Without an `id`, Save creates it. */
  category: DisplayCategory | CategoryFormValues;
  fieldProps: ComponentProps<typeof CategoryField>;
}

/** Preselects the category named `sharedName`, or else the default one and offers to create it. */
export function useImportCategory(sharedName: string | null): ImportCategoryState {
  const categories = useCategories();
  const defaultCategoryId = useSetting('defaultCategoryId');
  const [choice, setChoice] = useState<Choice>('none');
  const match = categories.find(({ name }) => isSameCategoryName(name, sharedName ?? ''));
  const category = useDisplayCategory(
    typeof choice === 'object' ? choice.categoryId : (match?.id ?? defaultCategoryId),
  );
  const fieldProps = {
    categoryId: category.id,
    onChange: (categoryId: string | null): void => setChoice({ categoryId }),
  };

  if (sharedName === null || match !== undefined) {
    return { category, fieldProps };
  }
  const isSelected = choice === 'sharedName';
  return {
    category: isSelected
      ? { name: sharedName, ...suggestCategoryStyle(sharedName, categories) }
      : category,
    fieldProps: {
      ...fieldProps,
      proposal: { name: sharedName, isSelected, onSelect: () => setChoice('sharedName') },
    },
  };
}
