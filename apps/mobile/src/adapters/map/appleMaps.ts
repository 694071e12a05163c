import type { MapCamera } from '@pinfold/domain';
import type { Region } from 'react-native-maps';
import type { MapProvider } from './MapProvider';

const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 256;
/** MapKit widens a region to the view's shape, so the longitude span alone sets the zoom. */
const MIN_LATITUDE_DELTA = 1e-6;

function convertCamera(
  { center: { latitude, longitude }, zoom }: MapCamera,
  width: number,
): Region {
  const longitudeDelta = Math.min((DEGREES_PER_POINT_AT_ZOOM_0 * width) / 2 ** zoom, 360);
  return { latitude, longitude, latitudeDelta: MIN_LATITUDE_DELTA, longitudeDelta };
}

/** Apple's camera has an altitude and no zoom, so this provider works with regions. */
export const appleMaps: MapProvider = {
  getInitialProps: (camera, width) => ({ initialRegion: convertCamera(camera, width) }),

  getStyleProps: (colorScheme) => ({ userInterfaceStyle: colorScheme }),

  moveCamera: (map, camera, { width, durationMs }) =>
    map.animateToRegion(convertCamera(camera, width), durationMs),

  readCamera: async (_map, region, width) => ({
    center: region,
    zoom: Math.log2((DEGREES_PER_POINT_AT_ZOOM_0 * width) / region.longitudeDelta),
  }),
};
