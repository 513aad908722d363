import { findMinimum, getShare, takeWhile } from '../collections';
import { getHorizontalGap } from '../geometry/extent';
import type { LabelGroup } from './groupLabels';
import {
  getRowNeighbors,
  isChannel,
  isLabel,
  isNumber,
  type ChannelItem,
  type Item,
  type LabelItem,
  type Page,
} from './page';

// Above this share of labels with a name of their own, a label without one has lost it.
const MAX_NAMED_SHARE_FOR_INHERITANCE = 0.3;

/** The channel name in `neighbors` with no label or number before it, unless it is nearer the next label. */
function findAdjacentChannel(label: LabelItem, neighbors: readonly Item[]): ChannelItem | undefined {
  const [first, second] = neighbors.filter((item) => isChannel(item) || isLabel(item) || isNumber(item));
  if (!first || !isChannel(first)) return undefined;
  const belongsToNextLabel =
    second && isLabel(second) && getHorizontalGap(first, second) < getHorizontalGap(first, label);
  return belongsToNextLabel ? undefined : first;
}

/** `EXTEM CT 60`, `CT EXTEM 60`, or `CT 60 EXTEM` on a row with no other label. */
function findOwnChannel(
  label: LabelItem,
  before: readonly Item[],
  after: readonly Item[],
): ChannelItem | undefined {
  const channels = [before, after]
    .map((neighbors) => findAdjacentChannel(label, neighbors))
    .filter((item) => item !== undefined);
  const isOnlyLabel = !before.some(isLabel) && !after.some(isLabel);
  return (
    findMinimum(channels, (channel) => getHorizontalGap(channel, label)) ??
    (isOnlyLabel ? after.find(isChannel) : undefined)
  );
}

/** The channel of CFT in `EXTEM CT 60 CFT 100`. */
function findInheritedChannel(label: LabelItem, before: readonly Item[]): ChannelItem | undefined {
  const itemsSinceChannel = takeWhile(before, (item) => !isChannel(item));
  const params = [label, ...itemsSinceChannel.filter(isLabel)]
    .map(({ token }) => token.param)
    .filter(Boolean);
  const startsOver = params.slice(0, -1).includes('ct');
  return startsOver || new Set(params).size < params.length ? undefined : before.find(isChannel);
}

/** The channel name that each label has on its own row. */
export function findRowChannels(page: Page, blocks: readonly LabelGroup[]): Map<LabelItem, ChannelItem> {
  const channelsByLabel = new Map<LabelItem, ChannelItem>();
  for (const block of blocks) {
    const rows = block.labels.map((label) => {
      const { before, after } = getRowNeighbors(page, label);
      return { label, before, ownChannel: findOwnChannel(label, before, after) };
    });
    const canInherit =
      getShare(rows, ({ ownChannel }) => ownChannel !== undefined) <= MAX_NAMED_SHARE_FOR_INHERITANCE;
    for (const { label, before, ownChannel } of rows) {
      const channel = ownChannel ?? (canInherit ? findInheritedChannel(label, before) : undefined);
      if (channel) channelsByLabel.set(label, channel);
    }
  }
  return channelsByLabel;
}
