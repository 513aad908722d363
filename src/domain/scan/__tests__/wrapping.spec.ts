import { getIncludedValues, parseBoxes, parseTable } from '../../../../test/scan/summarizeResult';
import { typesetText } from '../../../../test/scan/typeset';

const LINE_PITCH = 24;

/** `lines` one below another, the first centered on `y`. */
function typesetLines(lines: string[], x: number, y: number) {
  return lines.flatMap((line, index) => typesetText(line, x, y + index * LINE_PITCH));
}

describe('cells of several lines', () => {
  it.each([
    ['top', 0],
    ['center', LINE_PITCH / 2],
    ['bottom', LINE_PITCH],
  ])('reads a wrapped name whose value is level with its %s', (_, offsetY) => {
    const result = parseBoxes([
      ...typesetText('EXTEM Clotting time', 0, 0),
      ...typesetText('61 s', 300, 0),
      ...typesetLines(['EXTEM Maximum', 'clot firmness'], 0, 40),
      ...typesetText('58 mm', 300, 40 + offsetY),
      ...typesetText('EXTEM Maximum lysis', 0, 104),
      ...typesetText('4 %', 300, 104),
    ]);
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 61, 'EXTEM.mcf': 58, 'EXTEM.ml': 4 });
  });

  it('reads wrapped column headings', () => {
    const result = parseBoxes([
      ...typesetLines(['Clotting', 'time', '(s)'], 150, 0),
      ...typesetLines(['Maximum', 'clot', 'firmness'], 300, 0),
      ...['EXTEM', '61', '58'].flatMap((text, index) => typesetText(text, index * 150, 90)),
    ]);
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 61, 'EXTEM.mcf': 58 });
  });

  it('reads a row whose name is centered between its values and their ranges', () => {
    const result = parseBoxes([
      ...typesetLines(['CT', '', '61', '(38-79)', '', '190', '(100-240)'], 150, 0),
      ...typesetLines(['A5', '', '41', '(34-55)', '', '37', '(34-55)'], 300, 0),
      ...typesetText('EXTEM', 0, 2.5 * LINE_PITCH),
      ...typesetText('INTEM', 0, 5.5 * LINE_PITCH),
    ]);
    expect(getIncludedValues(result)).toEqual({
      'EXTEM.ct': 61,
      'EXTEM.a5': 41,
      'INTEM.ct': 190,
      'INTEM.a5': 37,
    });
  });
});

describe('running text', () => {
  it('follows a sentence across a line break', () => {
    const result = parseTable(
      'EXTEM: CT 61 s, A5 41 mm. INTEM: CT 190 s, A5',
      '37 mm, MCF 55 mm. FIBTEM: A5 9 mm',
    );
    expect(getIncludedValues(result)).toEqual({
      'EXTEM.ct': 61,
      'EXTEM.a5': 41,
      'INTEM.ct': 190,
      'INTEM.a5': 37,
      'INTEM.mcf': 55,
      'FIBTEM.a5': 9,
    });
  });

  it('unticks a value after a gap, where its label may have been', () => {
    const boxes = typesetText('EXTEM: CT 61 s, A5 41 mm, A10 50 mm, MCF 58 mm, ML 4 %', 0, 0);
    const result = parseBoxes(boxes.filter(({ text }) => text !== '50' && text !== 'MCF'));
    expect(getIncludedValues(result)).not.toHaveProperty(['EXTEM.a10']);
  });

  it('ignores a number in the prose after a value', () => {
    const result = parseTable('EXTEM: CT 61 s, A5 41 mm. Given 2 units');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 61, 'EXTEM.a5': 41 });
  });
});
