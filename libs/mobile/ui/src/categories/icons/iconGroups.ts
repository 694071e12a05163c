import type { CategoryIcon } from './CategoryIcon';
import { ANIMAL_ICONS } from './groups/animals';
import { DRINK_ICONS } from './groups/drinks';
import { ENTERTAINMENT_ICONS } from './groups/entertainment';
import { EVERYDAY_ICONS } from './groups/everyday';
import { FOOD_ICONS } from './groups/food';
import { HEALTH_ICONS } from './groups/health';
import { OUTDOOR_ICONS } from './groups/outdoors';
import { SHOPPING_ICONS } from './groups/shopping';
import { SIGHT_ICONS } from './groups/sights';
import { SPORT_ICONS } from './groups/sports';
import { SYMBOL_ICONS } from './groups/symbols';
import { TRANSPORT_ICONS } from './groups/transport';
import { TRAVEL_ICONS } from './groups/travel';

export interface CategoryIconGroup {
  title: string;
  icons: readonly CategoryIcon[];
}

export const CATEGORY_ICON_GROUPS: readonly CategoryIconGroup[] = [
  { title: 'Outdoors', icons: OUTDOOR_ICONS },
  { title: 'Food', icons: FOOD_ICONS },
  { title: 'Drinks', icons: DRINK_ICONS },
  { title: 'Sights & culture', icons: SIGHT_ICONS },
  { title: 'Going out', icons: ENTERTAINMENT_ICONS },
  { title: 'Sport', icons: SPORT_ICONS },
  { title: 'Travel & stays', icons: TRAVEL_ICONS },
  { title: 'Transport', icons: TRANSPORT_ICONS },
  { title: 'Shopping', icons: SHOPPING_ICONS },
  { title: 'Health & care', icons: HEALTH_ICONS },
  { title: 'Everyday', icons: EVERYDAY_ICONS },
  { title: 'Animals', icons: ANIMAL_ICONS },
  { title: 'Symbols', icons: SYMBOL_ICONS },
];

export const CATEGORY_ICONS = CATEGORY_ICON_GROUPS.flatMap(({ icons }) => icons);
