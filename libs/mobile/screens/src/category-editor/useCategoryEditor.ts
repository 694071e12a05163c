import { zodResolver } from '@hookform/resolvers/zod';
import {
  createCategoryFormSchema,
  getChangedFieldNames,
  pickFields,
  type Category,
  type CategoryFormValues,
} from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { createCategory, updateCategories, useCategories } from '@pinfold/features/catalog';
import { tryWrite } from '@pinfold/features/storage';
import { suggestCategoryStyle } from '@pinfold/ui';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { StackParamList } from '../navigation/routes';

const FORM_FIELD_NAMES = ['name', 'iconKey', 'colorHex'] as const;

interface CategoryEditor {
  form: UseFormReturn<CategoryFormValues>;
  isNew: boolean;
  /** Undefined for a new category, and once sync has deleted the edited one. */
  storedCategory: Category | undefined;
  /** Returns whether `values` were stored. */
  saveValues: (values: CategoryFormValues) => boolean;
}

export function useCategoryEditor(params: StackParamList['CategoryEditor']): CategoryEditor {
  const { catalog } = useFeatures();
  const categories = useCategories();
  const isNew = 'newCategoryId' in params;
  const storedCategory = isNew ? undefined : categories.find(({ id }) => id === params.categoryId);
  const otherNames = categories
    .filter((category) => category !== storedCategory)
    .map(({ name }) => name);

  const [initialValues] = useState<CategoryFormValues>(() => {
    if (storedCategory) {
      return pickFields(storedCategory, FORM_FIELD_NAMES);
    }
    const name = isNew ? (params.name ?? '') : '';
    return { name, ...suggestCategoryStyle(name, categories) };
  });

  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createCategoryFormSchema(otherNames)),
    mode: 'onChange',
  });

  function writeValues(values: CategoryFormValues): void {
    if (storedCategory) {
      const changedNames = getChangedFieldNames(initialValues, values, FORM_FIELD_NAMES);
      updateCategories(catalog, [storedCategory.id], pickFields(values, changedNames));
    } else {
      // A deletion wins over any later edit, so a deleted category returns under a new id.
      createCategory(catalog, values, isNew ? params.newCategoryId : catalog.createId());
    }
  }

  return {
    form,
    isNew,
    storedCategory,
    saveValues: (values) => tryWrite(() => writeValues(values)),
  };
}
