import { fakeMapHandle } from '@pinfold/test/native';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { bundleSettings } from '../../bundleSettings';
import { MAP_COLORS } from './mapStyles';
import { MapView } from './MapView';

jest.mock('../../bundleSettings', () => ({ bundleSettings: {} }));
jest.mock('react-native-maps', () => jest.requireActual('@pinfold/test/native').fakeNativeMaps);
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const CAMERA = { center: { latitude: 41.9, longitude: -87.6 }, zoom: 13 };
const NATIVE_CAMERA = { ...CAMERA, heading: 0, pitch: 0 };
const RAW_COORDINATES = { latitude: 1.23456789, longitude: 190 };
const NORMALIZED_COORDINATES = { latitude: 1.234568, longitude: -170 };
const PRESS_EVENT = { nativeEvent: { name: 'Navy\nPier', coordinate: RAW_COORDINATES } };

function renderMap(props = {}) {
  const ref = createRef();
  render(
    <MapView
      ref={ref}
      accessibilityLabel="Map"
      initialCamera={CAMERA}
      colorScheme="light"
      isInteractive
      {...props}
    />,
  );
  const layoutEvent = { nativeEvent: { layout: { width: 390, height: 700 } } };
  act(() => screen.getByLabelText('Map').props.onLayout(layoutEvent));
  return { map: ref.current, nativeProps: screen.getByTestId('native-map').props };
}

function renderReadyMap(props = {}) {
  const result = renderMap(props);
  result.nativeProps.onMapReady();
  return result;
}

