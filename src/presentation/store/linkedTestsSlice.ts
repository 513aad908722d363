import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Interpretation } from '../../domain/entities/interpretation';
import { allRecordsDeleted, recordDeleted, recordSaved } from './recordActions';

/** The records that repeat tests refer to, by id. `null` marks one that is deleted or could not be read. */
type LinkedTestsState = Record<string, Interpretation | null>;

const initialState: LinkedTestsState = {};

const linkedTestsSlice = createSlice({
  name: 'linkedTests',
  initialState,
  reducers: {
    linkedTestsLoaded(state, { payload }: PayloadAction<{ ids: string[]; records: Interpretation[] }>) {
      for (const id of payload.ids) state[id] = payload.records.find((record) => record.id === id) ?? null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordSaved, (state, { payload: record }) => ({ ...state, [record.id]: record }))
      .addCase(recordDeleted, (state, { payload: record }) => ({ ...state, [record.id]: null }))
      .addCase(allRecordsDeleted, () => initialState),
});

export const { linkedTestsLoaded } = linkedTestsSlice.actions;
export const linkedTestsReducer = linkedTestsSlice.reducer;
