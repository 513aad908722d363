import { shallowEqual } from 'react-redux';
import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { FIELD_KEYS, splitFieldKey, type FieldKey } from '../../../domain/entities/channel';
import { getFieldLimits, type Limits, type RangeSet } from '../../../domain/entities/rangeSet';
import { parseFieldText } from '../../../domain/entry/parseFieldText';
import {
  validateLimitTexts,
  type LimitErrorCode,
  type LimitTexts,
} from '../../../domain/protocol/validateLimitTexts';

const BOUNDS = ['low', 'high'] as const;
const TRIGGER_FIELD_KEYS: FieldKey[] = ['FIBTEM.a5', 'FIBTEM.a10'];

export type LimitKey = `${FieldKey}.${keyof Limits}`;

/** Only what the user typed. Every other input shows the limit in use, also when that changes meanwhile. */
export type TypedLimitTexts = Partial<Record<LimitKey, string>>;

/** One input of the editor. Every property is a primitive, so that inputs can be memoized. */
export interface LimitInput {
  limitKey: LimitKey;
  fieldKey: FieldKey;
  bound: keyof Limits;
  /** `trigger` is a low limit that starts treatment rather than marking a healthy minimum. */
  kind: keyof Limits | 'trigger';
  /** Position in the keypad's Previous and Next order. */
  index: number;
  text: string;
  value: number | null;
  bundledValue: number | null;
  errorCode: LimitErrorCode | null;
  /** Differs from the bundled limit. */
  isEdited: boolean;
  /** Differs from the limit in use. */
  isUnsaved: boolean;
}

/** A comparer for `memo`: `inputs` is rebuilt on every keystroke, so its items are compared by value. */
export function haveEqualInputProps<Props extends { inputs: LimitInput[] }>(
  previous: Props,
  next: Props,
): boolean {
  const areInputsEqual = previous.inputs.every((input, index) => shallowEqual(input, next.inputs[index]));
  return areInputsEqual && shallowEqual(previous, { ...next, inputs: previous.inputs });
}

/** Crossed limits are the high limit's error when only that one was typed. */
function findErrorCodes(
  fieldKey: FieldKey,
  texts: LimitTexts,
  isLowUnsaved: boolean,
): Record<keyof Limits, LimitErrorCode | null> {
  const { channel, param } = splitFieldKey(fieldKey);
  const { lowError, highError } = validateLimitTexts(channel, param, texts);
  if (lowError === 'lowAboveHigh' && !isLowUnsaved) return { low: null, high: lowError };
  return { low: lowError, high: highError };
}

/** Every low and high limit of `rangeSet` with `typedTexts` over it, in `FIELD_KEYS` order. */
export function buildLimitInputs(
  rangeSet: RangeSet,
  typedTexts: TypedLimitTexts,
  formatNumber: (value: number) => string,
): LimitInput[] {
  return FIELD_KEYS.flatMap((fieldKey, fieldIndex) => {
    const { param } = splitFieldKey(fieldKey);
    const getSavedText = (bound: keyof Limits) => {
      const limit = getFieldLimits(rangeSet, fieldKey)[bound];
      return limit === null ? '' : formatNumber(limit);
    };
    const getText = (bound: keyof Limits) => typedTexts[`${fieldKey}.${bound}`] ?? getSavedText(bound);
    const errorCodes = findErrorCodes(
      fieldKey,
      { lowText: getText('low'), highText: getText('high') },
      getText('low') !== getSavedText('low'),
    );

    return BOUNDS.map((bound, boundIndex): LimitInput => {
      const text = getText(bound);
      const parsedText = parseFieldText(text, param);
      const bundledValue = getFieldLimits(DEFAULT_RANGE_SETS[rangeSet.id], fieldKey)[bound];
      return {
        limitKey: `${fieldKey}.${bound}`,
        fieldKey,
        bound,
        kind: bound === 'low' && TRIGGER_FIELD_KEYS.includes(fieldKey) ? 'trigger' : bound,
        index: fieldIndex * BOUNDS.length + boundIndex,
        text,
        value: parsedText.value,
        bundledValue,
        errorCode: errorCodes[bound],
        isEdited: parsedText.errorCode !== null || parsedText.value !== bundledValue,
        isUnsaved: text !== getSavedText(bound),
      };
    });
  });
}

/** A copy of `rangeSet` with the values of `inputs`, none of which may have an error. */
export function applyLimitInputs(rangeSet: RangeSet, inputs: LimitInput[]): RangeSet {
  const limits = { ...rangeSet.limits };
  for (const { fieldKey, bound, value } of inputs.filter(({ isUnsaved }) => isUnsaved)) {
    const { channel, param } = splitFieldKey(fieldKey);
    limits[channel] = { ...limits[channel], [param]: { ...limits[channel][param], [bound]: value } };
  }
  return { ...rangeSet, limits };
}
