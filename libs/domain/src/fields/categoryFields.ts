import { z } from 'zod';
import { UNCATEGORIZED, type CategoryFields } from '../model';
import { cleanSingleLineText } from '../text';
import { MAX_LENGTHS } from './maxLengths';
import { createTextSchema } from './textSchema';

export type CategoryFormValues = Pick<CategoryFields, 'name' | 'iconKey' | 'colorHex'>;

/** The form in which category names are compared. The server uses the same one. */
function foldCategoryName(name: string): string {
  return name.trim().normalize('NFKC').toLowerCase();
}

export function isSameCategoryName(first: string, second: string): boolean {
  return foldCategoryName(first) === foldCategoryName(second);
}

export const categoryNameSchema = createTextSchema(cleanSingleLineText, MAX_LENGTHS.categoryName)
  .min(1, 'Give the category a name')
  .refine(
    (name) => !isSameCategoryName(name, UNCATEGORIZED.name),
    `“${UNCATEGORIZED.name}” is kept for places without a category`,
  );

export const iconKeySchema = z.string().min(1).max(MAX_LENGTHS.iconKey);
export const colorHexSchema = z.string().regex(/^#[\da-f]{6}$/i);

/** `otherNames` are the names of all live categories except the one being edited. */
export function createCategoryFormSchema(
  otherNames: readonly string[],
): z.ZodType<CategoryFormValues, CategoryFormValues> {
  return z.object({
    name: categoryNameSchema.refine(
      (name) => !otherNames.some((otherName) => isSameCategoryName(name, otherName)),
      'You already have a category with this name',
    ),
    iconKey: iconKeySchema,
    colorHex: colorHexSchema,
  });
}
