import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { groupByCategory, groupByDay } from './groupLocations';

function buildLocationAt(localTime) {
  return buildLocation({ createdAt: new Date(localTime).toISOString() });
}

it('groups a location of an unknown category under null', () => {
  const location = buildLocation({ categoryId: 'deleted-category' });

  expect(groupByCategory([location], [buildCategory()]).get(null)).toEqual([location]);
});

it('splits days at local midnight, newest first', () => {
  const beforeMidnight = buildLocationAt('2027-01-07T23:59:59.999');
  const atMidnight = buildLocationAt('2027-01-08T00:00');
  const atNoon = buildLocationAt('2027-01-08T12:00');

  expect(groupByDay([atMidnight, beforeMidnight, atNoon])).toEqual([
    { day: new Date(2027, 0, 8), locations: [atNoon, atMidnight] },
    { day: new Date(2027, 0, 7), locations: [beforeMidnight] },
  ]);
});
