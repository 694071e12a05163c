import { STREET_ZOOM, type CategoryStyle, type Coordinates, type MapCamera } from '@pinfold/domain';
import { useServices, type MapViewHandle } from '@pinfold/services';
import { createThemedStyles, radii, useThemeScheme } from '@pinfold/ui';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PinMarker } from './PinMarker';

interface PositionMapProps {
  coordinates: Coordinates;
  /** The pin's style. With null the map shows `coordinates` without a pin. */
  category: CategoryStyle | null;
  /** Lets the user move the pin, by dragging it or by tapping the map. */
  onCoordinatesChange?: (coordinates: Coordinates) => void;
  zoom?: number;
  attributionInset?: number;
  style?: StyleProp<ViewStyle>;
  /** Overlays. */
  children?: ReactNode;
}

/** A small map that stays centered on one position. */
export function PositionMap({
  coordinates,
  category,
  onCoordinatesChange,
  zoom = STREET_ZOOM,
  attributionInset,
  style,
  children,
}: PositionMapProps): ReactElement {
  const styles = useStyles();
  const colorScheme = useThemeScheme();
  const { MapView } = useServices();
  const map = useRef<MapViewHandle>(null);
  const currentZoom = useRef(zoom);
  const { latitude, longitude } = coordinates;

  useEffect(() => {
    currentZoom.current = zoom;
  }, [zoom]);

  // A moved pin keeps the zoom that the user has chosen.
  useEffect(() => {
    map.current?.moveCamera({ center: { latitude, longitude }, zoom: currentZoom.current });
  }, [latitude, longitude, zoom]);

  function handleCameraChange(camera: MapCamera): void {
    currentZoom.current = camera.zoom;
  }

  return (
    <View style={[styles.frame, style]}>
      <MapView
        ref={map}
        accessibilityLabel="Position on the map"
        initialCamera={{ center: { latitude, longitude }, zoom }}
        colorScheme={colorScheme}
        isInteractive={onCoordinatesChange !== undefined}
        attributionInset={attributionInset}
        onCameraChange={handleCameraChange}
        onPress={onCoordinatesChange}
        style={StyleSheet.absoluteFill}
      >
        {category && (
          <PinMarker
            accessibilityLabel="Pin"
            category={category}
            coordinates={{ latitude, longitude }}
            // The editor's map is too low for the large pin.
            isSelected={onCoordinatesChange === undefined}
            onDragEnd={onCoordinatesChange}
          />
        )}
      </MapView>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
}));
