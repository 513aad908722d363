import { DEFAULT_RANGE_SETS } from '../../../../config/defaultRangeSets';
import { editAdultLimits, getPatternResult } from '../../__tests__/caseBuilders';

const assessLysis = (values, overrides) => getPatternResult('HYPERFIBRINOLYSIS', values, overrides);

test('without APTEM, advises an antifibrinolytic and a confirmation', () => {
  expect(assessLysis({ EXTEM: { ml: 16 } })).toEqual({
    code: 'HYPERFIBRINOLYSIS',
    severity: 'mild',
    evidence: ['EXTEM.ml'],
    advice: 'antifibrinolytic',
    additionalAdvice: ['confirmLysisWithAptem'],
  });
});

test.each([
  [49.9, 'mild'],
  [50, 'marked'],
])('an EXTEM ML of %d alone is %s', (ml, severity) => {
  expect(assessLysis({ EXTEM: { ml } }).severity).toBe(severity);
});

test('an APTEM ML at its limit confirms lysis', () => {
  expect(assessLysis({ EXTEM: { ml: 20 }, APTEM: { ml: 15 } })).toMatchObject({
    severity: 'marked',
    evidence: ['EXTEM.ml', 'APTEM.ml'],
    additionalAdvice: [],
  });
});

test('a high APTEM ML leaves lysis unconfirmed', () => {
  expect(assessLysis({ EXTEM: { ml: 20 }, APTEM: { ml: 16 } })).toMatchObject({
    severity: 'mild',
    additionalAdvice: ['lysisNotConfirmed'],
  });
});

test('an APTEM MCF gain of exactly 5 mm confirms lysis despite floating-point error', () => {
  expect(assessLysis({ EXTEM: { mcf: 27.3, ml: 20 }, APTEM: { mcf: 32.3 } })).toMatchObject({
    severity: 'marked',
    evidence: ['EXTEM.ml', 'EXTEM.mcf', 'APTEM.mcf'],
    additionalAdvice: [],
  });
});

test('lysis that APTEM MCF confirms is not called unconfirmed for a high APTEM ML', () => {
  expect(assessLysis({ EXTEM: { mcf: 30, ml: 90 }, APTEM: { mcf: 55, ml: 17 } }).additionalAdvice).toEqual(
    [],
  );
});

test.each([
  ['a gain under 5 mm', 50, 54.9],
  ['a blank EXTEM MCF', null, 60],
  ['a blank APTEM MCF', 50, null],
])('%s does not confirm lysis', (_description, extemMcf, aptemMcf) => {
  expect(assessLysis({ EXTEM: { mcf: extemMcf, ml: 20 }, APTEM: { mcf: aptemMcf } }).severity).toBe('mild');
});

test('the pediatric set adds that lysis is common in children', () => {
  const finding = assessLysis({ EXTEM: { ml: 20 } }, { rangeSet: DEFAULT_RANGE_SETS.pediatric });

  expect(finding.additionalAdvice).toEqual(['confirmLysisWithAptem', 'lysisCommonInChildren']);
});

test('follows an edited EXTEM ML limit', () => {
  expect(
    assessLysis({ EXTEM: { ml: 10 } }, { rangeSet: editAdultLimits('EXTEM.ml', { high: 7 }) }).severity,
  ).toBe('mild');
});

test('reads APTEM ML against its own edited limit', () => {
  const rangeSet = editAdultLimits('APTEM.ml', { high: 5 });

  expect(assessLysis({ EXTEM: { ml: 20 }, APTEM: { ml: 10 } }, { rangeSet }).severity).toBe('mild');
});
