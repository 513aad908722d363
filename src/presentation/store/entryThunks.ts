import type { Interpretation } from '../../domain/entities/interpretation';
import type { Localizer } from '../i18n/createLocalizer';
import type { AppThunk } from './createAppStore';
import { createEditForm, createRepeatForm, hasContent } from './entryForm';
import { selectEntryInterpretation, selectForm } from './entrySelectors';
import { draftExpired, entryInterpreted, formReplaced, patientCheckRequired } from './entrySlice';
import { isFulfilled } from './isFulfilled';
import { recordSaved } from './recordActions';
import { selectPreferences } from './settingsSlice';

const PATIENT_CHECK_AGE_MS = 15 * 60_000;
const DRAFT_MAX_AGE_MS = 12 * 60 * 60_000;

/** Requires the patient question for a form untouched for 15 minutes, and discards it after 12 hours. */
export function checkEntryAge(): AppThunk {
  return (dispatch, getState) => {
    const form = selectForm(getState());
    if (form.lastEditedAtMs === null || !hasContent(form)) return;
    // The difference is negative after the device clock was set back.
    const ageMs = Math.abs(Date.now() - form.lastEditedAtMs);
    if (ageMs >= DRAFT_MAX_AGE_MS) dispatch(draftExpired());
    else if (ageMs >= PATIENT_CHECK_AGE_MS) dispatch(patientCheckRequired());
  };
}

/** A test dates from its last edit, so that restored values keep their own time. */
export function interpretEntry(): AppThunk {
  return (dispatch, getState, services) => {
    const createdAt = new Date(selectForm(getState()).lastEditedAtMs ?? Date.now()).toISOString();
    dispatch(entryInterpreted({ id: services.createId(), createdAt }));
  };
}

/** Resolves to the stored record, or to `null` when the write fails. */
export function saveEntry(): AppThunk<Promise<Interpretation | null>> {
  return async (dispatch, getState, { repositories }) => {
    const interpretation = selectEntryInterpretation(getState());
    if (!interpretation) return null;
    const record = { ...interpretation, updatedAt: new Date().toISOString() };
    if (!(await isFulfilled(repositories.interpretations.save(record)))) return null;
    dispatch(recordSaved(record));
    return record;
  };
}

export type RecordEntryMode = 'edit' | 'repeat';

/** Replaces the form with the values of `record`, or with the empty test that follows it. */
export function openRecordInEntry(
  record: Interpretation,
  mode: RecordEntryMode,
  localizer: Localizer,
): AppThunk {
  return (dispatch, getState) => {
    const createForm = mode === 'edit' ? createEditForm : createRepeatForm;
    const form = createForm(record, selectPreferences(getState()).activeRangeSetId, localizer.formatNumber);
    dispatch(formReplaced({ form, channels: record.channels.map(({ channel }) => channel) }));
  };
}

/** Saves the form's test, then starts the next one. Resolves to false, changing nothing, when the save fails. */
export function repeatEntry(localizer: Localizer): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { interpretedIdentity, savedRecord } = getState().entry;
    if (!interpretedIdentity) dispatch(interpretEntry());
    const record = savedRecord ?? (await dispatch(saveEntry()));
    if (record) dispatch(openRecordInEntry(record, 'repeat', localizer));
    return record !== null;
  };
}
