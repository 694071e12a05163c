import { formatCount, sortByName, type Location } from '@pinfold/domain';
import { spacing, Text, useAnnouncement } from '@pinfold/ui';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { LocationRow } from '../../components/LocationRow';
import { cardStyles } from './cardStyles';
import { CloseButton } from './CloseButton';

const MAX_HEIGHT_FRACTION = 0.31;

interface CoincidentLocationListProps {
  locations: readonly Location[];
  onLocationPress: (locationId: string) => void;
  onClose: () => void;
}

/** The locations of a cluster that no zoom separates. */
export function CoincidentLocationList({
  locations,
  onLocationPress,
  onClose,
}: CoincidentLocationListProps): ReactElement {
  const { height } = useSafeAreaFrame();
  const sortedLocations = useMemo(() => sortByName(locations), [locations]);
  const title = `${formatCount(locations.length, 'place')} here`;
  useAnnouncement(title);

  return (
    <>
      <View style={[cardStyles.content, cardStyles.summary, styles.header]}>
        <Text role="heading" variant="heading" style={cardStyles.text}>
          {title}
        </Text>
        <CloseButton onPress={onClose} />
      </View>
      <FlatList
        data={sortedLocations}
        renderItem={({ item }) => <LocationRow location={item} onPress={onLocationPress} />}
        alwaysBounceVertical={false}
        style={[styles.list, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  list: { marginBottom: spacing.sm },
});
