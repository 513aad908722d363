import { editAdultLimits, getPatternResult } from '../../__tests__/caseBuilders';

const assessPlatelets = (values, overrides) => getPatternResult('PLATELET_DEFICIT', values, overrides);

test('advises platelets and names the amplitude of each channel as evidence', () => {
  expect(assessPlatelets({ EXTEM: { a5: 33 }, FIBTEM: { a10: 10 } })).toEqual({
    code: 'PLATELET_DEFICIT',
    severity: 'mild',
    evidence: ['EXTEM.a5', 'FIBTEM.a10'],
    advice: 'platelets',
    additionalAdvice: [],
  });
});

test.each([
  [20.4, 'mild'],
  [20.3, 'marked'],
])('an EXTEM A5 of %d is %s', (a5, severity) => {
  expect(assessPlatelets({ EXTEM: { a5 }, FIBTEM: { a5: 12 } }).severity).toBe(severity);
});

test.each([
  [25, null, 'lowExtemWithoutFibtem', null],
  [20.4, 8, 'maskedByFibrinogen', 'FIBRINOGEN_DEFICIT'],
  [20.3, 8, 'maskedByFibrinogenWeakClot', 'FIBRINOGEN_DEFICIT'],
])('EXTEM A5 %d with FIBTEM A5 %s is not assessable: %s', (extemA5, fibtemA5, reasonKey, maskedBy) => {
  expect(assessPlatelets({ EXTEM: { a5: extemA5 }, FIBTEM: { a5: fibtemA5 } })).toEqual({
    code: 'PLATELET_DEFICIT',
    reasonKey,
    maskedBy,
  });
});

test.each([
  [40, 34, 'treatLysisFirst'],
  [40, 33, 'platelets'],
  [40, null, 'platelets'],
  [15, 40, 'platelets'],
])('EXTEM ML %d with APTEM A5 %s gives the advice %s', (ml, aptemA5, advice) => {
  expect(assessPlatelets({ EXTEM: { a5: 25, ml }, FIBTEM: { a5: 12 }, APTEM: { a5: aptemA5 } }).advice).toBe(
    advice,
  );
});

test('follows an edited EXTEM A5 limit', () => {
  const rangeSet = editAdultLimits('EXTEM.a5', { low: 25 });

  expect(assessPlatelets({ EXTEM: { a5: 25 }, FIBTEM: { a5: 12 } }, { rangeSet })).toBeNull();
});
