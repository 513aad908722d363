import { getShare } from '../collections';
import { getHorizontalGap, MAX_LINE_PITCH, ROW_TOLERANCE } from '../geometry/extent';
import type { LabelRow } from './collectLabelRows';
import {
  getRowNeighbors,
  isChannel,
  isNumber,
  sliceBand,
  type Item,
  type LabelItem,
  type Page,
} from './page';
import { isReference } from './reading';

// On a protocol or a table of reference ranges, a plain number is a limit whose sign or dash was not read.

const MIN_REFERENCE_COUNT = 2;
const MIN_REFERENCES_PER_VALUE = 1.5;
const MAX_THRESHOLD_GAP = 1.5;

function outnumbersValues(referenceCount: number, valueCount: number): boolean {
  return referenceCount >= Math.max(MIN_REFERENCE_COUNT, MIN_REFERENCES_PER_VALUE * valueCount);
}

function isThreshold(item: Item): boolean {
  return isNumber(item) && isReference(item);
}

export function consistsOfReferences(items: readonly Item[]): boolean {
  const valueCount = items.filter((item) => isNumber(item) && !isReference(item)).length;
  return outnumbersValues(items.filter(isReference).length, valueCount);
}

/** An unfinished run also has mostly empty rows, but its values have a range beside them. */
export function hasOnlyReferenceRows(rows: readonly LabelRow[]): boolean {
  const filledRows = rows.filter(({ numbers }) => numbers.length > 0);
  const rangedRows = filledRows.filter(({ items }) => items.some(({ token }) => token.kind === 'range'));
  if (rangedRows.length >= MIN_REFERENCE_COUNT && rangedRows.length > filledRows.length / 2) return false;
  const referenceRows = rows.filter(({ items, numbers }) => numbers.length === 0 && items.some(isReference));
  return outnumbersValues(referenceRows.length, filledRows.length);
}

/** Whether a threshold is directly after `label`, after its channel name, or on the next line. */
function hasThreshold(label: LabelItem, page: Page): boolean {
  const [first, second] = getRowNeighbors(page, label).after;
  const isAdjacent = (item: Item, name: Item) => getHorizontalGap(item, name) < MAX_THRESHOLD_GAP;
  const [name, next] =
    first && isChannel(first) && isAdjacent(first, label) ? [first, second] : [label, first];
  const numbersBelow = sliceBand(page.numbers, label.y + ROW_TOLERANCE, label.y + MAX_LINE_PITCH);
  return [next, ...numbersBelow].some((item) => item && isThreshold(item) && isAdjacent(item, name));
}

/** Whether half of the labels are part of a condition, such as `EXTEM CT > 80 s`. */
export function isProtocol(page: Page): boolean {
  return (
    page.numbers.filter(isThreshold).length >= MIN_REFERENCE_COUNT &&
    getShare(page.labels, (label) => hasThreshold(label, page)) >= 0.5
  );
}
