import { formatDay } from './formatDay';

it.each([
  [new Date(2027, 0, 8), 'Today'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 2), 'Sat 2 January'],
  [new Date(2027, 0, 9), 'Sat 9 January'],
  [new Date(2026, 11, 31), '31 December 2026'],
])('formats %s as %j', (day, expected) => {
  expect(formatDay(day, new Date(2027, 0, 8, 0, 1))).toBe(expected);
});
