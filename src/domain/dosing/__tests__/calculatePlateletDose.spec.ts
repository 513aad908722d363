import { calculatePlateletDose } from '../calculatePlateletDose';

function calculateDose(overrides) {
  return calculatePlateletDose({
    extemAmplitudeMm: 25,
    lowLimitMm: 34,
    plateletMmPerUnit: 8,
    weightKg: 70,
    isPediatric: false,
    ...overrides,
  });
}

test.each([
  [33.9999999999, 1, []],
  [26, 1, []],
  [25.9, 2, []],
  [18, 2, []],
  [17.9, 3, ['plateletsAboveFirstDose']],
])('an EXTEM amplitude of %d mm needs %d adult units', (extemAmplitudeMm, units, notes) => {
  expect(calculateDose({ extemAmplitudeMm })).toEqual({ units, milliliters: null, notes });
});

test('floating-point error adds no unit', () => {
  expect(calculateDose({ lowLimitMm: 32.2, extemAmplitudeMm: 24.2 }).units).toBe(1);
});

test.each([
  [3.24, 32, []],
  [3.25, 33, []],
  [30, 300, []],
  [30.1, 300, ['plateletVolumeCapped']],
  [39.9, 300, ['plateletVolumeCapped']],
])('a child of %d kg gets %d mL', (weightKg, milliliters, notes) => {
  expect(calculateDose({ weightKg })).toEqual({ units: null, milliliters, notes });
});

test('a pediatric patient of 40 kg gets adult units', () => {
  expect(calculateDose({ weightKg: 40, isPediatric: true })).toEqual({
    units: 2,
    milliliters: null,
    notes: [],
  });
});

test('an adult without a weight gets adult units', () => {
  expect(calculateDose({ weightKg: null }).units).toBe(2);
});

test('a child without a weight gets no dose', () => {
  expect(calculateDose({ weightKg: null, isPediatric: true })).toEqual({
    units: null,
    milliliters: null,
    notes: ['plateletsNeedWeight'],
  });
});
