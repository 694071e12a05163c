import { createMemoryKeyValueStore, type FakeServices } from '@pinfold/test/fakes';

const SNAPSHOT_PATH = '/snapshot';
const SNAPSHOT_KEY_COUNT = 100;
const MAX_LOGGED_KEY_COUNT = 1000;

interface Snapshot {
  generation: number;
  entries: [string, string][];
}

/**
 * localStorage is synchronous but holds 5 MB, and the Cache API is large but asynchronous. So the
 * cache holds a snapshot, and localStorage the log of changes since that snapshot.
 */
export async function openKeyValueStore(name: string): Promise<FakeServices['keyValueStore']> {
  const cache = await caches.open(name);
  const snapshot: Snapshot | undefined = await (await cache.match(SNAPSHOT_PATH))?.json();
  const store = createMemoryKeyValueStore(snapshot?.entries);
  let generation = snapshot?.generation ?? 0;
  let isFlushQueued = false;

  const getLogKey = (): string => `${name}/${generation}`;
  const log = new Map<string, string | null>(JSON.parse(localStorage.getItem(getLogKey()) ?? '[]'));
  log.forEach((value, key) =>
    value === null ? store.removeKey(key) : store.setString(key, value),
  );

  async function writeSnapshot(): Promise<void> {
    const obsoleteLogKey = getLogKey();
    generation += 1;
    log.clear();
    // A reload that interrupted an earlier snapshot may have left this log behind.
    localStorage.removeItem(getLogKey());
    const response = Response.json({ generation, entries: [...store.values] } satisfies Snapshot);
    await navigator.locks.request(name, () => cache.put(SNAPSHOT_PATH, response));
    localStorage.removeItem(obsoleteLogKey);
  }

  function flushLog(): void {
    isFlushQueued = false;
    if (log.size <= MAX_LOGGED_KEY_COUNT) {
      localStorage.setItem(getLogKey(), JSON.stringify([...log]));
    }
    if (log.size >= SNAPSHOT_KEY_COUNT) {
      void writeSnapshot();
    }
  }

  function logChange(key: string, value: string | null): void {
    log.set(key, value);
    if (!isFlushQueued) {
      isFlushQueued = true;
      queueMicrotask(flushLog);
    }
  }

  return {
    ...store,
    setString: (key, value) => {
      store.setString(key, value);
      logChange(key, value);
    },
    removeKey: (key) => {
      store.removeKey(key);
      logChange(key, null);
    },
  };
}

/** Resolves once the store called `name` has persisted every change made so far. */
export async function waitForSnapshot(name: string): Promise<void> {
  await new Promise<void>(queueMicrotask);
  await navigator.locks.request(name, () => undefined);
}
