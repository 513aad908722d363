export const MIN_ZOOM_SCALE = 1;
export const MAX_ZOOM_SCALE = 4;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Maps a point at 1× to `point × scale + (x, y)`. The origin is the top left corner of the viewport. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomBounds {
  viewport: Size;
  /** The size of the content at 1×, centered in `viewport`. */
  content: Size;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: MIN_ZOOM_SCALE, x: 0, y: 0 };

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Keeps the content over the whole interval that it covers at 1×, so that it cannot leave the viewport. */
function clampOffset(offset: number, scale: number, viewportLength: number, contentLength: number): number {
  'worklet';
  const start = (viewportLength - contentLength) / 2;
  const end = start + contentLength;
  return clamp(offset, end - end * scale, start - start * scale);
}

export function translateBy(transform: ZoomTransform, delta: Point, bounds: ZoomBounds): ZoomTransform {
  'worklet';
  const { scale, x, y } = transform;
  return {
    scale,
    x: clampOffset(x + delta.x, scale, bounds.viewport.width, bounds.content.width),
    y: clampOffset(y + delta.y, scale, bounds.viewport.height, bounds.content.height),
  };
}

/** The point at 1× that `transform` draws at `viewportPoint`. */
export function invertPoint(transform: ZoomTransform, viewportPoint: Point): Point {
  'worklet';
  return {
    x: (viewportPoint.x - transform.x) / transform.scale,
    y: (viewportPoint.y - transform.y) / transform.scale,
  };
}

/** Changes the scale and keeps the content under `focalPoint` in position, as far as `bounds` allow. */
export function scaleAbout(
  transform: ZoomTransform,
  requestedScale: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = clamp(requestedScale, MIN_ZOOM_SCALE, MAX_ZOOM_SCALE);
  const anchor = invertPoint(transform, focalPoint);
  return translateBy({ scale, x: -anchor.x * scale, y: -anchor.y * scale }, focalPoint, bounds);
}
