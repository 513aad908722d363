import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Interpretation } from '../../domain/entities/interpretation';
import type { RecordBatch } from '../../ports/InterpretationRepository';
import { normalizeSearchText } from './historySearch';
import { allRecordsDeleted, recordDeleted, recordSaved } from './recordActions';

/** A record with the values that searching and sorting would otherwise compute on every keystroke. */
export interface HistoryEntry {
  record: Interpretation;
  createdAtMs: number;
  searchText: string;
}

interface HistoryState {
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  /** Newest first. */
  entries: HistoryEntry[];
  unreadableCount: number;
  /** Incremented by each load and by Delete all. A load stops once its own id is outdated. */
  loadId: number;
  /** Records saved or deleted during the current load. A batch may hold an outdated copy of them. */
  changedIds: string[];
  /** The record that Undo restores. */
  lastDeletedRecord: Interpretation | null;
  query: string;
}

const initialState: HistoryState = {
  status: 'idle',
  entries: [],
  unreadableCount: 0,
  loadId: 0,
  changedIds: [],
  lastDeletedRecord: null,
  query: '',
};

export const historyLoadStarted = createAction('history/loadStarted');
export const historyBatchLoaded = createAction<RecordBatch>('history/batchLoaded');
export const historyLoadEnded = createAction<'loaded' | 'failed'>('history/loadEnded');
export const historyQueryChanged = createAction<string>('history/queryChanged');
export const deletionUndoExpired = createAction('history/deletionUndoExpired');

function createEntry(record: Interpretation): HistoryEntry {
  return { record, createdAtMs: Date.parse(record.createdAt), searchText: normalizeSearchText(record.label) };
}

/** `records` is newest first. A batch normally follows every entry, and then needs no sort. */
function insertRecords(entries: HistoryEntry[], records: Interpretation[]): HistoryEntry[] {
  const newEntries = records.map(createEntry);
  const allEntries = entries.concat(newEntries);
  const isSorted = (newEntries[0]?.createdAtMs ?? -Infinity) <= (entries.at(-1)?.createdAtMs ?? Infinity);
  return isSorted ? allEntries : allEntries.sort((first, second) => second.createdAtMs - first.createdAtMs);
}

function addBatch(state: HistoryState, { records, unreadableCount }: RecordBatch): HistoryState {
  const unchangedRecords = records.filter(({ id }) => !state.changedIds.includes(id));
  return {
    ...state,
    entries: insertRecords(state.entries, unchangedRecords),
    unreadableCount: state.unreadableCount + unreadableCount,
  };
}

function removeRecord(state: HistoryState, { id }: Interpretation): HistoryState {
  const entries = state.entries.filter(({ record }) => record.id !== id);
  return { ...state, entries, changedIds: state.status === 'loading' ? [...state.changedIds, id] : [] };
}

function upsertRecord(state: HistoryState, record: Interpretation): HistoryState {
  const { entries, changedIds } = removeRecord(state, record);
  const lastDeletedRecord = state.lastDeletedRecord?.id === record.id ? null : state.lastDeletedRecord;
  return { ...state, entries: insertRecords(entries, [record]), changedIds, lastDeletedRecord };
}

function applyDeletion(state: HistoryState, record: Interpretation): HistoryState {
  const { entries, changedIds } = removeRecord(state, record);
  // The search field disappears with the last entry, and its query would hide the next saved test.
  const query = entries.length > 0 ? state.query : '';
  return { ...state, entries, changedIds, query, lastDeletedRecord: record };
}

/** Not a `createSlice` reducer: immer would traverse and freeze each of thousands of records. */
export function historyReducer(state = initialState, action: UnknownAction): HistoryState {
  if (historyLoadStarted.match(action)) {
    const loadId = state.loadId + 1;
    return { ...state, status: 'loading', entries: [], unreadableCount: 0, changedIds: [], loadId };
  }
  if (historyBatchLoaded.match(action)) return addBatch(state, action.payload);
  if (historyLoadEnded.match(action)) return { ...state, status: action.payload };
  if (historyQueryChanged.match(action)) return { ...state, query: action.payload };
  if (deletionUndoExpired.match(action)) return { ...state, lastDeletedRecord: null };
  if (recordSaved.match(action)) return upsertRecord(state, action.payload);
  if (recordDeleted.match(action)) return applyDeletion(state, action.payload);
  if (allRecordsDeleted.match(action)) return { ...initialState, status: 'loaded', loadId: state.loadId + 1 };
  return state;
}
