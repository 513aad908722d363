import type { ChannelResult } from '../entities/channel';
import type { RangeSet } from '../entities/rangeSet';
import { findOutOfRangeFields } from '../interpretation/findOutOfRangeFields';
import { getAmplitude } from '../interpretation/getAmplitude';

/** A result with no pattern needs a CT and an amplitude in one channel; an out-of-range value is enough alone. */
export function hasSufficientData(channels: readonly ChannelResult[], rangeSet: RangeSet): boolean {
  const hasCtAndAmplitude = channels.some((result) => result.ct !== null && getAmplitude(result) !== null);
  return hasCtAndAmplitude || findOutOfRangeFields(channels, rangeSet).length > 0;
}
