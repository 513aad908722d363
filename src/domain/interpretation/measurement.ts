import {
  getChannelResult,
  getFieldValue,
  toFieldKey,
  type Channel,
  type FieldKey,
} from '../entities/channel';
import type { CaseInput } from '../entities/evaluation';
import { getFieldLimits, getRangeStatus } from '../entities/rangeSet';
import { getAmplitude } from './getAmplitude';
import { removeFloatError } from './removeFloatError';
import { MARKED_AMPLITUDE_PERCENT } from './ruleConstants';

export type MeasurementSource = Pick<CaseInput, 'channels' | 'rangeSet'>;

/** An entered value with the limits that apply to it. A missing limit is infinite. */
export interface Measurement {
  fieldKey: FieldKey;
  value: number;
  lowLimit: number;
  highLimit: number;
  isLow: boolean;
  isHigh: boolean;
}

/** Returns `null` for a blank field. */
export function readMeasurement(source: MeasurementSource, fieldKey: FieldKey): Measurement | null {
  const value = getFieldValue(source.channels, fieldKey);
  if (value === null) return null;

  const limits = getFieldLimits(source.rangeSet, fieldKey);
  const status = getRangeStatus(value, limits);
  return {
    fieldKey,
    value,
    lowLimit: limits.low ?? -Infinity,
    highLimit: limits.high ?? Infinity,
    isLow: status === 'low',
    isHigh: status === 'high',
  };
}

/** Returns `null` when A5, A10 and MCF are all blank in `channel`. */
export function readAmplitude(source: MeasurementSource, channel: Channel): Measurement | null {
  const amplitude = getAmplitude(getChannelResult(source.channels, channel));
  return amplitude && readMeasurement(source, toFieldKey(channel, amplitude.param));
}

export function isMarkedlyLow(amplitude: Measurement): boolean {
  return amplitude.value < removeFloatError((amplitude.lowLimit * MARKED_AMPLITUDE_PERCENT) / 100);
}
