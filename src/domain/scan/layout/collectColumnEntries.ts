import { getShare, takeWhile } from '../collections';
import { getHorizontalGap, groupColumns, mergeExtents, ROW_TOLERANCE, type Extent } from '../geometry/extent';
import { MISREAD_PERCENT_SIGN } from '../text/token';
import { isAxisNumber } from './isAxisNumber';
import { matchColumns } from './matchColumns';
import {
  getRowNeighbors,
  isChannel,
  isLabel,
  sliceBand,
  type ChannelItem,
  type Item,
  type LabelItem,
  type NumberItem,
  type Page,
} from './page';
import { canBeValueOf, createBlockingDoubt, isReference, type Cell } from './reading';

/** A number with the label over it. */
export interface ColumnEntry {
  label: LabelItem;
  cell: Cell;
  /** The name that starts the number's row, in a table with one row for each channel. */
  rowChannel: ChannelItem | undefined;
}

interface Heading extends Extent {
  label: LabelItem;
  units: Item[];
}

interface Candidate extends Extent {
  number: NumberItem;
  context: Item[];
  rowChannel: ChannelItem | undefined;
}

export const MAX_LABEL_TO_VALUE_DISTANCE = 4;
const MAX_SECTION_ROWS = 5.5;
const MAX_QUALIFIER_GAP = 1.5;
// A number this much nearer the label under it than the label over it may belong to the lower one.
const MIN_DISTANCE_RATIO = 0.6;

/** `CT (s)` is one heading: a centered value may be under the unit rather than under the label. */
function createHeading(page: Page, label: LabelItem): Heading {
  const [next] = getRowNeighbors(page, label).after;
  const units =
    next?.token.kind === 'unit' && getHorizontalGap(label, next) < MAX_QUALIFIER_GAP ? [next] : [];
  return { label, units, ...mergeExtents([label, ...units]) };
}

function isInUnitRow(page: Page, number: NumberItem): boolean {
  if (number.token.digits !== MISREAD_PERCENT_SIGN) return false;
  const { before, after } = getRowNeighbors(page, number);
  return getShare([number, ...before, ...after], ({ token }) => token.kind === 'unit') >= 0.5;
}

function createCandidate(page: Page, number: NumberItem): Candidate {
  const { before, after } = getRowNeighbors(page, number);
  const context = [...before.slice(0, 1), number, ...after.slice(0, 1)].filter(
    (item) => getHorizontalGap(item, number) < MAX_QUALIFIER_GAP,
  );
  const rowChannel = takeWhile(before, (item) => !isLabel(item)).find(isChannel);
  return { left: number.left, right: number.right, number, context, rowChannel };
}

/** The channel names listed directly under `label`, up to the first repeat, when it heads a section. */
function findSectionChannels(page: Page, label: LabelItem, bottom: number): ChannelItem[] {
  const names = sliceBand(page.channels, label.y + ROW_TOLERANCE, bottom - ROW_TOLERANCE);
  const rowPitch = Math.min(...names.map(({ y }, index) => y - (names[index - 1] ?? label).y));
  const maxDistance = MAX_SECTION_ROWS * rowPitch;
  const section = takeWhile(
    names,
    (name) =>
      names.find(({ token }) => token.channel === name.token.channel) === name &&
      name.y - label.y < maxDistance,
  );
  return section.length > 1 && section.every((name) => getHorizontalGap(name, label) < MAX_QUALIFIER_GAP)
    ? section
    : [];
}

function createEntries(heading: Heading, candidates: readonly Candidate[], firstRowY: number): ColumnEntry[] {
  return candidates
    .filter(({ number }) => canBeValueOf(number, heading.label))
    .map(({ number, context, rowChannel }) => ({
      label: heading.label,
      rowChannel,
      cell: {
        number,
        context: [...heading.units, ...context],
        // Without a channel name, a lower row may hold limits or an earlier result.
        doubts:
          rowChannel || number.y - firstRowY <= ROW_TOLERANCE ? [] : [createBlockingDoubt('weakAlignment')],
      },
    }));
}

/** The numbers between the row of `labels` and the next row of labels, which is at `bottom`. */
export function collectColumnEntries(
  page: Page,
  labels: readonly LabelItem[],
  bottom: number,
): ColumnEntry[] {
  const top = Math.max(...labels.map(({ y }) => y));
  const isDirectlyBelow = ({ y }: NumberItem) =>
    y - top < MAX_LABEL_TO_VALUE_DISTANCE && bottom - y > MIN_DISTANCE_RATIO * (y - top);
  const candidates = sliceBand(page.numbers, top + ROW_TOLERANCE, bottom - ROW_TOLERANCE)
    .filter((number) => !isReference(number) && !isAxisNumber(page, number) && !isInUnitRow(page, number))
    .map((number) => createCandidate(page, number))
    .filter(({ number, rowChannel }) => rowChannel !== undefined || isDirectlyBelow(number));
  const firstRowY = candidates[0]?.number.y;
  if (firstRowY === undefined) return [];

  const headings = labels.map((label) => createHeading(page, label));
  const onlyHeading = headings.length === 1 ? headings[0] : undefined;
  const sectionChannels = onlyHeading ? findSectionChannels(page, onlyHeading.label, bottom) : [];
  if (onlyHeading && sectionChannels.length > 0) {
    return createEntries(
      onlyHeading,
      candidates.filter(({ rowChannel }) => rowChannel && sectionChannels.includes(rowChannel)),
      firstRowY,
    );
  }

  const columns = groupColumns(candidates);
  return matchColumns(headings, columns).flatMap((heading, index) =>
    heading ? createEntries(heading, columns[index]?.cells ?? [], firstRowY) : [],
  );
}
