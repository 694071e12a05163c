import { compareStrings } from '../lists';
import { UNCATEGORIZED, type Location } from '../model';
import type { MapCatalog } from './mapCatalog';

/** More would be too thin to read, and each is a native view. */
const MAX_SEGMENT_COUNT = 4;

/** `start` and `end` are fractions of a turn. */
export interface RingSegment {
  colorHex: string;
  start: number;
  end: number;
}

/** Divides a ring among the most frequent category colors of `locations`, largest share first. */
export function getRingSegments(
  locations: readonly Location[],
  categoriesById: MapCatalog['categoriesById'],
): RingSegment[] {
  const countByColor: Record<string, number> = {};
  locations.forEach(({ categoryId }) => {
    const { colorHex } = categoriesById.get(categoryId) ?? UNCATEGORIZED;
    countByColor[colorHex] = (countByColor[colorHex] ?? 0) + 1;
  });
  const shares = Object.entries(countByColor)
    .map(([colorHex, count]) => ({ colorHex, count }))
    .sort(
      (first, second) =>
        second.count - first.count || compareStrings(first.colorHex, second.colorHex),
    )
    .slice(0, MAX_SEGMENT_COUNT);
  const totalCount = shares.reduce((sum, { count }) => sum + count, 0);

  let precedingCount = 0;
  return shares.map(({ colorHex, count }) => {
    const start = precedingCount / totalCount;
    precedingCount += count;
    return { colorHex, start, end: precedingCount / totalCount };
  });
}
