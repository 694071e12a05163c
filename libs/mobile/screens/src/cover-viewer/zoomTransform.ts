export const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A scale around the viewport's center, followed by an offset in points. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The image's width divided by its height. */
  aspectRatio: number;
}

export const FITTED_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function limitOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (imageLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the image by `change`, as far as its edges allow. */
export function panTransform(
  { scale, x, y }: ZoomTransform,
  change: Point,
  { viewport, aspectRatio }: ZoomLayout,
): ZoomTransform {
  'worklet';
  const imageWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  return {
    scale,
    x: limitOffset(x + change.x, imageWidth, viewport.width),
    y: limitOffset(y + change.y, imageWidth / aspectRatio, viewport.height),
  };
}

/** Scales the image by `factor`, keeping the pixel at `focus`, a point in the viewport, still. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const growth = scale / transform.scale - 1;
  const change = {
    x: (transform.x + layout.viewport.width / 2 - focus.x) * growth,
    y: (transform.y + layout.viewport.height / 2 - focus.y) * growth,
  };
  return panTransform({ scale, x: transform.x, y: transform.y }, change, layout);
}
