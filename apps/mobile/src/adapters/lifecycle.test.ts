import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('on a change to %s, calls the listener %i times', (status, expectedCallCount) => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);

  addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('removes the AppState subscription', () => {
  const unsubscribe = lifecycle.subscribeToForeground(jest.fn());

  unsubscribe();

  expect(addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
