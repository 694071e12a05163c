import { buildCategory, buildLocation } from '@pinfold/test/builders';
import fc from 'fast-check';
import { UNCATEGORIZED } from '../model';
import { clusterLocations, getIndexArea } from './clusters';
import { getRingSegments, selectMarkerClusters } from './mapMarkers';
import { getDistanceOutside, panCamera } from './viewport';

const VIEWPORT = {
  center: { latitude: 38.7063, longitude: -9.1447 },
  zoom: 12,
  width: 390,
  height: 760,
};

function clusterInView(locations) {
  return clusterLocations(locations, getIndexArea(VIEWPORT));
}

describe('selectMarkerClusters', () => {
  const distance = fc.noBias(fc.integer({ min: -800, max: 800 }));
  const offsets = fc.sample(fc.record({ x: distance, y: distance }), { seed: 1, numRuns: 10_000 });
  const denseClusters = clusterInView(
    offsets.map((offset) => buildLocation(panCamera(VIEWPORT, offset).center)),
  );

  it('mounts 100 markers for 10,000 evenly spread locations', () => {
    expect(selectMarkerClusters(denseClusters, VIEWPORT)).toHaveLength(100);
  });

  it('drops no cluster that is on screen', () => {
    const tabletViewport = { ...VIEWPORT, width: 1024, height: 1300 };
    const mountedClusters = selectMarkerClusters(denseClusters, tabletViewport);

    const droppedClusters = denseClusters.filter((cluster) => !mountedClusters.includes(cluster));

    expect(
      droppedClusters.filter(
        ({ coordinates }) => getDistanceOutside(tabletViewport, coordinates) < 0,
      ),
    ).toEqual([]);
  });

  it('takes the selected location out of its cluster', () => {
    const [first, second, third] = ['a', 'b', 'c'].map((id) => buildLocation({ id }));

    const clusters = selectMarkerClusters(clusterInView([first, second, third]), VIEWPORT, first);

    expect(clusters.map(({ locations }) => locations)).toEqual([[first], [second, third]]);
  });
});

describe('getRingSegments', () => {
  it('counts locations by color, most frequent first', () => {
    const category = buildCategory({ colorHex: '#2E9447' });
    const locations = [null, category.id, 'deleted'].map((categoryId) =>
      buildLocation({ categoryId }),
    );

    expect(getRingSegments(locations, new Map([[category.id, category]]))).toEqual([
      { colorHex: UNCATEGORIZED.colorHex, count: 2 },
      { colorHex: '#2E9447', count: 1 },
    ]);
  });
});
