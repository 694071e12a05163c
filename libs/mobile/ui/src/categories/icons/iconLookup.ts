import { getLeastUsedColorHex, suggestIcon, type CategoryStyle } from '@pinfold/domain';
import type { CategoryIcon } from './CategoryIcon';
import { DEFAULT_ICON } from './groups/symbols';
import { CATEGORY_ICONS } from './iconGroups';

const ICONS_BY_KEY = new Map(CATEGORY_ICONS.map((icon) => [icon.key, icon]));

/** An unknown key, as from a later release, gives the default pin. */
export function getCategoryIcon(iconKey: string): CategoryIcon {
  return ICONS_BY_KEY.get(iconKey) ?? DEFAULT_ICON;
}

export function suggestIconKey(categoryName: string): string {
  return (suggestIcon(CATEGORY_ICONS, categoryName) ?? DEFAULT_ICON).key;
}

/** The initial style of a new category: an icon that suits `name`, in the least-used color. */
export function suggestCategoryStyle(
  name: string,
  existingCategories: readonly CategoryStyle[],
): CategoryStyle {
  return { iconKey: suggestIconKey(name), colorHex: getLeastUsedColorHex(existingCategories) };
}
