import { render, screen } from '@testing-library/react-native';
import { ClusterRing } from './ClusterRing';

it.each([
  [999, '999'],
  [1000, '1k'],
  [1299, '1.2k'],
  [12_900, '12k'],
])('labels a count of %d as %s', (count, expectedLabel) => {
  render(<ClusterRing count={count} segments={[]} />);

  expect(screen.getByText(expectedLabel, { includeHiddenElements: true })).toBeOnTheScreen();
});
