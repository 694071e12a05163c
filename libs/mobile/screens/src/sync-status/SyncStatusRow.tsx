import { useFeatures } from '@pinfold/features/app';
import { useSetting } from '@pinfold/features/settings';
import type { SyncOverview, SyncStatus } from '@pinfold/features/sync';
import { TextButton, type Glyph, type Tone } from '@pinfold/ui';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useToday } from '../hooks/useToday';
import { describeLastSync, describeSyncStatus } from './describeSyncStatus';
import { ProgressBar } from './ProgressBar';
import { StatusRow } from './StatusRow';

// For a shorter push, the bar would only flicker.
const MIN_PROGRESS_BAR_COUNT = 20;

const TILE_BY_KIND: Record<SyncStatus['kind'], { glyph: Glyph; tone: Tone }> = {
  syncing: { glyph: RefreshCw, tone: 'primary' },
  offline: { glyph: WifiOff, tone: 'warning' },
  failed: { glyph: CloudAlert, tone: 'error' },
  waiting: { glyph: CloudUpload, tone: 'primary' },
  upToDate: { glyph: CloudCheck, tone: 'primary' },
};

export function SyncStatusRow({ overview }: { overview: SyncOverview }): ReactElement {
  const { sync } = useFeatures();
  const lastSync = describeLastSync(useSetting('lastSyncAt'), useToday());
  const { status } = overview;
  const isSyncing = status.kind === 'syncing';
  const progress = isSyncing ? status.progress : null;

  return (
    <StatusRow
      {...TILE_BY_KIND[status.kind]}
      {...describeSyncStatus(overview, lastSync)}
      button={
        <TextButton label="Sync now" isDisabled={isSyncing} onPress={() => void sync.syncNow()} />
      }
    >
      {progress?.phase === 'push' && progress.totalCount >= MIN_PROGRESS_BAR_COUNT && (
        <ProgressBar label="Places sent" fraction={progress.completedCount / progress.totalCount} />
      )}
    </StatusRow>
  );
}
