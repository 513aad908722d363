import clinicalCases from '../../../../test/fixtures/clinical-cases.json';
import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { FINDING_CODES } from '../../entities/finding';
import { evaluateValues } from '../../interpretation/__tests__/caseBuilders';
import { getPatternResult } from '../getPatternResult';
import { getStepAnswer } from '../getStepAnswer';
import { listPatternCaseNotes } from '../listPatternCaseNotes';

describe.each(clinicalCases)(
  'worked example: $name',
  ({ channels, context, rangeSetId, weightKg, expected }) => {
    const evaluation = evaluateValues(channels, {
      context,
      weightKg,
      rangeSet: DEFAULT_RANGE_SETS[rangeSetId],
    });

    test('answers yes at exactly the expected findings', () => {
      expect(FINDING_CODES.filter((code) => getStepAnswer(evaluation, code) === 'yes')).toEqual(
        expected.findings.map(({ code }) => code),
      );
    });

    test('marks exactly the expected patterns as not assessable', () => {
      expect(
        FINDING_CODES.filter((code) => getPatternResult(evaluation, code).status === 'notAssessable'),
      ).toEqual(expected.notAssessable);
    });

    test('leads to the other causes only without a finding', () => {
      expect(getStepAnswer(evaluation, 'anyFinding')).toBe(expected.findings.length > 0 ? 'yes' : 'no');
    });
  },
);

test.each([
  ['FACTOR_DEFICIT', 'found', { EXTEM: { ct: 96 }, FIBTEM: { a5: 12 } }],
  ['FACTOR_DEFICIT', 'deferred', { EXTEM: { ct: 96 }, FIBTEM: { a5: 5 } }],
  ['FACTOR_DEFICIT', 'notAssessable', { EXTEM: { ct: 96 }, INTEM: { ct: 400 }, HEPTEM: { ct: 200 } }],
  ['FACTOR_DEFICIT', 'notFound', { EXTEM: { ct: 79 } }],
  ['HEPARIN_EFFECT', 'deferred', { INTEM: { ct: 245 }, HEPTEM: { ct: 238 } }],
  ['PLATELET_DEFICIT', 'deferred', { EXTEM: { a5: 25, ml: 40 }, FIBTEM: { a5: 12 }, APTEM: { a5: 40 } }],
])('%s is %s with %j', (code, expectedStatus, values) => {
  expect(getPatternResult(evaluateValues(values), code).status).toBe(expectedStatus);
});

test('a pattern that is not assessable has no answer', () => {
  expect(getStepAnswer(evaluateValues({}), 'HYPERFIBRINOLYSIS')).toBeNull();
});

test('a pattern that is not found is answered no', () => {
  expect(getStepAnswer(evaluateValues({ EXTEM: { ml: 3 } }), 'HYPERFIBRINOLYSIS')).toBe('no');
});

test('an evaluation never answers whether the patient bleeds', () => {
  expect(getStepAnswer(evaluateValues({ FIBTEM: { a5: 5 } }), 'bleeding')).toBeNull();
});

test.each([
  ['HYPERFIBRINOLYSIS', ['tranexamicAcidWithoutDelay']],
  ['HEPARIN_EFFECT', ['heptemHighNotHeparin']],
  ['FIBRINOGEN_DEFICIT', ['flatFibtem']],
  ['PLATELET_DEFICIT', []],
])('the step %s gets the case notes %j', (code, expectedNotes) => {
  const evaluation = evaluateValues(
    { INTEM: { ct: 300 }, HEPTEM: { ct: 300 }, FIBTEM: { ct: 3600 } },
    { context: 'trauma' },
  );

  expect(listPatternCaseNotes(evaluation, code)).toEqual(expectedNotes);
});
