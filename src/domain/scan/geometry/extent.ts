import { sortBy } from '../collections';

// After `rectifyWords`, every coordinate and distance is in text heights, so thresholds hold at any scale.

export interface Extent {
  left: number;
  right: number;
}

/** `y` is the vertical center. */
export interface Position extends Extent {
  y: number;
}

/** The largest vertical offset between two words of one row. */
export const ROW_TOLERANCE = 0.5;

/** The largest vertical distance between two lines of one table cell. */
export const MAX_LINE_PITCH = 1.9;

export function isSameRow(first: Position, second: Position): boolean {
  return Math.abs(first.y - second.y) <= ROW_TOLERANCE;
}

export function getCenterX({ left, right }: Extent): number {
  return (left + right) / 2;
}

/** Negative when the extents overlap. */
export function getHorizontalGap(first: Extent, second: Extent): number {
  return Math.max(first.left - second.right, second.left - first.right);
}

export function mergeExtents(extents: readonly Extent[]): Extent {
  const merged = { left: Infinity, right: -Infinity };
  for (const { left, right } of extents) {
    merged.left = Math.min(merged.left, left);
    merged.right = Math.max(merged.right, right);
  }
  return merged;
}

export interface Column<T> extends Extent {
  cells: T[];
}

/** Groups horizontally overlapping cells, from left to right. */
export function groupColumns<T extends Extent>(cells: readonly T[]): Column<T>[] {
  const columns: Column<T>[] = [];
  for (const cell of sortBy(cells, ({ left }) => left)) {
    const column = columns[columns.length - 1];
    if (column && cell.left < column.right) {
      column.cells.push(cell);
      column.right = Math.max(column.right, cell.right);
    } else {
      columns.push({ left: cell.left, right: cell.right, cells: [cell] });
    }
  }
  return columns;
}
