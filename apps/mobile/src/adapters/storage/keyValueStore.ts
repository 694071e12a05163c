import type { KeyValueStore } from '@pinfold/services';
import { createMMKV, type Configuration } from 'react-native-mmkv';

export function openKeyValueStore(configuration: Configuration): KeyValueStore {
  // By default, MMKV discards the whole file after a checksum error.
  const mmkv = createMMKV({ ...configuration, recoveryStrategy: 'recover-on-error' });

  function removeKey(key: string): void {
    // `set` throws on failure, whereas `remove` returns false, as it does for a missing key.
    if (!mmkv.remove(key) && mmkv.contains(key)) {
      throw new Error(`MMKV failed to remove key "${key}"`);
    }
  }

  return {
    getAllKeys: () => mmkv.getAllKeys(),
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey,
  };
}
