import { findMinimum, sortBy } from '../collections';
import { isSameRow, ROW_TOLERANCE } from './extent';
import type { Word } from './rectifyWords';

const MAX_WORD_SPACING = 0.9;

interface PhraseEnd {
  phrase: Word[];
  lastWord: Word;
}

export function getPhraseText(phrase: readonly Word[]): string {
  return phrase.map(({ text }) => text).join(' ');
}

/** Groups the words that are one space apart on a row, each group from left to right. */
export function groupPhrases(words: readonly Word[]): Word[][] {
  const phrases: Word[][] = [];
  const phraseEndsByBand = new Map<number, PhraseEnd>();
  for (const word of sortBy(words, ({ left }) => left)) {
    const band = Math.round(word.y / ROW_TOLERANCE);
    const adjacentEnds = [band - 1, band, band + 1]
      .map((index) => phraseEndsByBand.get(index))
      .filter((end) => end !== undefined)
      .filter(
        ({ phrase, lastWord }) =>
          word.left - lastWord.right <= MAX_WORD_SPACING &&
          lastWord === phrase[phrase.length - 1] &&
          isSameRow(word, lastWord),
      );
    const phrase = findMinimum(adjacentEnds, ({ lastWord }) => Math.abs(word.y - lastWord.y))?.phrase ?? [];
    if (phrase.length === 0) phrases.push(phrase);
    phrase.push(word);
    phraseEndsByBand.set(band, { phrase, lastWord: word });
  }
  return phrases;
}
