import { startOfDay } from 'date-fns/startOfDay';
import type { Category, Location } from '../model';
import { sortByNewest } from './sortLocations';

/** Has an entry for every live category, and under null for Uncategorised. */
export type LocationsByCategory = ReadonlyMap<string | null, readonly Location[]>;

export interface DayGroup {
  /** Midnight in the device's time zone. */
  day: Date;
  locations: Location[];
}

export function groupByCategory(
  locations: readonly Location[],
  liveCategories: readonly Category[],
): LocationsByCategory {
  const uncategorizedLocations: Location[] = [];
  const groups = new Map<string | null, Location[]>(liveCategories.map(({ id }) => [id, []]));
  groups.set(null, uncategorizedLocations);
  for (const location of locations) {
    (groups.get(location.categoryId) ?? uncategorizedLocations).push(location);
  }
  return groups;
}

/** Groups by the local day of `createdAt`, newest first. */
export function groupByDay(locations: readonly Location[]): DayGroup[] {
  const groups: DayGroup[] = [];
  let dayLocations: Location[] = [];
  let dayStart: string | undefined;
  for (const location of sortByNewest(locations)) {
    if (dayStart === undefined || location.createdAt < dayStart) {
      const day = startOfDay(location.createdAt);
      dayStart = day.toISOString();
      dayLocations = [];
      groups.push({ day, locations: dayLocations });
    }
    dayLocations.push(location);
  }
  return groups;
}
