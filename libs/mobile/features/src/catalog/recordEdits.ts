import { getNextTimestamp, toTimestamp, type SyncedRecord, type SyncState } from '@pinfold/domain';
import type { Catalog } from './Catalog';

export function getUnsyncedState(catalog: Catalog): SyncState {
  return catalog.store.getState().checkpoint.accountId === null ? 'local' : 'pending';
}

export function buildNewRecord(catalog: Catalog, id = catalog.createId()): SyncedRecord {
  const timestamp = toTimestamp(catalog.getTime());
  return {
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    syncState: getUnsyncedState(catalog),
    baseRevision: null,
  };
}

export function buildEditedRecord<Edited extends SyncedRecord>(
  catalog: Catalog,
  record: Edited,
  fields: Partial<NoInfer<Edited>>,
): Edited {
  return {
    ...record,
    ...fields,
    updatedAt: getNextTimestamp(record.updatedAt, catalog.getTime()),
    syncState: record.syncState === 'synced' ? 'pending' : record.syncState,
  };
}

/** Edits those of `records` that `fields` would change, so that a no-op never becomes pending. */
export function buildEditedRecords<Edited extends SyncedRecord>(
  catalog: Catalog,
  records: readonly Edited[],
  fields: Partial<NoInfer<Edited>>,
): Edited[] {
  const fieldNames = Object.keys(fields) as (keyof Edited)[];
  return records
    .filter((record) => fieldNames.some((name) => record[name] !== fields[name]))
    .map((record) => buildEditedRecord(catalog, record, fields));
}

export function buildDeletedRecord<Deleted extends SyncedRecord>(
  catalog: Catalog,
  record: Deleted,
): Deleted {
  const editedRecord = buildEditedRecord(catalog, record, {});
  return { ...editedRecord, deletedAt: editedRecord.updatedAt };
}
