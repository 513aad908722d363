import { getShare, groupBy } from '../collections';
import { getHorizontalGap, mergeExtents, ROW_TOLERANCE } from '../geometry/extent';
import { assignChannels } from './assignChannels';
import { collectColumnEntries, MAX_LABEL_TO_VALUE_DISTANCE, type ColumnEntry } from './collectColumnEntries';
import { consistsOfReferences } from './detectReferencePage';
import { findPanels } from './findPanels';
import type { LabelLayout } from './groupLabels';
import {
  getRowNeighbors,
  groupRows,
  indexItems,
  isChannel,
  isLabel,
  sliceBand,
  type ChannelItem,
  type Item,
  type LabelItem,
  type Page,
} from './page';
import { createReadings, type Reading } from './reading';

/** A row of labels and the numbers that it heads. */
interface Table {
  labels: readonly LabelItem[];
  entries: ColumnEntry[];
}

// With fewer filled labels, the numbers under them are there by chance.
const MIN_FILLED_LABEL_SHARE = 0.4;
const MIN_NAMED_ROW_SHARE = 0.4;
const MIN_VALUE_ABOVE_SHARE = 0.6;

function readChannelRows({ labels, entries }: Table): Reading[] {
  return Array.from(groupBy(entries, ({ rowChannel }) => rowChannel)).flatMap(([header, rowEntries]) =>
    labels.flatMap((label) => {
      const cells = rowEntries.filter((entry) => entry.label === label).map(({ cell }) => cell);
      return createReadings(label, header && { header, doubts: [] }, cells);
    }),
  );
}

/** Whether the labels are under their values, as on a dashboard: more of them have a number above, and nearer. */
function hasValuesAbove(page: Page): boolean {
  const distances = page.labels.map((label) => {
    const measureDistance = (top: number, bottom: number) =>
      Math.min(
        ...sliceBand(page.numbers, top, bottom)
          .filter((number) => getHorizontalGap(number, label) < 0)
          .map(({ y }) => Math.abs(y - label.y)),
      );
    return {
      above: measureDistance(label.y - MAX_LABEL_TO_VALUE_DISTANCE, label.y - ROW_TOLERANCE),
      below: measureDistance(label.y + ROW_TOLERANCE, label.y + MAX_LABEL_TO_VALUE_DISTANCE),
    };
  });
  return (
    getShare(distances, ({ above, below }) => above < below) > MIN_VALUE_ABOVE_SHARE &&
    getShare(distances, ({ above }) => above < Infinity) >
      getShare(distances, ({ below }) => below < Infinity)
  );
}

function collectTables(page: Page): Table[] {
  return groupRows(page.labels).map((labels, index, labelRows) => ({
    labels,
    entries: collectColumnEntries(page, labels, labelRows[index + 1]?.[0]?.y ?? Infinity),
  }));
}

/** The values over the labels are those under them in the mirrored page. */
function collectMirroredTable(page: Page): Table {
  const originals = new Map<Item, LabelItem>();
  const mirroredItems = page.items.map((item) => {
    const mirroredItem = { ...item, y: -item.y };
    if (isLabel(item)) originals.set(mirroredItem, item);
    return mirroredItem;
  });
  const entries = collectTables(indexItems(mirroredItems.filter((item) => !isChannel(item))))
    .flatMap((table) => table.entries)
    .map((entry) => ({ ...entry, label: originals.get(entry.label)! }));
  return { labels: page.labels, entries };
}

/** Reads the page as labels in line with their values vertically: tables with a row for each channel, and cards. */
export function readStackedValues(
  page: Page,
  layout: LabelLayout,
  rowChannels: ReadonlyMap<LabelItem, ChannelItem>,
): Reading[] {
  if (consistsOfReferences(page.channels.flatMap((name) => getRowNeighbors(page, name).after))) return [];
  const tables = hasValuesAbove(page) ? [collectMirroredTable(page)] : collectTables(page);
  const entries = tables.flatMap((table) => table.entries);
  const entriesByLabel = groupBy(entries, ({ label }) => label);
  if (getShare(page.labels, (label) => entriesByLabel.has(label)) < MIN_FILLED_LABEL_SHARE) return [];
  if (getShare(entries, ({ rowChannel }) => rowChannel !== undefined) >= MIN_NAMED_ROW_SHARE) {
    return tables.flatMap(readChannelRows);
  }

  const getCells = (label: LabelItem) => (entriesByLabel.get(label) ?? []).map(({ cell }) => cell);
  const panels = findPanels(page, layout, (label) =>
    mergeExtents([label, ...getCells(label).map(({ number }) => number)]),
  );
  const matches = assignChannels(page, panels, rowChannels, layout.rowPitch);
  return page.labels.flatMap((label) => createReadings(label, matches.get(label), getCells(label)));
}
