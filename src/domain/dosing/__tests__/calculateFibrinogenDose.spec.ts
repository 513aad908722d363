import { calculateFibrinogenDose } from '../calculateFibrinogenDose';

function calculateDose(weightKg, targetIncreaseMm = 10, fibrinogenDivisor = 140) {
  return calculateFibrinogenDose({ targetIncreaseMm, weightKg, fibrinogenDivisor });
}

test('an adult dose has a cryoprecipitate equivalent', () => {
  expect(calculateDose(70)).toEqual({
    grams: 5,
    milligramsPerKg: null,
    cryoprecipitateUnits: 25,
    isAboveUsualFirstDose: false,
  });
});

test('a child dose has the mg/kg of its rounded amount', () => {
  expect(calculateDose(3)).toEqual({
    grams: 0.21,
    milligramsPerKg: 70,
    cryoprecipitateUnits: null,
    isAboveUsualFirstDose: false,
  });
});

test.each([
  ['rounds down to 0.5 g', 73.4, 10, 140, 5],
  ['rounds x.25 g up', 73.5, 10, 140, 5.5],
  ['rounds x.25 g up despite floating-point error', 75.6, 12.5, 140, 7],
  ['rounds to 0.5 g at 40 kg', 40, 10, 140, 3],
  ['rounds to 0.01 g under 40 kg', 39.9, 10, 140, 2.85],
  ['rounds a child half step up despite floating-point error', 2.9, 10, 200, 0.15],
  ['returns a child dose with exactly two decimals', 4.9, 10, 140, 0.35],
  ['gives an adult at least 0.5 g', 40, 1, 200, 0.5],
  ['gives a child at least 0.01 g', 0.5, 1, 200, 0.01],
])('%s', (_description, weightKg, targetIncreaseMm, divisor, expectedGrams) => {
  expect(calculateDose(weightKg, targetIncreaseMm, divisor).grams).toBe(expectedGrams);
});

test('cryoprecipitate units are whole', () => {
  expect(calculateDose(77).cryoprecipitateUnits).toBe(28);
});

test('mg/kg is whole', () => {
  expect(calculateDose(14).milligramsPerKg).toBe(71);
});

test.each([
  [84, 6, false],
  [91, 6.5, true],
])('%d kg gives %d g, above the usual first dose: %s', (weightKg, grams, isAboveUsualFirstDose) => {
  expect(calculateDose(weightKg)).toMatchObject({ grams, isAboveUsualFirstDose });
});
