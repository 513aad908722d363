import { splitFieldKey, type Channel, type FieldKey, type Param } from './channel';

export const RANGE_SET_IDS = ['adult', 'obstetric', 'pediatric'] as const;
export type RangeSetId = (typeof RANGE_SET_IDS)[number];

/** Both bounds are inclusive. A `null` bound never flags a value. */
export interface Limits {
  low: number | null;
  high: number | null;
}

export type ChannelLimits = Record<Param, Limits>;

export interface RangeSet {
  /** Rules that depend on the set read `id`, which editing does not change. */
  id: RangeSetId;
  name: string;
  preset: RangeSetId | 'custom';
  limits: Record<Channel, ChannelLimits>;
}

export type RangeStatus = 'blank' | 'low' | 'inRange' | 'high';

export function getRangeStatus(value: number | null, limits: Limits): RangeStatus {
  if (value === null) return 'blank';
  if (limits.low !== null && value < limits.low) return 'low';
  if (limits.high !== null && value > limits.high) return 'high';
  return 'inRange';
}

export function isOutsideLimits(value: number | null, limits: Limits): boolean {
  const status = getRangeStatus(value, limits);
  return status === 'low' || status === 'high';
}

export function getFieldLimits(rangeSet: RangeSet, fieldKey: FieldKey): Limits {
  const { channel, param } = splitFieldKey(fieldKey);
  return rangeSet.limits[channel][param];
}
