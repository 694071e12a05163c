import type { RemoteLocation, Tombstone } from '@pinfold/api-client';
import { LOCATION_FIELD_NAMES, pickFields } from '@pinfold/domain';
import type { SyncContext } from '../SyncContext';
import type { CatalogDraft } from './catalogDraft';
import { chooseResolution } from './chooseResolution';
import { buildSyncedRecord } from './syncedRecord';

function takeRemote(draft: CatalogDraft, remote: RemoteLocation | Tombstone): void {
  if (remote.deletedAt === null) {
    const fields = pickFields(remote, LOCATION_FIELD_NAMES);
    draft.locations.put({ ...buildSyncedRecord(remote), ...fields, source: remote.source });
  } else {
    draft.locations.purge(remote.id);
  }
}

export function applyRemoteLocation(
  { deviceId }: SyncContext,
  draft: CatalogDraft,
  remote: RemoteLocation | Tombstone,
): void {
  const local = draft.locations.get(remote.id);
  if (!local) {
    takeRemote(draft, remote);
    return;
  }
  switch (chooseResolution({ recordType: 'location', local, remote }, deviceId)) {
    case 'ignoreRemote':
      break;
    case 'takeRemote':
      takeRemote(draft, remote);
      break;
    case 'rebaseLocal':
      draft.locations.put({ ...local, baseRevision: remote.revision, syncState: 'pending' });
      break;
    case 'saveConflictCopy':
      draft.conflictingLocations.push(local);
      takeRemote(draft, remote);
      break;
  }
}
