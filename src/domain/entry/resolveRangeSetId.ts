import type { ClinicalContext } from '../entities/evaluation';
import type { RangeSetId } from '../entities/rangeSet';
import { PEDIATRIC_RANGE_SET_WEIGHT_KG } from '../interpretation/ruleConstants';

interface RangeSetCriteria {
  context: ClinicalContext;
  weightKg: number | null;
  /** The set picked for this case. */
  rangeSetOverrideId: RangeSetId | null;
  /** The set selected in Settings. */
  activeRangeSetId: RangeSetId;
}

export function resolveRangeSetId({
  context,
  weightKg,
  rangeSetOverrideId,
  activeRangeSetId,
}: RangeSetCriteria): RangeSetId {
  if (rangeSetOverrideId !== null) return rangeSetOverrideId;
  if (context === 'obstetric') return 'obstetric';

  const hasPediatricWeight = weightKg !== null && weightKg < PEDIATRIC_RANGE_SET_WEIGHT_KG;
  return context === 'pediatric' || hasPediatricWeight ? 'pediatric' : activeRangeSetId;
}
