import { buildLocation } from '@pinfold/test/builders';
import { getExpansionCamera } from './clusterExpansion';
import { clusterLocations, getIndexArea } from './clusters';

const FRAME = {
  width: 390,
  height: 760,
  topInset: 150,
  bottomInset: 0,
  controlsSize: { width: 58, height: 118 },
};

function buildPair(longitudeDelta) {
  return [0, longitudeDelta].map((longitude) => buildLocation({ longitude }));
}

it.each([0.0002, 0.001, 0.05, 2])('separates locations that are %d° apart', (longitudeDelta) => {
  const locations = buildPair(longitudeDelta);

  const camera = getExpansionCamera(locations, 4, FRAME);

  expect(clusterLocations(locations, getIndexArea({ ...camera, ...FRAME }))).toHaveLength(2);
});

it.each([0, 0.00005])('returns null for locations that are %d° apart', (longitudeDelta) => {
  expect(getExpansionCamera(buildPair(longitudeDelta), 4, FRAME)).toBeNull();
});
