import { iconKeySchema, searchIcons } from '@pinfold/domain';
import { CATEGORY_ICONS } from './iconGroups';
import releasedIconKeys from './releasedIconKeys.json';

function searchLabels(query: string) {
  return searchIcons(CATEGORY_ICONS, query).map(({ label }) => label);
}

// Stored categories name these keys: add to the file, and never remove from it.
it('has exactly the keys in releasedIconKeys.json', () => {
  expect(CATEGORY_ICONS.map(({ key }) => key).sort()).toEqual(releasedIconKeys);
});

it('has only keys that the schema accepts', () => {
  expect(CATEGORY_ICONS.filter(({ key }) => !iconKeySchema.safeParse(key).success)).toEqual([]);
});

it.each(['key', 'label', 'glyph'] as const)('has no duplicate %s', (fieldName) => {
  expect(new Set(CATEGORY_ICONS.map((icon) => icon[fieldName])).size).toBe(CATEGORY_ICONS.length);
});

describe('searchIcons', () => {
  it('ranks every icon first for its own label', () => {
    const labels = CATEGORY_ICONS.map(({ label }) => label);

    expect(labels.map((label) => searchLabels(label)[0])).toEqual(labels);
  });

  it.each([
    ['hike', 'Hiking'],
    ['beers', 'Beer'],
    ['playgr', 'Playground'],
    ['bakeries', 'Bakery'],
    ['churches', 'Church'],
    [' CAFÉS ', 'Coffee'],
    ['bar', 'Cocktail'],
    ['car park', 'Parking'],
    ['mountain bike', 'Cycling'],
    ['nice sushi', 'Sushi'],
    ['harbor', 'Harbour'],
  ])('ranks first for %j the icon %s', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  it('returns related icons after the best match', () => {
    expect(searchLabels('beer')).toEqual(['Beer', 'Brewery']);
  });

  it.each(['qqq', '(.*', '山'])('returns nothing for %j', (query) => {
    expect(searchLabels(query)).toEqual([]);
  });
});
