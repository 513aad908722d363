import type { Channel, Param } from '../entities/channel';
import type { Limits } from '../entities/rangeSet';
import { parseFieldText, type FieldErrorCode } from '../entry/parseFieldText';
import { isLimitRequired } from './isLimitRequired';

export type LimitErrorCode = FieldErrorCode | 'lowAboveHigh' | 'requiredByRule';

export interface LimitTexts {
  lowText: string;
  highText: string;
}

export interface LimitValidation {
  /** `null` when either limit has an error. */
  limits: Limits | null;
  lowError: LimitErrorCode | null;
  highError: LimitErrorCode | null;
}

export function validateLimitTexts(
  channel: Channel,
  param: Param,
  { lowText, highText }: LimitTexts,
): LimitValidation {
  function parseLimit(text: string, bound: keyof Limits) {
    const { value, errorCode } = parseFieldText(text, param);
    const isMissing = value === null && isLimitRequired(channel, param, bound);
    const error: LimitErrorCode | null = errorCode ?? (isMissing ? 'requiredByRule' : null);
    return { value, error };
  }

  const low = parseLimit(lowText, 'low');
  const high = parseLimit(highText, 'high');
  if (low.error || high.error) return { limits: null, lowError: low.error, highError: high.error };

  const limits = { low: low.value, high: high.value };
  if (limits.low !== null && limits.high !== null && limits.low > limits.high) {
    return { limits: null, lowError: 'lowAboveHigh', highError: null };
  }
  return { limits, lowError: null, highError: null };
}
