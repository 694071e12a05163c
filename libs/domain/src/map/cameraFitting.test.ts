import fc from 'fast-check';
import { fitCamera, revealPosition, STREET_ZOOM, WORLD_CAMERA } from './cameraFitting';
import { getScreenOffset, panCamera } from './viewport';

const FRAME = {
  width: 390,
  height: 760,
  topInset: 150,
  bottomInset: 180,
  controlsSize: { width: 58, height: 118 },
};
const LISBON = { latitude: 38.7063, longitude: -9.1447 };
const CAMERA = { center: LISBON, zoom: 15 };

function isClearOfOverlays(camera, position) {
  const { x, y } = getScreenOffset(camera, position);
  const top = y + FRAME.height / 2;
  return (
    Math.abs(x) < FRAME.width / 2 && top > FRAME.topInset && top < FRAME.height - FRAME.bottomInset
  );
}

describe('fitCamera', () => {
  it('shows the world without positions', () => {
    expect(fitCamera([], FRAME)).toBe(WORLD_CAMERA);
  });

  it('shows one position at street zoom', () => {
    expect(fitCamera([LISBON], FRAME).zoom).toBe(STREET_ZOOM);
  });

  it('keeps every position of a region clear of the overlays', () => {
    const position = fc.record({
      latitude: fc.double({ min: 36, max: 55, noNaN: true }),
      longitude: fc.double({ min: -10, max: 30, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(position, { minLength: 1 }), (positions) => {
        const camera = fitCamera(positions, FRAME);
        return positions.every((candidate) => isClearOfOverlays(camera, candidate));
      }),
      { seed: 1 },
    );
  });

  it('spans the antimeridian when that is the shorter way', () => {
    const positions = [179.9, -179.7].map((longitude) => ({ latitude: -16.8, longitude }));

    expect(fitCamera(positions, FRAME).center.longitude).toBeCloseTo(-179.9);
  });

  it('shows the largest group of positions that no single view holds', () => {
    const tokyo = { latitude: 35.68, longitude: 139.77 };
    const porto = { latitude: 41.15, longitude: -8.61 };

    const camera = fitCamera([tokyo, LISBON, porto], FRAME);

    expect([LISBON, porto].every((position) => isClearOfOverlays(camera, position))).toBe(true);
  });

  it('returns a valid latitude for a pole', () => {
    expect(fitCamera([{ latitude: 90, longitude: 0 }], FRAME).center.latitude).toBeCloseTo(85.05);
  });
});

describe('revealPosition', () => {
  it('returns null for a position that is already clear', () => {
    expect(revealPosition(CAMERA, LISBON, FRAME)).toBeNull();
  });

  it('pans a position out from under the controls', () => {
    const position = panCamera(CAMERA, { x: 145, y: 120 }).center;

    expect(getScreenOffset(revealPosition(CAMERA, position, FRAME), position).x).toBeLessThan(95);
  });

  it.each([
    { x: 0, y: 300 },
    { x: 0, y: -300 },
    { x: 5000, y: 0 },
  ])('pans to a position at offset %j', (offset) => {
    const position = panCamera(CAMERA, offset).center;

    expect(isClearOfOverlays(revealPosition(CAMERA, position, FRAME), position)).toBe(true);
  });
});
