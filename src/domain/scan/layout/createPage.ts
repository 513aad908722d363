import { getPhraseText, groupPhrases } from '../geometry/groupPhrases';
import type { Word } from '../geometry/rectifyWords';
import type { TokenSpan } from '../text/token';
import type { Tokenizer } from '../text/tokenizeText';
import { alignCenteredNames } from './alignCenteredNames';
import { joinWrappedNames } from './joinWrappedNames';
import { findRedundantLabels, mergePhraseLabels } from './mergeLabels';
import { indexItems, type Item, type Page } from './page';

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

/** Tokenizes `words` by phrase, so that a name or a range is one item however it was split into words. */
export function createPage(words: readonly Word[], tokenize: Tokenizer): Page {
  const items = joinWrappedNames(groupPhrases(words), tokenize).flatMap((phrase) =>
    mergePhraseLabels(tokenize(getPhraseText(phrase)).map((span) => createItem(phrase, span))),
  );
  const page = alignCenteredNames(indexItems(items));
  const redundantLabels = findRedundantLabels(page);
  return redundantLabels.size === 0
    ? page
    : indexItems(page.items.filter((item) => !redundantLabels.has(item)));
}
