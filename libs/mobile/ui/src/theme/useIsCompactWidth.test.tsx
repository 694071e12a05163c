import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useIsCompactWidth } from './useIsCompactWidth';

it.each([
  [false, 320, 1],
  [true, 320, 2],
  [false, 1024, 2],
])('returns %s for a width of %d at a font scale of %d', (expected, width, fontScale) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

  expect(renderHook(() => useIsCompactWidth()).result.current).toBe(expected);
});
