import { getDistanceMeters, type Coordinates } from '../geometry';
import type { Location } from '../model';

export const LOCATION_SORT_ORDERS = ['name', 'date', 'distance'] as const;
export type LocationSortOrder = (typeof LOCATION_SORT_ORDERS)[number];

// On Hermes, `localeCompare` builds a collator for every call.
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Orders by code unit, for ids and timestamps. */
export function compareStrings(first: string, second: string): number {
  if (first < second) {
    return -1;
  }
  return first === second ? 0 : 1;
}

export function sortByName(locations: readonly Location[]): Location[] {
  const { compare } = NAME_COLLATOR;
  return [...locations].sort((first, second) => compare(first.name, second.name));
}

export function listFavorites(locations: readonly Location[]): Location[] {
  return sortByName(locations.filter(({ isFavorite }) => isFavorite));
}

export function sortByNewest(locations: readonly Location[]): Location[] {
  return [...locations].sort((first, second) => compareStrings(second.createdAt, first.createdAt));
}

export function sortByDistance(locations: readonly Location[], origin: Coordinates): Location[] {
  return locations
    .map((location) => ({ location, distanceMeters: getDistanceMeters(origin, location) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ location }) => location);
}
