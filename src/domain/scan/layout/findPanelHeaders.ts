import { findMinimum } from '../collections';
import { getCenterX, getHorizontalGap, isSameRow, ROW_TOLERANCE, type Extent } from '../geometry/extent';
import { MAX_INDENT, type Panel } from './findPanels';
import { sliceBand, type ChannelItem, type Page } from './page';

// In row pitches: how far above its first label a panel can have values whose labels were not read.
const MAX_UNLABELED_ROWS = 3.5;
// In row pitches: how much the distance from header to panel may vary on one page.
const MAX_DISTANCE_VARIATION = 4.5;
const MAX_OFFSET_VARIATION = 3;

export function spansHeader(extent: Extent, header: ChannelItem): boolean {
  return header.right > extent.left && getCenterX(header) < extent.right;
}

function findPanelsToTheLeft(panel: Panel, panels: readonly Panel[]): Panel[] {
  return panels.filter(
    ({ left, top, bottom }) => left < panel.left && top <= panel.bottom + 1 && bottom >= panel.top - 1,
  );
}

/** Where the header of `panel` can be: over it, or outdented into the space on its left. */
export function getHeaderExtent(panel: Panel, panels: readonly Panel[]): Extent {
  const neighborEdges = findPanelsToTheLeft(panel, panels).map(({ right }) => right + 1);
  return {
    left: Math.min(panel.left, Math.max(panel.left - MAX_INDENT, ...neighborEdges)),
    right: panel.right,
  };
}

/** Whether another panel's labels or values lie between `header` and `panel`. */
function isObstructed(page: Page, header: ChannelItem, panel: Panel, rowPitch: number): boolean {
  const top = header.y - ROW_TOLERANCE;
  const labels = sliceBand(page.labels, top, panel.top - ROW_TOLERANCE).filter(({ token }) => token.param);
  const values = sliceBand(page.numbers, top, panel.top - MAX_UNLABELED_ROWS * rowPitch).filter(
    ({ token }) => token.unit !== null && token.unit !== 'other',
  );
  return [...labels, ...values].some((item) => getHorizontalGap(item, panel) < 0);
}

/** The channel names on the nearest row above `panel` that has any within `extent`. */
export function findHeadersAbove(page: Page, panel: Panel, extent: Extent, rowPitch: number): ChannelItem[] {
  const headers = sliceBand(page.channels, -Infinity, panel.top - ROW_TOLERANCE).filter((header) =>
    spansHeader(extent, header),
  );
  const nearestHeader = headers[headers.length - 1];
  if (!nearestHeader || isObstructed(page, nearestHeader, panel, rowPitch)) return [];
  return headers.filter((header) => isSameRow(header, nearestHeader));
}

/** The names level with `panel` and directly to its left, as in a table cell that spans the panel's rows. */
export function findHeadersBeside(page: Page, panel: Panel, panels: readonly Panel[]): ChannelItem[] {
  const top = panel.top - ROW_TOLERANCE;
  const bottom = panel.bottom + ROW_TOLERANCE;
  const labels = sliceBand(page.labels, top, bottom);
  return sliceBand(page.channels, top, bottom).filter(
    (header) =>
      getCenterX(header) < panel.left &&
      !labels.some((label) => label.left > header.left && label.right < panel.left) &&
      !panels.some((other) => other.right < panel.left && spansHeader(other, header)),
  );
}

/**
 * Headers that are neither above nor beside their panels, such as over a curve to the left of the values.
 * Only an offset that repeats, or the only name on a page with one panel, is evidence of such a layout.
 */
export function matchOffsetHeaders(
  page: Page,
  panels: readonly Panel[],
  rowPitch: number,
): Map<Panel, ChannelItem> {
  const matches = panels.flatMap((panel) => {
    const headers = sliceBand(page.channels, -Infinity, panel.top + ROW_TOLERANCE);
    const leftHeaders = headers.filter(({ left }) => left < panel.left);
    const isRightmost = panels.every(({ left }) => left < panel.right);
    const header = findMinimum(leftHeaders.length === 0 && isRightmost ? headers : leftHeaders, (item) =>
      Math.hypot(panel.left - item.left, panel.top - item.y),
    );
    if (!header || isObstructed(page, header, panel, rowPitch)) return [];
    if (findPanelsToTheLeft(panel, panels).some(({ left }) => left > header.left)) return [];
    return [{ panel, header, offsetX: panel.left - header.left, offsetY: panel.top - header.y }];
  });
  const isOnlyPair = panels.length === 1 && page.channels.length === 1;
  const nearestMatches = matches.filter((match) =>
    matches.every(
      (other) => other.header !== match.header || Math.abs(other.offsetX) >= Math.abs(match.offsetX),
    ),
  );
  const repeatedMatches = nearestMatches.filter(
    (match) =>
      isOnlyPair ||
      nearestMatches.some(
        (other) =>
          other.header !== match.header &&
          Math.abs(other.offsetX - match.offsetX) < MAX_OFFSET_VARIATION &&
          Math.abs(other.offsetY - match.offsetY) < MAX_DISTANCE_VARIATION * rowPitch,
      ),
  );
  return new Map(repeatedMatches.map(({ panel, header }) => [panel, header]));
}

/**
 * The panels whose header above may be another panel's: it is much farther away than the other headers, or
 * the names look like captions, with one left over at the bottom and a panel left over at the top.
 */
export function findDoubtfulPanels(
  page: Page,
  panels: readonly Panel[],
  headersByPanel: ReadonlyMap<Panel, ChannelItem>,
  rowPitch: number,
): Panel[] {
  const matches = Array.from(headersByPanel, ([panel, header]) => ({
    panel,
    distance: panel.top - header.y,
  }));
  const maxDistance =
    Math.min(...matches.map(({ distance }) => distance)) + MAX_DISTANCE_VARIATION * rowPitch;
  const usedHeaders = new Set(headersByPanel.values());
  const unusedHeaders = page.channels.filter((header) => !usedHeaders.has(header));
  const unnamedPanels = panels.filter((panel) => !headersByPanel.has(panel));
  const mayHaveCaption = (panel: Panel) => {
    if (!unnamedPanels.some((other) => other.bottom < panel.top && getHorizontalGap(other, panel) < 0))
      return false;
    const extent = getHeaderExtent(panel, panels);
    return unusedHeaders.some((header) => header.y > panel.bottom && spansHeader(extent, header));
  };
  return matches
    .filter(({ panel, distance }) => distance > maxDistance || mayHaveCaption(panel))
    .map(({ panel }) => panel);
}
