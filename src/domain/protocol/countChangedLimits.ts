import { FIELD_KEYS } from '../entities/channel';
import { getFieldLimits, type RangeSet } from '../entities/rangeSet';

/** The low and high limit of a field count separately. */
export function countChangedLimits(rangeSet: RangeSet, baseline: RangeSet): number {
  return FIELD_KEYS.flatMap((fieldKey) => {
    const limits = getFieldLimits(rangeSet, fieldKey);
    const baselineLimits = getFieldLimits(baseline, fieldKey);
    return [limits.low !== baselineLimits.low, limits.high !== baselineLimits.high];
  }).filter(Boolean).length;
}
