import type { Interpretation } from '../../domain/entities/interpretation';
import type { AppThunk } from './createAppStore';
import { historyBatchLoaded, historyLoadEnded, historyLoadStarted } from './historySlice';
import { isFulfilled } from './isFulfilled';
import { allRecordsDeleted, recordDeleted, recordSaved } from './recordActions';

/** Fills the screen of a tablet. */
export const FIRST_PAGE_RECORD_COUNT = 12;
/** Parsing a batch blocks the JavaScript thread, so a batch takes about one frame. */
const BATCH_RECORD_COUNT = 40;

function splitIntoBatches(keys: string[]): string[][] {
  const batches = keys.length > 0 ? [keys.slice(0, FIRST_PAGE_RECORD_COUNT)] : [];
  for (let startIndex = FIRST_PAGE_RECORD_COUNT; startIndex < keys.length; startIndex += BATCH_RECORD_COUNT) {
    batches.push(keys.slice(startIndex, startIndex + BATCH_RECORD_COUNT));
  }
  return batches;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reads the first page, then the other records in background batches. Supersedes a load in progress. */
export function loadHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories: { interpretations } }) => {
    dispatch(historyLoadStarted());
    const { loadId } = getState().history;
    const isCurrentLoad = () => getState().history.loadId === loadId;
    try {
      for (const [batchIndex, keys] of splitIntoBatches(await interpretations.listKeys()).entries()) {
        if (batchIndex > 0) await yieldToEventLoop();
        const batch = await interpretations.readBatch(keys);
        if (!isCurrentLoad()) return;
        dispatch(historyBatchLoaded(batch));
      }
      if (isCurrentLoad()) dispatch(historyLoadEnded('loaded'));
    } catch {
      if (isCurrentLoad()) dispatch(historyLoadEnded('failed'));
    }
  };
}

/** Resolves to false, leaving the row, when storage fails. */
export function deleteRecord(record: Interpretation): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repositories }) => {
    const isDeleted = await isFulfilled(repositories.interpretations.remove(record));
    if (isDeleted) dispatch(recordDeleted(record));
    return isDeleted;
  };
}

/** Writes the last deleted record back, unchanged. Resolves to false, and can be retried, when storage fails. */
export function undoDeletion(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repositories }) => {
    const record = getState().history.lastDeletedRecord;
    if (!record) return true;
    const isRestored = await isFulfilled(repositories.interpretations.save(record));
    if (isRestored) dispatch(recordSaved(record));
    return isRestored;
  };
}

/** Resolves to false when storage fails. */
export function deleteAllRecords(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repositories }) => {
    const isDeleted = await isFulfilled(repositories.interpretations.removeAll());
    if (isDeleted) dispatch(allRecordsDeleted());
    // iOS removes keys one by one, so a failed call may have removed some.
    else void dispatch(loadHistory());
    return isDeleted;
  };
}
