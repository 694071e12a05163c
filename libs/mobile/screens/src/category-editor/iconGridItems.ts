import { searchIcons } from '@pinfold/domain';
import { CATEGORY_ICON_GROUPS, CATEGORY_ICONS, type CategoryIcon } from '@pinfold/ui';
import { splitIntoRows } from './splitIntoRows';

/** A group's title, or one row of icons. */
export type IconGridItem = string | CategoryIcon[];

const SEARCHABLE_GROUPS = CATEGORY_ICON_GROUPS.map(({ title, icons }) => ({
  label: title,
  keywords: [],
  icons,
}));

/** The icons that match `query`, then the rest of each group whose title does. */
function findIcons(query: string): CategoryIcon[] {
  const groupIcons = searchIcons(SEARCHABLE_GROUPS, query).flatMap(({ icons }) => icons);
  return [...new Set([...searchIcons(CATEGORY_ICONS, query), ...groupIcons])];
}

/** Every group while `query` is blank; otherwise the matches, without titles. */
export function buildIconGridItems(query: string, columnCount: number): IconGridItem[] {
  if (query.trim() === '') {
    return CATEGORY_ICON_GROUPS.flatMap(({ title, icons }) => [
      title,
      ...splitIntoRows(icons, columnCount),
    ]);
  }
  return splitIntoRows(findIcons(query), columnCount);
}

export function getItemType(item: IconGridItem): string {
  return typeof item === 'string' ? 'title' : 'row';
}
