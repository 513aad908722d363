import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { editAdultLimits, evaluateValues } from '../../interpretation/__tests__/caseBuilders';

const LOW_FIBRINOGEN = { FIBTEM: { a5: 5 } };
const LOW_PLATELETS = { EXTEM: { a5: 25 }, FIBTEM: { a5: 12 } };
const NO_DOSES = {
  fibrinogenTargetIncreaseMm: 10,
  fibrinogenGrams: null,
  fibrinogenMilligramsPerKg: null,
  cryoprecipitateUnits: null,
  expectedFibtemA5Mm: null,
  plateletUnits: null,
  plateletMilliliters: null,
  notes: [],
};

const getDoses = (values, overrides) => evaluateValues(values, overrides).doses;

test('a result with no finding has no dose', () => {
  expect(getDoses({ EXTEM: { a5: 40 }, FIBTEM: { a5: 12 } })).toEqual(NO_DOSES);
});

test('a fibrinogen deficit sets only the fibrinogen fields', () => {
  expect(getDoses(LOW_FIBRINOGEN)).toEqual({
    ...NO_DOSES,
    fibrinogenGrams: 5,
    cryoprecipitateUnits: 25,
    expectedFibtemA5Mm: 15,
  });
});

test('a platelet deficit sets only the platelet fields', () => {
  expect(getDoses(LOW_PLATELETS)).toEqual({ ...NO_DOSES, plateletUnits: 2 });
});

test('a fibrinogen dose without a weight asks for it', () => {
  expect(getDoses(LOW_FIBRINOGEN, { weightKg: null })).toEqual({
    ...NO_DOSES,
    expectedFibtemA5Mm: 15,
    notes: ['fibrinogenNeedsWeight'],
  });
});

test('a child fibrinogen dose has mg/kg', () => {
  expect(getDoses(LOW_FIBRINOGEN, { weightKg: 14 })).toMatchObject({
    fibrinogenGrams: 1,
    fibrinogenMilligramsPerKg: 71,
  });
});

test('a fibrinogen dose above 6 g has a note', () => {
  expect(getDoses(LOW_FIBRINOGEN, { weightKg: 100 }).notes).toEqual(['fibrinogenAboveUsualFirstDose']);
});

test('there is no expected A5 without a FIBTEM A5', () => {
  expect(getDoses({ FIBTEM: { a10: 5 } }).expectedFibtemA5Mm).toBeNull();
});

test('the fibrinogen dose follows the target and an edited divisor', () => {
  const overrides = {
    fibrinogenTargetIncreaseMm: 7,
    doseConstants: { fibrinogenDivisor: 160, plateletMmPerUnit: 8 },
  };

  expect(getDoses(LOW_FIBRINOGEN, overrides)).toMatchObject({
    fibrinogenTargetIncreaseMm: 7,
    fibrinogenGrams: 3,
    expectedFibtemA5Mm: 12,
  });
});

test('the platelet dose follows an edited limit and constant', () => {
  const overrides = {
    rangeSet: editAdultLimits('EXTEM.a5', { low: 40 }),
    doseConstants: { fibrinogenDivisor: 140, plateletMmPerUnit: 4 },
  };

  expect(getDoses(LOW_PLATELETS, overrides)).toMatchObject({
    plateletUnits: 4,
    notes: ['plateletsAboveFirstDose'],
  });
});

test.each([
  ['context', { context: 'pediatric' }],
  ['set', { rangeSet: DEFAULT_RANGE_SETS.pediatric }],
])('platelets need a weight with the pediatric %s', (_description, overrides) => {
  expect(getDoses(LOW_PLATELETS, { ...overrides, weightKg: null })).toEqual({
    ...NO_DOSES,
    notes: ['plateletsNeedWeight'],
  });
});
