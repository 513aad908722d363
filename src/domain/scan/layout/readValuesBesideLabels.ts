import { getMedian } from '../collections';
import { groupColumns, mergeExtents, type Extent } from '../geometry/extent';
import { assignChannels } from './assignChannels';
import { collectLabelRows, type LabelRow } from './collectLabelRows';
import { hasOnlyReferenceRows } from './detectReferencePage';
import { findHeadersAbove, spansHeader } from './findPanelHeaders';
import { findPanels, type Panel } from './findPanels';
import type { LabelLayout } from './groupLabels';
import { matchColumns } from './matchColumns';
import type { ChannelItem, LabelItem, Page } from './page';
import { createBlockingDoubt, createReadings, isReference, type Reading } from './reading';
import { doubtDistantValues } from './reviewRowValues';
import { createRowCell, selectRowValues, type RowValues } from './selectRowValues';

// The assumed width of a panel whose values are all blank.
const BLANK_ROW_WIDTH = 12;

/** Where the block's rows usually end. One row may run into the next panel where a label was not read. */
function estimateRightEdge(block: readonly RowValues[]): number {
  const filledRows = block.filter(({ cells }) => cells.length > 0);
  if (filledRows.length === 0) {
    return getMedian(block.map(({ row }) => Math.min(row.rightLimit, row.label.right + BLANK_ROW_WIDTH)));
  }
  const getRightEdge = ({ row, cells }: RowValues) =>
    mergeExtents([...cells.map(({ number }) => number), ...row.items.filter(isReference).slice(0, 1)]).right;
  return getMedian(filledRows.map(getRightEdge));
}

/** The channel names over the rows of `panel`, if there are several: its columns are then channels. */
function findColumnHeaders(
  page: Page,
  panel: Panel,
  panels: readonly Panel[],
  rows: readonly LabelRow[],
  rowPitch: number,
): ChannelItem[] {
  const extent = { left: panel.left, right: Math.max(...rows.map(({ rightLimit }) => rightLimit)) };
  const panelsToTheRight = panels.filter(({ left, bottom }) => left > panel.right && bottom >= panel.top);
  const headers = findHeadersAbove(page, panel, extent, rowPitch).filter(
    (header) => !panelsToTheRight.some((other) => spansHeader(other, header)),
  );
  return headers.length > 1 ? headers : [];
}

function readChannelColumns(rows: readonly LabelRow[], headers: readonly ChannelItem[]): Reading[] {
  const columns = groupColumns(rows.flatMap(({ numbers }) => numbers));
  const columnHeaders = matchColumns(headers, columns);
  // A full unnamed column beside every named one is a second run of the same channel.
  const unnamedColumnCount = columns.filter(
    ({ cells }, index) => !columnHeaders[index] && cells.length > rows.length / 2,
  ).length;
  const doubts = unnamedColumnCount >= headers.length ? [createBlockingDoubt('conflictingValues')] : [];
  return headers.flatMap((header) => {
    const numbers = new Set(
      columns.flatMap(({ cells }, index) => (columnHeaders[index] === header ? cells : [])),
    );
    return rows.flatMap((row) => {
      const cells = row.numbers
        .filter((number) => numbers.has(number))
        .map((number) => createRowCell(row, number));
      return createReadings(row.label, { header, doubts }, cells);
    });
  });
}

/** Reads the page as labels with their values to the right: panels, laboratory rows and channel columns. */
export function readValuesBesideLabels(
  page: Page,
  layout: LabelLayout,
  rowChannels: ReadonlyMap<LabelItem, ChannelItem>,
): Reading[] {
  const rowsByBlock = layout.blocks.map((block) => collectLabelRows(page, block, layout));
  if (hasOnlyReferenceRows(rowsByBlock.flat())) return [];
  const valuesByBlock = rowsByBlock.map(selectRowValues);
  doubtDistantValues(valuesByBlock);

  const entries = new Map<LabelItem, RowValues & { extent: Extent }>();
  for (const block of valuesByBlock) {
    const right = estimateRightEdge(block);
    for (const { row, cells } of block) {
      entries.set(row.label, {
        row,
        cells,
        extent: mergeExtents([row.label, { left: row.label.left, right }]),
      });
    }
  }
  const panels = findPanels(page, layout, (label) => entries.get(label)?.extent ?? label);
  const matches = assignChannels(page, panels, rowChannels, layout.rowPitch);
  return panels.flatMap((panel) => {
    const panelEntries = panel.labels
      .map((label) => entries.get(label))
      .filter((entry) => entry !== undefined);
    const rows = panelEntries.map(({ row }) => row);
    const hasRowChannel = panel.labels.some((label) => rowChannels.has(label));
    const columnHeaders = hasRowChannel ? [] : findColumnHeaders(page, panel, panels, rows, layout.rowPitch);
    if (columnHeaders.length > 0) return readChannelColumns(rows, columnHeaders);
    return panelEntries.flatMap(({ row, cells }) => createReadings(row.label, matches.get(row.label), cells));
  });
}
