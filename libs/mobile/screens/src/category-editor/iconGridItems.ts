import { searchIcons } from '@pinfold/domain';
import { CATEGORY_ICON_GROUPS, CATEGORY_ICONS, type CategoryIcon } from '@pinfold/ui';
import { splitIntoRows } from './splitIntoRows';

/** A group's title, or one row of icons. */
export type IconGridItem = string | CategoryIcon[];

/** Every group while `query` is blank; otherwise the matches, without titles. */
export function buildIconGridItems(query: string, columnCount: number): IconGridItem[] {
  if (query.trim() === '') {
    return CATEGORY_ICON_GROUPS.flatMap(({ title, icons }) => [
      title,
      ...splitIntoRows(icons, columnCount),
    ]);
  }
  return splitIntoRows(searchIcons(CATEGORY_ICONS, query), columnCount);
}

export function getItemType(item: IconGridItem): string {
  return typeof item === 'string' ? 'title' : 'row';
}
