import type { Channel, FieldKey, Param } from '../entities/channel';

/** In image pixels, from the top-left corner. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface WordBox extends BoundingBox {
  text: string;
}

/** The output of a text recognizer. `text` is parsed only when no box has a size. */
export interface Recognition {
  text: string;
  boxes: WordBox[];
}

/** In order of importance. */
export const SCAN_REASONS = [
  // The value is above the field's input limit, is printed as a bound (`<7409 s`), or has a thousands separator.
  'overLimit',
  // The photo shows different values for this field, for example two runs.
  'conflictingValues',
  // The value is implausible, or does not fit the test's other values, for example A5 above MCF.
  'contradictsChannel',
  // The unit may have been read as digits (`69 s` as `695`, `4%` as `496`). `value` omits those digits.
  'unitMayBeDigit',
  // A digit was read as a letter or has a stray mark beside it, so the number may be wrong or incomplete.
  'valueMisread',
  // The channel's name was misread, or the value may belong to another channel.
  'channelUncertain',
  // The value is not clearly in line with its label, so it may belong to another parameter.
  'weakAlignment',
  // The value has an asterisk: the run had not finished and the value may still change.
  'notFinal',
  // The parameter's name was misread and corrected, for example `AS` for A5.
  'labelMisread',
  // No unit was read beside the value, although other values have one.
  'unitMissing',
] as const;
export type ScanReason = (typeof SCAN_REASONS)[number];

export type ConfidenceLevel = 'clear' | 'check' | 'unsure';

const MIN_CLEAR_CONFIDENCE = 0.9;
const MIN_CHECK_CONFIDENCE = 0.6;

export function getConfidenceLevel(confidence: number): ConfidenceLevel {
  if (confidence >= MIN_CLEAR_CONFIDENCE) return 'clear';
  return confidence >= MIN_CHECK_CONFIDENCE ? 'check' : 'unsure';
}

export interface ScanRow {
  channel: Channel;
  param: Param;
  /** In `PARAM_UNITS`. Above `INPUT_LIMITS` only in an unsure row. */
  value: number;
  /** From 0 to 1. */
  confidence: number;
  /** `false` exactly when the confidence level is `unsure`. */
  include: boolean;
  /** In `SCAN_REASONS` order; empty exactly when the confidence level is `clear`. */
  reasons: ScanReason[];
  /** The value's word in the pixels of the recognized image; `null` for text without boxes. */
  box: BoundingBox | null;
}

/** `teg` and `clotpro` name another analyzer's result, whose ranges differ. */
export type ScanRefusal = 'teg' | 'clotpro' | 'tooManyWords';

export interface ScanResult {
  /** At most one row for each field, in `FIELD_KEYS` order. */
  rows: ScanRow[];
  /** Fields whose label was found but whose value is blank or was not read, in `FIELD_KEYS` order. */
  fieldsWithoutValue: FieldKey[];
  /** When set, `rows` and `fieldsWithoutValue` are empty. */
  refusal: ScanRefusal | null;
}
