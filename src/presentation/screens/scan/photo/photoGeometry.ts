import type { BoundingBox } from '../../../../domain/scan/scanTypes';
import type { Size } from '../../../components/zoom/zoomTransform';

/** Draws the photo's pixel `(x, y)` at `(left + x × scale, top + y × scale)`, in points. */
export interface PhotoPlacement {
  scale: number;
  left: number;
  top: number;
}

/** The margins around the values, in text heights: room for the labels, the channel name and the units. */
const VALUE_MARGINS = { left: 5, top: 2.5, right: 3.5, bottom: 1 };

export function getWholeRegion({ width, height }: Size): BoundingBox {
  return { x: 0, y: 0, width, height };
}

/** The part of the photo that holds `boxes` and their labels; the whole photo when there is no box. */
export function getValueRegion(photo: Size, boxes: BoundingBox[]): BoundingBox {
  if (boxes.length === 0) return getWholeRegion(photo);
  const textHeight = boxes.reduce((sum, box) => sum + box.height, 0) / boxes.length;
  const left = Math.min(...boxes.map((box) => box.x)) - VALUE_MARGINS.left * textHeight;
  const top = Math.min(...boxes.map((box) => box.y)) - VALUE_MARGINS.top * textHeight;
  const right = Math.max(...boxes.map((box) => box.x + box.width)) + VALUE_MARGINS.right * textHeight;
  const bottom = Math.max(...boxes.map((box) => box.y + box.height)) + VALUE_MARGINS.bottom * textHeight;
  const x = Math.max(0, left);
  const y = Math.max(0, top);
  return { x, y, width: Math.min(photo.width, right) - x, height: Math.min(photo.height, bottom) - y };
}

/** Centers on `regionCenter`, but leaves no gap at an edge that the photo can cover. */
function getOffset(regionCenter: number, photoLength: number, viewportLength: number): number {
  const freeLength = viewportLength - photoLength;
  if (freeLength >= 0) return freeLength / 2;
  return Math.min(0, Math.max(freeLength, viewportLength / 2 - regionCenter));
}

/** The largest placement that shows all of `region` in `viewport`. */
export function fitRegion(photo: Size, region: BoundingBox, viewport: Size): PhotoPlacement {
  const scale = Math.min(viewport.width / region.width, viewport.height / region.height);
  return {
    scale,
    left: getOffset((region.x + region.width / 2) * scale, photo.width * scale, viewport.width),
    top: getOffset((region.y + region.height / 2) * scale, photo.height * scale, viewport.height),
  };
}
