import type { MapCamera } from '@pinfold/domain';
import type { Camera } from 'react-native-maps';
import type { MapProvider } from './MapProvider';
import { createGoogleMapStyle } from './mapStyles';

function convertCamera({ center: { latitude, longitude }, zoom }: MapCamera): Camera {
  // Android throws if `heading` or `pitch` is missing.
  return { center: { latitude, longitude }, zoom, heading: 0, pitch: 0 };
}

export const googleMaps: MapProvider = {
  getInitialProps: (camera) => ({ provider: 'google', initialCamera: convertCamera(camera) }),

  // Android reads `userInterfaceStyle` only at creation, whereas a custom style updates in place.
  getStyleProps: (colorScheme) => ({
    userInterfaceStyle: 'light',
    customMapStyle: createGoogleMapStyle(colorScheme),
  }),

  moveCamera: (map, camera, { durationMs }) => {
    // `animateCamera` replaces a duration of 0 with its default.
    if (durationMs === 0) {
      map.setCamera(convertCamera(camera));
    } else {
      map.animateCamera(convertCamera(camera), { duration: durationMs });
    }
  },

  // Android's region is off-center, and its span is negative across the antimeridian.
  // The cast is safe: `zoom` is optional only for Apple Maps.
  readCamera: (map) => map.getCamera() as Promise<MapCamera>,
};
