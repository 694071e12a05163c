import { toTimestamp, type Category, type Location } from '@pinfold/domain';
import { buildCategory, buildLocation } from '../../test/builders/records';
import type { CoverName } from './coverArt';
import { DEMO_GROUPS } from './demoData';
import { createRandom } from './random';

const DEMO_SEED = 60;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export interface SeedCatalog {
  categories?: Category[];
  locations?: Location[];
  coverNameByLocationId?: Record<string, CoverName>;
}

export function buildDemoCatalog(nowMs: number): Required<SeedCatalog> {
  const { createId } = createRandom(DEMO_SEED);
  const catalog: Required<SeedCatalog> = {
    categories: [],
    locations: [],
    coverNameByLocationId: {},
  };

  DEMO_GROUPS.forEach((group, groupIndex) => {
    const category =
      group.category && buildCategory({ ...group.category, id: createId(), sortOrder: groupIndex });
    if (category) {
      catalog.categories.push(category);
    }

    group.locations.forEach(([name, street, latitude, longitude, details = {}], index) => {
      const { cover, ...fields } = details;
      const id = createId();
      // Each day gets up to four locations, from different categories.
      const ageInDays = 2 * index + Math.floor(groupIndex / 4);
      const createdAt = toTimestamp(nowMs - ageInDays * DAY_MS - (groupIndex + 1) * MINUTE_MS);
      catalog.locations.push(
        buildLocation({
          id,
          name,
          address: `${street}, Chicago`,
          latitude,
          longitude,
          categoryId: category?.id ?? null,
          createdAt,
          updatedAt: createdAt,
          ...fields,
        }),
      );
      if (cover) {
        catalog.coverNameByLocationId[id] = cover;
      }
    });
  });

  return catalog;
}
