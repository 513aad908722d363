import { findMinimum, sortBy } from '../collections';
import { getCenterX, getHorizontalGap, type Extent } from '../geometry/extent';

const MAX_HEADER_GAP = 0.5;

function findOverlappingHeader<Header extends Extent>(
  headers: readonly Header[],
  column: Extent,
): Header | undefined {
  const nearHeaders = headers.filter((header) => getHorizontalGap(header, column) < MAX_HEADER_GAP);
  return findMinimum(nearHeaders, (header) => Math.abs(getCenterX(header) - getCenterX(column)));
}

/** Whether each column lies after the previous column's header and before the next one's. */
function isInterleaved(headers: readonly Extent[], columns: readonly Extent[]): boolean {
  return columns.every(
    ({ left, right }, index) =>
      left > (headers[index - 1]?.right ?? -Infinity) && right < (headers[index + 1]?.left ?? Infinity),
  );
}

/**
 * The header of each of `columns`, which are ordered from left to right. A header must be over its column,
 * unless both are equal in number and alternate, as with left-aligned headers over right-aligned numbers.
 */
export function matchColumns<Header extends Extent>(
  unorderedHeaders: readonly Header[],
  columns: readonly Extent[],
): (Header | undefined)[] {
  const headers = sortBy(unorderedHeaders, ({ left }) => left);
  const overlappingHeaders = columns.map((column) => findOverlappingHeader(headers, column));
  const isOrdered =
    headers.length > 1 &&
    headers.length === columns.length &&
    overlappingHeaders.every((header) => header === undefined) &&
    isInterleaved(headers, columns);
  return isOrdered ? headers : overlappingHeaders;
}
