import { getIncludedValues, parseText } from '../../../../test/scan/summarizeResult';

describe('text without boxes', () => {
  it('reads a line as clear rows', () => {
    const clearRow = { channel: 'EXTEM', confidence: 1, include: true, reasons: [], box: null };
    expect(parseText('EXTEM CT 60 CFT 100 MCF 60').rows).toEqual([
      { ...clearRow, param: 'ct', value: 60 },
      { ...clearRow, param: 'cft', value: 100 },
      { ...clearRow, param: 'mcf', value: 60 },
    ]);
  });

  it.each([
    'EXTEM CT 60\nINTEM CT 190',
    'EXTEM CT 60 INTEM CT 190',
    'EXTEM\nCT: 60 s\nINTEM\nCT: 190 s',
    'CT EXTEM 60,0 seg 38 - 79\nCT INTEM 190,0 seg 100 - 240',
    'CT EXTEM 60 CT INTEM 190',
    'CT (s): EXTEM 60, INTEM 190',
    'Extem-TC 60\r\nIntem-TC 190',
    'EXTEM S\nST: 22:08:35\nCT : 60 s [38 -- 79]\nINTEM S\nCT : 190 s [100 -- 240]',
    'EXTEM - CT - 60 s\nINTEM - CT - 190 s',
  ])('assigns each value to its channel in %j', (text) => {
    expect(getIncludedValues(parseText(text))).toEqual({ 'EXTEM.ct': 60, 'INTEM.ct': 190 });
  });

  it('finds nothing in empty text', () => {
    expect(parseText('')).toEqual({ rows: [], fieldsWithoutValue: [], refusal: null });
  });

  it('finds nothing without a channel name', () => {
    expect(parseText('CT 60 CFT 100').rows).toEqual([]);
  });

  it('does not tick the values of a section whose name is missing', () => {
    const result = parseText('EXTEM\nCT 60\nCT 190\nMCF 58');
    expect(getIncludedValues(result)).toEqual({});
  });

  it('does not tick the values under several channel names', () => {
    expect(getIncludedValues(parseText('EXTEM FIBTEM\nA5 40'))).toEqual({});
  });

  it('does not extend a label over a second list of channels', () => {
    const result = parseText('CFT: EXTEM 90, FIBTEM ---; EXTEM 40, FIBTEM 12');
    expect(getIncludedValues(result)).toEqual({ 'EXTEM.cft': 90 });
  });

  it('does not tick a number that follows prose', () => {
    expect(getIncludedValues(parseText('Repeat EXTEM CT within 30'))).toEqual({});
  });
});
