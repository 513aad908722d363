import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Channel, FieldKey } from '../../domain/entities/channel';
import type { EntryForm } from '../../domain/entities/entryForm';
import {
  addFilledChannels,
  createStateForForm,
  INITIAL_ENTRY_STATE,
  markEdited,
  setFieldTexts,
  type FieldTexts,
  type RecordIdentity,
} from './entryState';
import { allRecordsDeleted, recordDeleted, recordSaved } from './recordActions';

type TimedAction<Payload> = PayloadAction<Payload, string, { timeMs: number }>;

/** Reducers are pure, so the action carries the time of the edit. */
function addTime<Payload>(payload: Payload) {
  return { payload, meta: { timeMs: Date.now() } };
}

type CaseDetails = Partial<Pick<EntryForm, 'label' | 'weightText' | 'context' | 'rangeSetOverrideId'>>;
type DoseInputs = Partial<Pick<EntryForm, 'weightText' | 'fibrinogenTargetIncreaseMm'>>;

const entrySlice = createSlice({
  name: 'entry',
  initialState: INITIAL_ENTRY_STATE,
  reducers: {
    fieldTextChanged: {
      prepare: addTime<{ fieldKey: FieldKey; text: string }>,
      reducer(state, { payload, meta }: TimedAction<{ fieldKey: FieldKey; text: string }>) {
        setFieldTexts(state, { [payload.fieldKey]: payload.text }, meta.timeMs);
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
        setFieldTexts(state, fieldTexts, meta.timeMs);
        state.form.source = 'scan';
        state.expandedChannels = addFilledChannels(state.expandedChannels, fieldTexts);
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
    pendingWeightChanged(state, { payload: text }: PayloadAction<string>) {
      state.pendingWeightText = text;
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
      state.pendingWeightText = '';
      state.weightTextBeforeFocus = null;
    },
    patientCheckRequired(state) {
      state.isPatientCheckPending = true;
    },
    formReplaced: (_state, { payload }: PayloadAction<{ form: EntryForm; channels: Channel[] }>) => ({
      ...createStateForForm(payload.form, payload.channels),
      isEditingConfirmed: true,
    }),
    draftRestored: (_state, { payload: form }: PayloadAction<EntryForm>) => ({
      ...createStateForForm(form),
      restoredEditTimeMs: form.lastEditedAtMs,
      // Saving this draft would overwrite a record.
      isPatientCheckPending: form.recordIdentity !== null,
    }),
    draftExpired: () => INITIAL_ENTRY_STATE,
    draftSaveSettled(state, { payload: isSaved }: PayloadAction<boolean>) {
      state.hasDraftSaveFailed = !isSaved;
    },
    caseCleared: (state) => ({
      ...INITIAL_ENTRY_STATE,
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
        state.form.recordIdentity?.id === record.id ? INITIAL_ENTRY_STATE : state,
      )
      .addCase(allRecordsDeleted, () => INITIAL_ENTRY_STATE),
});

export const {
  fieldTextChanged,
  caseDetailsChanged,
  doseInputsChanged,
  scanApplied,
  editingConfirmed,
  entryOpened,
  entryLeft,
  pendingWeightChanged,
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
