import { getBackoffDelayMs } from './backoff';

it.each([
  [1, 0, 2000],
  [3, 0, 8000],
  [3, 1, 4000],
  [5000, 0, 300_000],
])('after %i failures with jitter %i waits %i ms', (failureCount, jitter, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(jitter);

  expect(getBackoffDelayMs(failureCount)).toBe(expectedMs);
});
