import { sampleEvenly, sortBy } from '../collections';

/** Coordinates along and across the lines, relative to the center of the page. */
export interface Point {
  along: number;
  across: number;
}

/**
 * Lines that are parallel on the page and meet at a vanishing point in the photo:
 * `across = offset + (slope + convergence * offset) * along`.
 */
export interface LineFamily {
  slope: number;
  convergence: number;
  /** The number of aligned point pairs, relative to the best family. */
  support: number;
}

interface PointPair {
  /** The slope of the line through both points, as a fractional bin index. */
  slopeBin: number;
  offset: number;
  /** The slope error at which the two points are no longer aligned, in bins. */
  toleranceBins: number;
}

export const UNTILTED_LINES: LineFamily = { slope: 0, convergence: 0, support: 1 };

// 22 degrees.
const MAX_SLOPE = 0.4;
const SLOPE_STEP = 0.004;
// The relative change of scale between the center of the page and its edge.
const MAX_FORESHORTENING = 0.21;
const FORESHORTENING_STEP = 0.021;
const ALIGNMENT_TOLERANCE = 0.4;
const MIN_PAIR_DISTANCE = 1.5;
// Among equally supported families, the least distorted one wins.
const DISTORTION_PENALTY = 0.3;

const BIN_COUNT = 2 * Math.round(MAX_SLOPE / SLOPE_STEP) + 1;
const MAX_TOLERANCE_BINS = Math.ceil(ALIGNMENT_TOLERANCE / MIN_PAIR_DISTANCE / SLOPE_STEP);

function collectPairs(points: readonly Point[]): PointPair[] {
  const pairs: PointPair[] = [];
  const orderedPoints = sortBy(points, ({ along }) => along);
  orderedPoints.forEach((first, firstIndex) => {
    for (let index = firstIndex + 1; index < orderedPoints.length; index += 1) {
      const second = orderedPoints[index]!;
      const distance = second.along - first.along;
      const slope = (second.across - first.across) / distance;
      if (distance < MIN_PAIR_DISTANCE || slope > MAX_SLOPE || slope < -MAX_SLOPE) continue;
      pairs.push({
        slopeBin: (slope + MAX_SLOPE) / SLOPE_STEP + 0.5,
        offset: first.across - slope * first.along,
        toleranceBins: Math.ceil(ALIGNMENT_TOLERANCE / distance / SLOPE_STEP),
      });
    }
  });
  return pairs;
}

/**
 * A Hough transform: each pair votes for the slopes near its own with a triangular weight. A triangle is
 * three second differences, so a vote costs the same at any tolerance.
 */
function computeVoteDifferences(pairs: readonly PointPair[], convergence: number): Float64Array {
  const binShift = convergence / SLOPE_STEP;
  const differences = new Float64Array(BIN_COUNT + 2 * MAX_TOLERANCE_BINS);
  // An index loop, because an interpreter spends more time on an iterator than on this body.
  for (let index = 0; index < pairs.length; index += 1) {
    const { slopeBin, offset, toleranceBins } = pairs[index]!;
    const bin = slopeBin - binShift * offset;
    if (bin < 0 || bin >= BIN_COUNT) continue;
    const peakIndex = (bin | 0) + MAX_TOLERANCE_BINS;
    const weight = 1 / toleranceBins;
    differences[peakIndex - toleranceBins]! += weight;
    differences[peakIndex]! -= 2 * weight;
    differences[peakIndex + toleranceBins]! += weight;
  }
  return differences;
}

function findBestFamilyBySlope(pairs: readonly PointPair[], pageRadius: number): LineFamily[] {
  const families = Array.from({ length: BIN_COUNT }, (_, bin) => ({
    slope: bin * SLOPE_STEP - MAX_SLOPE,
    convergence: 0,
    support: 0,
  }));
  const slopeFactors = families.map(({ slope }) => 1 - DISTORTION_PENALTY * Math.abs(slope));
  const stepCount = Math.round(MAX_FORESHORTENING / FORESHORTENING_STEP);
  for (let step = -stepCount; step <= stepCount; step += 1) {
    const convergence = (step * FORESHORTENING_STEP) / pageRadius;
    const penalty = DISTORTION_PENALTY * Math.abs(step * FORESHORTENING_STEP);
    const differences = computeVoteDifferences(pairs, convergence);
    let gradient = 0;
    let voteCount = 0;
    for (let bin = -MAX_TOLERANCE_BINS; bin < BIN_COUNT; bin += 1) {
      const support = bin < 0 ? 0 : voteCount * (slopeFactors[bin]! - penalty);
      if (support > 0 && support > families[bin]!.support) {
        families[bin]!.support = support;
        families[bin]!.convergence = convergence;
      }
      gradient += differences[bin + MAX_TOLERANCE_BINS]!;
      voteCount += gradient;
    }
  }
  return families;
}

/**
 * The families of lines that align the most points, best first. Points are paired only within their set.
 * A regular table has several, because a slope that skips one row per column also aligns its cells.
 */
export function fitLineFamilies(
  pointSets: readonly Point[][],
  pageRadius: number,
  maxPairCount: number,
): LineFamily[] {
  const pairs = sampleEvenly(pointSets.flatMap(collectPairs), maxPairCount);
  if (pairs.length === 0) return [UNTILTED_LINES];
  const families = findBestFamilyBySlope(pairs, pageRadius);
  const peaks = families.filter(
    ({ support }, bin) =>
      support > (families[bin - 1]?.support ?? 0) && support >= (families[bin + 1]?.support ?? 0),
  );
  const bestSupport = Math.max(...peaks.map(({ support }) => support));
  return sortBy(peaks, ({ support }) => -support).map((peak) => ({
    ...peak,
    support: peak.support / bestSupport,
  }));
}

/** The `offset` of the line of `family` that passes through the point. */
export function getLineOffset(family: LineFamily, along: number, across: number): number {
  return (across - family.slope * along) / (1 + family.convergence * along);
}
