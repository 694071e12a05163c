import { getCategoryIcon, suggestIconKey } from './iconLookup';

it.each(['from-a-later-release', 'constructor'])(
  'returns the pin for the unknown key %s',
  (key) => {
    expect(getCategoryIcon(key).label).toBe('Pin');
  },
);

it.each([
  ['Cafés', 'coffee'],
  ['Viewpoints', 'mountain'],
  ['Swimming spots', 'swimming'],
  ['Best pizza in town', 'pizza'],
  ['Bookshops', 'book'],
  ['BAKERIES 🥐', 'bakery'],
  ['Favourite hikes', 'hiking'],
  ['Coffee shops', 'coffee'],
  ['Car parks', 'parking'],
  ['Parks', 'park'],
  ['Kids’ stuff', 'playground'],
  ['Trip: Kyoto', 'luggage'],
  ['Want to go', 'bookmark'],
])('suggests for %j the icon %s', (name, expectedKey) => {
  expect(suggestIconKey(name)).toBe(expectedKey);
});

it.each(['', 'Barcelona', 'Paris', 'New York', '京都'])('suggests the pin for %j', (name) => {
  expect(suggestIconKey(name)).toBe('pin');
});
