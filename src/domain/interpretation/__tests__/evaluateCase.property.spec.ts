import { AMPLITUDE_PARAMS, FIELD_KEYS, getFieldValue, hasAnyValue } from '../../entities/channel';
import { FINDING_CODES } from '../../entities/finding';
import { evaluateCase } from '../evaluateCase';
import { assertProperty, generateCaseInput } from './arbitraries';

test('every dose of any accepted input is null or a finite positive number', () => {
  assertProperty(generateCaseInput(), (input) => {
    const { notes, ...amounts } = evaluateCase(input).doses;

    const invalidAmounts = Object.values(amounts).filter(
      (amount) => amount !== null && !(Number.isFinite(amount) && amount > 0),
    );
    expect(invalidAmounts).toEqual([]);
  });
});

test('no pattern is both found and not assessable', () => {
  assertProperty(generateCaseInput(), (input) => {
    const { findings, notAssessable } = evaluateCase(input);

    const codes = [...findings, ...notAssessable].map(({ code }) => code);
    expect(new Set(codes).size).toBe(codes.length);
  });
});

test('findings are in treatment order', () => {
  assertProperty(generateCaseInput(), (input) => {
    const codes = evaluateCase(input).findings.map(({ code }) => code);

    expect(codes).toEqual(FINDING_CODES.filter((code) => codes.includes(code)));
  });
});

test('a blank field is never evidence, out of range or a suspected typo', () => {
  assertProperty(generateCaseInput(), (input) => {
    const { findings, otherOutOfRangeFields, typoPrompts } = evaluateCase(input);

    const enteredFields = FIELD_KEYS.filter((fieldKey) => getFieldValue(input.channels, fieldKey) !== null);
    const citedFields = [
      ...findings.flatMap(({ evidence }) => evidence),
      ...otherOutOfRangeFields,
      ...typoPrompts.flatMap(({ fieldKeys }) => fieldKeys),
    ];
    expect(enteredFields).toEqual(expect.arrayContaining(citedFields));
  });
});

test('blank amplitudes never act as zero, so they give no dose', () => {
  const blankAmplitudes = Object.fromEntries(AMPLITUDE_PARAMS.map((param) => [param, null]));

  assertProperty(generateCaseInput(), (input) => {
    const channels = input.channels.map((result) => ({ ...result, ...blankAmplitudes })).filter(hasAnyValue);

    expect(evaluateCase({ ...input, channels }).doses).toMatchObject({
      fibrinogenGrams: null,
      plateletUnits: null,
      plateletMilliliters: null,
    });
  });
});

test('the order of the channels changes no finding or dose', () => {
  assertProperty(generateCaseInput(), (input) => {
    const { findings, notAssessable, doses } = evaluateCase(input);

    const reversedChannels = [...input.channels].reverse();
    expect(evaluateCase({ ...input, channels: reversedChannels })).toMatchObject({
      findings,
      notAssessable,
      doses,
    });
  });
});
