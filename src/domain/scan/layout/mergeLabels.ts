import { takeWhile } from '../collections';
import { getRowNeighbors, isChannel, isLabel, isNumber, type Item, type LabelItem, type Page } from './page';

function isSynonym(first: LabelItem, second: LabelItem): boolean {
  return first.token.param === second.token.param && first.token.isSpelledOut !== second.token.isSpelledOut;
}

function isProse(item: Item): boolean {
  return item.token.kind === 'unknown' || (isNumber(item) && item.token.unit === 'other');
}

/** Makes one label of `Clotting time (CT)`, and of an unknown name that ends in `(CT)`, within one phrase. */
export function mergePhraseLabels(items: readonly Item[]): Item[] {
  const prose = items[0]?.token.kind === 'unknown' ? takeWhile(items, isProse) : [];
  const mergedItems: Item[] = [];
  for (const item of items) {
    const last = mergedItems[mergedItems.length - 1];
    if (last && isLabel(last) && isLabel(item) && isSynonym(last, item)) {
      mergedItems[mergedItems.length - 1] = {
        ...last,
        right: item.right,
        token: { ...last.token, isSpelledOut: true },
      };
    } else if (prose[0] && last === prose[prose.length - 1] && isLabel(item)) {
      mergedItems.splice(0, prose.length, { ...item, left: prose[0].left });
    } else {
      mergedItems.push(item);
    }
  }
  return mergedItems;
}

/** The second label of each row that has a name and its abbreviation in separate columns. */
export function findRedundantLabels(page: Page): Set<Item> {
  const redundantLabels = new Set<Item>();
  if (!page.labels.some(({ token }) => token.isSpelledOut)) return redundantLabels;
  for (const label of page.labels) {
    const next = getRowNeighbors(page, label).after.find(
      (item) => isLabel(item) || isNumber(item) || isChannel(item),
    );
    if (next && isLabel(next) && isSynonym(label, next)) redundantLabels.add(next);
  }
  return redundantLabels;
}
