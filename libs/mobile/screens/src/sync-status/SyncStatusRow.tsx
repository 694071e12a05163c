import { useFeatures } from '@pinfold/features/app';
import { useSetting } from '@pinfold/features/settings';
import type { SyncOverview, SyncStatus } from '@pinfold/features/sync';
import { IconTile, RowContent, TextButton, type Glyph, type Tone } from '@pinfold/ui';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useToday } from '../hooks/useToday';
import { describeLastSync, describeSyncStatus } from './describeSyncStatus';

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
  const { title, detail } = describeSyncStatus(overview);
  const isSyncing = overview.status.kind === 'syncing';
  // Progress replaces the time, so that the row keeps its height during a sync.
  const lines = isSyncing ? [detail ?? lastSync] : [detail, lastSync];

  return (
    <RowContent
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<IconTile {...TILE_BY_KIND[overview.status.kind]} />}
      trailing={
        <TextButton label="Sync now" isDisabled={isSyncing} onPress={() => void sync.syncNow()} />
      }
    />
  );
}
