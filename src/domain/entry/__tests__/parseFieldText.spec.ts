import { parseFieldText } from '../parseFieldText';

test.each([
  ['7,5', 7.5],
  ['7.5', 7.5],
  ['12.25', 12.25],
  ['.5', 0.5],
  [',25', 0.25],
  ['5.', 5],
  ['05', 5],
  ['0', 0],
  ['  42 ', 42],
])('reads %j as %d', (text, value) => {
  expect(parseFieldText(text, 'a5')).toEqual({ value, errorCode: null });
});

test.each(['', '   '])('reads %j as blank, not 0', (text) => {
  expect(parseFieldText(text, 'a5')).toEqual({ value: null, errorCode: null });
});

test.each([
  '1e2',
  '0x10',
  '1.2.3',
  '1,200.5',
  '12a',
  'a12',
  '.',
  '-',
  '-a',
  '+5',
  '5-3',
  '1 2',
  '1,2000a',
  'a1,200',
  'Infinity',
  '٥',
])('rejects %j as not a number', (text) => {
  expect(parseFieldText(text, 'ct')).toEqual({ value: null, errorCode: 'notANumber' });
});

test.each(['-5', '−5', '- 5', '-.5', '-,5', '-0'])('rejects %j as negative', (text) => {
  expect(parseFieldText(text, 'a5')).toEqual({ value: null, errorCode: 'negative' });
});

describe.each(['ct', 'cft'])('separators in %s', (field) => {
  test.each(['1,200', '1.200', '1 200', '1\u202f200', '01,200', '12,000', '120.000'])(
    'rejects %j as ambiguous',
    (text) => {
      expect(parseFieldText(text, field)).toEqual({ value: null, errorCode: 'ambiguousSeparator' });
    },
  );

  test.each([
    ['1200', 1200],
    ['1,20', 1.2],
    ['1,2000', 1.2],
    ['0,500', 0.5],
    ['1200.000', 1200],
  ])('reads %j as %d', (text, value) => {
    expect(parseFieldText(text, field).value).toBe(value);
  });
});

test('reads a weight of 3,250 as 3.25 kg', () => {
  expect(parseFieldText('3,250', 'weightKg').value).toBe(3.25);
});

describe.each([
  ['ct', 0, 3600],
  ['cft', 0, 3600],
  ['a5', 0, 100],
  ['a10', 0, 100],
  ['mcf', 0, 100],
  ['ml', 0, 100],
  ['weightKg', 0.5, 300],
  ['fibrinogenTargetIncreaseMm', 1, 20],
  ['fibrinogenDivisor', 100, 200],
  ['plateletMmPerUnit', 4, 15],
])('input limits of %s', (field, min, max) => {
  test.each([min, max])('accepts %d', (value) => {
    expect(parseFieldText(String(value), field)).toEqual({ value, errorCode: null });
  });

  test.each([min - 0.1, max + 0.1].filter((value) => value > 0))('rejects %d', (value) => {
    expect(parseFieldText(value.toFixed(1), field)).toEqual({ value: null, errorCode: 'outsideLimits' });
  });
});
