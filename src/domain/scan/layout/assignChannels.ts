import { getShare } from '../collections';
import { getHorizontalGap } from '../geometry/extent';
import {
  findDoubtfulPanels,
  findHeadersAbove,
  findHeadersBeside,
  getHeaderExtent,
  matchOffsetHeaders,
} from './findPanelHeaders';
import type { Panel } from './findPanels';
import type { ChannelItem, LabelItem, Page } from './page';
import { createBlockingDoubt, createDoubt, type ChannelMatch } from './reading';

const MIN_NAMED_ROW_SHARE = 0.6;
const MIN_NAMES_PER_CHANNEL = 1.5;
const MAX_COMPOUND_NAME_GAP = 2;

function findUnanimousHeader(headers: readonly ChannelItem[]): ChannelItem | undefined {
  return new Set(headers.map(({ token }) => token.channel)).size === 1 ? headers[0] : undefined;
}

/** Repeated names show the same as a majority of named rows, even when many names were not read. */
function hasNameOnEachRow(
  panels: readonly Panel[],
  rowChannels: ReadonlyMap<LabelItem, ChannelItem>,
): boolean {
  const labels = panels.flatMap((panel) => panel.labels);
  const names = Array.from(new Set(rowChannels.values()));
  const channelCount = new Set(names.map(({ token }) => token.channel)).size;
  return (
    getShare(labels, (label) => rowChannels.has(label)) > MIN_NAMED_ROW_SHARE ||
    names.length > MIN_NAMES_PER_CHANNEL * channelCount
  );
}

/** On a page that names the channel on each row, a row that lost its name follows its panel's other rows. */
function matchPanelsByRows(
  panels: readonly Panel[],
  rowChannels: ReadonlyMap<LabelItem, ChannelItem>,
): Map<Panel, ChannelMatch> {
  const matches = new Map<Panel, ChannelMatch>();
  for (const panel of panels) {
    const headers = panel.labels.map((label) => rowChannels.get(label)).filter((item) => item !== undefined);
    const header = new Set(headers).size > 1 ? findUnanimousHeader(headers) : undefined;
    if (header) matches.set(panel, { header, doubts: [createDoubt('channelUncertain')] });
  }
  return matches;
}

function matchPanelsByHeaders(
  page: Page,
  panels: readonly Panel[],
  rowPitch: number,
): Map<Panel, ChannelMatch> {
  const matches = new Map<Panel, ChannelMatch>();
  const headersAbove = new Map<Panel, ChannelItem>();
  for (const panel of panels) {
    const sideHeaders = findHeadersBeside(page, panel, panels);
    const headerAbove = findUnanimousHeader(
      findHeadersAbove(page, panel, getHeaderExtent(panel, panels), rowPitch),
    );
    const header = sideHeaders.length > 0 ? findUnanimousHeader(sideHeaders) : headerAbove;
    if (!header) continue;
    const isDisputed = headerAbove?.token.channel && headerAbove.token.channel !== header.token.channel;
    matches.set(panel, { header, doubts: isDisputed ? [createBlockingDoubt('channelUncertain')] : [] });
    if (header === headerAbove) headersAbove.set(panel, header);
  }
  for (const panel of findDoubtfulPanels(page, panels, headersAbove, rowPitch)) {
    matches.get(panel)?.doubts.push(createBlockingDoubt('channelUncertain'));
  }
  if (matches.size > 0) return matches;

  matchOffsetHeaders(page, panels, rowPitch).forEach((header, panel) => {
    matches.set(panel, { header, doubts: [createDoubt('channelUncertain')] });
  });
  return matches;
}

/** The channel of each label: the name on its row, or else its panel's. A label with neither is absent. */
export function assignChannels(
  page: Page,
  panels: readonly Panel[],
  rowChannels: ReadonlyMap<LabelItem, ChannelItem>,
  rowPitch: number,
): Map<LabelItem, ChannelMatch> {
  const namesEachRow = hasNameOnEachRow(panels, rowChannels);
  const panelMatches = namesEachRow
    ? matchPanelsByRows(panels, rowChannels)
    : matchPanelsByHeaders(page, panels, rowPitch);

  const matches = new Map<LabelItem, ChannelMatch>();
  for (const panel of panels) {
    for (const label of panel.labels) {
      const header = rowChannels.get(label);
      const usesRowChannel =
        header && (namesEachRow || getHorizontalGap(header, label) < MAX_COMPOUND_NAME_GAP);
      const match = usesRowChannel ? { header, doubts: [] } : panelMatches.get(panel);
      if (match) matches.set(label, match);
    }
  }
  return matches;
}
