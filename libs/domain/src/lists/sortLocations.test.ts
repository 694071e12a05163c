import { buildLocation } from '@pinfold/test/builders';
import { sortByDistance, sortByName } from './sortLocations';

function sortNames(names) {
  return sortByName(names.map((name) => buildLocation({ name }))).map(({ name }) => name);
}

it('sorts names without regard to case or accents', () => {
  expect(sortNames(['Zoo', 'école', 'Farm', 'abbey'])).toEqual(['abbey', 'école', 'Farm', 'Zoo']);
});

it('sorts numbers in names by value', () => {
  expect(sortNames(['Pier 10', 'Pier 2'])).toEqual(['Pier 2', 'Pier 10']);
});

it('sorts by distance across the antimeridian', () => {
  const far = buildLocation({ latitude: 0, longitude: 170 });
  const near = buildLocation({ latitude: 0, longitude: -179 });

  expect(sortByDistance([far, near], { latitude: 0, longitude: 179 })).toEqual([near, far]);
});
