import type { ChannelResult } from '../entities/channel';
import type { ChannelLimits, Limits } from '../entities/rangeSet';
import { INPUT_LIMITS } from '../entry/parseFieldText';
import type { ClotParameters } from './createClotShape';

// These estimates shape a dashed curve only. No finding or dose reads them.
const TYPICAL_CT_SECONDS = 60;
const TYPICAL_MCF_MM = 60;
/** A clot that has a CFT passed 20 mm. */
const MIN_MCF_WITH_CFT_MM = 25;

/** Growth from an early amplitude to MCF: a fraction of that amplitude, up to a maximum. */
interface Growth {
  fraction: number;
  maxMm: number;
}

const WHOLE_CLOT_GROWTH = { a5: { fraction: 0.8, maxMm: 18 }, a10: { fraction: 0.35, maxMm: 9 } };
const FIBRIN_CLOT_GROWTH = { a5: { fraction: 0.25, maxMm: 6 }, a10: { fraction: 0.12, maxMm: 3 } };

function getTypicalValue(limits: Limits | undefined, fallback: number): number {
  if (!limits) return fallback;

  const { low, high } = limits;
  if (low !== null && high !== null) return (low + high) / 2;
  return Math.min(high ?? Infinity, Math.max(low ?? 0, fallback));
}

function addGrowth(amplitudeMm: number, { fraction, maxMm }: Growth): number {
  return Math.min(INPUT_LIMITS.mcf.max, amplitudeMm + Math.min(amplitudeMm * fraction, maxMm));
}

function extrapolateMcf({ channel, a5, a10 }: ChannelResult): number | null {
  const growth = channel === 'FIBTEM' ? FIBRIN_CLOT_GROWTH : WHOLE_CLOT_GROWTH;
  // An A10 under A5 is contradictory, usually because it is half typed.
  if (a10 !== null && (a5 === null || a10 >= a5)) return addGrowth(a10, growth.a10);
  return a5 === null ? null : addGrowth(a5, growth.a5);
}

function estimateMcf(channelResult: ChannelResult, limits: Limits | undefined): number {
  const mcf = extrapolateMcf(channelResult) ?? getTypicalValue(limits, TYPICAL_MCF_MM);
  return channelResult.cft === null ? mcf : Math.max(mcf, MIN_MCF_WITH_CFT_MM);
}

/** Fills a blank CT or MCF from the other values or else the middle of `limits`, and a blank ML with no lysis. */
export function estimateClotParameters(channelResult: ChannelResult, limits?: ChannelLimits): ClotParameters {
  return {
    ...channelResult,
    ct: channelResult.ct ?? getTypicalValue(limits?.ct, TYPICAL_CT_SECONDS),
    mcf: channelResult.mcf ?? estimateMcf(channelResult, limits?.mcf),
    ml: channelResult.ml ?? 0,
  };
}
