import type { Location } from '@pinfold/domain';

export interface LocationSection {
  /** Shown as a heading above the section. */
  day?: Date;
  locations: readonly Location[];
}

/** A day heading or a row. Items are not wrapped, so a long list costs no allocation per row. */
export type ListItem = Date | Location;

export function flattenSections(sections: readonly LocationSection[]): ListItem[] {
  return sections.flatMap<ListItem>(({ day, locations }) =>
    day ? [day, ...locations] : locations,
  );
}

export function isLocationItem(item: ListItem | undefined): item is Location {
  return item !== undefined && !(item instanceof Date);
}

export function getItemKey(item: ListItem): string {
  return isLocationItem(item) ? item.id : item.toISOString();
}

export function getItemType(item: ListItem): string {
  return isLocationItem(item) ? 'location' : 'day';
}
