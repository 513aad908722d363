import { getShare, takeWhile } from '../collections';
import { getCenterX, getHorizontalGap, groupColumns, type Column } from '../geometry/extent';
import type { LabelGroup, LabelLayout } from './groupLabels';
import { isAxisNumber } from './isAxisNumber';
import {
  getRowNeighbors,
  isLabel,
  isNumber,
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

const MIN_REFERENCE_SHARE = 0.3;
const MIN_UNIT_SHARE = 0.5;
const MAX_HEADING_DISTANCE = 4;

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
    (item) => !isLabel(item) && item.token.kind !== 'caption' && getCenterX(item) < rightLimit,
  );
  const numbers = items
    .filter(isNumber)
    .filter((number) => canBeValueOf(number, label) && !isAxisNumber(page, number));
  return { label, items, numbers, rightLimit };
}

/** A bare number among ranges is part of a range, and one among units is a misread unit (`96` for `%`). */
function holdsNoResults(column: Column<Item>, headings: readonly Item[]): boolean {
  if (column.cells.some((item) => isNumber(item) && !isReference(item) && item.token.unit !== null))
    return false;
  return (
    getShare(column.cells, isReference) >= MIN_REFERENCE_SHARE ||
    getShare(column.cells, ({ token }) => token.kind === 'unit') >= MIN_UNIT_SHARE ||
    headings.some((heading) => getHorizontalGap(heading, column) < 0)
  );
}

/** The rows of `block`, without the numbers in its columns of units and reference ranges. */
export function collectLabelRows(page: Page, block: LabelGroup, layout: LabelLayout): LabelRow[] {
  const rows = block.labels.map((label) => createLabelRow(page, label, layout));
  const headings = page.items.filter(
    ({ token, y }) =>
      token.kind === 'referenceHeading' &&
      y < block.top &&
      y > block.top - MAX_HEADING_DISTANCE * layout.rowPitch,
  );
  const cells = rows.flatMap(({ items }) =>
    items.filter((item) => isNumber(item) || isReference(item) || item.token.kind === 'unit'),
  );
  const excludedCells = new Set(
    groupColumns(cells).flatMap((column) => (holdsNoResults(column, headings) ? column.cells : [])),
  );
  return rows.map((row) => {
    const isFirstAndAdjacent = (number: NumberItem) =>
      number === row.items[0] && number.left - row.label.right < 1.5;
    return {
      ...row,
      numbers: row.numbers.filter((number) => !excludedCells.has(number) || isFirstAndAdjacent(number)),
    };
  });
}
