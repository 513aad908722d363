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
/** The rise lasts this many time constants of its exponential. */
const RISE_TIME_CONSTANT_COUNT = 3.75;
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

export function createClotShape(parameters: ClotParameters): ClotShape {
  const { ct, cft, mcf, ml } = parameters;
  const riseSeconds =
    cft === null || mcf < CFT_AMPLITUDE_MM ? USUAL_RISE_SECONDS : Math.max(USUAL_RISE_SECONDS, 2 * cft);
  const peakTimeSeconds = ct + riseSeconds;

  // The spline runs over exponential progress, not time, so the approach to MCF is exponential.
  const getProgress = (secondsAfterCt: number) =>
    1 - Math.exp((-RISE_TIME_CONSTANT_COUNT * secondsAfterCt) / riseSeconds);
  const getRiseMm = createMonotoneSpline(
    selectRisePoints(parameters, riseSeconds).map((point) => ({
      x: getProgress(point.secondsAfterCt),
      y: point.amplitudeMm,
    })),
  );

  function getAmplitudeMm(timeSeconds: number): number {
    if (timeSeconds <= ct) return 0;
    if (timeSeconds < peakTimeSeconds) return getRiseMm(getProgress(timeSeconds - ct));

    const lysisFraction = getSmoothStep((timeSeconds - peakTimeSeconds) / LYSIS_DURATION_SECONDS);
    return mcf * (1 - (ml / 100) * lysisFraction);
  }

  return { getAmplitudeMm, peakTimeSeconds };
}
