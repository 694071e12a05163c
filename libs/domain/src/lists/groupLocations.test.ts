import { buildCategory, buildLocation, buildLocationCreatedAt } from '@pinfold/test/builders';
import { groupByCategory, groupByDay } from './groupLocations';

it('groups a location of an unknown category under null', () => {
  const location = buildLocation({ categoryId: 'deleted-category' });

  expect(groupByCategory([location], [buildCategory()]).get(null)).toEqual([location]);
});

it('splits days at local midnight, newest first', () => {
  const beforeMidnight = buildLocationCreatedAt('2027-01-07T23:59:59.999');
  const atMidnight = buildLocationCreatedAt('2027-01-08T00:00');
  const atNoon = buildLocationCreatedAt('2027-01-08T12:00');

  expect(groupByDay([atMidnight, beforeMidnight, atNoon])).toEqual([
    { day: new Date(2027, 0, 8), locations: [atNoon, atMidnight] },
    { day: new Date(2027, 0, 7), locations: [beforeMidnight] },
  ]);
});
