import type { RemoteCategory, RemoteLocation } from '@pinfold/api-client';
import type { SyncedRecord } from '@pinfold/domain';

export function buildSyncedRecord({
  id,
  createdAt,
  updatedAt,
  revision,
}: RemoteLocation | RemoteCategory): SyncedRecord {
  return { id, createdAt, updatedAt, deletedAt: null, syncState: 'synced', baseRevision: revision };
}
