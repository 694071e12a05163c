import { createFakeServices } from '@pinfold/test/fakes';
import { createCoverFiles } from './coverFiles';

async function createFirstCover() {
  const services = createFakeServices();
  jest.spyOn(services.imageResizer, 'resizeImage');
  const ids = ['first', 'second'];
  const coverFiles = createCoverFiles(services, () => ids.shift());
  const cover = await coverFiles.createCover(services.photoFiles.createTemporaryImage());
  return { ...services, coverFiles, cover };
}

it('resizes a cover to 2048 px at JPEG quality 0.8', async () => {
  const { imageResizer } = await createFirstCover();

  expect(imageResizer.resizeImage).toHaveBeenNthCalledWith(1, expect.any(String), {
    maxEdgePixels: 2048,
    jpegQuality: 0.8,
  });
});

it('writes a cover and its thumbnail', async () => {
  const { photoFiles } = await createFirstCover();

  expect(await photoFiles.listFileNames()).toEqual(['first.jpg', 'first.thumbnail.jpg']);
});

it('keeps a copy when its source is deleted', async () => {
  const { photoFiles, coverFiles, cover } = await createFirstCover();
  await coverFiles.copyCover(cover);

  await coverFiles.deleteCover(cover.id);

  expect(await photoFiles.listFileNames()).toEqual(['second.jpg', 'second.thumbnail.jpg']);
});

it('leaves no file when the thumbnail cannot be created', async () => {
  const services = createFakeServices();
  const coverFiles = createCoverFiles(services, () => 'unused');

  await expect(coverFiles.writeCover('download', Uint8Array.of(0))).rejects.toThrow('decode');

  expect(await services.photoFiles.listFileNames()).toEqual([]);
});
