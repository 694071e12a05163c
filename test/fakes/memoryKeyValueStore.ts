export function createMemoryKeyValueStore(entries: Iterable<[string, string]> = []) {
  const values = new Map(entries);
  let remainingWriteCount = Infinity;
  return {
    values,
    getAllKeys: () => [...values.keys()],
    getString: (key: string) => values.get(key),
    setString: (key: string, value: string) => {
      if (remainingWriteCount === 0) {
        throw new Error(`no space left for key "${key}"`);
      }
      remainingWriteCount -= 1;
      values.set(key, value);
    },
    removeKey: (key: string) => void values.delete(key),
    /** Simulates a full disk after `writeCount` more writes. `Infinity` ends it. */
    failWritesAfter: (writeCount: number) => {
      remainingWriteCount = writeCount;
    },
  };
}
