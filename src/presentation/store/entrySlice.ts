import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { CHANNELS, PARAMS, toFieldKey, type Channel, type FieldKey } from '../../domain/entities/channel';
import type { EntryForm } from '../../domain/entities/entryForm';
import type { Interpretation } from '../../domain/entities/interpretation';
import { EMPTY_FORM } from './entryForm';
import { allRecordsDeleted, recordDeleted, recordSaved } from './recordActions';

type RecordIdentity = NonNullable<EntryForm['recordIdentity']>;
type FieldTexts = EntryForm['fieldTexts'];

interface EntryState {
  form: EntryForm;
  expandedChannels: Channel[];
  /** While the weight is being typed, the range set follows this text, so that "7" of "70" is not a child. */
  weightTextBeforeFocus: string | null;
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

const initialState: EntryState = {
  form: EMPTY_FORM,
  expandedChannels: ['EXTEM', 'FIBTEM'],
  weightTextBeforeFocus: null,
  interpretedIdentity: null,
  savedRecord: null,
  isPatientCheckPending: false,
  isEditingConfirmed: false,
  restoredEditTimeMs: null,
  hasDraftSaveFailed: false,
  clearedState: null,
};

function addFilledChannels(channels: Channel[], fieldTexts: FieldTexts): Channel[] {
  return CHANNELS.filter(
    (channel) => channels.includes(channel) || PARAMS.some((param) => fieldTexts[toFieldKey(channel, param)]),
  );
}

function createStateForForm(form: EntryForm, channels = initialState.expandedChannels): EntryState {
  return { ...initialState, form, expandedChannels: addFilledChannels(channels, form.fieldTexts) };
}

type TimedAction<Payload> = PayloadAction<Payload, string, { timeMs: number }>;

/** Reducers are pure, so the action carries the time of the edit. */
function addTime<Payload>(payload: Payload) {
  return { payload, meta: { timeMs: Date.now() } };
}

function markEdited(state: EntryState, timeMs: number): void {
  state.form.lastEditedAtMs = timeMs;
  state.savedRecord = null;
  state.clearedState = null;
}

type CaseDetails = Partial<Pick<EntryForm, 'label' | 'weightText' | 'context' | 'rangeSetOverrideId'>>;
type DoseInputs = Partial<Pick<EntryForm, 'weightText' | 'fibrinogenTargetIncreaseMm'>>;

const entrySlice = createSlice({
  name: 'entry',
  initialState,
  reducers: {
    fieldTextChanged: {
      prepare: addTime<{ fieldKey: FieldKey; text: string }>,
      reducer(state, { payload, meta }: TimedAction<{ fieldKey: FieldKey; text: string }>) {
        state.form.fieldTexts[payload.fieldKey] = payload.text;
        state.interpretedIdentity = null;
        markEdited(state, meta.timeMs);
      },
    },
    caseDetailsChanged: {
      prepare: addTime<CaseDetails>,
      reducer(state, { payload, meta }: TimedAction<CaseDetails>) {
        Object.assign(state.form, payload);
        state.interpretedIdentity = null;
        markEdited(state, meta.timeMs);
      },
    },
    /** An edit made on Results, which keeps showing the same test. */
    doseInputsChanged: {
      prepare: addTime<DoseInputs>,
      reducer(state, { payload, meta }: TimedAction<DoseInputs>) {
        Object.assign(state.form, payload);
        markEdited(state, meta.timeMs);
      },
    },
    scanApplied: {
      prepare: addTime<FieldTexts>,
      reducer(state, { payload: fieldTexts, meta }: TimedAction<FieldTexts>) {
        Object.assign(state.form.fieldTexts, fieldTexts);
        state.form.source = 'scan';
        state.expandedChannels = addFilledChannels(state.expandedChannels, fieldTexts);
        state.interpretedIdentity = null;
        markEdited(state, meta.timeMs);
      },
    },
    /** "Edit values" or "edit this test": the only paths that keep the record id. */
    editingConfirmed: {
      prepare: () => addTime(undefined),
      reducer(state, { meta }: TimedAction<undefined>) {
        state.isPatientCheckPending = false;
        state.isEditingConfirmed = true;
        markEdited(state, meta.timeMs);
      },
    },
    entryOpened(state) {
      if (state.form.recordIdentity && !state.isEditingConfirmed) state.isPatientCheckPending = true;
    },
    entryLeft(state) {
      state.isEditingConfirmed = false;
    },
    weightFocusChanged(state, { payload: isFocused }: PayloadAction<boolean>) {
      state.weightTextBeforeFocus = isFocused ? state.form.weightText : null;
    },
    channelExpansionChanged(state, { payload }: PayloadAction<{ channel: Channel; isExpanded: boolean }>) {
      state.expandedChannels = state.expandedChannels.filter((channel) => channel !== payload.channel);
      if (payload.isExpanded) state.expandedChannels.push(payload.channel);
    },
    /** `newIdentity` applies only to a test that has never been saved. */
    entryInterpreted(state, { payload: newIdentity }: PayloadAction<RecordIdentity>) {
      state.interpretedIdentity = state.form.recordIdentity ?? newIdentity;
      state.weightTextBeforeFocus = null;
    },
    patientCheckRequired(state) {
      state.isPatientCheckPending = true;
    },
    formReplaced: (_state, { payload }: PayloadAction<{ form: EntryForm; channels: Channel[] }>) => ({
      ...createStateForForm(payload.form, [...initialState.expandedChannels, ...payload.channels]),
      isEditingConfirmed: true,
    }),
    draftRestored: (_state, { payload: form }: PayloadAction<EntryForm>) => ({
      ...createStateForForm(form),
      restoredEditTimeMs: form.lastEditedAtMs,
      // Saving this draft would overwrite a record.
      isPatientCheckPending: form.recordIdentity !== null,
    }),
    draftExpired: () => initialState,
    draftSaveSettled(state, { payload: isSaved }: PayloadAction<boolean>) {
      state.hasDraftSaveFailed = !isSaved;
    },
    caseCleared: (state) => ({
      ...initialState,
      clearedState: { ...current(state), weightTextBeforeFocus: null },
    }),
    caseClearUndone: (state) => state.clearedState ?? state,
    undoExpired(state) {
      state.clearedState = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordSaved, (state, { payload: record }) => {
        // The write can end after the form has moved on to another patient.
        if (state.interpretedIdentity?.id !== record.id) return;
        state.form.recordIdentity = state.interpretedIdentity;
        state.isPatientCheckPending = true;
        const hasEditSinceSave = (state.form.lastEditedAtMs ?? 0) > Date.parse(record.updatedAt);
        state.savedRecord = hasEditSinceSave ? null : record;
      })
      // A deleted test leaves no copy in New.
      .addCase(recordDeleted, (state, { payload: record }) =>
        state.savedRecord?.id === record.id ? initialState : state,
      )
      .addCase(allRecordsDeleted, () => initialState),
});

export const {
  fieldTextChanged,
  caseDetailsChanged,
  doseInputsChanged,
  scanApplied,
  editingConfirmed,
  entryOpened,
  entryLeft,
  weightFocusChanged,
  channelExpansionChanged,
  entryInterpreted,
  patientCheckRequired,
  formReplaced,
  draftRestored,
  draftExpired,
  draftSaveSettled,
  caseCleared,
  caseClearUndone,
  undoExpired,
} = entrySlice.actions;
export const entryReducer = entrySlice.reducer;
