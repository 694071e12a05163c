import { buildLocation } from '@pinfold/test/builders';
import fc from 'fast-check';
import { canReuseIndexArea, clusterLocations, getIndexArea } from './clusters';
import { panCamera } from './viewport';

const VIEWPORT = { center: { latitude: 0, longitude: 0 }, zoom: 10, width: 390, height: 760 };

function clusterLongitudes(longitudes, viewportChanges = {}) {
  const locations = longitudes.map((longitude) => buildLocation({ latitude: 0, longitude }));
  return clusterLocations(locations, getIndexArea({ ...VIEWPORT, ...viewportChanges }));
}

function getSizes(clusters) {
  return clusters.map(({ locations }) => locations.length);
}

describe('clusterLocations', () => {
  it('joins locations whose pins would overlap', () => {
    expect(getSizes(clusterLongitudes([0, 0.01, 0.2]))).toEqual([2, 1]);
  });

  it('separates the same locations at a deeper zoom', () => {
    expect(getSizes(clusterLongitudes([0, 0.01], { zoom: 14 }))).toEqual([1, 1]);
  });

  it('omits locations outside the area', () => {
    expect(clusterLongitudes([90])).toEqual([]);
  });

  it('joins locations across the antimeridian', () => {
    const clusters = clusterLongitudes([179.99, -179.97], {
      center: { latitude: 0, longitude: 179.9 },
    });

    expect(getSizes(clusters)).toEqual([2]);
    expect(clusters[0].coordinates.longitude).toBeCloseTo(-179.99);
  });

  it('keeps a location beyond the range of the projection', () => {
    const area = getIndexArea({ ...VIEWPORT, center: { latitude: -80, longitude: 0 }, zoom: 3 });

    expect(clusterLocations([buildLocation({ latitude: -90 })], area)).toHaveLength(1);
  });
});

describe('canReuseIndexArea', () => {
  it.each([
    ['a pan of one screen', panCamera(VIEWPORT, { x: 390, y: 760 }), true],
    ['a fractional zoom', { zoom: 10.9 }, true],
    ['a rounding error in the zoom', { zoom: 9.9999 }, true],
    ['a pan of two screens', panCamera(VIEWPORT, { x: 780, y: 0 }), false],
    ['the next integer zoom', { zoom: 11 }, false],
  ])('after %s', (_change, changes, canReuse) => {
    expect(canReuseIndexArea(getIndexArea(VIEWPORT), { ...VIEWPORT, ...changes })).toBe(canReuse);
  });
});

describe('clusterLocations with the previous clusters of a dense area', () => {
  const area = getIndexArea(VIEWPORT);
  const locations = Array.from({ length: 800 }, (_, index) =>
    buildLocation({ latitude: 0, longitude: index / 1000 }),
  );
  const previousClusters = clusterLocations(locations, area);

  it('gives the result of a full run for an added location', () => {
    const nextLocations = [...locations, buildLocation({ latitude: 0, longitude: 0.31 })];

    expect(getSizes(clusterLocations(nextLocations, area, previousClusters))).toEqual(
      getSizes(clusterLocations(nextLocations, area)),
    );
  });

  it('leaves the other clusters unchanged when a location is removed', () => {
    const clusters = clusterLocations(locations.slice(1), area, previousClusters);

    expect(clusters.slice(1)).toEqual(previousClusters.slice(1));
  });

  it('regroups from the start once few locations remain', () => {
    expect(
      getSizes(clusterLocations([locations[0], locations[100]], area, previousClusters)),
    ).toEqual([1, 1]);
  });

  it('holds each location exactly once after any series of changes', () => {
    fc.assert(
      fc.property(fc.array(fc.subarray(locations), { minLength: 1 }), (subsets) => {
        const clusters = subsets.reduce(
          (previous, subset) => clusterLocations(subset, area, previous),
          previousClusters,
        );

        const members = clusters.flatMap((cluster) => cluster.locations);
        expect(members.sort((first, second) => first.longitude - second.longitude)).toEqual(
          subsets.at(-1),
        );
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
