import { toFieldKey } from '../../src/domain/entities/channel';
import { parseRecognizedText } from '../../src/domain/scan/parseRecognizedText';
import type { ScanResult, WordBox } from '../../src/domain/scan/scanTypes';
import { typesetTable } from './typeset';

export function parseText(text: string): ScanResult {
  return parseRecognizedText({ text, boxes: [] });
}

export function parseBoxes(boxes: WordBox[]): ScanResult {
  return parseRecognizedText({ text: boxes.map(({ text }) => text).join(' '), boxes });
}

/** Each row lists its cells, separated by `|`. */
export function parseTable(...rows: string[]): ScanResult {
  return parseBoxes(typesetTable(rows.map((row) => row.split('|').map((cell) => cell.trim()))));
}

/** The value of each ticked row, by field key. */
export function getIncludedValues({ rows }: ScanResult): Record<string, number> {
  return Object.fromEntries(
    rows
      .filter(({ include }) => include)
      .map(({ channel, param, value }) => [toFieldKey(channel, param), value]),
  );
}
