import type { CategoryStyle } from '../model';

export interface CategoryColor {
  name: string;
  colorHex: string;
}

/** Each has a contrast ratio of at least 3:1 with a white glyph. */
export const CATEGORY_COLORS: readonly CategoryColor[] = [
  { name: 'Red', colorHex: '#D93A3A' },
  { name: 'Coral', colorHex: '#E25C3D' },
  { name: 'Orange', colorHex: '#D96C0B' },
  { name: 'Amber', colorHex: '#B98100' },
  { name: 'Olive', colorHex: '#7C8A1E' },
  { name: 'Green', colorHex: '#2E9447' },
  { name: 'Forest', colorHex: '#237D60' },
  { name: 'Teal', colorHex: '#0E8F8F' },
  { name: 'Sky', colorHex: '#1790C8' },
  { name: 'Blue', colorHex: '#2F6FE0' },
  { name: 'Indigo', colorHex: '#5A5FDB' },
  { name: 'Violet', colorHex: '#8450D8' },
  { name: 'Magenta', colorHex: '#B83FB5' },
  { name: 'Pink', colorHex: '#DB3F83' },
  { name: 'Wine', colorHex: '#B04563' },
  { name: 'Brown', colorHex: '#94633F' },
  { name: 'Steel', colorHex: '#4A7BA0' },
  { name: 'Slate', colorHex: '#64748B' },
];

const HUES = CATEGORY_COLORS.slice(0, -1);
// Coprime with the number of hues: it visits each one, and consecutive ones are far apart.
const SUGGESTION_STRIDE = 7;

// Slate comes last, because Uncategorised has it.
const COLORS_IN_SUGGESTION_ORDER = [
  ...HUES.flatMap((_color, index) => HUES[(index * SUGGESTION_STRIDE) % HUES.length] ?? []),
  ...CATEGORY_COLORS.slice(-1),
];

/** Undefined for a color outside the palette, which another API client can store. */
export function findCategoryColor(colorHex: string): CategoryColor | undefined {
  return CATEGORY_COLORS.find((color) => color.colorHex === colorHex.toUpperCase());
}

export function getLeastUsedColorHex(categories: readonly CategoryStyle[]): string {
  const usedColors = categories.map(({ colorHex }) => findCategoryColor(colorHex));

  function countUses(color: CategoryColor): number {
    return usedColors.filter((usedColor) => usedColor === color).length;
  }

  return COLORS_IN_SUGGESTION_ORDER.reduce((leastUsedColor, color) =>
    countUses(color) < countUses(leastUsedColor) ? color : leastUsedColor,
  ).colorHex;
}
