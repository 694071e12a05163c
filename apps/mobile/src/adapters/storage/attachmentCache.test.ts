import { fakeFiles } from '@pinfold/test/native';
import { copyAttachmentsToCache } from './attachmentCache';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('@pinfold/test/native').fakeFileSystem,
);

const HOUR_MS = 3_600_000;
const ATTACHMENTS = [{ uri: 'file:///photos/1.jpg', fileName: 'Café #1.jpg' }];
const COPY_PATH = '/app data/cache/mail-attachments/0/Café #1.jpg';

beforeEach(() => {
  jest.setSystemTime(0);
  fakeFiles.clear();
  fakeFiles.set('/photos/1.jpg', Buffer.from('jpeg'));
});

it('copies an attachment under the name that the recipient sees', async () => {
  await copyAttachmentsToCache(ATTACHMENTS);

  expect(fakeFiles.get(COPY_PATH)).toEqual(Buffer.from('jpeg'));
});

it('returns percent-encoded URIs', async () => {
  expect(await copyAttachmentsToCache(ATTACHMENTS)).toEqual([
    'file:///app%20data/cache/mail-attachments/0/Caf%C3%A9%20%231.jpg',
  ]);
});

it('keeps the attachments of a recent mail', async () => {
  await copyAttachmentsToCache(ATTACHMENTS);
  jest.setSystemTime(HOUR_MS);

  await copyAttachmentsToCache(ATTACHMENTS);

  expect(fakeFiles.has(COPY_PATH)).toBe(true);
});

it('deletes attachments that are older than a day', async () => {
  await copyAttachmentsToCache(ATTACHMENTS);
  jest.setSystemTime(25 * HOUR_MS);

  await copyAttachmentsToCache(ATTACHMENTS);

  expect(fakeFiles.has(COPY_PATH)).toBe(false);
});
