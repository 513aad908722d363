import { getShare, takeWhile } from '../collections';
import { getCenterX, getHorizontalGap, groupColumns, ROW_TOLERANCE, type Column } from '../geometry/extent';
import { getParams, type LabelGroup, type LabelLayout } from './groupLabels';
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
const BLOCK_MARGIN_ROWS = 1.5;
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

function isLevel(block: LabelGroup, y: number, rowPitch: number): boolean {
  return y > block.top - BLOCK_MARGIN_ROWS * rowPitch && y < block.bottom + BLOCK_MARGIN_ROWS * rowPitch;
}

/** A neighboring block ends the row even where its label on that row was not read. */
function findRightLimit(label: LabelItem, blocksFromLeft: readonly LabelGroup[], rowPitch: number): number {
  const nextBlock = blocksFromLeft.find(
    (block) =>
      block.left > label.right && isLevel(block, label.y, rowPitch) && getParams(block.labels).length > 0,
  );
  return nextBlock?.left ?? Infinity;
}

function createLabelRow(page: Page, label: LabelItem, rightLimit: number): LabelRow {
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

/** `High` and `Low` after a number are flags, not headings. */
function findReferenceHeadings(page: Page, block: LabelGroup, rowPitch: number): Item[] {
  return sliceBand(page.items, block.top - MAX_HEADING_DISTANCE * rowPitch, block.top - ROW_TOLERANCE).filter(
    (item) => item.token.kind === 'referenceHeading' && !getRowNeighbors(page, item).before.some(isNumber),
  );
}

function selectResultColumns(
  columns: readonly Column<Item>[],
  referenceHeadings: readonly Item[],
): Column<Item>[] {
  const hasReferenceHeading = (column: Column<Item>) =>
    referenceHeadings.some((heading) => getHorizontalGap(heading, column) < 0);
  const numberColumns = columns.filter(holdsResults);
  // `Min` reads as the unit of time, so a column of lower limits is known by the `Max` column after it.
  const holdsLowerLimits = (index: number) =>
    index > 0 && numberColumns.slice(index + 1, index + 2).some(hasReferenceHeading);
  return numberColumns.filter((column, index) => !hasReferenceHeading(column) && !holdsLowerLimits(index));
}

/** The rows of `block`, without the numbers in its columns of units and reference ranges. */
export function collectLabelRows(page: Page, block: LabelGroup, layout: LabelLayout): LabelRow[] {
  const laterBlocks = layout.blocks.slice(layout.blocks.indexOf(block) + 1);
  const rows = block.labels.map((label) =>
    createLabelRow(page, label, findRightLimit(label, laterBlocks, layout.rowPitch)),
  );
  const cells = rows.flatMap(({ items }) =>
    items.filter((item) => isNumber(item) || isReference(item) || item.token.kind === 'unit'),
  );
  const referenceHeadings = findReferenceHeadings(page, block, layout.rowPitch);
  const resultCells = new Set(
    selectResultColumns(groupColumns(cells), referenceHeadings).flatMap((column) => column.cells),
  );
  return rows.map((row) => ({
    ...row,
    numbers: row.numbers.filter((number) => resultCells.has(number) || followsLabel(row, number)),
  }));
}
