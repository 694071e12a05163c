import { fakeFiles, fakeFileSystem } from '@pinfold/test/native';
import { photoFiles } from './photoFiles';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('@pinfold/test/native').fakeFileSystem,
);

const BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0xfb);
const TEMPORARY_PATH = '/app data/cache/picked.jpg';
const TEMPORARY_URI = 'file:///app%20data/cache/picked.jpg';

function readPhoto(fileName) {
  return photoFiles.readBytes(photoFiles.getUri(fileName));
}

beforeEach(() => fakeFiles.clear());

it('builds a URI in the current document directory', () => {
  expect(photoFiles.getUri('a.jpg')).toBe('file:///app%20data/documents/photos/a.jpg');
});

it('reads the bytes that it wrote', async () => {
  await photoFiles.writeBytes('a.jpg', BYTES);

  expect(await readPhoto('a.jpg')).toEqual(BYTES);
});

it('assembles a large file from chunks', async () => {
  const content = Buffer.alloc(300_001, 'seven b');
  fakeFiles.set(TEMPORARY_PATH, content);

  const bytes = await photoFiles.readBytes(TEMPORARY_URI);

  expect(content.equals(bytes)).toBe(true);
  expect(fakeFileSystem.read).toHaveBeenCalledTimes(3);
});

it('leaves no photo after an interrupted write', async () => {
  fakeFileSystem.writeFile.mockImplementationOnce(async (path) => {
    fakeFiles.set(path, Buffer.from('truncated'));
    throw new Error('disk full');
  });

  await expect(photoFiles.writeBytes('a.jpg', BYTES)).rejects.toThrow('disk full');

  expect(await photoFiles.listFileNames()).toEqual([]);
});

it('replaces an existing file with a temporary one', async () => {
  await photoFiles.writeBytes('a.jpg', Uint8Array.of(1));
  fakeFiles.set(TEMPORARY_PATH, Buffer.from(BYTES));

  await photoFiles.moveTemporaryFile(TEMPORARY_URI, 'a.jpg');

  expect(await readPhoto('a.jpg')).toEqual(BYTES);
});

it('copies a file within the photo directory', async () => {
  await photoFiles.writeBytes('a.jpg', BYTES);

  await photoFiles.copyFile('a.jpg', 'b.jpg');

  expect(await photoFiles.listFileNames()).toEqual(['a.jpg', 'b.jpg']);
});

it('deletes a temporary file by its URI', async () => {
  fakeFiles.set(TEMPORARY_PATH, Buffer.from(BYTES));

  await photoFiles.deleteTemporaryFile(TEMPORARY_URI);

  expect(fakeFiles.size).toBe(0);
});

it('accepts the deletion of a missing file', async () => {
  await expect(photoFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

it('rejects if an existing file cannot be deleted', async () => {
  await photoFiles.writeBytes('a.jpg', BYTES);
  fakeFileSystem.unlink.mockRejectedValueOnce(new Error('read-only'));

  await expect(photoFiles.deleteFile('a.jpg')).rejects.toThrow('read-only');
});
