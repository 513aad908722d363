import { readFileSync } from 'node:fs';

function findTable(font: Buffer, tag: string) {
  for (let index = 0; index < font.readUInt16BE(4); index++) {
    const record = 12 + 16 * index;
    if (font.toString('latin1', record, record + 4) === tag) return font.readUInt32BE(record + 8);
  }
  throw new Error(`The font has no ${tag} table.`);
}

/** Reads the `cmap` subtable of format 12, which maps ranges of code points to glyph ids. */
function findGlyphId(font: Buffer, character: string) {
  const cmap = findTable(font, 'cmap');
  const subtable = Array.from(
    { length: font.readUInt16BE(cmap + 2) },
    (_, index) => cmap + font.readUInt32BE(cmap + 8 + 8 * index),
  ).find((offset) => font.readUInt16BE(offset) === 12);

  const codePoint = character.codePointAt(0);
  for (let index = 0; index < font.readUInt32BE(subtable + 12); index++) {
    const [first, last, firstGlyphId] = [0, 4, 8].map((field) =>
      font.readUInt32BE(subtable + 16 + 12 * index + field),
    );
    if (codePoint >= first && codePoint <= last) return firstGlyphId + codePoint - first;
  }
  throw new Error(`The font has no glyph for "${character}".`);
}

function readAdvanceWidthEm(fontFamily: string, character: string) {
  const path = `@expo-google-fonts/inter/${fontFamily.replace('Inter_', '')}/${fontFamily}.ttf`;
  const font = readFileSync(require.resolve(path));
  const unitsPerEm = font.readUInt16BE(findTable(font, 'head') + 18);
  return font.readUInt16BE(findTable(font, 'hmtx') + 4 * findGlyphId(font, character)) / unitsPerEm;
}

const advanceWidthsEm: Record<string, number> = {};

/** The sum of the advance widths in the bundled font file. Kerning, which mostly tightens text, is ignored. */
export function measureTextWidth(text: string, fontFamily: string, fontSize: number) {
  let widthEm = 0;
  for (const character of text) {
    const key = `${fontFamily} ${character}`;
    advanceWidthsEm[key] ??= readAdvanceWidthEm(fontFamily, character);
    widthEm += advanceWidthsEm[key];
  }
  return widthEm * fontSize;
}
