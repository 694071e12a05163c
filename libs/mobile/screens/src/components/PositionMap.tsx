import type { CategoryStyle, Coordinates, MapCamera } from '@pinfold/domain';
import { useServices, type MapViewHandle } from '@pinfold/services';
import { createThemedStyles, radii, useThemeScheme } from '@pinfold/ui';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PinMarker } from './PinMarker';

const STREET_ZOOM = 15;

interface PositionMapProps {
  coordinates: Coordinates;
  /** The pin's style. With null the map shows `coordinates` without a pin. */
  category: CategoryStyle | null;
  /** Lets the user move the pin, by dragging it or by tapping the map. */
  onCoordinatesChange?: (coordinates: Coordinates) => void;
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
  attributionInset,
  style,
  children,
}: PositionMapProps): ReactElement {
  const styles = useStyles();
  const colorScheme = useThemeScheme();
  const { MapView } = useServices();
  const map = useRef<MapViewHandle>(null);
  const zoom = useRef(STREET_ZOOM);
  const { latitude, longitude } = coordinates;

  useEffect(() => {
    map.current?.moveCamera({ center: { latitude, longitude }, zoom: zoom.current });
  }, [latitude, longitude]);

  function handleCameraChange(camera: MapCamera): void {
    zoom.current = camera.zoom;
  }

  return (
    <View style={[styles.frame, style]}>
      <MapView
        ref={map}
        accessibilityLabel="Position on the map"
        initialCamera={{ center: { latitude, longitude }, zoom: STREET_ZOOM }}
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
