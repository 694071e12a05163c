import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { MapMarker } from './MapMarker';

jest.mock('react-native-maps', () => jest.requireActual('@pinfold/test/native').fakeNativeMaps);

function createMarker(props = {}) {
  return (
    <MapMarker
      accessibilityLabel="Pier"
      coordinates={{ latitude: 41.9, longitude: -87.6 }}
      appearanceKey="green"
      width={40}
      height={48}
      anchor="bottom"
      {...props}
    >
      <Text>Pin</Text>
    </MapMarker>
  );
}

function getNativeProps() {
  return screen.getByTestId('native-marker').props;
}

function finishDrawing() {
  fireEvent(screen.getByText('Pin'), 'layout');
  act(() => jest.runOnlyPendingTimers());
}

it('tracks view changes until layout', () => {
  render(createMarker());

  act(() => jest.runOnlyPendingTimers());

  expect(getNativeProps().tracksViewChanges).toBe(true);
});

it('stops tracking once it is drawn', () => {
  render(createMarker());

  finishDrawing();

  expect(getNativeProps().tracksViewChanges).toBe(false);
});

it.each([{ appearanceKey: 'red' }, { width: 54 }])('redraws after a change to %j', (props) => {
  render(createMarker());
  finishDrawing();

  screen.rerender(createMarker(props));

  expect(getNativeProps().tracksViewChanges).toBe(true);
});

it.each([
  ['bottom', { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -24 } }],
  ['center', { anchor: { x: 0.5, y: 0.5 }, centerOffset: { x: 0, y: 0 } }],
])('anchors at the %s for both providers', (anchor, expectedProps) => {
  render(createMarker({ anchor }));

  expect(getNativeProps()).toMatchObject(expectedProps);
});

it('stops a press from reaching the map', () => {
  render(createMarker());

  expect(getNativeProps().stopPropagation).toBe(true);
});

it('is not draggable without onDragEnd', () => {
  render(createMarker());

  expect(getNativeProps().draggable).toBe(false);
});

it('reports normalized coordinates after a drag', () => {
  const onDragEnd = jest.fn();
  render(createMarker({ onDragEnd }));

  getNativeProps().onDragEnd({
    nativeEvent: { coordinate: { latitude: 1.23456789, longitude: 190 } },
  });

  expect(onDragEnd).toHaveBeenCalledWith({ latitude: 1.234568, longitude: -170 });
});
