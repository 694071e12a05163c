import type { RemoteCategory, RemoteLocation, Tombstone } from '@pinfold/api-client';
import {
  CATEGORY_FIELD_NAMES,
  getChangedFieldNames,
  LOCATION_FIELD_NAMES,
  type Category,
  type Location,
} from '@pinfold/domain';

export type RecordVersions =
  | { recordType: 'location'; local: Location; remote: RemoteLocation | Tombstone }
  | { recordType: 'category'; local: Category; remote: RemoteCategory | Tombstone };

export type Resolution =
  | 'ignoreRemote'
  | 'takeRemote'
  | 'rebaseLocal'
  | 'saveConflictCopy'
  | 'repeatDeletion'
  | 'mergeFields';

function hasSameContent({ recordType, local, remote }: RecordVersions): boolean {
  if (local.deletedAt !== null || remote.deletedAt !== null) {
    return local.deletedAt !== null && remote.deletedAt !== null;
  }
  const changedFieldNames =
    recordType === 'location'
      ? getChangedFieldNames(local, remote, LOCATION_FIELD_NAMES)
      : getChangedFieldNames(local, remote, CATEGORY_FIELD_NAMES);
  return changedFieldNames.length === 0;
}

/** The decision table of docs/sync.md, row by row. The first matching row applies. */
export function chooseResolution(versions: RecordVersions, deviceId: string): Resolution {
  const { recordType, local, remote } = versions;
  const lastAcceptedAt = remote.updatedAtByDevice[deviceId];

  if (local.baseRevision !== null && remote.revision <= local.baseRevision) {
    return 'ignoreRemote';
  }
  if (local.syncState === 'synced') {
    return 'takeRemote';
  }
  if (remote.deviceId === deviceId) {
    return local.updatedAt > remote.updatedAt ? 'rebaseLocal' : 'takeRemote';
  }
  if (hasSameContent(versions)) {
    return 'takeRemote';
  }
  if (lastAcceptedAt !== undefined && lastAcceptedAt >= local.updatedAt) {
    return 'takeRemote';
  }
  if (recordType === 'location') {
    return local.deletedAt === null ? 'saveConflictCopy' : 'takeRemote';
  }
  if (local.deletedAt !== null) {
    return 'repeatDeletion';
  }
  return remote.deletedAt === null ? 'mergeFields' : 'takeRemote';
}
