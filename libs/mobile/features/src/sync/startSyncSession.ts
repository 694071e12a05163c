import type { SignedInState } from '../account';
import { createDownloadQueue } from './photos/downloadQueue';
import { uploadPhotos } from './photos/uploadPhotos';
import { syncRecords } from './records/syncRecords';
import type { SyncContext } from './SyncContext';
import { createSyncTask, type StartTask } from './syncTask';
import { watchTriggers } from './watchTriggers';

export interface SyncSession {
  syncNow: () => Promise<void>;
  downloadRequestedCovers: () => void;
  /** Aborts the requests in flight. No response is applied afterwards. */
  stop: () => void;
}

export function startSyncSession(
  sharedContext: Omit<SyncContext, 'api' | 'deviceId' | 'signal'>,
  { session, deviceId }: SignedInState,
): SyncSession {
  const { apiClient, activity, services } = sharedContext;
  const abortController = new AbortController();
  const { signal } = abortController;
  const api = apiClient.createAccountApi(session.token, signal);
  const context = { ...sharedContext, api, deviceId, signal };

  const startDownloads = createSyncTask(context, 'photoDownload', createDownloadQueue(context));
  const startUploads = createSyncTask(context, 'photoUpload', () => uploadPhotos(context));
  const startRecordSync = createSyncTask(context, 'recordSync', () => syncRecords(context));

  function startTaskIfOnline(startTask: StartTask): void {
    if (services.network.getState().isOnline) {
      void startTask();
    }
  }

  let photoTransfers: Promise<unknown> = Promise.resolve();
  const stopWatchingRecordSync = activity.subscribe(({ recordSync }, previous) => {
    if (previous.recordSync.isRunning && !recordSync.isRunning && recordSync.failure === null) {
      photoTransfers = Promise.all([startUploads(), startDownloads()]);
    }
  });
  const stopTriggers = watchTriggers(context, session.token, () =>
    startTaskIfOnline(startRecordSync),
  );
  startTaskIfOnline(startRecordSync);

  // It ignores the network monitor, which can be wrong behind a VPN.
  async function syncNow(): Promise<void> {
    activity.setState({ rejectedRecords: new Set() });
    await startRecordSync();
    await photoTransfers;
  }

  function stop(): void {
    stopTriggers();
    stopWatchingRecordSync();
    abortController.abort();
  }

  return { syncNow, downloadRequestedCovers: () => startTaskIfOnline(startDownloads), stop };
}
