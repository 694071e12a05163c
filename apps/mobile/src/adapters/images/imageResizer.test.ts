import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///b.jpg',
    name: 'b.jpg',
    size: 900,
    width: 2048,
    height: 1536,
  })),
}));

const OPTIONS = { maxEdgePixels: 2048, jpegQuality: 0.8 };

it('requests a JPEG at integer quality, without metadata or enlargement', async () => {
  await imageResizer.resizeImage('file:///a.heic', OPTIONS);

  expect(NativeImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///a.heic',
    2048,
    2048,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('returns the resized image', async () => {
  expect(await imageResizer.resizeImage('file:///a.heic', OPTIONS)).toEqual({
    uri: 'file:///b.jpg',
    byteSize: 900,
    width: 2048,
    height: 1536,
  });
});
