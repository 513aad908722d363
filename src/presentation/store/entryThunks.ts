import type { Interpretation } from '../../domain/entities/interpretation';
import { parseFieldText } from '../../domain/entry/parseFieldText';
import type { Localizer } from '../i18n/createLocalizer';
import type { AppThunk } from './createAppStore';
import { createEditForm, createRepeatForm, hasContent } from './entryForm';
import { selectEntryInterpretation, selectForm } from './entrySelectors';
import {
  doseInputsChanged,
  draftExpired,
  entryInterpreted,
  formReplaced,
  patientCheckRequired,
  pendingWeightChanged,
} from './entrySlice';
import { isFulfilled } from './isFulfilled';
import { recordSaved } from './recordActions';
import { selectPreferences } from './settingsSlice';

export const STALE_ENTRY_AGE_MS = 15 * 60_000;
const DRAFT_MAX_AGE_MS = 12 * 60 * 60_000;

/** Requires the patient question for a form untouched for 15 minutes, and discards it after 12 hours. */
export function checkEntryAge(): AppThunk {
  return (dispatch, getState) => {
    const form = selectForm(getState());
    if (form.lastEditedAtMs === null || !hasContent(form)) return;
    // The difference is negative after the device clock was set back.
    const ageMs = Math.abs(Date.now() - form.lastEditedAtMs);
    if (ageMs >= DRAFT_MAX_AGE_MS) dispatch(draftExpired());
    else if (ageMs >= STALE_ENTRY_AGE_MS) dispatch(patientCheckRequired());
  };
}

/** A test dates from when its values were entered, however much later it is interpreted. */
export function interpretEntry(): AppThunk {
  return (dispatch, getState, services) => {
    const createdAt = new Date(selectForm(getState()).valuesEditedAtMs ?? Date.now()).toISOString();
    dispatch(entryInterpreted({ id: services.createId(), createdAt }));
  };
}

/** Applies a valid weight that is still being typed on Results, and returns the result that follows. */
export function applyPendingWeight(): AppThunk<Interpretation | null> {
  return (dispatch, getState) => {
    const weightText = getState().entry.pendingWeightText;
    if (parseFieldText(weightText, 'weightKg').value !== null) {
      dispatch(doseInputsChanged({ weightText }));
      dispatch(pendingWeightChanged(''));
    }
    return selectEntryInterpretation(getState());
  };
}

/** Resolves to the stored record, or to `null` when the write fails. */
export function saveEntry(): AppThunk<Promise<Interpretation | null>> {
  return async (dispatch, _getState, { repositories }) => {
    const interpretation = dispatch(applyPendingWeight());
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

/** `superseded`: the form passed to another test while storage was busy, and was left alone. */
type RepeatOutcome = 'started' | 'failed' | 'superseded';

function repeatFrom(
  getRecord: () => Promise<Interpretation | null>,
  localizer: Localizer,
): AppThunk<Promise<RepeatOutcome>> {
  return async (dispatch, getState) => {
    const { fieldTexts } = selectForm(getState());
    const record = await getRecord();
    if (selectForm(getState()).fieldTexts !== fieldTexts) return 'superseded';
    if (!record) return 'failed';
    dispatch(openRecordInEntry(record, 'repeat', localizer));
    return 'started';
  };
}

/** Saves the result that Results shows, unless it is saved already, then starts the test that follows it. */
export function repeatShownTest(localizer: Localizer): AppThunk<Promise<RepeatOutcome>> {
  return (dispatch, getState) => {
    dispatch(applyPendingWeight());
    const { savedRecord } = getState().entry;
    return dispatch(repeatFrom(async () => savedRecord ?? dispatch(saveEntry()), localizer));
  };
}

/** The form's stored record. Saves the form only when it has none, so an abandoned edit overwrites nothing. */
function loadOrSaveHeldTest(): AppThunk<Promise<Interpretation | null>> {
  return async (dispatch, getState, { repositories }) => {
    const { recordIdentity } = selectForm(getState());
    if (recordIdentity) {
      const records = await repositories.interpretations.findByIds([recordIdentity.id]).catch(() => []);
      return records[0] ?? null;
    }
    dispatch(interpretEntry());
    return dispatch(saveEntry());
  };
}

/** Starts the test that follows the one in the form, from the patient question. */
export function repeatHeldTest(localizer: Localizer): AppThunk<Promise<RepeatOutcome>> {
  return (dispatch) => dispatch(repeatFrom(() => dispatch(loadOrSaveHeldTest()), localizer));
}
