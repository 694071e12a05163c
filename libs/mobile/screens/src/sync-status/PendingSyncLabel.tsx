import type { Location } from '@pinfold/domain';
import { useCatalogState } from '@pinfold/features/catalog';
import { isWaitingToSync } from '@pinfold/features/sync';
import { Icon, Text } from '@pinfold/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PendingSyncLabelProps {
  location: Location;
}

export function PendingSyncLabel({ location }: PendingSyncLabelProps): ReactElement | null {
  const isWaiting = useCatalogState((state) => isWaitingToSync(state, location));

  if (!isWaiting) {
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
