import type { Coordinates, MapCamera } from '@pinfold/domain';
import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PointOfInterest {
  name: string;
  coordinates: Coordinates;
  phone?: string;
  homepage?: string;
}

export interface MapViewHandle {
  /** Animates unless Reduce Motion is on. A call before the map is ready applies once it is. */
  moveCamera: (camera: MapCamera) => void;
}

/** A north-up map without tilt. Every position that it reports is normalized. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  initialCamera: MapCamera;
  colorScheme: 'light' | 'dark';
  /** False for a picture of a position, which ignores gestures. */
  isInteractive: boolean;
  /** Raises the provider's logo above an overlay, in points. The camera stays centered. */
  attributionInset?: number;
  /** Called when a gesture or `moveCamera` has ended. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Not called for a press on a marker, or on a point of interest that has a handler. */
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  onPointOfInterestPress?: (pointOfInterest: PointOfInterest) => void;
  style?: StyleProp<ViewStyle>;
  /** Elements that render `MapMarker`. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  accessibilityLabel: string;
  coordinates: Coordinates;
  /** Must change whenever `children` look different, because Android draws them into a bitmap. */
  appearanceKey: string;
  width: number;
  height: number;
  /** The point of the marker that lies on `coordinates`. */
  anchor: 'bottom' | 'center';
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
  children: ReactNode;
}
