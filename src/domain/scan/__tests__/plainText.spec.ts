import { parseRecognizedText } from '../parseRecognizedText';

it('reads a line without boxes', () => {
  const { rows } = parseRecognizedText({ text: 'EXTEM CT 60 CFT 100 MCF 60', boxes: [] });
  const clearRow = { channel: 'EXTEM', confidence: 1, include: true, reasons: [], box: null };
  expect(rows).toEqual([
    { ...clearRow, param: 'ct', value: 60 },
    { ...clearRow, param: 'cft', value: 100 },
    { ...clearRow, param: 'mcf', value: 60 },
  ]);
});
