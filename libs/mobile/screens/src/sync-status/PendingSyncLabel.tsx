import type { Location } from '@pinfold/domain';
import { useCatalogState } from '@pinfold/features/catalog';
import { Icon, Text } from '@pinfold/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PendingSyncLabelProps {
  location: Location;
}

export function PendingSyncLabel({ location }: PendingSyncLabelProps): ReactElement | null {
  const { syncState, coverPhotoId } = location;
  const isCoverPending = useCatalogState(
    ({ photos }) => coverPhotoId !== null && photos.get(coverPhotoId)?.syncState === 'pending',
  );

  if (syncState !== 'pending' && syncState !== 'conflict' && !isCoverPending) {
    return null;
  }
  return (
    <View style={styles.label}>
      <Icon glyph={CloudUpload} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        Waiting to sync
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
