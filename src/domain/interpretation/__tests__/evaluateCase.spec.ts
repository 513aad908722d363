import clinicalCases from '../../../../test/fixtures/clinical-cases.json';
import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { evaluateValues } from './caseBuilders';

test.each(clinicalCases)('worked example: $name', ({ channels, context, rangeSetId, weightKg, expected }) => {
  const evaluation = evaluateValues(channels, {
    context,
    weightKg,
    rangeSet: DEFAULT_RANGE_SETS[rangeSetId],
  });

  expect({ ...evaluation, notAssessable: evaluation.notAssessable.map(({ code }) => code) }).toMatchObject(
    expected,
  );
});

test('gives the reason that each pattern of an empty case is not assessable', () => {
  expect(evaluateValues({}).notAssessable).toEqual([
    { code: 'HYPERFIBRINOLYSIS', reasonKey: 'noExtemMl', maskedBy: null },
    { code: 'HEPARIN_EFFECT', reasonKey: 'noIntemCt', maskedBy: null },
    { code: 'FIBRINOGEN_DEFICIT', reasonKey: 'noFibtemAmplitude', maskedBy: null },
    { code: 'PLATELET_DEFICIT', reasonKey: 'noExtemAmplitude', maskedBy: null },
    { code: 'FACTOR_DEFICIT', reasonKey: 'noExtemCt', maskedBy: null },
    { code: 'HYPERCOAGULABLE', reasonKey: 'noMcf', maskedBy: null },
  ]);
});

test('lists the out-of-range fields that no finding uses, in form order', () => {
  const evaluation = evaluateValues({ FIBTEM: { a5: 7, a10: 8 }, EXTEM: { ct: 30, cft: 200, a5: 40 } });

  expect(evaluation.otherOutOfRangeFields).toEqual(['EXTEM.ct', 'EXTEM.cft', 'FIBTEM.a10']);
});

test('includes typo prompts without dropping the finding', () => {
  const evaluation = evaluateValues({ FIBTEM: { a5: 5 } }, { weightKg: 7 });

  expect(evaluation).toMatchObject({
    findings: [{ code: 'FIBRINOGEN_DEFICIT' }],
    typoPrompts: [{ code: 'lowWeightForContext' }],
  });
});
