import { editAdultLimits, getPatternResult } from '../../__tests__/caseBuilders';

function assessHeparin(intemCt, heptemCt, overrides) {
  return getPatternResult('HEPARIN_EFFECT', { INTEM: { ct: intemCt }, HEPTEM: { ct: heptemCt } }, overrides);
}

test('advises protamine when HEPTEM corrects the CT', () => {
  expect(assessHeparin(400, 200)).toEqual({
    code: 'HEPARIN_EFFECT',
    severity: 'marked',
    evidence: ['INTEM.ct', 'HEPTEM.ct'],
    advice: 'protamine',
    additionalAdvice: [],
  });
});

test.each([
  ['a ratio of exactly 1.25', 250, 200, 'mild', 'protamine'],
  ['a ratio of 1.25 with floating-point error', 250.45, 200.36, 'mild', 'protamine'],
  ['a ratio under 1.25', 250, 201, 'mild', 'repeatWithoutProtamine'],
  ['a shortening of 25 % with floating-point error', 400.4, 300.3, 'marked', 'protamine'],
  ['a HEPTEM CT of 0', 300, 0, 'marked', 'protamine'],
])('grades %s', (_description, intemCt, heptemCt, severity, advice) => {
  expect(assessHeparin(intemCt, heptemCt)).toMatchObject({ severity, advice });
});

test.each([
  ['INTEM CT is at its limit', 240, 120],
  ['INTEM CT is in range and HEPTEM is blank', 200, null],
  ['HEPTEM CT is high and less than 25 % shorter', 400, 301],
])('is not found when %s', (_description, intemCt, heptemCt) => {
  expect(assessHeparin(intemCt, heptemCt)).toBeNull();
});

test('is not assessable with a high INTEM CT and no HEPTEM CT', () => {
  expect(assessHeparin(241, null)).toEqual({
    code: 'HEPARIN_EFFECT',
    reasonKey: 'noHeptemCt',
    maskedBy: null,
  });
});

test.each([260, 270])(
  'a HEPTEM CT of %d within an edited limit is not shorter than an INTEM CT of 260',
  (heptemCt) => {
    expect(
      assessHeparin(260, heptemCt, { rangeSet: editAdultLimits('HEPTEM.ct', { high: 300 }) }),
    ).toBeNull();
  },
);

test('follows an edited INTEM CT limit', () => {
  expect(assessHeparin(220, 160, { rangeSet: editAdultLimits('INTEM.ct', { high: 205 }) }).severity).toBe(
    'marked',
  );
});