beforeEach(() => {
  bundleSettings.hasIosMapsKey = true;
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('appearance', () => {
  it('opens Google Maps at initialCamera', () => {
    expect(renderMap().nativeProps).toMatchObject({
      provider: 'google',
      initialCamera: NATIVE_CAMERA,
    });
  });

  it('falls back to the default provider only on iOS when the iOS key is missing', () => {
    bundleSettings.hasIosMapsKey = false;

    expect(renderMap().nativeProps.provider).toBe(
      Platform.select({ ios: undefined, android: 'google' }),
    );
  });

  it('applies the dark scheme as a custom style', () => {
    expect(renderMap({ colorScheme: 'dark' }).nativeProps.customMapStyle).toContainEqual({
      elementType: 'geometry.fill',
      stylers: [{ color: MAP_COLORS.dark.land }],
    });
  });

  it('raises the logo with symmetric padding', () => {
    const { nativeProps } = renderMap({ attributionInset: 180 });

    expect(nativeProps.mapPadding).toEqual({ top: 180, bottom: 180, left: 0, right: 0 });
  });

  it('leaves a viewport between the paddings', () => {
    expect(renderMap({ attributionInset: 600 }).nativeProps.mapPadding.top).toBeLessThan(350);
  });

  it('passes touches through when it is not interactive', () => {
    renderMap({ isInteractive: false });

    expect(screen.getByRole('img', { name: 'Map' })).toHaveProp('pointerEvents', 'none');
  });
});

describe('camera', () => {
  it('animates a move', () => {
    renderReadyMap().map.moveCamera(CAMERA);

    expect(fakeMapHandle.animateCamera).toHaveBeenCalledWith(NATIVE_CAMERA, { duration: 250 });
  });

  it('moves without animation under Reduce Motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    renderReadyMap().map.moveCamera(CAMERA);

    expect(fakeMapHandle.setCamera).toHaveBeenCalledWith(NATIVE_CAMERA);
  });

  it('defers a move until the map is ready', () => {
    const { map, nativeProps } = renderMap();

    map.moveCamera(CAMERA);
    nativeProps.onMapReady();

    expect(fakeMapHandle.animateCamera).not.toHaveBeenCalled();
    expect(fakeMapHandle.setCamera).toHaveBeenCalledWith(NATIVE_CAMERA);
  });

  it('repeats a move when the map is re-attached', () => {
    const { map, nativeProps } = renderReadyMap();

    map.moveCamera(CAMERA);
    nativeProps.onMapReady();

    expect(fakeMapHandle.setCamera).toHaveBeenCalledWith(NATIVE_CAMERA);
  });

  it('does not repeat a move that a gesture superseded', () => {
    const { map, nativeProps } = renderReadyMap();

    map.moveCamera(CAMERA);
    nativeProps.onRegionChangeStart({}, { isGesture: true });
    nativeProps.onMapReady();

    expect(fakeMapHandle.setCamera).not.toHaveBeenCalled();
  });

  it('reports the normalized camera after a move across the antimeridian', async () => {
    const onCameraChange = jest.fn();
    fakeMapHandle.getCamera.mockResolvedValueOnce({ center: RAW_COORDINATES, zoom: 5, pitch: 0 });

    await renderReadyMap({ onCameraChange }).nativeProps.onRegionChangeComplete({
      longitudeDelta: -340,
    });

    expect(onCameraChange).toHaveBeenCalledWith({ center: NORMALIZED_COORDINATES, zoom: 5 });
  });

  it('reports nothing if the native map is gone', async () => {
    const onCameraChange = jest.fn();
    fakeMapHandle.getCamera.mockRejectedValueOnce(new Error('map view is null'));

    await renderReadyMap({ onCameraChange }).nativeProps.onRegionChangeComplete({});

    expect(onCameraChange).not.toHaveBeenCalled();
  });
});

describe('interrupted move', () => {
  const INTERMEDIATE_CAMERA = { ...CAMERA, zoom: 9 };

  async function stopAtCamera(nativeProps, camera) {
    fakeMapHandle.getCamera.mockResolvedValueOnce(camera);
    await nativeProps.onRegionChangeComplete({});
  }

  it('is retried only on Android', async () => {
    const { map, nativeProps } = renderReadyMap();

    map.moveCamera(CAMERA);
    await stopAtCamera(nativeProps, INTERMEDIATE_CAMERA);

    expect(fakeMapHandle.animateCamera).toHaveBeenCalledTimes(
      Platform.select({ ios: 1, android: 2 }),
    );
  });

  it('is not retried after a gesture', async () => {
    const { map, nativeProps } = renderReadyMap();

    map.moveCamera(CAMERA);
    nativeProps.onRegionChangeStart({}, { isGesture: true });
    await stopAtCamera(nativeProps, INTERMEDIATE_CAMERA);

    expect(fakeMapHandle.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('is not assumed when the camera has arrived', async () => {
    const { map, nativeProps } = renderReadyMap();

    map.moveCamera(CAMERA);
    await stopAtCamera(nativeProps, CAMERA);

    expect(fakeMapHandle.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('reports a clamped camera after the last retry', async () => {
    const onCameraChange = jest.fn();
    const { map, nativeProps } = renderReadyMap({ onCameraChange });

    map.moveCamera(CAMERA);
    await stopAtCamera(nativeProps, INTERMEDIATE_CAMERA);
    await stopAtCamera(nativeProps, INTERMEDIATE_CAMERA);
    await stopAtCamera(nativeProps, INTERMEDIATE_CAMERA);

    expect(onCameraChange).toHaveBeenCalledWith(INTERMEDIATE_CAMERA);
  });
});

describe('presses', () => {
  it.each(['onPress', 'onLongPress'])('calls %s with normalized coordinates', (handlerName) => {
    const handler = jest.fn();

    renderMap({ [handlerName]: handler }).nativeProps[handlerName](PRESS_EVENT);

    expect(handler).toHaveBeenCalledWith(NORMALIZED_COORDINATES);
  });

  it('reports a point of interest with a single-line name', () => {
    const onPointOfInterestPress = jest.fn();

    renderMap({ onPointOfInterestPress }).nativeProps.onPoiClick(PRESS_EVENT);

    expect(onPointOfInterestPress).toHaveBeenCalledWith({
      name: 'Navy Pier',
      coordinates: NORMALIZED_COORDINATES,
    });
  });

  it('reports a point of interest without a handler as a press', () => {
    const onPress = jest.fn();

    renderMap({ onPress }).nativeProps.onPoiClick(PRESS_EVENT);

    expect(onPress).toHaveBeenCalledWith(NORMALIZED_COORDINATES);
  });
});
