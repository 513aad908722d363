import {
  getFieldValue,
  PARAM_UNITS,
  splitFieldKey,
  type FieldKey,
  type Param,
} from '../../domain/entities/channel';
import {
  getFieldLimits,
  getRangeStatus,
  type Limits,
  type RangeStatus,
} from '../../domain/entities/rangeSet';
import { INPUT_LIMITS, type FieldErrorCode, type NumericField } from '../../domain/entry/parseFieldText';
import type { MeasurementSource } from '../../domain/interpretation/measurement';
import type { Localizer } from '../i18n/createLocalizer';

export const BLANK_VALUE_TEXT = '–';

export const RANGE_ARROWS: Record<RangeStatus, string> = { blank: '', inRange: '', low: '↓', high: '↑' };

/** The abbreviation on the device's screen, which is the same in every language. */
export function formatParamName(param: Param): string {
  return param.toUpperCase();
}

/** `CT 96 s` */
export function formatParamValue(param: Param, value: number, { formatQuantity }: Localizer): string {
  return `${formatParamName(param)} ${formatQuantity(value, PARAM_UNITS[param])}`;
}

/** `FIBTEM A5` */
export function formatFieldName(fieldKey: FieldKey): string {
  const { channel, param } = splitFieldKey(fieldKey);
  return `${channel} ${formatParamName(param)}`;
}

export function getFieldUnit(fieldKey: FieldKey) {
  return PARAM_UNITS[splitFieldKey(fieldKey).param];
}

/** `38–79`, `≥ 9`, `≤ 15`, or an empty string without limits. */
export function formatLimits({ low, high }: Limits, { formatNumber }: Localizer): string {
  if (low !== null && high !== null) return `${formatNumber(low)}–${formatNumber(high)}`;
  if (low !== null) return `≥ ${formatNumber(low)}`;
  return high === null ? '' : `≤ ${formatNumber(high)}`;
}

export function formatFieldError(
  errorCode: FieldErrorCode,
  field: NumericField,
  localizer: Localizer,
): string {
  const { t, formatNumber } = localizer;
  const min = formatNumber(INPUT_LIMITS[field].min);
  const max = formatNumber(INPUT_LIMITS[field].max);
  const message = t(`clinical.fieldError.${errorCode}`, { min, max });
  const mayBeFlatTrace = field === 'ct' && errorCode === 'outsideLimits';
  return mayBeFlatTrace ? `${message} ${t('clinical.flatTraceHelp', { max })}` : message;
}

export interface ReadingText {
  /** `EXTEM CT` */
  name: string;
  /** `96 s` */
  quantity: string;
  /** The limit that the value crosses, such as `> 79`; empty when it is in range. */
  crossedLimit: string;
  status: RangeStatus;
}

export function describeReading(
  source: MeasurementSource,
  fieldKey: FieldKey,
  localizer: Localizer,
): ReadingText {
  const value = getFieldValue(source.channels, fieldKey);
  const limits = getFieldLimits(source.rangeSet, fieldKey);
  const status = getRangeStatus(value, limits);

  let crossedLimit = '';
  if (status === 'low' && limits.low !== null) crossedLimit = `< ${localizer.formatNumber(limits.low)}`;
  if (status === 'high' && limits.high !== null) crossedLimit = `> ${localizer.formatNumber(limits.high)}`;

  const quantity =
    value === null ? BLANK_VALUE_TEXT : localizer.formatQuantity(value, getFieldUnit(fieldKey));
  return { name: formatFieldName(fieldKey), quantity, crossedLimit, status };
}

/** `EXTEM CT 96 s > 79` */
export function formatReading(source: MeasurementSource, fieldKey: FieldKey, localizer: Localizer): string {
  const { name, quantity, crossedLimit } = describeReading(source, fieldKey, localizer);
  return `${name} ${quantity} ${crossedLimit}`.trim();
}
