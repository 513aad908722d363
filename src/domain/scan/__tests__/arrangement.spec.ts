import { getIncludedValues, parseBoxes, parseTable } from '../../../../test/scan/summarizeResult';
import { typesetTable, typesetText } from '../../../../test/scan/typeset';
import { rotateBoxes } from '../../../../test/scan/variations';

describe('pairing labels with values', () => {
  it('takes the value on the right of a label even when it is nearer the next label', () => {
    const result = parseBoxes([
      ...typesetText('EXTEM', 0, 0),
      ...typesetText('A5:', 0, 40),
      ...typesetText('38mm A10:', 170, 40),
      ...typesetText('49mm', 400, 40),
    ]);
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.a5': 38, 'EXTEM.a10': 49 });
  });

  it('lists a label whose value is missing from a table', () => {
    const result = parseTable(' | FIBTEM | EXTEM', 'CT | 55 | 88', 'A5 | | 25', 'A10 | 10 | 33');
    expect(result.fieldsWithoutValue).toEqual(['FIBTEM.a5']);
    expect(getIncludedValues(result)['EXTEM.a5']).toBe(25);
  });

  it('does not take an axis number', () => {
    const result = parseTable('FIBTEM', 'CT | | 60', 'A5 | | 40', 'A10 | | 20');
    expect(result.rows).toEqual([]);
  });

  it('does not take what remains of a reference range', () => {
    const result = parseTable('EXTEM CT | 60 | 38-79', 'EXTEM A5 | | 55', 'EXTEM MCF | 62 | 50-72');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 60, 'EXTEM.mcf': 62 });
  });

  it('does not take a unit that was read as a number', () => {
    const result = parseTable('EXTEM CT | 60 | s', 'EXTEM MCF | 62 | mm', 'EXTEM ML | | 96');
    expect(result.fieldsWithoutValue).toEqual(['EXTEM.ml']);
  });

  it('does not take a threshold whose sign was not read', () => {
    const result = parseTable(
      'Plasma | EXTEM CT > 80 s',
      'Platelets | EXTEM A5 < 35 mm',
      'Lysis | EXTEM ML 15%',
    );
    expect(result.rows).toEqual([]);
  });

  it('unticks the values of two runs', () => {
    const { rows } = parseTable('EXTEM CT | 60 | 72', 'EXTEM A5 | 30 | 38');
    const conflictingRow = { include: false, reasons: ['conflictingValues'] };
    expect(rows).toMatchObject([conflictingRow, conflictingRow]);
  });

  it('unticks a table with two runs under each channel', () => {
    const result = parseTable(' | EXTEM | | FIBTEM | ', 'CT | 61 | 70 | 55 | 57', 'A5 | 41 | 44 | 7 | 9');
    expect(getIncludedValues(result)).toEqual({});
  });

  it('reads round values that are not an axis', () => {
    expect(parseTable('EXTEM', 'CT | 60', 'A5 | 40', 'MCF | 60').rows).toHaveLength(3);
  });

  it('reads an abbreviation at the end of an unknown name', () => {
    const result = parseTable('EXTEM', 'Gerinnungszeit (CT) | 61', 'Festigkeit nach 5 min (A5) | 41');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 61, 'EXTEM.a5': 41 });
  });

  it('reads the text when no box has a size', () => {
    const result = parseBoxes([{ text: 'EXTEM CT 60', x: 0, y: 0, width: 0, height: 0 }]);
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 60 });
  });

  it('reads a word that the recognizer reports twice', () => {
    const boxes = typesetText('EXTEM CT 60', 0, 0);
    expect(getIncludedValues(parseBoxes([...boxes, ...boxes]))).toEqual({ 'EXTEM.ct': 60 });
  });

  it('reads a single value', () => {
    expect(getIncludedValues(parseBoxes(typesetText('FIBTEM A5 7', 0, 0)))).toEqual({ 'FIBTEM.a5': 7 });
  });

  it('reports the box of the value in the coordinates of the photo', () => {
    const boxes = rotateBoxes(typesetTable([['EXTEM'], ['CT', '60s'], ['MCF', '62mm']]), 95);
    const { text, ...valueBox } = boxes[2];
    expect(text).toBe('60s');
    expect(parseBoxes(boxes).rows[0].box).toEqual(valueBox);
  });
});

describe('assigning channels', () => {
  it('skips a panel whose name was not read, beside a named one', () => {
    const result = parseTable('EXTEM | ', 'CT | 60 s | CT | 190 s', 'A5 | | A5 | 35 mm');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 60 });
  });

  it('skips a section whose name was not read, below a named one', () => {
    const result = parseTable('EXTEM', 'CT | 60 s', 'MCF | 62 mm', '', 'CT | 190 s', 'A5 | 35 mm');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 60, 'EXTEM.mcf': 62 });
  });

  it('skips a column whose name was not read', () => {
    const result = parseTable(' | EXTEM | | HEPTEM', 'CT | 60 | 190 | 170', 'A5 | 40 | 35 | 36');
    expect(Object.keys(getIncludedValues(result))).toEqual([
      'EXTEM.ct',
      'EXTEM.a5',
      'HEPTEM.ct',
      'HEPTEM.a5',
    ]);
  });

  it('skips the section of an unsupported test', () => {
    const result = parseTable('EXTEM', 'CT | 60 s', 'NATEM', 'MCF | 55 mm');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 60 });
  });

  it('reads a table with one channel column', () => {
    const result = parseTable('Parameter | EXTEM', 'CT (s) | 60', 'A5 (mm) | 40');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 60, 'EXTEM.a5': 40 });
  });

  it('reads a table with one channel row', () => {
    const result = parseTable('Test | CT | A5', 'EXTEM | 60 | 40');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 60, 'EXTEM.a5': 40 });
  });

  it('asks to check a laboratory row that lost its channel name', () => {
    const { rows } = parseTable('EXTEM | CT | 60', ' | A5 | 40', 'EXTEM | MCF | 62');
    expect(rows[1]).toMatchObject({
      channel: 'EXTEM',
      param: 'a5',
      include: true,
      reasons: ['channelUncertain'],
    });
  });
});

describe('a panel with two names', () => {
  it('is unticked when the name over it differs from the name beside it', () => {
    const result = parseBoxes([
      ...typesetText('INTEM', 100, 0),
      ...typesetText('FIBTEM', 0, 74),
      ...['CT', 'A5', 'A10'].flatMap((label, index) => typesetText(label, 120, 40 + index * 34)),
      ...['190 s', '15 mm', '19 mm'].flatMap((text, index) => typesetText(text, 240, 40 + index * 34)),
    ]);
    expect(result.rows.map(({ include }) => include)).toEqual([false, false, false]);
  });
});
