import {
  formatCount,
  type CategoryStyle,
  type Coordinates,
  type Location,
  type RingSegment,
} from '@pinfold/domain';
import { useDefaultCategory } from '@pinfold/features/catalog';
import { useServices } from '@pinfold/services';
import {
  CLUSTER_RING_SIZE,
  ClusterRing,
  POSITION_DOT_SIZE,
  PositionDot,
  useThemeScheme,
} from '@pinfold/ui';
import { memo, type ReactElement } from 'react';
import { PinMarker } from '../components/PinMarker';

interface LocationMarkerProps {
  location: Location;
  category: CategoryStyle;
  isSelected: boolean;
  onPress: (locationId: string) => void;
}

export const LocationMarker = memo(function LocationMarker({
  location: { id, name, latitude, longitude },
  category,
  isSelected,
  onPress,
}: LocationMarkerProps): ReactElement {
  return (
    <PinMarker
      accessibilityLabel={name}
      coordinates={{ latitude, longitude }}
      category={category}
      isSelected={isSelected}
      onPress={() => onPress(id)}
    />
  );
});

interface ClusterMarkerProps {
  markerId: string;
  coordinates: Coordinates;
  count: number;
  segments: readonly RingSegment[];
  onPress: (markerId: string) => void;
}

/** Compares by value, because an edit anywhere in the catalog rebuilds every cluster. */
function areClusterPropsEqual(previous: ClusterMarkerProps, next: ClusterMarkerProps): boolean {
  return previous.onPress === next.onPress && JSON.stringify(previous) === JSON.stringify(next);
}

export const ClusterMarker = memo(function ClusterMarker({
  markerId,
  coordinates,
  count,
  segments,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const { MapMarker } = useServices();
  const colorScheme = useThemeScheme();

  return (
    <MapMarker
      accessibilityLabel={`Group of ${formatCount(count, 'place')}`}
      coordinates={coordinates}
      appearanceKey={JSON.stringify([colorScheme, count, segments])}
      anchor="center"
      width={CLUSTER_RING_SIZE}
      height={CLUSTER_RING_SIZE}
      zIndex={1}
      onPress={() => onPress(markerId)}
    >
      <ClusterRing count={count} segments={segments} />
    </MapMarker>
  );
}, areClusterPropsEqual);

/** A position that is not saved yet, in the style of the category that the editor starts with. */
export function DraftMarker({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const category = useDefaultCategory();

  return (
    <PinMarker
      isSelected
      accessibilityLabel="Dropped pin"
      coordinates={coordinates}
      category={category}
    />
  );
}

export function PositionMarker({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const { MapMarker } = useServices();
  const colorScheme = useThemeScheme();

  return (
    <MapMarker
      accessibilityLabel="Your position"
      coordinates={coordinates}
      appearanceKey={colorScheme}
      anchor="center"
      width={POSITION_DOT_SIZE}
      height={POSITION_DOT_SIZE}
      zIndex={0}
    >
      <PositionDot />
    </MapMarker>
  );
}
