import * as fc from 'fast-check';

import { toFieldKey } from '../../entities/channel';
import { INPUT_LIMITS } from '../../entry/parseFieldText';
import { parseRecognizedText } from '../parseRecognizedText';
import { getConfidenceLevel } from '../scanTypes';

const RUN_OPTIONS = { seed: 20270110, numRuns: 60 };

const word = fc.oneof(
  fc.constantFrom(
    'EXTEM',
    'FIBTEM C',
    'INTEN',
    'CT:',
    'CFT',
    'A5',
    'Al0',
    'MCF',
    'ML',
    's',
    'mm',
    '%',
    '*',
    '<',
    '--',
    '[',
    '7,409',
  ),
  fc.nat(400).map(String),
  fc.string({ unit: 'binary', maxLength: 8 }),
);
const gridBox = fc.record({
  text: word,
  x: fc.nat(5).map((column) => column * 60),
  y: fc.nat(5).map((row) => row * 30),
  width: fc.constant(45),
  height: fc.constant(20),
});
const arbitraryBox = fc.record({
  text: word,
  x: fc.double(),
  y: fc.double(),
  width: fc.double(),
  height: fc.double(),
});
const recognition = fc.record({
  text: fc.array(fc.oneof(word, fc.constant('\n')), { size: 'medium' }).map((words) => words.join(' ')),
  boxes: fc.oneof(
    fc.constant([]),
    fc.array(gridBox, { size: 'medium' }),
    fc.array(fc.oneof(gridBox, arbitraryBox), { size: 'medium' }),
  ),
});

function assertForAnyResult(assertResult) {
  fc.assert(
    fc.property(recognition, (input) => assertResult(parseRecognizedText(input))),
    RUN_OPTIONS,
  );
}

it('never throws', () => {
  assertForAnyResult((result) => expect(result.rows).toBeInstanceOf(Array));
});

it('reports each field at most once', () => {
  assertForAnyResult(({ rows, fieldsWithoutValue }) => {
    const fieldKeys = [
      ...rows.map(({ channel, param }) => toFieldKey(channel, param)),
      ...fieldsWithoutValue,
    ];
    expect(new Set(fieldKeys).size).toBe(fieldKeys.length);
  });
});

it('ticks only values that the entry form accepts', () => {
  assertForAnyResult(({ rows }) => {
    expect(
      rows.filter(
        ({ include, param, value }) => include && !(value >= 0 && value <= INPUT_LIMITS[param].max),
      ),
    ).toEqual([]);
  });
});

it('gives a reason exactly when a row is not clear', () => {
  assertForAnyResult(({ rows }) => {
    expect(rows.map(({ reasons }) => reasons.length === 0)).toEqual(
      rows.map(({ confidence }) => getConfidenceLevel(confidence) === 'clear'),
    );
  });
});
