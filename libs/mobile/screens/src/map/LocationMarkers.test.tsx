import { panCamera } from '@pinfold/domain';
import { buildLocation } from '@pinfold/test/builders';
import { FakeMapMarker, getMap, pressButton, renderApp } from '@pinfold/test/render';
import { fireEvent, screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';

const CAMERA = { center: { latitude: 38.7063, longitude: -9.1447 }, zoom: 14 };

const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

function buildLocationAt(name, x) {
  return buildLocation({ name, ...panCamera(CAMERA, { x, y: 0 }).center });
}

function renderMarkers() {
  return renderApp({
    locations: [
      buildLocationAt('Kiosk', 0),
      buildLocationAt('Bakery', -100),
      buildLocationAt('Bar', 100),
      buildLocationAt('Pier', 101),
    ],
    settings: { mapCamera: CAMERA },
  });
}

/** A marker that renders again gets a new props object. */
function getMarkerProps() {
  return screen.UNSAFE_getAllByType(FakeMapMarker).map(({ props }) => props);
}

function listRenderedLabels(previousProps) {
  return getMarkerProps()
    .filter((props) => !previousProps.includes(props))
    .map(({ accessibilityLabel }) => accessibilityLabel);
}

it('reuses the index during a pan', async () => {
  await renderMarkers();
  loadIndex.mockClear();

  fireEvent(getMap(), 'cameraChange', panCamera(CAMERA, { x: 80, y: 80 }));

  expect(loadIndex).not.toHaveBeenCalled();
});

it('renders no marker again during a pan', async () => {
  await renderMarkers();
  const previousProps = getMarkerProps();

  fireEvent(getMap(), 'cameraChange', panCamera(CAMERA, { x: 80, y: 80 }));

  expect(listRenderedLabels(previousProps)).toEqual([]);
});

it('renders only the marker of an edited location again', async () => {
  const { user } = await renderMarkers();
  await pressButton('Kiosk');
  const previousProps = getMarkerProps();

  await user.press(screen.getByRole('switch', { name: 'Favourite' }));

  expect(listRenderedLabels(previousProps)).toEqual(['Kiosk']);
});

it('builds no index for an edit while the map is covered', async () => {
  const { user } = await renderMarkers();
  await pressButton('Kiosk');
  await pressButton('Details');
  loadIndex.mockClear();

  await user.press(screen.getByRole('switch', { name: 'Favourite' }));

  expect(loadIndex).not.toHaveBeenCalled();
});
