import { AMPLITUDE_PARAMS } from '../entities/channel';
import type { ChannelLimits, Limits } from '../entities/rangeSet';
import { createClotShape } from './createClotShape';

export interface ReferenceBand {
  getLowMm(timeSeconds: number): number;
  getHighMm(timeSeconds: number): number;
}

// Where the band ends on a side that has no limit.
const FALLBACK_CT_SECONDS = { low: 38, high: 79 };
const FALLBACK_HIGHEST_MCF_MM = 80;

/**
 * A high limit alone, such as FIBTEM's 600 s, marks a flat trace and is no reference interval.
 * A band that started that late would contain the first minutes of a deficient clot.
 */
function getCtRange({ low, high }: Limits): { low: number; high: number } {
  if (low === null) return FALLBACK_CT_SECONDS;
  return { low, high: high ?? Math.max(low, FALLBACK_CT_SECONDS.high) };
}

/** The area between the slowest, weakest curve and the fastest, firmest curve that `limits` allow. */
export function buildReferenceBand(limits: ChannelLimits): ReferenceBand {
  const { ct, cft, a5, a10, mcf, ml } = limits;
  const ctRange = getCtRange(ct);
  const weakest = createClotShape({
    ct: ctRange.high,
    cft: cft.high,
    a5: a5.low,
    a10: a10.low,
    mcf: Math.max(...AMPLITUDE_PARAMS.map((param) => limits[param].low ?? 0)),
    ml: ml.high ?? 0,
  });
  const firmest = createClotShape({
    ct: ctRange.low,
    cft: cft.low,
    a5: a5.high,
    a10: a10.high,
    mcf: mcf.high ?? FALLBACK_HIGHEST_MCF_MM,
    ml: ml.low ?? 0,
  });

  return {
    // Edited limits can contradict each other, and the two curves then cross.
    getLowMm: (timeSeconds) =>
      Math.min(weakest.getAmplitudeMm(timeSeconds), firmest.getAmplitudeMm(timeSeconds)),
    getHighMm: firmest.getAmplitudeMm,
  };
}
