import { CHANNELS, PARAMS, toFieldKey, type Channel } from '../../domain/entities/channel';
import type { EntryForm } from '../../domain/entities/entryForm';
import type { Interpretation } from '../../domain/entities/interpretation';
import { EMPTY_FORM, hasFieldText } from './entryForm';

export type RecordIdentity = NonNullable<EntryForm['recordIdentity']>;
export type FieldTexts = EntryForm['fieldTexts'];

export interface EntryState {
  form: EntryForm;
  expandedChannels: Channel[];
  /** While the weight is being typed, the range set follows this text, so that "7" of "70" is not a child. */
  weightTextBeforeFocus: string | null;
  /** A weight being typed on Results, which does not count until it is applied. */
  pendingWeightText: string;
  /** The identity of the result that Results shows; `null` once a value has changed since Interpret. */
  interpretedIdentity: RecordIdentity | null;
  /** The stored record, for as long as the form is unchanged since Save. */
  savedRecord: Interpretation | null;
  /** New must ask "new patient, repeat test or edit" before the form can be used. */
  isPatientCheckPending: boolean;
  /** The user chose to edit this test and has not left New since. */
  isEditingConfirmed: boolean;
  /** When the restored values were typed; `null` for a form that was not restored. */
  restoredEditTimeMs: number | null;
  hasDraftSaveFailed: boolean;
  /** The state before "New case", while it can be undone. */
  clearedState: EntryState | null;
}

export const INITIAL_ENTRY_STATE: EntryState = {
  form: EMPTY_FORM,
  expandedChannels: ['EXTEM', 'FIBTEM'],
  weightTextBeforeFocus: null,
  pendingWeightText: '',
  interpretedIdentity: null,
  savedRecord: null,
  isPatientCheckPending: false,
  isEditingConfirmed: false,
  restoredEditTimeMs: null,
  hasDraftSaveFailed: false,
  clearedState: null,
};

export function addFilledChannels(channels: Channel[], fieldTexts: FieldTexts): Channel[] {
  return CHANNELS.filter(
    (channel) => channels.includes(channel) || PARAMS.some((param) => fieldTexts[toFieldKey(channel, param)]),
  );
}

export function createStateForForm(form: EntryForm, otherOpenChannels: Channel[] = []): EntryState {
  const channels = [...INITIAL_ENTRY_STATE.expandedChannels, ...otherOpenChannels];
  return { ...INITIAL_ENTRY_STATE, form, expandedChannels: addFilledChannels(channels, form.fieldTexts) };
}

export function markEdited(state: EntryState, timeMs: number): void {
  state.form.lastEditedAtMs = timeMs;
  state.savedRecord = null;
  state.clearedState = null;
}

export function setFieldTexts(state: EntryState, fieldTexts: FieldTexts, timeMs: number): void {
  Object.assign(state.form.fieldTexts, fieldTexts);
  state.form.valuesEditedAtMs = timeMs;
  state.interpretedIdentity = null;
  markEdited(state, timeMs);
  // New shows neither, so they would otherwise outlive values that were erased one by one.
  if (!hasFieldText(state.form)) {
    state.form.fibrinogenTargetIncreaseMm = EMPTY_FORM.fibrinogenTargetIncreaseMm;
    state.form.source = EMPTY_FORM.source;
  }
}
