import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { UNCATEGORIZED } from '../model';
import { getRingSegments } from './ringSegments';

const COLORS = ['#111111', '#222222', '#333333', '#444444', '#555555'];
const CATEGORIES_BY_ID = new Map(COLORS.map((id) => [id, buildCategory({ id, colorHex: id })]));

function getSegments(categoryIds) {
  const locations = categoryIds.map((categoryId) => buildLocation({ categoryId }));
  return getRingSegments(locations, CATEGORIES_BY_ID);
}

it('divides the ring by color, largest share first', () => {
  expect(getSegments([null, '#111111', 'deleted', null])).toEqual([
    { colorHex: UNCATEGORIZED.colorHex, start: 0, end: 0.75 },
    { colorHex: '#111111', start: 0.75, end: 1 },
  ]);
});

it('fills the ring with at most four colors', () => {
  expect(getSegments(COLORS).map(({ end }) => end)).toEqual([0.25, 0.5, 0.75, 1]);
});
