import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { createChannelResult } from '../../entities/channel';
import { buildClotCurve } from '../buildClotCurve';

const COMPLETE_VALUES = { ct: 96, cft: 232, a5: 24, a10: 33, mcf: 44, ml: 50 };

function buildCurve(values, channel = 'EXTEM') {
  return buildClotCurve(createChannelResult(channel, values), DEFAULT_RANGE_SETS.adult.limits[channel]);
}

function getPeakMm(curve) {
  return curve.getAmplitudeMm(curve.peakTimeSeconds);
}

test('a channel with no values has no curve', () => {
  expect(buildCurve({})).toBeNull();
});

test('the flat line ends at CT', () => {
  const curve = buildCurve({ ct: 60, cft: 100, mcf: 60 });

  expect([0, 60, 61].map((seconds) => curve.getAmplitudeMm(seconds) > 0)).toEqual([false, false, true]);
});

test('peaks at MCF between 20 and 30 minutes', () => {
  const curve = buildCurve(COMPLETE_VALUES);

  expect(getPeakMm(curve)).toBe(44);
  expect(curve.peakTimeSeconds).toBeGreaterThan(20 * 60);
  expect(curve.peakTimeSeconds).toBeLessThan(30 * 60);
});

test('has no kink after CT', () => {
  const { getAmplitudeMm } = buildCurve(COMPLETE_VALUES);

  const slopeChanges = Array.from({ length: 5400 }, (_, index) => {
    const seconds = COMPLETE_VALUES.ct + 1 + index;
    return Math.abs(getAmplitudeMm(seconds + 1) - 2 * getAmplitudeMm(seconds) + getAmplitudeMm(seconds - 1));
  });
  expect(Math.max(...slopeChanges)).toBeLessThan(0.002);
});

test('draws no shoulder when CFT ends just before an A5 of 20 mm', () => {
  const { getAmplitudeMm } = buildCurve({ ct: 60, cft: 295, a5: 20, a10: 29, mcf: 40 });

  expect(getAmplitudeMm(360) - getAmplitudeMm(355)).toBeGreaterThan(0.1);
});

test.each([
  [50, 22],
  [100, 0],
  [0, 44],
  [null, 44],
])('with an ML of %s it is at %d mm from 60 minutes after the peak', (ml, expectedMm) => {
  const { getAmplitudeMm, peakTimeSeconds } = buildCurve({ ...COMPLETE_VALUES, ml });

  expect([3600, 9000].map((seconds) => getAmplitudeMm(peakTimeSeconds + seconds))).toEqual([
    expectedMm,
    expectedMm,
  ]);
});

test.each([
  ['EXTEM', COMPLETE_VALUES, []],
  ['EXTEM', { ct: 60, cft: 100, mcf: 60, ml: 0 }, []],
  ['EXTEM', { a5: 40 }, ['ct', 'cft', 'mcf', 'ml']],
  ['FIBTEM', { ct: 60, mcf: 19, ml: 0 }, []],
  ['FIBTEM', { ct: 60, mcf: 20, ml: 0 }, ['cft']],
  ['FIBTEM', { ct: 104, a5: 5 }, ['mcf', 'ml']],
])('%s %j is missing %j', (channel, values, expectedParams) => {
  expect(buildCurve(values, channel).missingParams).toEqual(expectedParams);
});

test.each([
  ['EXTEM', { ct: 96 }, 96],
  ['INTEM', { mcf: 60 }, 170],
  ['FIBTEM', { mcf: 15 }, 60],
])('%s %j starts to clot at %d s', (channel, values, expectedSeconds) => {
  expect(buildCurve(values, channel).clottingTimeSeconds).toBe(expectedSeconds);
});

test.each([
  ['EXTEM', { ct: 60 }, 61],
  ['EXTEM', { a5: 45 }, 63],
  ['EXTEM', { a5: 45, a10: 52 }, 61],
  ['EXTEM', { a5: 45, a10: 5 }, 63],
  ['EXTEM', { a10: 99 }, 100],
  ['EXTEM', { ct: 3600, a5: 0 }, 0],
  ['FIBTEM', { a5: 8 }, 10],
  ['FIBTEM', { cft: 400 }, 25],
])('%s %j has an estimated MCF of %d mm', (channel, values, expectedMm) => {
  expect(getPeakMm(buildCurve(values, channel))).toBe(expectedMm);
});

test('keeps A5 when CFT contradicts it', () => {
  expect(buildCurve({ ct: 60, cft: 900, a5: 45, mcf: 60 }).getAmplitudeMm(360)).toBeCloseTo(45);
});
