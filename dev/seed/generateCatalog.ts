import {
  CATEGORY_COLORS,
  normalizeCoordinates,
  toTimestamp,
  type Category,
  type Location,
} from '@pinfold/domain';
import { buildCategory, buildLocation } from '../../test/builders/records';
import { createRandom, type Random } from './random';
import { CHICAGO, ICON_KEY_BY_CATEGORY_NAME, NOTES, WORLD_CITIES } from './vocabulary';

const NEWEST_TIME_MS = Date.UTC(2025, 5, 1);
const TIME_SPAN_MS = 3 * 365 * 24 * 3600 * 1000;
const CITY_RADIUS_DEGREES = 0.07;

function generateLocation(random: Random, categories: Category[]): Location {
  const { getFraction, getInteger, pickItem, createId } = random;
  const city = getFraction() < 0.5 ? CHICAGO : pickItem(WORLD_CITIES);
  const createdAt = toTimestamp(NEWEST_TIME_MS - getInteger(TIME_SPAN_MS));
  // The difference of two fractions is densest around 0, the city's center.
  const getOffset = (): number => (getFraction() - getFraction()) * CITY_RADIUS_DEGREES;
  // Earlier categories are fuller: the first gets a tenth of the locations.
  const likelyCategories = categories.slice(0, 1 + getInteger(categories.length));
  const sampleValue = (probability: number, value: string): string | null =>
    getFraction() < probability ? value : null;

  return buildLocation({
    id: createId(),
    name: `${pickItem(city.nameWords)} ${pickItem(city.nameWords)} ${pickItem(city.kinds)}`,
    ...normalizeCoordinates({
      latitude: city.latitude + getOffset(),
      longitude: city.longitude + getOffset(),
    }),
    address: sampleValue(0.85, `${1 + getInteger(2400)} ${pickItem(city.streets)}, ${city.name}`),
    categoryId: sampleValue(0.92, pickItem(likelyCategories).id),
    homepage: sampleValue(0.3, `https://place-${getInteger(100_000)}.example`),
    phone: sampleValue(0.25, `+1 312 555 0${100 + getInteger(100)}`),
    infoText: sampleValue(0.5, `${pickItem(NOTES)} ${pickItem(NOTES)}`),
    isFavorite: getFraction() < 0.15,
    createdAt,
    updatedAt: createdAt,
  });
}

/** Equal arguments give an equal catalog, and a larger `locationCount` extends a smaller one. */
export function generateCatalog(
  locationCount: number,
  seed = 1,
): { categories: Category[]; locations: Location[] } {
  const random = createRandom(seed);
  const categories = Object.entries(ICON_KEY_BY_CATEGORY_NAME).map(([name, iconKey], sortOrder) =>
    buildCategory({
      id: random.createId(),
      name,
      sortOrder,
      iconKey,
      colorHex: random.pickItem(CATEGORY_COLORS).colorHex,
    }),
  );
  const locations = Array.from({ length: locationCount }, () =>
    generateLocation(random, categories),
  );
  return { categories, locations };
}
