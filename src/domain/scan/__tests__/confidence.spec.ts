import { getIncludedValues, parseTable, parseText } from '../../../../test/scan/summarizeResult';
import { getConfidenceLevel } from '../scanTypes';

describe('a row to check', () => {
  it.each([
    ['EXTEM MCF: * 53 mm', 53, 'notFinal'],
    ['EXTEM MCF 53* mm', 53, 'notFinal'],
    ['EXTEM AS 40 mm', 40, 'labelMisread'],
    ['EXTEN CT 60 s', 60, 'channelUncertain'],
    ['EXTEM CT 82 MCF 60 mm', 82, 'unitMissing'],
    ['EXTEM CT 6O s', 60, 'valueMisread'],
  ])('%s is ticked as %d with the reason %s', (text, value, reason) => {
    const [row] = parseText(text).rows;
    expect(row).toMatchObject({ value, include: true, reasons: [reason] });
    expect(getConfidenceLevel(row.confidence)).toBe('check');
  });
});

describe('an unsure row', () => {
  it.each([
    ['EXTEM CT 695 MCF 60 mm', 69, 'unitMayBeDigit'],
    ['EXTEM ML 496', 4, 'unitMayBeDigit'],
    ['EXTEM CT <7409 s', 7409, 'overLimit'],
    ['EXTEM CT 7,409 s', 7409, 'overLimit'],
    ['EXTEM CT 1.200 s', 1200, 'overLimit'],
    ['EXTEM A5 321 mm', 321, 'overLimit'],
    ['EXTEM CT 60 s\nEXTEM CT 75 s', 60, 'conflictingValues'],
    ['EXTEM CT 4 s', 4, 'contradictsChannel'],
    ['EXTEM MCF 2 mm', 2, 'contradictsChannel'],
    ['EXTEM A5 5imm', 51, 'valueMisread'],
    ['EXTEM A10 42,01', 42.01, 'valueMisread'],
    ['EXTEM ML “4', 4, 'valueMisread'],
  ])('%j is unticked as %d with the reason %s', (text, value, reason) => {
    const [row] = parseText(text).rows;
    expect(row).toMatchObject({ value, include: false, reasons: [reason] });
    expect(getConfidenceLevel(row.confidence)).toBe('unsure');
  });

  it.each([
    ['A5 above MCF', 'EXTEM A5 61 MCF 50'],
    ['A10 above MCF', 'EXTEM A10 61 MCF 50'],
    ['an A5 that lost a digit', 'FIBTEM A5 4 A10 14'],
    ['a falling amplitude without lysis', 'EXTEM A5 45 A10 35'],
    ['a CFT with an MCF under 20 mm', 'EXTEM CFT 90 MCF 15'],
    ['FIBTEM above EXTEM', 'EXTEM A5 20\nFIBTEM A5 40'],
  ])('unticks both values for %s', (_, text) => {
    const unsureRow = { include: false, reasons: ['contradictsChannel'] };
    expect(parseText(text).rows).toMatchObject([unsureRow, unsureRow]);
  });

  it('unticks a number that was split in two', () => {
    expect(getIncludedValues(parseTable('EXTEM', 'CT | 1 94 s', 'CFT | 90 s'))).toEqual({ 'EXTEM.cft': 90 });
  });

  it('unticks a value that lost its decimal separator', () => {
    const { rows } = parseText('EXTEM CT 52,0 CFT 880 A5 37,0 A10 45,0');
    expect(rows[1]).toMatchObject({ param: 'cft', include: false, reasons: ['valueMisread'] });
  });
});

describe('a clear row', () => {
  it.each([
    ['a time ending in 5 on a page without units', 'EXTEM CT 695 MCF 60'],
    ['a value that is printed twice', 'EXTEM CT 60\nEXTEM CT 60'],
    ['a falling amplitude with lysis', 'EXTEM A5 30 A10 18 ML 100'],
    ['a one-digit FIBTEM amplitude', 'FIBTEM A5 3'],
  ])('includes %s', (_, text) => {
    expect(new Set(parseText(text).rows.map(({ confidence }) => confidence))).toEqual(new Set([1]));
  });
});
