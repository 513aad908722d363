import { sortBy, splitWhere } from '../collections';
import { isSameRow, ROW_TOLERANCE, type Position } from '../geometry/extent';
import { groupPhrases } from '../geometry/groupPhrases';
import type { Word } from '../geometry/rectifyWords';
import type { BoundingBox } from '../scanTypes';
import type { ChannelToken, LabelToken, NumberToken, Token, TokenSpan } from '../text/token';

/** A token at its position on the rectified page. */
export interface Item<T extends Token = Token> extends Position {
  token: T;
  box: BoundingBox | null;
}

export type ChannelItem = Item<ChannelToken>;
export type LabelItem = Item<LabelToken>;
export type NumberItem = Item<NumberToken>;

/** Every list is ordered from top to bottom. */
export interface Page {
  items: Item[];
  channels: ChannelItem[];
  labels: LabelItem[];
  numbers: NumberItem[];
}

// `Clotting time (CT)` is one label.
const MAX_SYNONYM_GAP = 3;

export function isChannel(item: Item): item is ChannelItem {
  return item.token.kind === 'channel';
}

export function isLabel(item: Item): item is LabelItem {
  return item.token.kind === 'label';
}

export function isNumber(item: Item): item is NumberItem {
  return item.token.kind === 'number';
}

/** The word that holds the character at `offset` of the phrase's text, and that character's left edge. */
function locateOffset(phrase: readonly Word[], offset: number): { word: Word; x: number } {
  let wordOffset = offset;
  let index = 0;
  while (index < phrase.length - 1 && wordOffset > phrase[index]!.text.length) {
    wordOffset -= phrase[index]!.text.length + 1;
    index += 1;
  }
  const word = phrase[index]!;
  return { word, x: word.left + ((word.right - word.left) * wordOffset) / word.text.length };
}

function createItem(phrase: readonly Word[], { token, start, end }: TokenSpan): Item {
  const { word, x: left } = locateOffset(phrase, start);
  return { token, left, right: locateOffset(phrase, end).x, y: word.y, box: word.box };
}

/** Merges consecutive labels of one parameter in a row of `items`. */
export function mergeSynonyms(items: readonly Item[]): Item[] {
  const mergedItems: Item[] = [];
  for (const item of items) {
    const last = mergedItems[mergedItems.length - 1];
    const isSynonym =
      last &&
      isLabel(last) &&
      isLabel(item) &&
      last.token.param === item.token.param &&
      item.left - last.right < MAX_SYNONYM_GAP;
    if (isSynonym) last.right = item.right;
    else mergedItems.push(item);
  }
  return mergedItems;
}

export function createPage(words: readonly Word[], tokenize: (text: string) => TokenSpan[]): Page {
  const unsortedItems = groupPhrases(words).flatMap((phrase) => {
    const spans = tokenize(phrase.map(({ text }) => text).join(' '));
    return mergeSynonyms(spans.map((span) => createItem(phrase, span)));
  });
  const items = sortBy(unsortedItems, ({ y }) => y);
  return {
    items,
    channels: items.filter(isChannel),
    labels: items.filter(isLabel),
    numbers: items.filter(isNumber),
  };
}

function findFirstIndexBelow(items: readonly Position[], y: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (items[middleIndex]!.y < y) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** `items` must be ordered from top to bottom. */
export function sliceBand<T extends Position>(items: readonly T[], top: number, bottom: number): T[] {
  return items.slice(findFirstIndexBelow(items, top), findFirstIndexBelow(items, bottom));
}

/** `items` must be ordered from top to bottom. */
export function groupRows<T extends Position>(items: readonly T[]): T[][] {
  return splitWhere(items, (item, previous) => !isSameRow(item, previous));
}

/** The other items on the row of `item`, each side ordered from the nearest to the farthest. */
export function getRowNeighbors(page: Page, item: Item): { before: Item[]; after: Item[] } {
  const row = sortBy(
    sliceBand(page.items, item.y - ROW_TOLERANCE, item.y + ROW_TOLERANCE),
    ({ left }) => left,
  );
  const index = row.indexOf(item);
  return { before: row.slice(0, index).reverse(), after: row.slice(index + 1) };
}
