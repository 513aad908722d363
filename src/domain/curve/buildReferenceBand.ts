import { AMPLITUDE_PARAMS } from '../entities/channel';
import type { ChannelLimits } from '../entities/rangeSet';
import { createClotShape } from './createClotShape';

export interface ReferenceBand {
  getLowMm(timeSeconds: number): number;
  getHighMm(timeSeconds: number): number;
}

// Where the band ends on a side that has no limit.
const FALLBACK_SHORTEST_CT_SECONDS = 38;
const FALLBACK_LONGEST_CT_SECONDS = 600;
const FALLBACK_HIGHEST_MCF_MM = 80;

/** The area between the slowest, weakest curve and the fastest, firmest curve that `limits` allow. */
export function buildReferenceBand(limits: ChannelLimits): ReferenceBand {
  const { ct, cft, a5, a10, mcf, ml } = limits;
  const weakest = createClotShape({
    ct: ct.high ?? FALLBACK_LONGEST_CT_SECONDS,
    cft: cft.high,
    a5: a5.low,
    a10: a10.low,
    mcf: Math.max(...AMPLITUDE_PARAMS.map((param) => limits[param].low ?? 0)),
    ml: ml.high ?? 0,
  });
  const firmest = createClotShape({
    ct: ct.low ?? FALLBACK_SHORTEST_CT_SECONDS,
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
