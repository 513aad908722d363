import { sortBy, splitWhere } from '../collections';
import { isSameRow, ROW_TOLERANCE, type Position } from '../geometry/extent';
import type { BoundingBox } from '../scanTypes';
import type { ChannelToken, LabelToken, NumberToken, Token } from '../text/token';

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

const MAX_ROW_WIDTH = 120;

export function isChannel(item: Item): item is ChannelItem {
  return item.token.kind === 'channel';
}

export function isLabel(item: Item): item is LabelItem {
  return item.token.kind === 'label';
}

export function isNumber(item: Item): item is NumberItem {
  return item.token.kind === 'number';
}

export function indexItems(unorderedItems: readonly Item[]): Page {
  const items = sortBy(unorderedItems, ({ y }) => y);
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
  const row = sliceBand(page.items, item.y - ROW_TOLERANCE, item.y + ROW_TOLERANCE)
    .filter(({ left }) => left > item.left - MAX_ROW_WIDTH && left < item.left + MAX_ROW_WIDTH)
    .sort((first, second) => first.left - second.left);
  const index = row.indexOf(item);
  return { before: row.slice(0, index).reverse(), after: row.slice(index + 1) };
}
