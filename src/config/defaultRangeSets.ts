import type { ChannelLimits, Limits, RangeSet, RangeSetId } from '../domain/entities/rangeSet';

function createLimits(low: number | null, high: number | null): Limits {
  return { low, high };
}

const NO_LIMITS = createLimits(null, null);
const ML_LIMITS = createLimits(null, 15);
const FIBTEM_CT_LIMITS = createLimits(null, 600);

/** APTEM starts with EXTEM's limits and HEPTEM with INTEM's. */
function createRangeSet(
  id: RangeSetId,
  name: string,
  limits: Record<'EXTEM' | 'INTEM' | 'FIBTEM', ChannelLimits>,
): RangeSet {
  return { id, name, preset: id, limits: { ...limits, APTEM: limits.EXTEM, HEPTEM: limits.INTEM } };
}

// docs/clinical-rules.md gives the source of each limit.
export const DEFAULT_RANGE_SETS: Record<RangeSetId, RangeSet> = {
  adult: createRangeSet('adult', 'Adult', {
    EXTEM: {
      ct: createLimits(38, 79),
      cft: createLimits(34, 159),
      a5: createLimits(34, 55),
      a10: createLimits(43, 65),
      mcf: createLimits(50, 72),
      ml: ML_LIMITS,
    },
    INTEM: {
      ct: createLimits(100, 240),
      cft: createLimits(30, 110),
      a5: createLimits(33, null),
      a10: createLimits(44, 66),
      mcf: createLimits(50, 72),
      ml: ML_LIMITS,
    },
    FIBTEM: {
      ct: FIBTEM_CT_LIMITS,
      cft: NO_LIMITS,
      a5: createLimits(9, null),
      a10: createLimits(10, null),
      mcf: createLimits(9, 25),
      ml: ML_LIMITS,
    },
  }),
  obstetric: createRangeSet('obstetric', 'Obstetric', {
    EXTEM: {
      ct: createLimits(38, 79),
      cft: createLimits(34, 159),
      a5: createLimits(34, null),
      a10: createLimits(43, null),
      mcf: createLimits(50, 78),
      ml: ML_LIMITS,
    },
    INTEM: {
      ct: createLimits(100, 240),
      cft: createLimits(30, 110),
      a5: createLimits(33, null),
      a10: createLimits(44, null),
      mcf: createLimits(50, 78),
      ml: ML_LIMITS,
    },
    FIBTEM: {
      ct: FIBTEM_CT_LIMITS,
      cft: NO_LIMITS,
      a5: createLimits(12, null),
      a10: createLimits(13, null),
      mcf: createLimits(13, 45),
      ml: ML_LIMITS,
    },
  }),
  pediatric: createRangeSet('pediatric', 'Pediatric', {
    EXTEM: {
      ct: createLimits(38, 79),
      cft: createLimits(34, 159),
      a5: createLimits(31, 56),
      a10: createLimits(40, 65),
      mcf: createLimits(47, 74),
      ml: ML_LIMITS,
    },
    INTEM: {
      ct: createLimits(100, 270),
      cft: createLimits(30, 142),
      a5: createLimits(32, null),
      a10: createLimits(41, 66),
      mcf: createLimits(48, 72),
      ml: ML_LIMITS,
    },
    FIBTEM: {
      ct: FIBTEM_CT_LIMITS,
      cft: NO_LIMITS,
      a5: createLimits(8, null),
      a10: createLimits(9, null),
      mcf: createLimits(9, 26),
      ml: ML_LIMITS,
    },
  }),
};
