import type { Channel, Param } from '../../entities/channel';
import { getShare, sortBy, takeWhile } from '../collections';
import { normalizeText, tokenizeText } from '../text/tokenizeText';
import { consistsOfReferences } from './detectReferencePage';
import { mergePhraseLabels } from './mergeLabels';
import {
  groupRows,
  isChannel,
  isLabel,
  isNumber,
  type ChannelItem,
  type Item,
  type LabelItem,
  type Page,
} from './page';
import { canBeValueOf, createBlockingDoubt, createReadings, type Cell, type Reading } from './reading';

// In text heights, the unit of every item's position.
const CHARACTER_WIDTH = 0.5;
const MAX_ITEMS_PER_LABEL = 12;

const MAX_WORD_GAP = 1.2;
const MIN_WORD_GAP_SHARE = 0.75;
// Wide enough for a word that was not read.
const MAX_SENTENCE_GAP = 5;
const MIN_NAMES_PER_SENTENCE_ROW = 3;
const MIN_SENTENCE_NAME_SHARE = 0.6;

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

function collectCells(label: LabelItem, followingItems: readonly Item[]): Cell[] {
  const context = takeWhile(
    followingItems,
    (item) => !isLabel(item) && !isChannel(item) && item.token.kind !== 'caption',
  );
  const items = takeWhile(context, ({ token }) => token.kind !== 'blank');
  const followsProse = takeWhile(items, (item) => !isNumber(item)).some(
    ({ token }) => token.kind === 'unknown' || token.kind === 'referenceHeading',
  );
  const firstNumberIndex = items.findIndex(isNumber);
  return takeWhile(items.slice(firstNumberIndex), ({ token }) => token.kind !== 'unknown')
    .filter(isNumber)
    .filter((number) => canBeValueOf(number, label))
    .map((number) => ({
      number,
      context,
      doubts: followsProse ? [createBlockingDoubt('weakAlignment')] : [],
    }));
}

/** A value follows its label in one of `sequences`, and belongs to the latest channel name. */
function readSequences(sequences: readonly Item[][]): Reading[] {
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

function countNames(items: readonly Item[]): number {
  return items.filter((item) => isLabel(item) || isChannel(item)).length;
}

function isSentenceRow(row: readonly Item[]): boolean {
  if (countNames(row) < MIN_NAMES_PER_SENTENCE_ROW || !row.some(isNumber)) return false;
  const gaps = row.slice(1).map((item, index) => item.left - row[index]!.right);
  return (
    Math.max(...gaps) < MAX_SENTENCE_GAP && getShare(gaps, (gap) => gap < MAX_WORD_GAP) >= MIN_WORD_GAP_SHARE
  );
}

/** Reads a page of running text, where a sentence may wrap at any word; `null` for any other page. */
export function readSentences(page: Page): Reading[] | null {
  const rows = groupRows(page.items).map((row) => sortBy(row, ({ left }) => left));
  const sentenceItems = rows.filter(isSentenceRow).flat();
  const isRunningText =
    sentenceItems.filter(isChannel).length > page.channels.length / 2 &&
    countNames(sentenceItems) > MIN_SENTENCE_NAME_SHARE * countNames(page.items);
  if (!isRunningText) return null;
  return consistsOfReferences(sentenceItems) ? [] : readSequences([rows.flat()]);
}
