/**
 * `local` until the first sign-in, `pending` while an edit waits, then `synced`. A conflict copy is
 * `conflict` until it has been pushed.
 */
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/** UTC time as `Date.toISOString` writes it, so that string order is time order. */
export type Timestamp = string;

export interface SyncedRecord {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
  syncState: SyncState;
  /** The server revision that this copy derives from; null if it was never seen on the server. */
  baseRevision: number | null;
}

export function toTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}

/** Returns `nowMs`, or 1 ms after `previous` if the device clock is behind it. */
export function getNextTimestamp(previous: Timestamp, nowMs: number): Timestamp {
  return toTimestamp(Math.max(nowMs, Date.parse(previous) + 1));
}
