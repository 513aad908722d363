import { getSmoothStep } from './getSmoothStep';

export interface SplinePoint {
  x: number;
  y: number;
}

interface Segment {
  start: SplinePoint;
  end: SplinePoint;
  secantSlope: number;
}

function createSegments(origin: SplinePoint, points: SplinePoint[]): Segment[] {
  return points.map((end, index) => {
    const start = points[index - 1] ?? origin;
    return { start, end, secantSlope: (end.y - start.y) / (end.x - start.x) };
  });
}

/** The harmonic mean is at most twice the smaller slope, which keeps both cubics monotone (Fritsch–Butland). */
function getJointSlope(before: Segment, after: Segment): number {
  return 2 / (1 / before.secantSlope + 1 / after.secantSlope);
}

/**
 * A smooth, non-decreasing cubic Hermite spline from (0, 0) through `points`, level at and after the last one.
 * `points` must be strictly increasing in `x` from 0, and non-decreasing in `y` from 0.
 */
export function createMonotoneSpline(points: SplinePoint[]): (x: number) => number {
  const segments = createSegments({ x: 0, y: 0 }, points);
  const cubics = segments.map((segment, index) => {
    const previous = segments[index - 1];
    const next = segments[index + 1];
    const endSlope = next ? getJointSlope(segment, next) : 0;
    // The first cubic starts with no curvature.
    const startSlope = previous ? getJointSlope(previous, segment) : (3 * segment.secantSlope - endSlope) / 2;
    return { ...segment, startSlope, endSlope };
  });
  const finalY = Math.max(...points.map((point) => point.y));

  return (x) => {
    const cubic = cubics.find(({ end }) => x < end.x);
    if (!cubic) return finalY;

    const { start, end, startSlope, endSlope } = cubic;
    const width = end.x - start.x;
    const fraction = (x - start.x) / width;
    const rise = (end.y - start.y) * getSmoothStep(fraction);
    const slopeTerm = width * fraction * (1 - fraction) * (startSlope * (1 - fraction) - endSlope * fraction);
    return Math.min(end.y, start.y + rise + slopeTerm);
  };
}
