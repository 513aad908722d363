import { DEFAULT_RANGE_SETS } from '../../../../config/defaultRangeSets';
import { editAdultLimits, getPatternResult } from '../../__tests__/caseBuilders';

const assessFibrinogen = (values, overrides) => getPatternResult('FIBRINOGEN_DEFICIT', values, overrides);

test.each(['a5', 'a10', 'mcf'])('advises fibrinogen on a low FIBTEM %s and names it as evidence', (param) => {
  expect(assessFibrinogen({ FIBTEM: { [param]: 8 } })).toEqual({
    code: 'FIBRINOGEN_DEFICIT',
    severity: 'mild',
    evidence: [`FIBTEM.${param}`],
    advice: 'fibrinogen',
    additionalAdvice: [],
  });
});

test.each([
  [5.4, 'mild'],
  [5.3, 'marked'],
])('a FIBTEM A5 of %d is %s', (a5, severity) => {
  expect(assessFibrinogen({ FIBTEM: { a5 } }).severity).toBe(severity);
});

test.each([
  [20.4, 'mild', ['FIBTEM.a5']],
  [20.3, 'marked', ['FIBTEM.a5', 'EXTEM.a5']],
])('with an EXTEM A5 of %d it is %s', (a5, severity, evidence) => {
  expect(assessFibrinogen({ EXTEM: { a5 }, FIBTEM: { a5: 8 } })).toMatchObject({
    severity,
    evidence,
    additionalAdvice: [],
  });
});

test('adds that the clot is firm when the EXTEM amplitude is not low', () => {
  expect(assessFibrinogen({ EXTEM: { a5: 34 }, FIBTEM: { a5: 8 } })).toMatchObject({
    advice: 'fibrinogen',
    additionalAdvice: ['clotFirmOverall'],
  });
});

test.each([
  ['context', { context: 'obstetric' }],
  ['set', { rangeSet: DEFAULT_RANGE_SETS.obstetric }],
])('omits the firm clot caveat with the obstetric %s', (_description, overrides) => {
  expect(assessFibrinogen({ EXTEM: { a5: 40 }, FIBTEM: { a5: 8 } }, overrides).additionalAdvice).toEqual([]);
});

test('60 % of an edited limit is mild despite floating-point error', () => {
  const rangeSet = editAdultLimits('FIBTEM.a5', { low: 16.1 });

  expect(assessFibrinogen({ FIBTEM: { a5: 9.66 } }, { rangeSet }).severity).toBe('mild');
});

test('a missing low limit never flags', () => {
  expect(
    assessFibrinogen({ FIBTEM: { a5: 0 } }, { rangeSet: editAdultLimits('FIBTEM.a5', { low: null }) }),
  ).toBeNull();
});
