import { normalizeCoordinates } from '@pinfold/domain';
import type { MapMarkerProps } from '@pinfold/services';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

/** Fabric reports a layout before the native views are mounted and drawn. */
const DRAW_TIMEOUT_MS = 300;
const ANCHOR_Y = { bottom: 1, center: 0.5 };

/** The map caches a marker as a bitmap, so a new appearance needs a new native marker. */
export function MapMarker(props: MapMarkerProps): ReactElement {
  return <BitmapMarker key={`${props.appearanceKey} ${props.width} ${props.height}`} {...props} />;
}

function BitmapMarker({
  accessibilityLabel,
  coordinates: { latitude, longitude },
  width,
  height,
  anchor,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const [hasLayout, setHasLayout] = useState(false);
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    if (hasLayout) {
      const timer = setTimeout(() => setIsDrawn(true), DRAW_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [hasLayout]);

  return (
    <Marker
      accessibilityLabel={accessibilityLabel}
      coordinate={{ latitude, longitude }}
      anchor={{ x: 0.5, y: ANCHOR_Y[anchor] }}
      // Apple Maps ignores `anchor`.
      centerOffset={{ x: 0, y: (0.5 - ANCHOR_Y[anchor]) * height }}
      zIndex={zIndex}
      // Tracking redraws the bitmap on every frame. Turning it off draws the final one.
      tracksViewChanges={!isDrawn}
      // The press would otherwise bubble to the map's `onPress`.
      stopPropagation
      onPress={() => onPress?.()}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(normalizeCoordinates(nativeEvent.coordinate))}
    >
      {/* Android sizes the bitmap from the first native child, which must not be flattened. */}
      <View collapsable={false} style={{ width, height }} onLayout={() => setHasLayout(true)}>
        {children}
      </View>
    </Marker>
  );
}
