import { fakeMapHandle } from '@pinfold/test/native';
import { appleMaps } from './appleMaps';

const CENTER = { latitude: 41.9, longitude: -87.6 };

it('converts the zoom to the longitude span of the view', () => {
  const { initialRegion } = appleMaps.getInitialProps({ center: CENTER, zoom: 3 }, 512);

  expect(initialRegion).toMatchObject({ ...CENTER, longitudeDelta: 90 });
});

it('limits the longitude span to 360 degrees', () => {
  const { initialRegion } = appleMaps.getInitialProps({ center: CENTER, zoom: 0 }, 512);

  expect(initialRegion.longitudeDelta).toBe(360);
});

it('moves the camera by region', () => {
  appleMaps.moveCamera(fakeMapHandle, { center: CENTER, zoom: 4 }, { width: 512, durationMs: 250 });

  expect(fakeMapHandle.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ longitudeDelta: 45 }),
    250,
  );
});

it('derives the camera from the reported region', async () => {
  const region = { ...CENTER, latitudeDelta: 50, longitudeDelta: 90 };

  expect(await appleMaps.readCamera(fakeMapHandle, region, 512)).toMatchObject({
    center: CENTER,
    zoom: 3,
  });
});
