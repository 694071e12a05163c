import type { LocationConflict, RemoteLocation } from '@pinfold/api-client';
import type { Location } from '@pinfold/domain';
import { findLiveRecord } from '../../catalog';
import { applyRemoteLocation } from '../rules/applyRemoteLocation';
import type { DraftUpdate } from '../rules/catalogDraft';
import { listUnsyncedLocations } from '../selectors';
import type { SyncContext } from '../SyncContext';
import { catchRejection, omitRejected } from '../transfers/rejections';
import { transferInBatches, type BatchOptions } from '../transfers/transferInBatches';
import { buildDeletionWrite, buildLocationWrite } from './requestBodies';

const BATCH_OPTIONS: BatchOptions = { batchSize: 250, concurrency: 4 };
const PROGRESS_STEP = 10;

/** A category that the server has not seen may still be replaced by one of the same name. */
function isWaitingForCategory({ catalog, activity }: SyncContext, location: Location): boolean {
  const category = findLiveRecord(catalog.store.getState().categories, location.categoryId);
  return category?.baseRevision === null && !activity.getState().rejectedRecords.has(category);
}

function sendLocation(
  { api, deviceId }: SyncContext,
  location: Location,
): Promise<RemoteLocation | LocationConflict | null> {
  return location.deletedAt === null
    ? api.putLocation(location.id, buildLocationWrite(location, deviceId))
    : api.deleteLocation(location.id, buildDeletionWrite(location, deviceId));
}

async function pushLocation(context: SyncContext, id: string): Promise<DraftUpdate | null> {
  const location = context.catalog.store.getState().locations.get(id);
  if (!location || location.syncState === 'synced' || isWaitingForCategory(context, location)) {
    return null;
  }
  const body = await catchRejection(context, location, sendLocation(context, location));
  if (body === 'rejected') {
    return null;
  }
  if (body === null) {
    return (draft) => draft.locations.purge(id);
  }
  return (draft) => applyRemoteLocation(context, draft, 'code' in body ? body.currentRecord : body);
}

export function pushLocations(context: SyncContext): Promise<void> {
  const locations = listUnsyncedLocations(context.catalog.store.getState().locations);
  const ids = omitRejected(context, locations).map(({ id }) => id);
  let startedCount = 0;

  return transferInBatches(context, ids, BATCH_OPTIONS, (id) => {
    if (startedCount % PROGRESS_STEP === 0) {
      context.activity.setState({
        recordProgress: { phase: 'push', completedCount: startedCount, totalCount: ids.length },
      });
    }
    startedCount += 1;
    return pushLocation(context, id);
  });
}
