import type { WordBox } from '../../src/domain/scan/scanTypes';

export type Alignment = 'left' | 'center' | 'right';

export const TEXT_HEIGHT = 20;
const CHARACTER_WIDTH = 10;
const SPACE_WIDTH = 6;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

export function measureText(text: string): number {
  return text.replace(/ /g, '').length * CHARACTER_WIDTH + (text.split(' ').length - 1) * SPACE_WIDTH;
}

/** The word boxes of `text`, aligned at `x` and vertically centered on `y`. */
export function typesetText(
  text: string,
  x: number,
  y: number,
  alignment: Alignment = 'left',
  scale = 1,
): WordBox[] {
  let left = x - ALIGNMENT_FRACTIONS[alignment] * measureText(text) * scale;
  const height = TEXT_HEIGHT * scale;
  return text.split(' ').flatMap((word) => {
    const box = { text: word, x: left, y: y - height / 2, width: measureText(word) * scale, height };
    left += box.width + SPACE_WIDTH * scale;
    return word === '' ? [] : [box];
  });
}

export interface TableStyle {
  rowPitch: number;
  columnGap: number;
  headerAlignment: Alignment;
  cellAlignment: Alignment;
}

const DEFAULT_TABLE_STYLE: TableStyle = {
  rowPitch: 34,
  columnGap: 60,
  headerAlignment: 'left',
  cellAlignment: 'left',
};

/** The first row is the header and the first column is left-aligned. A row of one cell spans the table. */
export function typesetTable(rows: string[][], style = DEFAULT_TABLE_STYLE): WordBox[] {
  const fullRows = rows.filter((row) => row.length > 1);
  const columnCount = Math.max(1, ...fullRows.map((row) => row.length));
  const widths = Array.from({ length: columnCount }, (_, index) =>
    Math.max(0, ...fullRows.map((row) => measureText(row[index] ?? ''))),
  );
  return rows.flatMap((row, rowIndex) => {
    let left = 0;
    return row.flatMap((text, index) => {
      const rowAlignment = rowIndex === 0 ? style.headerAlignment : style.cellAlignment;
      const alignment = index === 0 ? 'left' : rowAlignment;
      const x = left + ALIGNMENT_FRACTIONS[alignment] * widths[index];
      left += widths[index] + style.columnGap;
      return typesetText(text, x, rowIndex * style.rowPitch, alignment);
    });
  });
}

export function moveBoxes(boxes: WordBox[], offsetX: number, offsetY: number): WordBox[] {
  return boxes.map((box) => ({ ...box, x: box.x + offsetX, y: box.y + offsetY }));
}

/** Arranges `panels` in a grid of equal cells. */
export function arrangePanels(panels: WordBox[][], columnCount: number, gap = 50): WordBox[] {
  const width = Math.max(...panels.flat().map((box) => box.x + box.width)) + gap;
  const height = Math.max(...panels.flat().map((box) => box.y + box.height)) + gap;
  return panels.flatMap((panel, index) =>
    moveBoxes(panel, (index % columnCount) * width, Math.floor(index / columnCount) * height),
  );
}
