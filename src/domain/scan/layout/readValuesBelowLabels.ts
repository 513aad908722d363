import { getShare, groupBy, splitWhere, takeWhile } from '../collections';
import { getHorizontalGap, groupColumns, isSameRow, mergeExtents, ROW_TOLERANCE } from '../geometry/extent';
import { assignChannels } from './assignChannels';
import { findPanels } from './findPanels';
import type { LabelLayout } from './groupLabels';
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
import { canBeValueOf, createReadings, isReference, type Cell, type Reading } from './reading';

interface ColumnEntry {
  label: LabelItem;
  cell: Cell;
  /** The name that starts the value's row, in a table with one row for each channel. */
  rowChannel: ChannelItem | undefined;
}

const MAX_LABEL_TO_VALUE_DISTANCE = 4;
const MAX_UNIT_GAP = 1.5;
// A number this much nearer the label under it than the label over it may belong to the lower one.
const MIN_DISTANCE_RATIO = 0.6;
const MIN_FILLED_LABEL_SHARE = 0.4;

/** `CT (s)` is one heading: a centered value may be under the unit rather than under the label. */
function createHeading(page: Page, label: LabelItem) {
  const [next] = getRowNeighbors(page, label).after;
  const hasUnit = next?.token.kind === 'unit' && getHorizontalGap(label, next) < MAX_UNIT_GAP;
  const units: Item[] = hasUnit ? [next] : [];
  return { label, units, ...mergeExtents([label, ...units]) };
}

function findRowChannel(before: readonly Item[]): ChannelItem | undefined {
  return takeWhile(before, (item) => !isLabel(item)).find(isChannel);
}

/** The numbers between one row of labels and the next, at `bottom`, each with the label over it. */
function collectColumnEntries(page: Page, labels: readonly LabelItem[], bottom: number): ColumnEntry[] {
  const top = Math.max(...labels.map(({ y }) => y));
  const isDirectlyBelow = ({ y }: NumberItem) =>
    y - top < MAX_LABEL_TO_VALUE_DISTANCE && bottom - y > MIN_DISTANCE_RATIO * (y - top);
  const candidates = sliceBand(page.numbers, top + ROW_TOLERANCE, bottom - ROW_TOLERANCE)
    .filter((number) => !isReference(number) && !isAxisNumber(page, number))
    .map((number) => {
      const { before, after } = getRowNeighbors(page, number);
      const neighbors = [...before.slice(0, 1), number, ...after.slice(0, 1)];
      return {
        left: number.left,
        right: number.right,
        number,
        neighbors,
        rowChannel: findRowChannel(before),
      };
    })
    .filter(({ number, rowChannel }) => rowChannel !== undefined || isDirectlyBelow(number));
  if (candidates.length === 0) return [];

  const columns = groupColumns(candidates);
  const headings = matchColumns(
    labels.map((label) => createHeading(page, label)),
    columns,
  );
  return columns.flatMap(({ cells }, index) => {
    const heading = headings[index];
    if (!heading) return [];
    return cells
      .filter(({ number }) => canBeValueOf(number, heading.label))
      .map(({ number, neighbors, rowChannel }) => {
        const context = [
          ...heading.units,
          ...neighbors.filter((item) => getHorizontalGap(item, number) < MAX_UNIT_GAP),
        ];
        return { label: heading.label, rowChannel, cell: { number, context, doubts: [] } };
      });
  });
}

function readChannelRows(page: Page, entries: readonly ColumnEntry[]): Reading[] {
  const labels = Array.from(new Set(entries.map(({ label }) => label)));
  const headers = new Set(entries.map(({ rowChannel }) => rowChannel).filter((item) => item !== undefined));
  return Array.from(headers).flatMap((header) => {
    const rowEntries = entries.filter(({ rowChannel }) => rowChannel === header);
    return labels
      .filter((label) => rowEntries.some((entry) => isSameRow(entry.label, label)))
      .flatMap((label) => {
        const cells = rowEntries.filter((entry) => entry.label === label).map(({ cell }) => cell);
        return createReadings(label, { header, doubts: [] }, cells);
      });
  });
}

/** Reads the page as labels with their values underneath: tables with a row for each channel, and cards. */
export function readValuesBelowLabels(
  page: Page,
  layout: LabelLayout,
  rowChannels: ReadonlyMap<LabelItem, ChannelItem>,
): Reading[] {
  const labelRows = splitWhere(page.labels, (label, previous) => !isSameRow(label, previous));
  const entries = labelRows.flatMap((labels, index) =>
    collectColumnEntries(page, labels, labelRows[index + 1]?.[0]?.y ?? Infinity),
  );
  const entriesByLabel = groupBy(entries, ({ label }) => label);
  if (getShare(page.labels, (label) => entriesByLabel.has(label)) < MIN_FILLED_LABEL_SHARE) return [];
  const isTable =
    labelRows.length < new Set(entries.map(({ rowChannel }) => rowChannel).filter(Boolean)).size ||
    getShare(entries, ({ rowChannel }) => rowChannel !== undefined) > 0.6;
  if (isTable) return readChannelRows(page, entries);

  const getCells = (label: LabelItem) => (entriesByLabel.get(label) ?? []).map(({ cell }) => cell);
  const panels = findPanels(page, layout, (label) =>
    mergeExtents([label, ...getCells(label).map(({ number }) => number)]),
  );
  const matches = assignChannels(page, panels, rowChannels, layout.rowPitch);
  return page.labels.flatMap((label) => createReadings(label, matches.get(label), getCells(label)));
}
