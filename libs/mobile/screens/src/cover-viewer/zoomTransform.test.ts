import { FITTED_TRANSFORM, MAX_SCALE, panTransform, scaleTransform } from './zoomTransform';

// The fitted image is 400 × 200.
const LAYOUT = { viewport: { width: 400, height: 800 }, aspectRatio: 2 };
const CENTER = { x: 200, y: 400 };

it('keeps the pixel under the focus still while scaling', () => {
  const { scale, x } = scaleTransform(FITTED_TRANSFORM, 2, { x: 300, y: 400 }, LAYOUT);

  expect(CENTER.x + 100 * scale + x).toBe(300);
});

it('limits the scale to MAX_SCALE', () => {
  expect(scaleTransform(FITTED_TRANSFORM, 100, CENTER, LAYOUT).scale).toBe(MAX_SCALE);
});

it('centers the image when it is scaled below its fitted size', () => {
  const transform = scaleTransform({ scale: 2, x: 200, y: 0 }, 0.1, CENTER, LAYOUT);

  expect(transform).toEqual(FITTED_TRANSFORM);
});

it('stops a pan at the edge of the image', () => {
  expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: -999, y: 0 }, LAYOUT).x).toBe(-200);
});

it('does not pan along an axis on which the image fits', () => {
  expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: 0, y: 50 }, LAYOUT).y).toBe(0);
});
