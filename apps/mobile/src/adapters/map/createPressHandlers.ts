import { normalizeCoordinates } from '@pinfold/domain';
import type { MapViewProps } from '@pinfold/services';
import type { MapViewProps as NativeMapViewProps, PoiClickEvent } from 'react-native-maps';

export function createPressHandlers({
  onPress,
  onLongPress,
  onPointOfInterestPress,
}: MapViewProps): NativeMapViewProps {
  function handlePointOfInterestPress({ nativeEvent }: PoiClickEvent): void {
    const coordinates = normalizeCoordinates(nativeEvent.coordinate);
    if (onPointOfInterestPress) {
      // Android passes the name with the line breaks of its label.
      onPointOfInterestPress({ name: nativeEvent.name.replace(/\s+/g, ' '), coordinates });
    } else {
      // Google reports no map press for a point of interest.
      onPress?.(coordinates);
    }
  }

  return {
    onPress: ({ nativeEvent }) => onPress?.(normalizeCoordinates(nativeEvent.coordinate)),
    onLongPress: ({ nativeEvent }) => onLongPress?.(normalizeCoordinates(nativeEvent.coordinate)),
    onPoiClick: handlePointOfInterestPress,
  };
}
