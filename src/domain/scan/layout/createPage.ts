import { sortBy } from '../collections';
import { groupPhrases } from '../geometry/groupPhrases';
import type { Word } from '../geometry/rectifyWords';
import type { TokenSpan } from '../text/token';
import { findRedundantLabels, mergePhraseLabels } from './mergeLabels';
import { isChannel, isLabel, isNumber, type Item, type Page } from './page';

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

function indexItems(items: Item[]): Page {
  return {
    items,
    channels: items.filter(isChannel),
    labels: items.filter(isLabel),
    numbers: items.filter(isNumber),
  };
}

/** Tokenizes `words` by phrase, so that a name or a range is one item however it was split into words. */
export function createPage(words: readonly Word[], tokenize: (text: string) => TokenSpan[]): Page {
  const items = groupPhrases(words).flatMap((phrase) => {
    const spans = tokenize(phrase.map(({ text }) => text).join(' '));
    return mergePhraseLabels(spans.map((span) => createItem(phrase, span)));
  });
  const page = indexItems(sortBy(items, ({ y }) => y));
  const redundantLabels = findRedundantLabels(page);
  return redundantLabels.size === 0
    ? page
    : indexItems(page.items.filter((item) => !redundantLabels.has(item)));
}
