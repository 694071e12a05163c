import { buildLocation } from '@pinfold/test/builders';
import { describeDetails } from './describeDetails';

it.each([
  [[{}], 'Coordinates'],
  [[{ infoText: 'Open late' }], 'Coordinates and notes'],
  [
    [{ address: 'Pier 7', infoText: 'A' }, { phone: '5550100' }],
    'Address, notes and contact details',
  ],
])('describes %j as %j', (overrides, expectedText) => {
  expect(describeDetails(overrides.map(buildLocation))).toBe(expectedText);
});
