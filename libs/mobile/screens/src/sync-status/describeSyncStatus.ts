import { formatCount, formatDay, formatInteger } from '@pinfold/domain';
import type { SyncFailure, SyncOverview, SyncProgress } from '@pinfold/features/sync';
import { format } from 'date-fns/format';

interface StatusText {
  title: string;
  subtitle: string;
  explanation?: string;
}

const EXPLANATION_BY_FAILURE: Record<SyncFailure, string> = {
  network:
    'The cloud didn’t answer. Your changes are safe on this device, and Pinfold will keep trying.',
  server:
    'The cloud had a problem. Your changes are safe on this device, and Pinfold will keep trying.',
  storage: 'This device is full. Free up some storage, and sync will carry on.',
};

function describeProgress(progress: SyncProgress): string {
  switch (progress.phase) {
    case 'pull':
      return `Received ${formatCount(progress.completedCount, 'place')}`;
    case 'push':
      return `Sent ${formatInteger(progress.completedCount)} of ${formatCount(progress.totalCount, 'place')}`;
    case 'photoUpload':
      return `Uploading ${formatCount(progress.remainingCount, 'photo')}`;
    case 'photoDownload':
      return `${formatCount(progress.remainingCount, 'photo')} to download`;
  }
}

export function describeWaitingChanges(count: number): string {
  return `${formatCount(count, 'change')} waiting`;
}

export function describeLastSync(lastSyncAt: string | null, today: Date): string {
  if (lastSyncAt === null) {
    return 'Not synced yet';
  }
  const time = new Date(lastSyncAt);
  const day = formatDay(time, today).replace(/^(Today|Yesterday)$/, (word) => word.toLowerCase());
  return `Last synced ${day} at ${format(time, 'HH:mm')}`;
}

export function describeSyncStatus(
  { status, unsyncedCount }: SyncOverview,
  lastSync: string,
): StatusText {
  const waitingChanges = describeWaitingChanges(unsyncedCount);
  switch (status.kind) {
    case 'syncing':
      return {
        title: 'Syncing…',
        subtitle: status.progress ? describeProgress(status.progress) : lastSync,
      };
    case 'offline': {
      const advice = 'Sync resumes when you’re back online.';
      const explanation = unsyncedCount > 0 ? `${waitingChanges}. ${advice}` : advice;
      return { title: 'Offline', subtitle: lastSync, explanation };
    }
    case 'failed':
      return {
        title: 'Couldn’t sync',
        subtitle: lastSync,
        explanation: EXPLANATION_BY_FAILURE[status.failure],
      };
    case 'waiting':
      return { title: waitingChanges, subtitle: lastSync };
    case 'upToDate':
      return { title: 'Up to date', subtitle: lastSync };
  }
}
