import type { MapCamera } from '@pinfold/domain';
import type { MapViewProps } from '@pinfold/services';
import type NativeMapView from 'react-native-maps';
import type { MapViewProps as NativeMapViewProps, Region } from 'react-native-maps';

/** What differs between Google Maps and Apple Maps. `width` is the map's, in points. */
export interface MapProvider {
  getInitialProps: (camera: MapCamera, width: number) => NativeMapViewProps;
  getStyleProps: (colorScheme: MapViewProps['colorScheme']) => NativeMapViewProps;
  moveCamera: (
    map: NativeMapView,
    camera: MapCamera,
    options: { width: number; durationMs: number },
  ) => void;
  readCamera: (map: NativeMapView, region: Region, width: number) => Promise<MapCamera>;
}
