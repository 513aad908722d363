import type { Param } from '../entities/channel';

export type NumericField =
  Param | 'weightKg' | 'fibrinogenTargetIncreaseMm' | 'fibrinogenDivisor' | 'plateletMmPerUnit';

export type FieldErrorCode = 'notANumber' | 'negative' | 'ambiguousSeparator' | 'outsideLimits';

export interface ParsedField {
  value: number | null;
  errorCode: FieldErrorCode | null;
}

/** Inclusive bounds, in each field's own unit. */
export const INPUT_LIMITS: Record<NumericField, { min: number; max: number }> = {
  ct: { min: 0, max: 3600 },
  cft: { min: 0, max: 3600 },
  a5: { min: 0, max: 100 },
  a10: { min: 0, max: 100 },
  mcf: { min: 0, max: 100 },
  ml: { min: 0, max: 100 },
  weightKg: { min: 0.5, max: 300 },
  fibrinogenTargetIncreaseMm: { min: 1, max: 20 },
  fibrinogenDivisor: { min: 100, max: 200 },
  plateletMmPerUnit: { min: 4, max: 15 },
};

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const NEGATIVE_PATTERN = /^[-−]\s*[\d.,]/;
const THOUSANDS_PATTERN = /^0*[1-9]\d{0,2}[.,\s]\d{3}$/;

function createError(errorCode: FieldErrorCode): ParsedField {
  return { value: null, errorCode };
}

/** Reads `text` with a decimal comma or point. Blank text gives `value: null` and no error. */
export function parseFieldText(text: string, field: NumericField): ParsedField {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null, errorCode: null };
  if (NEGATIVE_PATTERN.test(trimmedText)) return createError('negative');

  // Only times reach 1000, so only there can "1,200" mean either 1200 or 1.2.
  const isTime = field === 'ct' || field === 'cft';
  if (isTime && THOUSANDS_PATTERN.test(trimmedText)) return createError('ambiguousSeparator');
  if (!DECIMAL_PATTERN.test(trimmedText)) return createError('notANumber');

  const value = Number(trimmedText.replace(',', '.'));
  const { min, max } = INPUT_LIMITS[field];
  if (value < min || value > max) return createError('outsideLimits');
  return { value, errorCode: null };
}
