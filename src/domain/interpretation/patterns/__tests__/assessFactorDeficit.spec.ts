import { editAdultLimits, getPatternResult } from '../../__tests__/caseBuilders';

const assessFactors = (values, overrides) => getPatternResult('FACTOR_DEFICIT', values, overrides);
const ISOLATED_LONG_CT = { EXTEM: { ct: 80 }, FIBTEM: { a5: 12 } };

test('advises factors for an isolated long EXTEM CT', () => {
  expect(assessFactors(ISOLATED_LONG_CT)).toEqual({
    code: 'FACTOR_DEFICIT',
    severity: 'mild',
    evidence: ['EXTEM.ct'],
    advice: 'factors',
    additionalAdvice: [],
  });
});

test.each([
  [118.4, 12, 'mild'],
  [118.5, 12, 'marked'],
  [157.9, 8, 'mild'],
  [158, 8, 'marked'],
])('EXTEM CT %d with FIBTEM A5 %d is %s', (ct, a5, severity) => {
  expect(assessFactors({ EXTEM: { ct }, FIBTEM: { a5 } }).severity).toBe(severity);
});

test.each([
  ['a fibrinogen deficit', { FIBTEM: { a5: 8 } }, 'other', 'replaceFibrinogenFirst'],
  ['no FIBTEM amplitude', { FIBTEM: { ct: 60 } }, 'other', 'checkFibtemFirst'],
  ['a high INTEM CT and no HEPTEM', { INTEM: { ct: 241 } }, 'other', 'runHeptemFirst'],
  ['an INTEM CT in range and no HEPTEM', { INTEM: { ct: 240 } }, 'cardiac', 'factors'],
  ['a high HEPTEM CT', { INTEM: { ct: 300 }, HEPTEM: { ct: 310 } }, 'cardiac', 'repeatForProtamineExcess'],
  ['a high HEPTEM CT', { INTEM: { ct: 300 }, HEPTEM: { ct: 310 } }, 'trauma', 'factors'],
  ['a HEPTEM CT in range', { HEPTEM: { ct: 240 } }, 'cardiac', 'factors'],
])('with %s (%j) in the %s context, the advice is %s', (_description, values, context, advice) => {
  expect(assessFactors({ ...ISOLATED_LONG_CT, ...values }, { context })).toMatchObject({
    advice,
    additionalAdvice: [],
  });
});

test('the most urgent variant is the advice and the others follow it', () => {
  expect(assessFactors({ EXTEM: { ct: 100 }, INTEM: { ct: 300 }, FIBTEM: { a5: 5 } })).toMatchObject({
    advice: 'replaceFibrinogenFirst',
    additionalAdvice: ['runHeptemFirst'],
  });
});

test('heparin masks it from a CT ratio of 1.25', () => {
  expect(assessFactors({ ...ISOLATED_LONG_CT, INTEM: { ct: 250 }, HEPTEM: { ct: 200 } })).toEqual({
    code: 'FACTOR_DEFICIT',
    reasonKey: 'maskedByHeparin',
    maskedBy: 'HEPARIN_EFFECT',
  });
});

test('a CT ratio of 1.25 without a heparin finding does not mask it', () => {
  expect(assessFactors({ ...ISOLATED_LONG_CT, INTEM: { ct: 200 }, HEPTEM: { ct: 160 } }).advice).toBe(
    'factors',
  );
});

test('an EXTEM CT in range is not masked by heparin', () => {
  expect(assessFactors({ EXTEM: { ct: 79 }, INTEM: { ct: 400 }, HEPTEM: { ct: 200 } })).toBeNull();
});

test('1.5 times an edited limit is marked despite floating-point error', () => {
  const rangeSet = editAdultLimits('EXTEM.ct', { high: 70.2 });

  expect(assessFactors({ EXTEM: { ct: 105.3 } }, { rangeSet }).severity).toBe('marked');
});
