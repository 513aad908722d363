import { getShare, groupBy } from '../collections';
import { mergeExtents } from '../geometry/extent';
import { assignChannels } from './assignChannels';
import { collectColumnEntries, type ColumnEntry } from './collectColumnEntries';
import { findPanels } from './findPanels';
import type { LabelLayout } from './groupLabels';
import { groupRows, type ChannelItem, type LabelItem, type Page } from './page';
import { createReadings, type Reading } from './reading';

// With fewer filled labels, the numbers under them are there by chance.
const MIN_FILLED_LABEL_SHARE = 0.4;
const MIN_NAMED_ROW_SHARE = 0.4;

/** `entries` are those under `labels`, which head one table. */
function readChannelRows(labels: readonly LabelItem[], entries: readonly ColumnEntry[]): Reading[] {
  return Array.from(groupBy(entries, ({ rowChannel }) => rowChannel)).flatMap(([header, rowEntries]) =>
    labels.flatMap((label) => {
      const cells = rowEntries.filter((entry) => entry.label === label).map(({ cell }) => cell);
      return createReadings(label, header && { header, doubts: [] }, cells);
    }),
  );
}

/** Reads the page as labels with their values underneath: tables with a row for each channel, and cards. */
export function readValuesBelowLabels(
  page: Page,
  layout: LabelLayout,
  rowChannels: ReadonlyMap<LabelItem, ChannelItem>,
): Reading[] {
  const tables = groupRows(page.labels).map((labels, index, labelRows) => ({
    labels,
    entries: collectColumnEntries(page, labels, labelRows[index + 1]?.[0]?.y ?? Infinity),
  }));
  const entries = tables.flatMap((table) => table.entries);
  const entriesByLabel = groupBy(entries, ({ label }) => label);
  if (getShare(page.labels, (label) => entriesByLabel.has(label)) < MIN_FILLED_LABEL_SHARE) return [];
  if (getShare(entries, ({ rowChannel }) => rowChannel !== undefined) >= MIN_NAMED_ROW_SHARE) {
    return tables.flatMap((table) => readChannelRows(table.labels, table.entries));
  }

  const getCells = (label: LabelItem) => (entriesByLabel.get(label) ?? []).map(({ cell }) => cell);
  const panels = findPanels(page, layout, (label) =>
    mergeExtents([label, ...getCells(label).map(({ number }) => number)]),
  );
  const matches = assignChannels(page, panels, rowChannels, layout.rowPitch);
  return page.labels.flatMap((label) => createReadings(label, matches.get(label), getCells(label)));
}
