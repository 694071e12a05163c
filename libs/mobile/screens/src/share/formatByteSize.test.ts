import { formatByteSize } from './formatByteSize';

it.each([
  [1, '1 KB'],
  [640_000, '640 KB'],
  [999_500, '1 MB'],
  [18_000_000, '18 MB'],
  [18_000_001, '18.1 MB'],
])('formats %d bytes as %s', (byteSize, expectedText) => {
  expect(formatByteSize(byteSize)).toBe(expectedText);
});
