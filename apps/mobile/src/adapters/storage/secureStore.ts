import { DocumentDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import type { KeyValueStore } from '@pinfold/services';
import { fromUint8Array } from 'js-base64';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { openKeyValueStore } from './keyValueStore';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues: (bytes: Uint8Array) => Uint8Array };

/** Outside MMKV's default directory, which backups include. */
const STORE_DIRECTORY = `${DocumentDirectoryPath}/secure`;
const KEYCHAIN_SERVICE = 'app.pinfold.secure-store';
/** Encodes to 32 base64 characters, the key length of MMKV's AES-256. */
const KEY_BYTE_COUNT = 24;

async function createEncryptionKey(): Promise<string> {
  // A store whose key is lost can never be decrypted.
  if (await exists(STORE_DIRECTORY)) {
    await unlink(STORE_DIRECTORY);
  }
  const encryptionKey = fromUint8Array(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
  const result = await setGenericPassword('encryptionKey', encryptionKey, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (result === false) {
    throw new Error(`The keychain did not store the key of service "${KEYCHAIN_SERVICE}"`);
  }
  return encryptionKey;
}

async function openSecureStore(): Promise<KeyValueStore> {
  // Only `false` means a missing key. A read error rejects, and leaves key and store intact.
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  const encryptionKey = credentials === false ? await createEncryptionKey() : credentials.password;

  await mkdir(STORE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  return openKeyValueStore({
    id: 'pinfold-secure',
    path: STORE_DIRECTORY,
    encryptionKey,
    encryptionType: 'AES-256',
  });
}

/** Overlapping calls share one attempt, because each would otherwise create its own key. */
export function createSecureStoreOpener(): () => Promise<KeyValueStore> {
  let pendingStore: Promise<KeyValueStore> | null = null;

  return () => {
    pendingStore ??= openSecureStore().finally(() => {
      pendingStore = null;
    });
    return pendingStore;
  };
}
