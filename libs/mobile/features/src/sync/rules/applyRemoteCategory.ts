import type { RemoteCategory, Tombstone } from '@pinfold/api-client';
import {
  CATEGORY_FIELD_NAMES,
  getChangedFieldNames,
  getNextTimestamp,
  pickFields,
  type Category,
  type CategoryFields,
} from '@pinfold/domain';
import type { SyncContext } from '../SyncContext';
import type { CatalogDraft } from './catalogDraft';
import { chooseResolution } from './chooseResolution';
import { buildSyncedRecord } from './syncedRecord';

function takeRemote(draft: CatalogDraft, remote: RemoteCategory | Tombstone): void {
  if (remote.deletedAt === null) {
    const fields = pickFields(remote, CATEGORY_FIELD_NAMES);
    draft.categories.put({ ...buildSyncedRecord(remote), ...fields, baseFields: fields });
  } else {
    draft.categories.purge(remote.id);
  }
}

function mergeFields(
  local: Category,
  remoteFields: CategoryFields,
  isLocalLater: boolean,
): CategoryFields {
  const { baseFields } = local;
  const keptFieldNames = getChangedFieldNames(baseFields, local, CATEGORY_FIELD_NAMES).filter(
    (name) => isLocalLater || remoteFields[name] === baseFields[name],
  );
  return { ...remoteFields, ...pickFields(local, keptFieldNames) };
}

export function applyRemoteCategory(
  { deviceId, catalog }: SyncContext,
  draft: CatalogDraft,
  remote: RemoteCategory | Tombstone,
): void {
  const local = draft.categories.get(remote.id);
  if (!local) {
    takeRemote(draft, remote);
    return;
  }
  const remoteFields =
    remote.deletedAt === null ? pickFields(remote, CATEGORY_FIELD_NAMES) : local.baseFields;
  const rebased = { ...local, baseRevision: remote.revision, baseFields: remoteFields };
  const isLocalLater = local.updatedAt > remote.updatedAt;
  const updatedAt = getNextTimestamp((isLocalLater ? local : remote).updatedAt, catalog.getTime());

  switch (chooseResolution({ recordType: 'category', local, remote }, deviceId)) {
    case 'ignoreRemote':
      break;
    case 'takeRemote':
      takeRemote(draft, remote);
      break;
    case 'rebaseLocal':
      draft.categories.put(rebased);
      break;
    case 'repeatDeletion':
      draft.categories.put({ ...rebased, updatedAt, deletedAt: updatedAt });
      break;
    case 'mergeFields':
      draft.categories.put({
        ...rebased,
        ...mergeFields(local, remoteFields, isLocalLater),
        updatedAt,
      });
      break;
  }
}
