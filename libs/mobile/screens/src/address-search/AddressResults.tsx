import type { AddressResult } from '@pinfold/api-client';
import { formatCoordinates, formatCount, getAddressFields } from '@pinfold/domain';
import { useSetting } from '@pinfold/features/settings';
import {
  Card,
  IconTile,
  ListRow,
  SectionHeader,
  spacing,
  Text,
  useAnnouncement,
  useColors,
} from '@pinfold/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/routes';

interface AddressResultsProps {
  results: readonly AddressResult[];
  /** True while a newer query is on its way. */
  isUpdating: boolean;
}

export function AddressResults({ results, isUpdating }: AddressResultsProps): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const coordinateFormat = useSetting('coordinateFormat');
  useAnnouncement(`${formatCount(results.length, 'address', 'addresses')} found`);

  function openEditor({ title, subtitle, latitude, longitude }: AddressResult): void {
    navigation.navigate('LocationEditor', {
      draft: { ...getAddressFields(title, subtitle), latitude, longitude, source: 'search' },
    });
  }

  return (
    <>
      <SectionHeader title="Addresses">
        {isUpdating && <ActivityIndicator aria-label="Searching…" color={colors.primary} />}
      </SectionHeader>
      <Card>
        {results.map((result, index) => (
          <ListRow
            key={index}
            title={result.title}
            subtitle={`${result.subtitle}\n${formatCoordinates(result, coordinateFormat)}`.trim()}
            leading={<IconTile glyph={MapPin} />}
            onPress={() => openEditor(result)}
          />
        ))}
      </Card>
      <Text variant="footnote" color="textSecondary" style={styles.credit}>
        Address data © OpenStreetMap contributors
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
