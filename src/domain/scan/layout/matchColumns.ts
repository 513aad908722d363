import { findMinimum, sortBy } from '../collections';
import { getCenterX, getHorizontalGap, type Extent } from '../geometry/extent';

const MAX_HEADER_GAP = 0.5;
const MIN_SHIFTED_HEADER_COUNT = 3;
// Relative to the smallest distance between two headers.
const MAX_SHIFT = 0.85;
const MAX_SHIFT_VARIATION = 0.5;

type HeadersByColumn<Header> = (Header | undefined)[];

function findOverlappingHeader<Header extends Extent>(
  headers: readonly Header[],
  column: Extent,
): Header | undefined {
  const nearHeaders = headers.filter((header) => getHorizontalGap(header, column) < MAX_HEADER_GAP);
  return findMinimum(nearHeaders, (header) => Math.abs(getCenterX(header) - getCenterX(column)));
}

/** Pairs every header with the next column in `direction`; `null` unless all are shifted alike. */
function matchShiftedColumns<Header extends Extent>(
  headers: readonly Header[],
  columns: readonly Extent[],
  direction: 1 | -1,
): HeadersByColumn<Header> | null {
  const centers = sortBy(headers.map(getCenterX), (center) => center);
  const spacing = Math.min(...centers.map((center, index) => (centers[index + 1] ?? Infinity) - center));
  const headersByColumn = new Map<Extent, Header>();
  const shifts: number[] = [];
  for (const header of headers) {
    const getShift = (column: Extent) => direction * (getCenterX(column) - getCenterX(header));
    const column = findMinimum(
      columns.filter((other) => getShift(other) >= 0 || getHorizontalGap(header, other) < 0),
      getShift,
    );
    if (!column || getShift(column) > MAX_SHIFT * spacing) return null;
    headersByColumn.set(column, header);
    shifts.push(getShift(column));
  }
  const isUniform = Math.max(...shifts) - Math.min(...shifts) < MAX_SHIFT_VARIATION * spacing;
  return isUniform && headersByColumn.size === headers.length
    ? columns.map((column) => headersByColumn.get(column))
    : null;
}

/**
 * The header of each of `columns`. A header must be over its column, unless every column is shifted to the
 * same side of its header, as with left-aligned headers over right-aligned numbers.
 */
export function matchColumns<Header extends Extent>(
  headers: readonly Header[],
  columns: readonly Extent[],
): HeadersByColumn<Header> {
  const overlappingHeaders = columns.map((column) => findOverlappingHeader(headers, column));
  if (headers.length < MIN_SHIFTED_HEADER_COUNT) return overlappingHeaders;
  const rightMatch = matchShiftedColumns(headers, columns, 1);
  const leftMatch = matchShiftedColumns(headers, columns, -1);
  return rightMatch && leftMatch ? overlappingHeaders : (rightMatch ?? leftMatch ?? overlappingHeaders);
}
