import { editAdultLimits, evaluateValues } from './caseBuilders';

test.each([
  ['trauma', ['tranexamicAcidWithoutDelay']],
  ['obstetric', ['tranexamicAcidWithoutDelay']],
  ['cardiac', []],
  ['other', []],
])('the %s context gives the notes %j', (context, expectedNotes) => {
  expect(evaluateValues({}, { context }).caseNotes).toEqual(expectedNotes);
});

test.each([
  ['a ratio of exactly 1.25', 400, 320, ['heparinPartlyCorrected']],
  ['a ratio under 1.25', 400, 321, ['heptemHighNotHeparin']],
  ['an INTEM CT in range', 200, 300, ['heptemHighNotHeparin']],
  ['a heparin finding', 400, 300, []],
  ['a blank INTEM CT', null, 300, ['heptemHighNotHeparin']],
])('a high HEPTEM CT with %s', (_description, intemCt, heptemCt, expectedNotes) => {
  expect(evaluateValues({ INTEM: { ct: intemCt }, HEPTEM: { ct: heptemCt } }).caseNotes).toEqual(
    expectedNotes,
  );
});

test('a HEPTEM CT in range gives no note', () => {
  expect(evaluateValues({ INTEM: { ct: 200 }, HEPTEM: { ct: 240 } }).caseNotes).toEqual([]);
});

test.each([
  [600, []],
  [601, ['flatFibtem']],
])('a FIBTEM CT of %d gives the notes %j', (ct, expectedNotes) => {
  expect(evaluateValues({ FIBTEM: { ct } }).caseNotes).toEqual(expectedNotes);
});

test('the flat FIBTEM note follows an edited limit', () => {
  const rangeSet = editAdultLimits('FIBTEM.ct', { high: 300 });

  expect(evaluateValues({ FIBTEM: { ct: 301 } }, { rangeSet }).caseNotes).toEqual(['flatFibtem']);
});
