import { getShare, takeWhile } from '../collections';
import { getCenterX, getHorizontalGap, groupColumns, ROW_TOLERANCE, type Column } from '../geometry/extent';
import type { Token } from '../text/token';
import type { LabelGroup, LabelLayout } from './groupLabels';
import { isAxisNumber } from './isAxisNumber';
import {
  getRowNeighbors,
  isLabel,
  isNumber,
  sliceBand,
  type Item,
  type LabelItem,
  type NumberItem,
  type Page,
} from './page';
import { canBeValueOf, isReference } from './reading';

/** A label and what follows it on its row. */
export interface LabelRow {
  label: LabelItem;
  /** Everything up to the next label, from left to right. */
  items: Item[];
  /** The items that could be the label's value. */
  numbers: NumberItem[];
  /** The left edge of the next block of labels. */
  rightLimit: number;
}

const MAX_ADJACENT_GAP = 1.5;
const MAX_REFERENCE_SHARE = 0.3;
const MAX_REFERENCE_SHARE_WITH_UNITS = 0.6;
const MAX_UNIT_SHARE = 0.5;
const MAX_HEADING_DISTANCE = 4;

/** Whether `number` is written directly after its label, as in a sentence, rather than in a column. */
export function followsLabel({ label, items }: LabelRow, number: NumberItem): boolean {
  const leadingItems = items.slice(0, items.indexOf(number));
  const lastItem = leadingItems[leadingItems.length - 1] ?? label;
  return (
    getHorizontalGap(lastItem, number) < MAX_ADJACENT_GAP &&
    leadingItems.every(({ token }) => token.kind === 'channel' || token.kind === 'asterisk')
  );
}

/** A neighboring block ends the row even where its label on that row was not read. */
function findRightLimit(label: LabelItem, { blocks, rowPitch }: LabelLayout): number {
  const margin = 1.5 * rowPitch;
  let rightLimit = Infinity;
  for (const { left, top, bottom, labels } of blocks) {
    const isLevel = label.y > top - margin && label.y < bottom + margin;
    if (isLevel && left > label.right && labels.some(({ token }) => token.param))
      rightLimit = Math.min(rightLimit, left);
  }
  return rightLimit;
}

function createLabelRow(page: Page, label: LabelItem, layout: LabelLayout): LabelRow {
  const rightLimit = findRightLimit(label, layout);
  const items = takeWhile(
    getRowNeighbors(page, label).after,
    (item) =>
      !isLabel(item) &&
      item.token.kind !== 'caption' &&
      (getCenterX(item) < rightLimit || getHorizontalGap(label, item) < MAX_ADJACENT_GAP),
  );
  const numbers = items
    .filter(isNumber)
    .filter((number) => canBeValueOf(number, label) && !isAxisNumber(page, number));
  return { label, items, numbers, rightLimit };
}

/** A number among ranges is part of a range, and one among units is a misread unit (`96` for `%`). */
function holdsResults({ cells }: Column<Item>): boolean {
  const referenceShare = getShare(cells, isReference);
  const hasMeasurement = cells.some(
    (item) => isNumber(item) && !isReference(item) && item.token.unit !== null,
  );
  if (hasMeasurement) return referenceShare < MAX_REFERENCE_SHARE_WITH_UNITS;
  return (
    referenceShare < MAX_REFERENCE_SHARE &&
    getShare(cells, ({ token }) => token.kind === 'unit') < MAX_UNIT_SHARE
  );
}

function selectResultColumns(columns: readonly Column<Item>[], itemsAbove: readonly Item[]): Column<Item>[] {
  const hasHeading = (column: Column<Item>, kind: Token['kind']) =>
    itemsAbove.some((item) => item.token.kind === kind && getHorizontalGap(item, column) < 0);
  const candidates = columns.filter(
    (column) => holdsResults(column) && !hasHeading(column, 'referenceHeading'),
  );
  const titledColumns = candidates.filter((column) => hasHeading(column, 'resultHeading'));
  // A heading over the limits shows that `Result` does not span several runs.
  const isFullyTitled =
    titledColumns.length > 0 && columns.some((column) => hasHeading(column, 'referenceHeading'));
  return isFullyTitled ? titledColumns : candidates;
}

/** The rows of `block`, without the numbers in its columns of units and reference ranges. */
export function collectLabelRows(page: Page, block: LabelGroup, layout: LabelLayout): LabelRow[] {
  const rows = block.labels.map((label) => createLabelRow(page, label, layout));
  const cells = rows.flatMap(({ items }) =>
    items.filter((item) => isNumber(item) || isReference(item) || item.token.kind === 'unit'),
  );
  const itemsAbove = sliceBand(
    page.items,
    block.top - MAX_HEADING_DISTANCE * layout.rowPitch,
    block.top - ROW_TOLERANCE,
  );
  const resultCells = new Set(
    selectResultColumns(groupColumns(cells), itemsAbove).flatMap((column) => column.cells),
  );
  return rows.map((row) => ({
    ...row,
    numbers: row.numbers.filter((number) => resultCells.has(number) || followsLabel(row, number)),
  }));
}
