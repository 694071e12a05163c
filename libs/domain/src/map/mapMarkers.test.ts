import { buildLocation } from '@pinfold/test/builders';
import fc from 'fast-check';
import { clusterLocations, getIndexArea } from './clusters';
import { selectMarkerClusters } from './mapMarkers';
import { getDistanceOutside, panCamera } from './viewport';

const VIEWPORT = {
  center: { latitude: 38.7063, longitude: -9.1447 },
  zoom: 12,
  width: 390,
  height: 760,
};

function clusterVisibleLocations(locations) {
  return clusterLocations(locations, getIndexArea(VIEWPORT));
}

describe('selectMarkerClusters', () => {
  const distance = fc.noBias(fc.integer({ min: -800, max: 800 }));
  const offsets = fc.sample(fc.record({ x: distance, y: distance }), { seed: 1, numRuns: 10_000 });
  const denseClusters = clusterVisibleLocations(
    offsets.map((offset) => buildLocation(panCamera(VIEWPORT, offset).center)),
  );

  it('mounts at most 100 markers for 10,000 evenly spread locations', () => {
    expect(selectMarkerClusters(denseClusters, VIEWPORT).length).toBeLessThanOrEqual(100);
  });

  it('drops no cluster that is on screen', () => {
    const tabletViewport = { ...VIEWPORT, width: 1024, height: 1300 };
    const mountedAnchors = selectMarkerClusters(denseClusters, tabletViewport).map(
      ({ anchor }) => anchor,
    );

    const droppedClusters = denseClusters.filter(({ anchor }) => !mountedAnchors.includes(anchor));

    expect(
      droppedClusters.filter(
        ({ coordinates }) => getDistanceOutside(tabletViewport, coordinates) < 0,
      ),
    ).toEqual([]);
  });

  it('takes the selected location out of its cluster', () => {
    const [first, second, third] = ['a', 'b', 'c'].map((id) => buildLocation({ id }));

    const clusters = selectMarkerClusters(
      clusterVisibleLocations([first, second, third]),
      VIEWPORT,
      first,
    );

    expect(clusters.map(({ locations }) => locations)).toEqual([[first], [second, third]]);
  });
});
