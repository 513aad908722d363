import { CFT_AMPLITUDE_MM } from '../interpretation/ruleConstants';
import { createMonotoneSpline } from './createMonotoneSpline';
import { getSmoothStep } from './getSmoothStep';

/** Values are in `PARAM_UNITS`. A blank CFT, A5 or A10 leaves that part of the rise to interpolation. */
export interface ClotParameters {
  ct: number;
  cft: number | null;
  a5: number | null;
  a10: number | null;
  mcf: number;
  ml: number;
}

export interface ClotShape {
  /** `timeSeconds` counts from the start of the test. */
  getAmplitudeMm(timeSeconds: number): number;
  peakTimeSeconds: number;
}

interface RisePoint {
  secondsAfterCt: number;
  amplitudeMm: number;
}

export const LYSIS_DURATION_SECONDS = 3600;

const A5_SECONDS = 300;
const A10_SECONDS = 600;
const USUAL_RISE_SECONDS = 1500;
/** A slow clot peaks later: after this multiple of its CFT. */
const RISE_TO_CFT_RATIO = 3;
/** Bounds of the number of time constants that the rise lasts. A normal clot is at the maximum. */
const TIME_CONSTANT_COUNT = { min: 0.5, max: 3.75 };
/** The spline's own easing supplies the rest of the curvature. Chosen by eye. */
const EXPONENTIAL_CURVATURE_SHARE = 0.5;
/** The device rounds amplitudes to whole millimeters. */
const AMPLITUDE_TOLERANCE_MM = 0.5;
/** Points closer in time than this are simultaneous, and no curve passes through both. */
const MIN_POINT_SPACING_SECONDS = 0.001;

/** Whether one non-decreasing curve can pass through both points. */
function areCompatible(first: RisePoint, second: RisePoint): boolean {
  const intervalSeconds = second.secondsAfterCt - first.secondsAfterCt;
  const gainMm = second.amplitudeMm - first.amplitudeMm;
  return Math.abs(intervalSeconds) >= MIN_POINT_SPACING_SECONDS && Math.sign(intervalSeconds) * gainMm >= 0;
}

/** Of two contradictory points, keeps the one that comes first in the order MCF, A5, A10, CFT. */
function selectRisePoints({ cft, a5, a10, mcf }: ClotParameters, riseSeconds: number): RisePoint[] {
  const candidates: RisePoint[] = [];
  if (a5 !== null) candidates.push({ secondsAfterCt: A5_SECONDS, amplitudeMm: a5 });
  if (a10 !== null) candidates.push({ secondsAfterCt: A10_SECONDS, amplitudeMm: a10 });
  if (cft !== null && cft >= MIN_POINT_SPACING_SECONDS) {
    candidates.push({ secondsAfterCt: cft, amplitudeMm: CFT_AMPLITUDE_MM });
  }

  const points: RisePoint[] = [{ secondsAfterCt: riseSeconds, amplitudeMm: mcf }];
  for (const candidate of candidates) {
    if (points.every((point) => areCompatible(point, candidate))) points.push(candidate);
  }
  return points.sort((first, second) => first.secondsAfterCt - second.secondsAfterCt);
}

/** Fits the exponential to the last point before the peak, so that the final approach has no bump. */
function fitTimeConstantCount(points: RisePoint[], mcf: number, riseSeconds: number): number {
  const lastPoint = points.filter((point) => point.amplitudeMm < mcf).pop();
  if (!lastPoint) return TIME_CONSTANT_COUNT.max;

  const count = (-Math.log(1 - lastPoint.amplitudeMm / mcf) * riseSeconds) / lastPoint.secondsAfterCt;
  return Math.min(
    TIME_CONSTANT_COUNT.max,
    Math.max(TIME_CONSTANT_COUNT.min, count * EXPONENTIAL_CURVATURE_SHARE),
  );
}

function createRise(parameters: ClotParameters, riseSeconds: number): (secondsAfterCt: number) => number {
  const points = selectRisePoints(parameters, riseSeconds);
  const timeConstantSeconds = riseSeconds / fitTimeConstantCount(points, parameters.mcf, riseSeconds);

  // The spline runs over exponential progress, not time, so the approach to MCF is exponential.
  const getProgress = (secondsAfterCt: number) => 1 - Math.exp(-secondsAfterCt / timeConstantSeconds);
  const spline = createMonotoneSpline(
    points.map((point) => ({ x: getProgress(point.secondsAfterCt), y: point.amplitudeMm })),
  );
  return (secondsAfterCt) => spline(getProgress(secondsAfterCt));
}

/** Omits a CFT that A5 or A10 already implies: forcing CFT 290 s beside A5 20 mm would draw a shoulder. */
function createSmoothestRise(
  parameters: ClotParameters,
  riseSeconds: number,
): (secondsAfterCt: number) => number {
  const { cft, a5, a10 } = parameters;
  if (cft !== null && (a5 !== null || a10 !== null)) {
    const riseWithoutCft = createRise({ ...parameters, cft: null }, riseSeconds);
    if (Math.abs(riseWithoutCft(cft) - CFT_AMPLITUDE_MM) < AMPLITUDE_TOLERANCE_MM) return riseWithoutCft;
  }
  return createRise(parameters, riseSeconds);
}

export function createClotShape(parameters: ClotParameters): ClotShape {
  const { ct, cft, mcf, ml } = parameters;
  const riseSeconds =
    cft === null || mcf < CFT_AMPLITUDE_MM
      ? USUAL_RISE_SECONDS
      : Math.max(USUAL_RISE_SECONDS, RISE_TO_CFT_RATIO * cft);
  const peakTimeSeconds = ct + riseSeconds;
  const getRiseMm = createSmoothestRise(parameters, riseSeconds);

  function getAmplitudeMm(timeSeconds: number): number {
    if (timeSeconds <= ct) return 0;
    if (timeSeconds < peakTimeSeconds) return getRiseMm(timeSeconds - ct);

    const lysisFraction = getSmoothStep((timeSeconds - peakTimeSeconds) / LYSIS_DURATION_SECONDS);
    return mcf * (1 - (ml / 100) * lysisFraction);
  }

  return { getAmplitudeMm, peakTimeSeconds };
}
