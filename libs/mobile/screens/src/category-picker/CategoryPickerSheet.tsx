import type { SheetVisibility } from '@pinfold/ui';
import type { FC } from 'react';

export const CategoryPickerSheet: FC<
  SheetVisibility & {
    title: string;
    selectedCategoryId?: string | null;
    onSelect: (categoryId: string | null) => void;
  }
> = () => null;
