import type { MapCamera } from '@pinfold/domain';
import type { MapViewProps } from '@pinfold/services';
import { Map as MapLibreMap, prewarm, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { toCameraOptions } from './conversions';
import { MapContext } from './MapContext';
import { exposeMapState, reportCameraChanges, reportPresses } from './mapEvents';
import { createMapStyle } from './mapStyle';
import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

const CAMERA_ANIMATION_MS = 250;

setWorkerUrl(workerUrl);
prewarm();

export function MapView(props: MapViewProps): ReactElement {
  const { ref, accessibilityLabel, colorScheme, attributionInset = 0, style, children } = props;
  const container = useRef<HTMLDivElement>(null);
  const latestProps = useRef(props);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [requestedCamera, setRequestedCamera] = useState<MapCamera | null>(null);

  useLayoutEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const getProps = (): MapViewProps => latestProps.current;
    const createdMap = new MapLibreMap({
      container: container.current as HTMLElement,
      ...toCameraOptions(getProps().initialCamera),
      interactive: getProps().isInteractive,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      fadeDuration: 0,
      validateStyle: false,
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.keyboard.disableRotation();
    reportPresses(createdMap, getProps);
    reportCameraChanges(createdMap, getProps);
    exposeMapState(createdMap);
    // A browser that emulates being offline also blocks the tiles on loopback.
    createdMap.on('error', ({ error }) => navigator.onLine && console.error(error.message));
    setMap(createdMap);
    return () => createdMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(createMapStyle(colorScheme), { diff: false, validate: false });
  }, [map, colorScheme]);

  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', accessibilityLabel);
  }, [map, accessibilityLabel]);

  useEffect(() => {
    if (requestedCamera) {
      const options = { ...toCameraOptions(requestedCamera), duration: CAMERA_ANIMATION_MS };
      map?.easeTo(options, { isRequested: true });
    }
  }, [map, requestedCamera]);

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera) => setRequestedCamera({ ...camera }) }),
    [],
  );

  return (
    <View style={style}>
      <div ref={container} className="map" data-testid="map" />
      <span className={`map-credit ${colorScheme}`} style={{ bottom: attributionInset }}>
        © OpenStreetMap
      </span>
      <MapContext value={map}>{children}</MapContext>
    </View>
  );
}
