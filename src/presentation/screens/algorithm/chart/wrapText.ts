// SVG text neither wraps nor measures itself. These approximate the advance widths of Inter Regular and SemiBold,
// in em; a node's padding absorbs the error.
const CHARACTER_WIDTHS_EM: [characters: RegExp, widthEm: number][] = [
  [/[\sijlíI’]/, 0.27],
  [/[.,:;·]/, 0.3],
  [/[tfr()/1°]/, 0.39],
  [/[mwM]/, 0.89],
  [/[W%]/, 1],
  [/[a-zà-ÿEFL?¿]/, 0.595],
  [/\d/, 0.63],
  [/[<>≤≥BPRST]/, 0.655],
];
const DEFAULT_WIDTH_EM = 0.73;

// A layout tries several scales, and measures the same words at each.
const widthEmByWord = new Map<string, number>();

function getCharacterWidthEm(character: string): number {
  return CHARACTER_WIDTHS_EM.find(([characters]) => characters.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
}

function getWordWidthEm(word: string): number {
  const widthEm =
    widthEmByWord.get(word) ?? [...word].reduce((sum, character) => sum + getCharacterWidthEm(character), 0);
  widthEmByWord.set(word, widthEm);
  return widthEm;
}

interface WrappedLine {
  text: string;
  widthEm: number;
}

/** Breaks `text` at ordinary spaces only. A word wider than `maxWidthEm` gets a line of its own. */
export function wrapText(text: string, maxWidthEm: number): WrappedLine[] {
  const lines: WrappedLine[] = [];
  for (const word of text.split(' ')) {
    const line = lines.at(-1);
    const addedWidthEm = getWordWidthEm(' ') + getWordWidthEm(word);
    if (line && line.widthEm + addedWidthEm <= maxWidthEm) {
      line.text += ` ${word}`;
      line.widthEm += addedWidthEm;
    } else {
      lines.push({ text: word, widthEm: getWordWidthEm(word) });
    }
  }
  return lines;
}
