import * as fc from 'fast-check';
import { assertProperty, generateValue } from '../../interpretation/__tests__/arbitraries';
import { evaluateValues } from '../../interpretation/__tests__/caseBuilders';

const LOW_FIBRINOGEN = { FIBTEM: { a5: 5 } };
const LOW_PLATELETS = { EXTEM: { a5: 25 }, FIBTEM: { a5: 12 } };

test.each([
  ['fibrinogenGrams', 0.5, 39.99, LOW_FIBRINOGEN],
  ['fibrinogenGrams', 40, 300, LOW_FIBRINOGEN],
  ['plateletMilliliters', 0.5, 39.99, LOW_PLATELETS],
  ['plateletUnits', 40, 300, LOW_PLATELETS],
])('%s never falls as weight rises from %d to %d kg', (doseField, minKg, maxKg, values) => {
  const weight = fc
    .integer({ min: minKg * 100, max: Math.round(maxKg * 100) })
    .map((hundredths) => hundredths / 100);

  assertProperty(
    fc.tuple(weight, weight, generateValue('fibrinogenTargetIncreaseMm')),
    ([firstKg, secondKg, fibrinogenTargetIncreaseMm]) => {
      const getAmount = (weightKg) =>
        evaluateValues(values, { weightKg, fibrinogenTargetIncreaseMm }).doses[doseField];

      expect(getAmount(Math.max(firstKg, secondKg))).toBeGreaterThanOrEqual(
        getAmount(Math.min(firstKg, secondKg)),
      );
    },
  );
});
