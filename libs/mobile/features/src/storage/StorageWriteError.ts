/** Nothing of the change was stored. */
export class StorageWriteError extends Error {
  constructor(entryCount: number, cause: unknown) {
    super(`failed to write ${entryCount} storage entries: ${String(cause)}`);
  }
}

/** Runs `write`, and returns false instead of throwing `StorageWriteError`. */
export function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) {
      return false;
    }
    throw error;
  }
}
