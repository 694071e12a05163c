import { fakeFiles, fakeFileSystem } from '@pinfold/test/native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import { createSecureStoreOpener } from './secureStore';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('@pinfold/test/native').fakeFileSystem,
);
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => ({})),
}));

const STORE_DIRECTORY = '/app data/documents/secure';
const STORE_PATH = `${STORE_DIRECTORY}/pinfold-secure`;
const openSecureStore = createSecureStoreOpener();

beforeEach(() => {
  fakeFiles.set(STORE_PATH, Buffer.from('ciphertext'));
});

it('opens the store with the key from the keychain', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce({ password: 'stored-key' });

  await openSecureStore();

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'pinfold-secure',
    path: STORE_DIRECTORY,
    encryptionKey: 'stored-key',
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

it('stores a new 32-byte key for this device only', async () => {
  await openSecureStore();

  expect(setGenericPassword).toHaveBeenCalledWith(
    'encryptionKey',
    expect.stringMatching(/^[A-Za-z0-9+/]{32}$/),
    {
      service: 'app.pinfold.secure-store',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

it('excludes the store from iOS backups', async () => {
  await openSecureStore();

  expect(fakeFileSystem.mkdir).toHaveBeenCalledWith(STORE_DIRECTORY, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('deletes a store whose key is missing', async () => {
  await openSecureStore();

  expect(fakeFiles.has(STORE_PATH)).toBe(false);
});

it('keeps the key and the store after a keychain read error', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));

  await expect(openSecureStore()).rejects.toThrow('locked');

  expect(setGenericPassword).not.toHaveBeenCalled();
  expect(fakeFiles.has(STORE_PATH)).toBe(true);
});

it('succeeds on a retry after a keychain read error', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));
  await expect(openSecureStore()).rejects.toThrow('locked');

  await expect(openSecureStore()).resolves.toHaveProperty('getString');
});

it('rejects if the keychain does not store the key', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(openSecureStore()).rejects.toThrow('did not store');
});

it('creates one key for overlapping calls', async () => {
  await Promise.all([openSecureStore(), openSecureStore()]);

  expect(setGenericPassword).toHaveBeenCalledTimes(1);
});
