import { takeWhile } from '../collections';
import { normalizeText, tokenizeText } from '../text/tokenizeText';
import { mergePhraseLabels } from './mergeLabels';
import { isChannel, isLabel, isNumber, type ChannelItem, type Item, type LabelItem } from './page';
import { canBeValueOf, createBlockingDoubt, createReadings, type Cell, type Reading } from './reading';

// In text heights, the unit of every item's position.
const CHARACTER_WIDTH = 0.5;
const MAX_ITEMS_PER_LABEL = 12;

/** The items of `line`, with `CT EXTEM 60` reordered to `EXTEM CT 60`. */
function createLineItems(line: string): Item[] {
  const items = mergePhraseLabels(
    tokenizeText(normalizeText(line)).map(({ token, start, end }) => ({
      token,
      left: start * CHARACTER_WIDTH,
      right: end * CHARACTER_WIDTH,
      y: 0,
      box: null,
    })),
  );
  items.forEach((item, index) => {
    const previous = items[index - 1];
    const next = items[index + 1];
    if (previous && isLabel(previous) && isChannel(item) && !(next && isLabel(next))) {
      items[index - 1] = item;
      items[index] = previous;
    }
  });
  return items;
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
  return items
    .filter(isNumber)
    .filter((number) => canBeValueOf(number, label))
    .map((number) => ({
      number,
      context,
      doubts: followsProse ? [createBlockingDoubt('weakAlignment')] : [],
    }));
}

/** Reads text without positions: a value follows its label on one line, under the latest channel name. */
export function readLines(text: string): Reading[] {
  const readings: Reading[] = [];
  let header: ChannelItem | null = null;
  let isHeaderDoubtful = false;
  const paramsSinceHeader = new Set<string>();
  for (const items of text.split(/[\r\n]+/).map(createLineItems)) {
    items.forEach((item, index) => {
      if (isChannel(item)) {
        // Several names with no label between them head columns, which plain text does not preserve.
        isHeaderDoubtful =
          header !== null && paramsSinceHeader.size === 0 && header.token.channel !== item.token.channel;
        header = item;
        paramsSinceHeader.clear();
      } else if (header && isLabel(item) && item.token.param) {
        // A repeated parameter starts a section whose name was not read.
        isHeaderDoubtful ||= paramsSinceHeader.has(item.token.param);
        paramsSinceHeader.add(item.token.param);
        const doubts = isHeaderDoubtful ? [createBlockingDoubt('channelUncertain')] : [];
        const cells = collectCells(item, items.slice(index + 1, index + 1 + MAX_ITEMS_PER_LABEL));
        readings.push(...createReadings(item, { header, doubts }, cells));
      }
    });
  }
  return readings;
}
