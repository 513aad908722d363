import { DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM } from '../../config/defaultSettings';
import { FIELD_KEYS, getFieldValue } from '../../domain/entities/channel';
import type { EntryForm } from '../../domain/entities/entryForm';
import type { Interpretation } from '../../domain/entities/interpretation';
import type { RangeSetId } from '../../domain/entities/rangeSet';
import { resolveRangeSetId } from '../../domain/entry/resolveRangeSetId';

type NumberFormatter = (value: number) => string;

export const EMPTY_FORM: EntryForm = {
  label: '',
  weightText: '',
  context: 'other',
  rangeSetOverrideId: null,
  fieldTexts: {},
  fibrinogenTargetIncreaseMm: DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM,
  source: 'manual',
  recordIdentity: null,
  earlierTestIds: [],
  lastEditedAtMs: null,
  valuesEditedAtMs: null,
};

export function hasFieldText(form: EntryForm): boolean {
  return Object.values(form.fieldTexts).some((text) => text.trim() !== '');
}

export function hasContent(form: EntryForm): boolean {
  return (
    hasFieldText(form) ||
    form.label !== '' ||
    form.weightText !== '' ||
    form.context !== EMPTY_FORM.context ||
    form.rangeSetOverrideId !== null ||
    form.recordIdentity !== null ||
    form.earlierTestIds.length > 0
  );
}

/** The label, weight, context and range set of `record`, with no values. */
function createPatientForm(
  record: Interpretation,
  activeRangeSetId: RangeSetId,
  formatNumber: NumberFormatter,
): EntryForm {
  const automaticRangeSetId = resolveRangeSetId({ ...record, rangeSetOverrideId: null, activeRangeSetId });
  return {
    ...EMPTY_FORM,
    label: record.label,
    weightText: record.weightKg === null ? '' : formatNumber(record.weightKg),
    context: record.context,
    rangeSetOverrideId: automaticRangeSetId === record.rangeSetId ? null : record.rangeSetId,
    lastEditedAtMs: Date.now(),
  };
}

/** A form for the test that follows `record`. Saving it makes a new record. */
export function createRepeatForm(
  record: Interpretation,
  activeRangeSetId: RangeSetId,
  formatNumber: NumberFormatter,
): EntryForm {
  return {
    ...createPatientForm(record, activeRangeSetId, formatNumber),
    earlierTestIds: [...record.earlierTestIds, record.id],
  };
}

/** A form with the values of `record`. Saving it updates `record`. */
export function createEditForm(
  record: Interpretation,
  activeRangeSetId: RangeSetId,
  formatNumber: NumberFormatter,
): EntryForm {
  const fieldTexts: EntryForm['fieldTexts'] = {};
  for (const fieldKey of FIELD_KEYS) {
    const value = getFieldValue(record.channels, fieldKey);
    if (value !== null) fieldTexts[fieldKey] = formatNumber(value);
  }
  return {
    ...createPatientForm(record, activeRangeSetId, formatNumber),
    fieldTexts,
    fibrinogenTargetIncreaseMm: record.doses.fibrinogenTargetIncreaseMm,
    source: record.source,
    recordIdentity: { id: record.id, createdAt: record.createdAt },
    earlierTestIds: record.earlierTestIds,
  };
}
