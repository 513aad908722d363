import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getCaseId, type Interpretation } from '../../domain/entities/interpretation';
import type { RootState } from './createAppStore';
import { filterEntries } from './historySearch';
import type { HistoryEntry } from './historySlice';

export interface HistoryRow {
  key: string;
  /** Local midnight; set on the first row of each day. */
  dayStartMs: number | null;
  /** Up to one record a column, all of the same day. */
  records: Interpretation[];
}

/** A case that has a repeat test. */
export interface CaseSummary {
  /** Deleted tests count, so that a test keeps its number. */
  testCount: number;
  /** `null` when the first test is deleted or not loaded. */
  firstTestCreatedAt: string | null;
}

// The default memoizer would retain one list for each query ever typed.
const LAST_RESULT_ONLY = { memoize: lruMemoize };

const selectEntries = (state: RootState) => state.history.entries;

export function getDayStartMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

export const selectMatchingEntries = createSelector(
  [selectEntries, (_state: RootState, query: string) => query],
  filterEntries<HistoryEntry>,
  LAST_RESULT_ONLY,
);

function groupIntoRows(entries: HistoryEntry[], columnCount: number): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let dayStartMs = Infinity;
  let row: HistoryRow | undefined;
  for (const { record, createdAtMs } of entries) {
    const startsDay = createdAtMs < dayStartMs;
    if (startsDay) dayStartMs = getDayStartMs(createdAtMs);
    if (row && !startsDay && row.records.length < columnCount) {
      row.records.push(record);
    } else {
      row = { key: record.id, dayStartMs: startsDay ? dayStartMs : null, records: [record] };
      rows.push(row);
    }
  }
  return rows;
}

export const selectHistoryRows = createSelector(
  [selectMatchingEntries, (_state: RootState, _query: string, columnCount: number) => columnCount],
  groupIntoRows,
  LAST_RESULT_ONLY,
);

/** Starts at 1. */
export function getTestNumber(record: Interpretation): number {
  return record.earlierTestIds.length + 1;
}

/** By case id. A test that was never repeated has no summary. */
export const selectCaseSummaries = createSelector([selectEntries], (entries) => {
  const summaries = new Map<string, CaseSummary>();
  for (const { record } of entries) {
    if (record.earlierTestIds.length === 0) continue;
    const caseId = getCaseId(record);
    const testCount = Math.max(getTestNumber(record), summaries.get(caseId)?.testCount ?? 0);
    summaries.set(caseId, { testCount, firstTestCreatedAt: null });
  }
  for (const { record } of entries) {
    const summary = summaries.get(record.id);
    if (summary) summary.firstTestCreatedAt = record.createdAt;
  }
  return summaries;
});
