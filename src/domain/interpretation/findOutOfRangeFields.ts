import { FIELD_KEYS, getFieldValue, type ChannelResult, type FieldKey } from '../entities/channel';
import { getFieldLimits, isOutsideLimits, type RangeSet } from '../entities/rangeSet';

/** Returns the fields in the order of the entry form. */
export function findOutOfRangeFields(channels: readonly ChannelResult[], rangeSet: RangeSet): FieldKey[] {
  return FIELD_KEYS.filter((fieldKey) =>
    isOutsideLimits(getFieldValue(channels, fieldKey), getFieldLimits(rangeSet, fieldKey)),
  );
}
