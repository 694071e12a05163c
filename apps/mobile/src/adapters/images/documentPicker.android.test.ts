import { MAX_IMAGE_BYTE_SIZE } from '@pinfold/domain';
import { fakeFiles } from '@pinfold/test/native';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { pickImageDocument } from './documentPicker';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('@pinfold/test/native').fakeFileSystem,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(async () => [{ uri: 'content://images/1', size: null }]),
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///cache/copy' }]),
}));

beforeEach(() => {
  fakeFiles.set('/cache/copy', Buffer.alloc(900));
});

it('picks in open mode, which keeps GPS metadata', async () => {
  await pickImageDocument();

  expect(pick).toHaveBeenCalledWith({ mode: 'open', type: ['image/*'] });
});

it('copies the document to the cache', async () => {
  await pickImageDocument();

  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: 'content://images/1', fileName: 'picked-image' }],
    destination: 'cachesDirectory',
  });
});

it('returns the copy with its measured size', async () => {
  expect(await pickImageDocument()).toEqual({ uri: 'file:///cache/copy', byteSize: 900 });
});

it('reports the size of an oversized document without copying it', async () => {
  const size = MAX_IMAGE_BYTE_SIZE + 1;
  jest.mocked(pick).mockResolvedValueOnce([{ uri: 'content://images/1', size }]);

  expect(await pickImageDocument()).toMatchObject({ byteSize: size });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('resolves with null on cancel', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickImageDocument()).toBeNull();
});

it('rejects if the copy fails', async () => {
  jest.mocked(keepLocalCopy).mockResolvedValueOnce([{ status: 'error', copyError: 'disk full' }]);

  await expect(pickImageDocument()).rejects.toThrow('disk full');
});
