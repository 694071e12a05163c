/** Synchronous, persistent storage. Each call is atomic, and there are no transactions. */
export interface KeyValueStore {
  getAllKeys: () => string[];
  getString: (key: string) => string | undefined;
  /** Throws if the value was not stored. */
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
}
