import { getMedian, getShare, sampleEvenly } from '../collections';
import type { BoundingBox, WordBox } from '../scanTypes';
import { normalizeText } from '../text/tokenizeText';
import { getCenterX, mergeExtents, type Position } from './extent';
import { fitLineFamilies, getLineOffset, UNTILTED_LINES, type LineFamily } from './fitLineFamilies';

export interface Word extends Position {
  text: string;
  /** In the pixels of the recognized image. */
  box: BoundingBox;
}

/** One hypothesis of how the page lies in the photo. */
export interface RectifiedPage {
  words: Word[];
  /** From 0 to 1: how well the geometry alone supports this hypothesis. */
  support: number;
}

const MIN_ELONGATED_WORD_LENGTH = 3;
const MAX_HEIGHT_IN_CHARACTERS = 2;
const MAX_ROW_FIT_WORDS = 110;
const MAX_COLUMN_FIT_WORDS = 60;
const MAX_ROW_PAIR_COUNT = 1000;
const MAX_COLUMN_PAIR_COUNT = 600;
const MAX_ROW_HYPOTHESES = 3;
// Each hypothesis costs one read of every word, so a crowded page gets fewer.
const MAX_TOTAL_HYPOTHESIS_WORDS = 750;
const MIN_ROW_SUPPORT = 0.6;
const UPSIDE_DOWN_SUPPORT = 0.8;
// Words with digits or capitals are the labels and values, as opposed to prose.
const RESULT_WORD_PATTERN = /\d|[A-Z]{2}/;

/** The distinct boxes that have text and an area, with their text normalized. */
export function selectUsableBoxes(boxes: readonly WordBox[]): WordBox[] {
  const boxesByKey = new Map(boxes.map((box) => [`${box.x} ${box.y} ${box.text}`, box]));
  return Array.from(boxesByKey.values())
    .map(({ text, x, y, width, height }) => ({ text: normalizeText(text), x, y, width, height }))
    .filter(
      ({ text, x, y, width, height }) =>
        text !== '' && Number.isFinite(x + y + width + height) && width > 0 && height > 0,
    );
}

function selectElongatedBoxes(boxes: readonly WordBox[]): readonly WordBox[] {
  const elongatedBoxes = boxes.filter(({ text }) => text.length >= MIN_ELONGATED_WORD_LENGTH);
  return elongatedBoxes.length > 0 ? elongatedBoxes : boxes;
}

function turnQuarter({ text, x, y, width, height }: WordBox): WordBox {
  return { text, x: y, y: -x - width, width: height, height: width };
}

/** Tilt inflates the height of a box, so the character width bounds the estimate. */
function estimateTextHeight(boxes: readonly WordBox[]): number {
  const elongatedBoxes = selectElongatedBoxes(boxes);
  const characterWidth = getMedian(elongatedBoxes.map(({ text, width }) => width / text.length));
  return Math.min(
    getMedian(elongatedBoxes.map(({ height }) => height)),
    MAX_HEIGHT_IN_CHARACTERS * characterWidth,
  );
}

/** Makes the text horizontal, though possibly upside down, and scales it to a height of 1. */
function normalizeWords(boxes: readonly WordBox[], isSideways: boolean): Word[] {
  const orientBox = (box: WordBox) => (isSideways ? turnQuarter(box) : box);
  const textHeight = estimateTextHeight(boxes.map(orientBox));
  const words = boxes.map((wordBox) => {
    const { text, ...box } = wordBox;
    const { x, y, width, height } = orientBox(wordBox);
    return {
      text,
      box,
      left: x / textHeight,
      right: (x + width) / textHeight,
      y: (y + height / 2) / textHeight,
    };
  });
  return words.sort((first, second) => first.y - second.y || first.left - second.left);
}

/** Caps the number of words, because fitting is quadratic in it. */
function sampleWords(words: readonly Word[], maxCount: number): readonly Word[] {
  if (words.length <= maxCount) return words;
  const resultWords = words.filter(({ text }) => RESULT_WORD_PATTERN.test(text));
  return sampleEvenly(resultWords, maxCount);
}

function turnHalf(word: Word): Word {
  return { text: word.text, box: word.box, left: -word.right, right: -word.left, y: -word.y };
}

/** Returns the plausible corrections of tilt and perspective, each as the corrected words. */
function correctPerspective(words: readonly Word[]): RectifiedPage[] {
  const horizontalExtent = mergeExtents(words);
  const verticalExtent = mergeExtents(words.map(({ y }) => ({ left: y, right: y })));
  const centerX = getCenterX(horizontalExtent);
  const centerY = getCenterX(verticalExtent);
  const radius = Math.max(horizontalExtent.right - centerX, verticalExtent.right - centerY);

  const rowPoints = sampleWords(words, MAX_ROW_FIT_WORDS).map((word) => ({
    along: getCenterX(word) - centerX,
    across: word.y - centerY,
  }));
  const columnWords = sampleWords(words, MAX_COLUMN_FIT_WORDS);
  const columnPointSets = [(word: Word) => word.left, getCenterX].map((getX) =>
    columnWords.map((word) => ({ along: word.y - centerY, across: getX(word) - centerX })),
  );
  const [columns = UNTILTED_LINES] = fitLineFamilies(columnPointSets, radius, MAX_COLUMN_PAIR_COUNT);

  const projectWord = (word: Word, rows: LineFamily): Word => ({
    text: word.text,
    box: word.box,
    left: getLineOffset(columns, word.y - centerY, word.left - centerX),
    right: getLineOffset(columns, word.y - centerY, word.right - centerX),
    y: getLineOffset(rows, getCenterX(word) - centerX, word.y - centerY),
  });
  return fitLineFamilies([rowPoints], radius, MAX_ROW_PAIR_COUNT)
    .filter(({ support }) => support >= MIN_ROW_SUPPORT)
    .slice(0, Math.min(MAX_ROW_HYPOTHESES, Math.ceil(MAX_TOTAL_HYPOTHESIS_WORDS / words.length)))
    .map((rows) => ({ words: words.map((word) => projectWord(word, rows)), support: rows.support }));
}

/** Boxes show neither which way up the text is nor always a unique tilt, so there are several hypotheses. */
export function rectifyWords(boxes: readonly WordBox[]): RectifiedPage[] {
  const isSideways = getShare(selectElongatedBoxes(boxes), ({ width, height }) => height > width) > 0.5;
  return correctPerspective(normalizeWords(boxes, isSideways)).flatMap((page) => [
    page,
    { words: page.words.map(turnHalf), support: page.support * (isSideways ? 1 : UPSIDE_DOWN_SUPPORT) },
  ]);
}
