import type { FieldKey } from './channel';
import type { ClinicalContext } from './evaluation';
import type { EntrySource } from './interpretation';
import type { RangeSetId } from './rangeSet';

/** The test being entered, with every number as the raw text that was typed. */
export interface EntryForm {
  label: string;
  weightText: string;
  context: ClinicalContext;
  /** The set picked for this case; `null` leaves the choice to the context, the weight and Settings. */
  rangeSetOverrideId: RangeSetId | null;
  /** An absent key is a blank field. */
  fieldTexts: Partial<Record<FieldKey, string>>;
  fibrinogenTargetIncreaseMm: number;
  source: EntrySource;
  /** The record that Save updates; `null` until the test is saved. */
  recordIdentity: { id: string; createdAt: string } | null;
  earlierTestIds: string[];
  /** Epoch milliseconds of the last edit; `null` for an untouched form. */
  lastEditedAtMs: number | null;
  /** Epoch milliseconds of the last change to a channel value, which dates the test. */
  valuesEditedAtMs: number | null;
}
