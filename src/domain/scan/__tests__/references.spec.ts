import { getIncludedValues, parseTable } from '../../../../test/scan/summarizeResult';

describe('columns that are not results', () => {
  it.each([
    ['limits', ['Test | Low | High | Result', 'EXTEM CT | 38 | 79 | 61', 'EXTEM A5 | 34 | 55 | 41']],
    ['earlier results', ['Test | Result | Previous', 'EXTEM CT | 61 | 75', 'EXTEM A5 | 41 | 33']],
  ])('skips the columns of %s', (_, rows) => {
    expect(getIncludedValues(parseTable(...rows))).toEqual({ 'EXTEM.ct': 61, 'EXTEM.a5': 41 });
  });

  it('skips a misread percent sign in a row of units', () => {
    const result = parseTable('EXTEM', 'CT | A5 | ML', '61 | 41 | 7', 's | mm | 96');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 61, 'EXTEM.a5': 41, 'EXTEM.ml': 7 });
  });

  it('reads an unfinished run, whose rows mostly have only a range', () => {
    const emptyRows = ['A10 | | 43-65', 'A20 | | 50-71', 'MCF | | 50-72', 'ML | | 0-15'];
    const result = parseTable('EXTEM', 'CT | 61 | 38-79', 'A5 | 41 | 34-55', ...emptyRows);
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.ct': 61, 'EXTEM.a5': 41 });
  });
});

describe('pages without results', () => {
  it('takes nothing from a table of ranges with a row for each channel', () => {
    const result = parseTable(
      ' | CT | A5 | ML',
      'EXTEM | 38-79 | 34-55 | 15',
      'INTEM | 100-240 | 34-55 | 15',
    );
    expect(result.rows).toEqual([]);
  });

  it('takes nothing from a protocol whose thresholds are under their names', () => {
    const result = parseTable('EXTEM A10 | FIBTEM A10 | EXTEM CT', '< 40 mm | ≤ 8 mm | 90 s');
    expect(result.rows).toEqual([]);
  });

  it('takes nothing from a protocol that has values when read upside down', () => {
    const result = parseTable('ML EXTEM > 15 %', 'A10 EXTEM < 40 mm', 'A5 FIBTEM < 9 mm', 'CT INTEM > 240 s');
    expect(result.rows).toEqual([]);
  });

  it('does not tick the value of another test that lines up at a different tilt', () => {
    const result = parseTable(
      'Haemoglobin | 132 | g/L',
      'Prothrombin | 14 | s',
      'Kaolin | 162 | s',
      'ROTEM EXTEM CT | pending | ',
      'Thrombin | 26 | s',
      'Reptilase | 21 | s',
    );
    expect(getIncludedValues(result)).toEqual({});
  });
});
