import type { ChannelResult } from '../entities/channel';
import { INPUT_LIMITS } from '../entry/parseFieldText';
import type { ClotCurve } from './buildClotCurve';
import type { ReferenceBand } from './buildReferenceBand';
import { createClotShape, LYSIS_DURATION_SECONDS } from './createClotShape';
import { estimateClotParameters } from './estimateClotParameters';

export interface CurveExtent {
  maxTimeSeconds: number;
  maxAmplitudeMm: number;
}

/** A plot area with its origin at the top left. Amplitude 0 is at half of `height`. */
export interface CurveFrame extends CurveExtent {
  width: number;
  height: number;
}

/** SVG path data. */
export interface CurvePath {
  /** To stroke: the flat line up to CT, then both branches. */
  outline: string;
  /** To fill: the closed shape between the branches. */
  area: string;
}

const TIME_EXTENT_STEP_SECONDS = 5400;
const USUAL_MAX_AMPLITUDE_MM = 80;
const CURVE_SEGMENT_COUNT = 64;
const BAND_SEGMENT_COUNT = 96;

/** The axes that all curves of one view share. Every ordinary result gives the same pair, so typing does not rescale. */
export function getCurveExtent(channels: readonly ChannelResult[]): CurveExtent {
  let latestTimeSeconds = TIME_EXTENT_STEP_SECONDS;
  let maxAmplitudeMm = USUAL_MAX_AMPLITUDE_MM;
  for (const channelResult of channels) {
    const parameters = estimateClotParameters(channelResult);
    if (parameters.mcf === 0) continue;

    const visibleLysisSeconds = parameters.ml > 0 ? LYSIS_DURATION_SECONDS / 2 : 0;
    latestTimeSeconds = Math.max(
      latestTimeSeconds,
      createClotShape(parameters).peakTimeSeconds + visibleLysisSeconds,
    );
    if (parameters.mcf > USUAL_MAX_AMPLITUDE_MM) maxAmplitudeMm = INPUT_LIMITS.mcf.max;
  }

  const maxTimeSeconds = Math.ceil(latestTimeSeconds / TIME_EXTENT_STEP_SECONDS) * TIME_EXTENT_STEP_SECONDS;
  return { maxTimeSeconds, maxAmplitudeMm };
}

/** Time runs on a square-root axis, so that a CT of 60 s and one of 120 s are visibly apart. */
export function getCurveX(frame: CurveFrame, seconds: number): number {
  return frame.width * Math.sqrt(Math.min(1, seconds / frame.maxTimeSeconds));
}

/** A positive `signedMm` is above the axis. The result stays inside the frame. */
export function getCurveY(frame: CurveFrame, signedMm: number): number {
  const fraction = Math.max(-1, Math.min(1, signedMm / frame.maxAmplitudeMm));
  return (frame.height / 2) * (1 - fraction);
}

function formatPoint(frame: CurveFrame, seconds: number, signedMm: number): string {
  const x = Math.round(getCurveX(frame, seconds) * 100) / 100;
  const y = Math.round(getCurveY(frame, signedMm) * 100) / 100;
  return `${x} ${y}`;
}

/** Spaced quadratically, so densest at `startSeconds`, where a curve bends most. */
function listSampleTimes(startSeconds: number, endSeconds: number, segmentCount: number): number[] {
  return Array.from(
    { length: segmentCount + 1 },
    (_, index) => startSeconds + (endSeconds - startSeconds) * (index / segmentCount) ** 2,
  );
}

/** The points of a branch above the axis, and of its mirror image below. */
function sampleBranches(frame: CurveFrame, times: number[], getAmplitudeMm: (seconds: number) => number) {
  const upper: string[] = [];
  const lower: string[] = [];
  for (const seconds of times) {
    const amplitudeMm = getAmplitudeMm(seconds);
    upper.push(formatPoint(frame, seconds, amplitudeMm));
    lower.push(formatPoint(frame, seconds, -amplitudeMm));
  }
  return { upper, lower };
}

function formatArea(firstEdge: string[], secondEdge: string[]): string {
  return `M${firstEdge.join('L')}L${[...secondEdge].reverse().join('L')}Z`;
}

export function buildCurvePath(curve: ClotCurve, frame: CurveFrame): CurvePath {
  const times = listSampleTimes(curve.clottingTimeSeconds, frame.maxTimeSeconds, CURVE_SEGMENT_COUNT);
  const { upper, lower } = sampleBranches(frame, times, curve.getAmplitudeMm);
  // Three subpaths, so that the dashes of the two branches start together and mirror each other.
  const flatLine = `M${formatPoint(frame, 0, 0)}L${formatPoint(frame, curve.clottingTimeSeconds, 0)}`;
  return { outline: `${flatLine}M${upper.join('L')}M${lower.join('L')}`, area: formatArea(upper, lower) };
}

/** SVG path data to fill: the band above the axis and its mirror image. */
export function buildBandPath(band: ReferenceBand, frame: CurveFrame): string {
  const times = listSampleTimes(0, frame.maxTimeSeconds, BAND_SEGMENT_COUNT);
  const high = sampleBranches(frame, times, band.getHighMm);
  const low = sampleBranches(frame, times, band.getLowMm);
  return formatArea(high.upper, low.upper) + formatArea(high.lower, low.lower);
}
