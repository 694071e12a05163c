import { CATEGORY_COLORS, findCategoryColor, getLeastUsedColorHex } from './categoryColors';

function buildStyles(colorHexes: string[]) {
  return colorHexes.map((colorHex) => ({ iconKey: 'pin', colorHex }));
}

function getContrastWithWhite(colorHex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(colorHex.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

it('gives every color a contrast of at least 3:1 with white', () => {
  expect(CATEGORY_COLORS.filter(({ colorHex }) => getContrastWithWhite(colorHex) < 3)).toEqual([]);
});

it('finds a color by its lowercase hex value', () => {
  expect(findCategoryColor('#d93a3a')?.name).toBe('Red');
});

it('suggests 18 different colors before repeating one', () => {
  const colorHexes: string[] = [];

  for (let count = 0; count < 18; count += 1) {
    colorHexes.push(getLeastUsedColorHex(buildStyles(colorHexes)));
  }

  expect(new Set(colorHexes).size).toBe(18);
});

it('suggests the least-used color when all are in use', () => {
  const allHexes = CATEGORY_COLORS.map(({ colorHex }) => colorHex);
  const usedHexes = [...allHexes, ...allHexes.filter((colorHex) => colorHex !== '#8450D8')];

  expect(getLeastUsedColorHex(buildStyles(usedHexes))).toBe('#8450D8');
});

it('suggests the color of Uncategorised last', () => {
  const colorHexes: string[] = [];

  for (let count = 0; count < 17; count += 1) {
    colorHexes.push(getLeastUsedColorHex(buildStyles(colorHexes)));
  }

  expect(colorHexes).not.toContain('#64748B');
});
