import { FIELD_KEYS, splitFieldKey, toFieldKey, type FieldKey } from '../../../../domain/entities/channel';
import type { EntryForm } from '../../../../domain/entities/entryForm';
import { parseFieldText, type ParsedField } from '../../../../domain/entry/parseFieldText';
import {
  getConfidenceLevel,
  type ConfidenceLevel,
  type ScanResult,
  type ScanRow,
} from '../../../../domain/scan/scanTypes';

export interface ReviewRow {
  fieldKey: FieldKey;
  text: string;
  /** `text` before any edit. */
  initialText: string;
  /** Never true while `text` is blank. */
  isIncluded: boolean;
  /** `null` for a label that was found without a value. */
  scanRow: ScanRow | null;
}

export type RowStatus = ConfidenceLevel | 'missing' | 'edited';

/** One row for each field of `result`, in the order of the entry form. */
export function createReviewRows(result: ScanResult, formatNumber: (value: number) => string): ReviewRow[] {
  return FIELD_KEYS.flatMap((fieldKey): ReviewRow[] => {
    const scanRow = result.rows.find(({ channel, param }) => toFieldKey(channel, param) === fieldKey);
    if (!scanRow && !result.fieldsWithoutValue.includes(fieldKey)) return [];
    const text = scanRow ? formatNumber(scanRow.value) : '';
    return [
      { fieldKey, text, initialText: text, isIncluded: scanRow?.include ?? false, scanRow: scanRow ?? null },
    ];
  });
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Typing a value includes the row, and clearing it excludes the row. */
export function editRowText(row: ReviewRow, text: string): ReviewRow {
  return { ...row, text, isIncluded: !isBlank(text) };
}

export function parseRowText({ fieldKey, text }: ReviewRow): ParsedField {
  return parseFieldText(text, splitFieldKey(fieldKey).param);
}

export function getRowStatus({ text, initialText, scanRow }: ReviewRow): RowStatus {
  if (text.trim() !== initialText) return 'edited';
  return scanRow ? getConfidenceLevel(scanRow.confidence) : 'missing';
}

/** The first included row with an error. It blocks Apply, so that no ticked value is dropped silently. */
export function findBlockingRow(rows: ReviewRow[]): ReviewRow | undefined {
  return rows.find((row) => row.isIncluded && parseRowText(row).errorCode !== null);
}

export function getIncludedFieldTexts(rows: ReviewRow[]): EntryForm['fieldTexts'] {
  return Object.fromEntries(
    rows.filter((row) => row.isIncluded).map((row) => [row.fieldKey, row.text.trim()]),
  );
}
