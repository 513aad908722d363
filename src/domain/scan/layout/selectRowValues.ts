import { getShare } from '../collections';
import { getHorizontalGap, groupColumns, type Column } from '../geometry/extent';
import { followsLabel, type LabelRow } from './collectLabelRows';
import type { NumberItem } from './page';
import { createBlockingDoubt, createDoubt, MAX_SPLIT_DIGIT_GAP, type Cell } from './reading';

export interface RowValues {
  row: LabelRow;
  cells: Cell[];
}

const MAX_COLUMN_GAP = 1;
const MAX_ALIGNED_OFFSET = 0.35;
// Relative to the fullest column.
const MIN_RESULT_COLUMN_FILL = 0.4;
const MIN_MULTI_RUN_ROW_SHARE = 0.2;

export function createRowCell(row: LabelRow, number: NumberItem): Cell {
  const isAligned = Math.abs(number.y - row.label.y) <= MAX_ALIGNED_OFFSET;
  return { number, context: row.items, doubts: isAligned ? [] : [createDoubt('weakAlignment')] };
}

function hasUnits({ cells }: Column<NumberItem>): boolean {
  return getShare(cells, ({ token }) => token.unit !== null) >= 0.5;
}

/** The columns that hold results: usually one, or one for each run. Sparse columns hold stray numbers. */
function findResultColumns(rows: readonly LabelRow[]): Column<NumberItem>[] {
  const allColumns = groupColumns(rows.flatMap(({ numbers }) => numbers));
  const maxCellCount = Math.max(...allColumns.map(({ cells }) => cells.length));
  const columns = allColumns.filter(({ cells }) => cells.length >= MIN_RESULT_COLUMN_FILL * maxCellCount);
  return columns.some(hasUnits) ? columns.filter(hasUnits) : columns;
}

/** Adjacent numbers are one value that was split, not the values of two runs. */
function spansColumns([first, second]: readonly NumberItem[]): boolean {
  return (
    first !== undefined &&
    second !== undefined &&
    (first.token.unit !== null || getHorizontalGap(first, second) > MAX_SPLIT_DIGIT_GAP)
  );
}

function isBlank({ items, numbers }: LabelRow): boolean {
  return items.some(({ token, left }) => token.kind === 'blank' && left < (numbers[0]?.left ?? Infinity));
}

function selectNumbers(row: LabelRow, columns: readonly Column<NumberItem>[]): NumberItem[] {
  if (isBlank(row)) return [];

  // A bare number just beside a column of values may be on the next panel's axis.
  const getMaxGap = ({ token }: NumberItem) => (token.unit ? MAX_COLUMN_GAP : 0);
  return row.numbers.filter(
    (number) =>
      followsLabel(row, number) ||
      columns.some((column) => getHorizontalGap(number, column) < getMaxGap(number)),
  );
}

/**
 * The values of each label of one block. A value follows its label directly or is in line with the block's
 * other values, so a label whose value was not read does not take a number from farther along the row.
 */
export function selectRowValues(rows: readonly LabelRow[]): RowValues[] {
  const columns = findResultColumns(rows);
  const selections = rows.map((row) => ({ row, numbers: selectNumbers(row, columns) }));
  const filledSelections = selections.filter(({ numbers }) => numbers.length > 0);
  const multiValueRowCount = filledSelections.filter(({ numbers }) => spansColumns(numbers)).length;
  const showsSeveralRuns = multiValueRowCount >= MIN_MULTI_RUN_ROW_SHARE * filledSelections.length;
  return selections.map(({ row, numbers }) => {
    const cells = numbers.map((number) => createRowCell(row, number));
    // The other run's value for this label is missing, and may differ.
    if (showsSeveralRuns && cells.length === 1)
      cells[0]?.doubts.push(createBlockingDoubt('conflictingValues'));
    return { row, cells };
  });
}
