import { validateLimitTexts } from '../validateLimitTexts';

test.each([
  ['ct', '38', '79,5', { low: 38, high: 79.5 }],
  ['ct', '60', '60', { low: 60, high: 60 }],
  ['ct', '', '79', { low: null, high: 79 }],
  ['a5', '34', '', { low: 34, high: null }],
  ['cft', '', '', { low: null, high: null }],
])('accepts EXTEM %s from %j to %j', (param, lowText, highText, limits) => {
  expect(validateLimitTexts('EXTEM', param, { lowText, highText })).toEqual({
    limits,
    lowError: null,
    highError: null,
  });
});

test.each([
  ['ct', '80', '79', 'lowAboveHigh', null],
  ['ct', '38', ' ', null, 'requiredByRule'],
  ['a5', '', '55', 'requiredByRule', null],
  ['a5', '3a', '101', 'notANumber', 'outsideLimits'],
  ['ct', '-1', '1,200', 'negative', 'ambiguousSeparator'],
])('rejects EXTEM %s from %j to %j', (param, lowText, highText, lowError, highError) => {
  expect(validateLimitTexts('EXTEM', param, { lowText, highText })).toEqual({
    limits: null,
    lowError,
    highError,
  });
});
