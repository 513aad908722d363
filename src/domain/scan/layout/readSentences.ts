import { getShare, sortBy } from '../collections';
import { consistsOfReferences } from './detectReferencePage';
import { groupRows, isChannel, isLabel, isNumber, type Item, type Page } from './page';
import type { Reading } from './reading';
import { readSequences } from './readLines';

const MAX_WORD_GAP = 1.2;
const MIN_WORD_GAP_SHARE = 0.75;
// Wide enough for a word that was not read.
const MAX_SENTENCE_GAP = 5;
const MIN_NAMES_PER_SENTENCE_ROW = 3;
const MIN_SENTENCE_NAME_SHARE = 0.6;

function countNames(items: readonly Item[]): number {
  return items.filter((item) => isLabel(item) || isChannel(item)).length;
}

function isSentenceRow(row: readonly Item[]): boolean {
  if (countNames(row) < MIN_NAMES_PER_SENTENCE_ROW || !row.some(isNumber)) return false;
  const gaps = row.slice(1).map((item, index) => item.left - row[index]!.right);
  return (
    Math.max(...gaps) < MAX_SENTENCE_GAP && getShare(gaps, (gap) => gap < MAX_WORD_GAP) >= MIN_WORD_GAP_SHARE
  );
}

function markGaps(row: readonly Item[]): Item[] {
  return row.flatMap((item, index): Item[] => {
    const left = (row[index - 1] ?? item).right;
    if (item.left - left < MAX_WORD_GAP) return [item];
    return [{ token: { kind: 'gap' }, left, right: item.left, y: item.y, box: null }, item];
  });
}

/** Reads a page of running text, where a sentence may wrap at any word; `null` for any other page. */
export function readSentences(page: Page): Reading[] | null {
  const rows = groupRows(page.items).map((row) => sortBy(row, ({ left }) => left));
  const sentenceItems = rows.filter(isSentenceRow).flat();
  const isRunningText =
    sentenceItems.filter(isChannel).length > page.channels.length / 2 &&
    countNames(sentenceItems) > MIN_SENTENCE_NAME_SHARE * countNames(page.items);
  if (!isRunningText) return null;
  return consistsOfReferences(sentenceItems) ? [] : readSequences([rows.flatMap(markGaps)]);
}
