import type { MapViewProps } from '@pinfold/services';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import NativeMapView, {
  type EdgePadding,
  type MapViewProps as NativeMapViewProps,
} from 'react-native-maps';
import { bundleSettings } from '../../bundleSettings';
import { appleMaps } from './appleMaps';
import { createPressHandlers } from './createPressHandlers';
import { googleMaps } from './googleMaps';
import { MAP_COLORS } from './mapStyles';
import { useMapCamera } from './useMapCamera';

/** A north-up map without the provider's own controls. */
const FIXED_PROPS: NativeMapViewProps = {
  rotateEnabled: false,
  pitchEnabled: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  toolbarEnabled: false,
  zoomControlEnabled: false,
  moveOnMarkerPress: false,
};
/** The two paddings must leave a viewport between them. */
const MAX_PADDING_FRACTION = 0.48;

/** Padding moves the logo, and the same padding at the top keeps the camera centered. */
function createMapPadding(attributionInset: number, height: number): EdgePadding {
  const padding = Math.min(attributionInset, height * MAX_PADDING_FRACTION);
  return { top: padding, bottom: padding, left: 0, right: 0 };
}

export function MapView(props: MapViewProps): ReactElement {
  const { accessibilityLabel, colorScheme, isInteractive, attributionInset = 0 } = props;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // Only Google reports taps on points of interest. Only a debug iOS build can lack its key.
  const provider = Platform.OS === 'ios' && !bundleSettings.hasIosMapsKey ? appleMaps : googleMaps;
  const cameraProps = useMapCamera({ ...props, provider, width });
  const backgroundColor = MAP_COLORS[colorScheme].land;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View
      accessible={!isInteractive}
      role={isInteractive ? undefined : 'img'}
      aria-label={accessibilityLabel}
      // A native map consumes touches even with its gestures off, which blocks a scroll view.
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[{ backgroundColor }, props.style]}
      onLayout={handleLayout}
    >
      {/* Android drops a camera move that arrives while the map has no size. */}
      {width > 0 && (
        <NativeMapView
          {...FIXED_PROPS}
          {...provider.getInitialProps(props.initialCamera, width)}
          {...provider.getStyleProps(colorScheme)}
          {...cameraProps}
          {...createPressHandlers(props)}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          mapPadding={createMapPadding(attributionInset, height)}
          // iOS paints unloaded tiles in the style's background only if this prop is set too.
          loadingBackgroundColor={backgroundColor}
          style={[StyleSheet.absoluteFill, { backgroundColor }]}
        >
          {props.children}
        </NativeMapView>
      )}
    </View>
  );
}
