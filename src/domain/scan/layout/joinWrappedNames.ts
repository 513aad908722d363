import { findMinimum, sortBy } from '../collections';
import {
  getHorizontalGap,
  MAX_LINE_PITCH,
  mergeExtents,
  ROW_TOLERANCE,
  type Position,
} from '../geometry/extent';
import { getPhraseText } from '../geometry/groupPhrases';
import type { Word } from '../geometry/rectifyWords';
import type { TokenSpan } from '../text/token';
import type { Tokenizer } from '../text/tokenizeText';
import { sliceBand } from './page';

interface Line extends Position {
  words: Word[];
  text: string;
}

const MAX_NAME_LINE_COUNT = 4;
const VALUE_PATTERN = /^\d/;

function isSpelledOutLabel({ token }: TokenSpan): boolean {
  return token.kind === 'label' && token.isSpelledOut;
}

function mayStartName({ text }: Line, tokenize: Tokenizer): boolean {
  return tokenize(text).some((span) => span.token.kind === 'unknown' || isSpelledOutLabel(span));
}

/** Whether a spelled-out label starts on the first of `lines`, and it or its unit ends on the last. */
function formsName(lines: readonly Line[], tokenize: Tokenizer): boolean {
  const text = lines.map((line) => line.text).join(' ');
  const spans = tokenize(text);
  const label = spans.find(isSpelledOutLabel);
  if (!label || label.start >= lines[0]!.text.length) return false;
  if (spans.some(({ token }) => token.kind === 'number')) return false;
  const next = spans[spans.indexOf(label) + 1];
  const end = next?.token.kind === 'unit' ? next.end : label.end;
  return end > text.length - lines[lines.length - 1]!.text.length;
}

/** `firstLine` and the lines under it that continue its name. */
function collectNameLines(firstLine: Line, lines: readonly Line[], tokenize: Tokenizer): Line[] {
  const nameLines = [firstLine];
  while (nameLines.length < MAX_NAME_LINE_COUNT) {
    const { y } = nameLines[nameLines.length - 1]!;
    const nextLine = sliceBand(lines, y + ROW_TOLERANCE, y + MAX_LINE_PITCH).find(
      (line) => getHorizontalGap(line, firstLine) < 0,
    );
    if (!nextLine) break;
    nameLines.push(nextLine);
  }
  while (nameLines.length > 1 && !formsName(nameLines, tokenize)) nameLines.pop();
  return nameLines;
}

/** One word on the row of the name's value, which may be level with its top, its center or its bottom. */
function mergeNameLines(nameLines: readonly Line[], otherLines: readonly Line[]): Word {
  const extent = mergeExtents(nameLines);
  const top = nameLines[0]!.y;
  const bottom = nameLines[nameLines.length - 1]!.y;
  const centerY = (top + bottom) / 2;
  const values = sliceBand(otherLines, top - ROW_TOLERANCE, bottom + ROW_TOLERANCE).filter(
    ({ left, text }) => left > extent.right && VALUE_PATTERN.test(text),
  );
  const words = nameLines.flatMap((line) => line.words);
  const y = findMinimum(values, ({ left }) => left)?.y ?? centerY;
  return { ...extent, y, text: getPhraseText(words), box: words[0]!.box };
}

/** Makes one phrase of each parameter name that wraps over several lines, such as `Maximum clot` / `firmness`. */
export function joinWrappedNames(phrases: readonly Word[][], tokenize: Tokenizer): Word[][] {
  const lines = sortBy(
    phrases.map((words) => ({
      words,
      text: getPhraseText(words),
      left: words[0]!.left,
      right: words[words.length - 1]!.right,
      y: words[0]!.y,
    })),
    ({ y }) => y,
  );
  const names: Line[][] = [];
  const joinedLines = new Set<Line>();
  for (const line of lines) {
    if (joinedLines.has(line) || !mayStartName(line, tokenize)) continue;
    const nameLines = collectNameLines(line, lines, tokenize);
    if (nameLines.length === 1) continue;
    names.push(nameLines);
    nameLines.forEach((nameLine) => joinedLines.add(nameLine));
  }
  const otherLines = lines.filter((line) => !joinedLines.has(line));
  return [
    ...otherLines.map(({ words }) => words),
    ...names.map((nameLines) => [mergeNameLines(nameLines, otherLines)]),
  ];
}
