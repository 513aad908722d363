import type { Channel, Param } from '../../entities/channel';
import { takeWhile } from '../collections';
import { normalizeText, tokenizeText } from '../text/tokenizeText';
import { mergePhraseLabels } from './mergeLabels';
import { isChannel, isLabel, isNumber, type ChannelItem, type Item, type LabelItem } from './page';
import { canBeValueOf, createBlockingDoubt, createReadings, type Cell, type Reading } from './reading';

// In text heights, the unit of every item's position.
const CHARACTER_WIDTH = 0.5;
const MAX_ITEMS_PER_LABEL = 12;
const MIN_CHANNEL_NAME_WIDTH = 2.2;

function createLineItems(line: string): Item[] {
  return mergePhraseLabels(
    tokenizeText(normalizeText(line)).map(({ token, start, end }) => ({
      token,
      left: start * CHARACTER_WIDTH,
      right: end * CHARACTER_WIDTH,
      y: 0,
      box: null,
    })),
  );
}

/** Rewrites `CT: EXTEM 60, INTEM 180` as `EXTEM CT 60, INTEM CT 180`. */
function placeChannelsFirst(items: readonly Item[]): Item[] {
  const orderedItems: Item[] = [];
  // The latest label with its unit, and the channels that have been listed under it.
  let heading: Item[] = [];
  let listedChannels: (Channel | null)[] = [];
  items.forEach((item, index) => {
    const next = items[index + 1];
    const followsHeading = heading.length > 0 && heading[heading.length - 1] === items[index - 1];
    if (isLabel(item)) {
      heading = [item];
      listedChannels = [];
    } else if (followsHeading && item.token.kind === 'unit') {
      heading.push(item);
    } else if (isChannel(item)) {
      // A repeated channel starts a list whose label was not read.
      const continuesList = listedChannels.length > 0 && !listedChannels.includes(item.token.channel);
      if ((next && isLabel(next)) || !(followsHeading || continuesList)) heading = [];
      else if (followsHeading) orderedItems.length -= heading.length;
      listedChannels.push(item.token.channel);
      orderedItems.push(item, ...heading);
      return;
    }
    orderedItems.push(item);
  });
  return orderedItems;
}

function isProse({ token }: Item): boolean {
  return token.kind === 'unknown' || token.kind === 'referenceHeading' || token.kind === 'gap';
}

function collectCells(label: LabelItem, followingItems: readonly Item[]): Cell[] {
  const context = takeWhile(
    followingItems,
    (item) => !isLabel(item) && !isChannel(item) && item.token.kind !== 'caption',
  );
  const items = takeWhile(context, ({ token }) => token.kind !== 'blank');
  const leadingItems = takeWhile(items, (item) => !isNumber(item));
  const followsProse = leadingItems.some(isProse);
  return takeWhile(items.slice(leadingItems.length), ({ token }) => token.kind !== 'unknown')
    .filter(isNumber)
    .filter((number) => canBeValueOf(number, label))
    .map((number) => ({
      number,
      context,
      doubts: followsProse ? [createBlockingDoubt('weakAlignment')] : [],
    }));
}

/** A value follows its label in one of `sequences`, and belongs to the latest channel name. */
export function readSequences(sequences: readonly Item[][]): Reading[] {
  const readings: Reading[] = [];
  let header: ChannelItem | null = null;
  let isHeaderDoubtful = false;
  const paramsSinceHeader = new Set<Param | null>();
  for (const items of sequences.map(placeChannelsFirst)) {
    items.forEach((item, index) => {
      if (isChannel(item)) {
        // Several names with no label between them head columns, which plain text does not preserve.
        isHeaderDoubtful =
          header !== null && paramsSinceHeader.size === 0 && header.token.channel !== item.token.channel;
        header = item;
        paramsSinceHeader.clear();
      } else if (item.token.kind === 'gap') {
        isHeaderDoubtful ||= paramsSinceHeader.size > 0 && item.right - item.left > MIN_CHANNEL_NAME_WIDTH;
      } else if (header && isLabel(item)) {
        // A repeated parameter starts a section whose name was not read.
        isHeaderDoubtful ||= item.token.param !== null && paramsSinceHeader.has(item.token.param);
        paramsSinceHeader.add(item.token.param);
        const doubts = isHeaderDoubtful ? [createBlockingDoubt('channelUncertain')] : [];
        const cells = collectCells(item, items.slice(index + 1, index + 1 + MAX_ITEMS_PER_LABEL));
        readings.push(...createReadings(item, { header, doubts }, cells));
      }
    });
  }
  return readings;
}

/** Reads text without positions, line by line. */
export function readLines(text: string): Reading[] {
  return readSequences(text.split(/[\r\n]+/).map(createLineItems));
}
