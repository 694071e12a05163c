import {
  findSimilarLocation,
  formatDistance,
  truncateText,
  type Coordinates,
} from '@pinfold/domain';
import { useLocations } from '@pinfold/features/catalog';
import { Notice } from '@pinfold/ui';
import { useMemo, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';

const MAX_NAME_LENGTH = 40;

interface SimilarLocationNoticeProps {
  /** The position of a location that is not saved yet. */
  coordinates: Coordinates;
}

export function SimilarLocationNotice({
  coordinates: { latitude, longitude },
}: SimilarLocationNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  const locations = useLocations();
  const similar = useMemo(
    () => findSimilarLocation(locations, { latitude, longitude }),
    [locations, latitude, longitude],
  );

  if (similar === undefined) {
    return null;
  }
  const { location, distanceMeters } = similar;
  return (
    <Notice
      tone="warning"
      title="Similar place exists"
      detail={`${truncateText(location.name, MAX_NAME_LENGTH)}, ${formatDistance(distanceMeters)}`}
      action={{
        label: 'View',
        onPress: () => navigation.navigate('LocationDetail', { locationId: location.id }),
      }}
    />
  );
}
