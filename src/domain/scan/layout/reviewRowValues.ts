import { getMedian } from '../collections';
import { getHorizontalGap } from '../geometry/extent';
import { followsLabel, type LabelRow } from './collectLabelRows';
import { createBlockingDoubt, type Cell } from './reading';
import type { RowValues } from './selectRowValues';

const MIN_COLUMN_CELL_COUNT = 3;
// Relative to the page's median distance from a label to its value.
const MAX_VALUE_DISTANCE = 1.4;

/**
 * Unticks each value that is unusually far from its label and in no full column of its block: the label's
 * own value and the next label were then probably both unread.
 */
export function doubtDistantValues(blocks: readonly RowValues[][]): void {
  const getDistance = (row: LabelRow, { number }: Cell) => number.right - row.label.left;
  const distances = blocks
    .flat()
    .flatMap(({ row, cells }) => cells.slice(0, 1).map((cell) => getDistance(row, cell)));
  const maxDistance = MAX_VALUE_DISTANCE * getMedian(distances);
  for (const block of blocks) {
    const numbers = block.flatMap(({ cells }) => cells.map(({ number }) => number));
    for (const { row, cells } of block) {
      const [cell] = cells;
      if (!cell || getDistance(row, cell) <= maxDistance || followsLabel(row, cell.number)) continue;
      const columnCellCount = numbers.filter((number) => getHorizontalGap(number, cell.number) < 0).length;
      if (columnCellCount < MIN_COLUMN_CELL_COUNT) cell.doubts.push(createBlockingDoubt('weakAlignment'));
    }
  }
}
