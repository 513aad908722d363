import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { buildReferenceBand } from '../buildReferenceBand';

const ADULT_LIMITS = DEFAULT_RANGE_SETS.adult.limits;

test('the low edge follows the longest CT and the lowest amplitudes', () => {
  const { getLowMm } = buildReferenceBand(ADULT_LIMITS.EXTEM);

  expect([0, 300, 600, 1500].map((seconds) => Math.round(getLowMm(79 + seconds)))).toEqual([0, 34, 43, 50]);
});

test('the high edge follows the shortest CT and the highest amplitudes, without lysis', () => {
  const { getHighMm } = buildReferenceBand(ADULT_LIMITS.EXTEM);

  expect([0, 300, 600, 5400].map((seconds) => Math.round(getHighMm(38 + seconds)))).toEqual([0, 55, 65, 72]);
});

test('the low edge falls by the highest ML', () => {
  expect(buildReferenceBand(ADULT_LIMITS.EXTEM).getLowMm(5400)).toBeCloseTo(42.5);
});

test('the FIBTEM band does not wait for the flat-trace CT limit', () => {
  expect(buildReferenceBand(ADULT_LIMITS.FIBTEM).getLowMm(400)).toBeGreaterThanOrEqual(9);
});
