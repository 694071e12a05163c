import type { DisplayCategory } from '../model';
import { foldSearchText } from '../search';

export const MAX_RECENT_CATEGORY_COUNT = 5;

export interface CategoriesByRecency {
  /** Most recent first. */
  recentCategories: DisplayCategory[];
  otherCategories: DisplayCategory[];
}

export function addRecentCategoryId(recentIds: readonly string[], categoryId: string): string[] {
  return [...new Set([categoryId, ...recentIds])].slice(0, MAX_RECENT_CATEGORY_COUNT);
}

/** Ignores the ids in `recentIds` that name none of `categories`. */
export function partitionByRecency(
  categories: readonly DisplayCategory[],
  recentIds: readonly string[],
): CategoriesByRecency {
  const recentCategories = recentIds.flatMap(
    (recentId) => categories.find(({ id }) => id === recentId) ?? [],
  );
  const otherCategories = categories.filter((category) => !recentCategories.includes(category));
  return { recentCategories, otherCategories };
}

/** Returns the categories whose name contains `query`, the earliest occurrence first. */
export function searchCategories(
  categories: readonly DisplayCategory[],
  query: string,
): DisplayCategory[] {
  const foldedQuery = foldSearchText(query).trim();
  return categories
    .map((category) => ({ category, offset: foldSearchText(category.name).indexOf(foldedQuery) }))
    .filter(({ offset }) => offset >= 0)
    .sort((first, second) => first.offset - second.offset)
    .map(({ category }) => category);
}
