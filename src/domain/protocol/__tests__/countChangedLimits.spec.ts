import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { countChangedLimits } from '../countChangedLimits';

const { adult } = DEFAULT_RANGE_SETS;

test.each([
  [{ low: 38, high: 79 }, 0],
  [{ low: 40, high: 79 }, 1],
  [{ low: 38, high: 85 }, 1],
  [{ low: null, high: 85 }, 2],
])('EXTEM CT limits %j differ from the adult set in %i', (ct, expectedCount) => {
  const rangeSet = { ...adult, limits: { ...adult.limits, EXTEM: { ...adult.limits.EXTEM, ct } } };
  expect(countChangedLimits(rangeSet, adult)).toBe(expectedCount);
});
