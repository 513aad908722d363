import { parseRecognizedText } from '../../src/domain/scan/parseRecognizedText';
import type { ScanRow } from '../../src/domain/scan/scanTypes';
import type { ExpectedValue, Sample } from './samples';

/** The rates are fractions. */
export interface Score {
  legibleCount: number;
  includedCount: number;
  includedErrorCount: number;
  recall: number;
  includedRecall: number;
  includedErrorRate: number;
}

export function isSameValue(row: ScanRow, expected: ExpectedValue): boolean {
  return row.channel === expected.channel && row.param === expected.param && row.value === expected.value;
}

export function scoreSamples(samples: Sample[]): Score {
  let legibleCount = 0;
  let readCount = 0;
  let includedReadCount = 0;
  let includedCount = 0;
  let includedErrorCount = 0;
  for (const { recognition, expected } of samples) {
    const { rows } = parseRecognizedText(recognition);
    const includedRows = rows.filter(({ include }) => include);
    const legibleValues = expected.filter(({ isLegible }) => isLegible);
    const countRead = (candidates: ScanRow[]) =>
      legibleValues.filter((value) => candidates.some((row) => isSameValue(row, value))).length;
    legibleCount += legibleValues.length;
    readCount += countRead(rows);
    includedReadCount += countRead(includedRows);
    includedCount += includedRows.length;
    includedErrorCount += includedRows.filter(
      (row) => !expected.some((value) => isSameValue(row, value)),
    ).length;
  }
  return {
    legibleCount,
    includedCount,
    includedErrorCount,
    recall: legibleCount === 0 ? 1 : readCount / legibleCount,
    includedRecall: legibleCount === 0 ? 1 : includedReadCount / legibleCount,
    includedErrorRate: includedCount === 0 ? 0 : includedErrorCount / includedCount,
  };
}
