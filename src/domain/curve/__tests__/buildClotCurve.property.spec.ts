import * as fc from 'fast-check';
import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { CHANNELS, hasAnyValue } from '../../entities/channel';
import {
  assertProperty,
  generateChannelLimits,
  generateChannelResult,
  generateValue,
} from '../../interpretation/__tests__/arbitraries';
import { buildClotCurve } from '../buildClotCurve';
import { buildCurvePath, getCurveExtent } from '../curvePath';

const FLOAT_TOLERANCE_MM = 1e-9;

const anyCurve = fc
  .tuple(
    fc
      .constantFrom(...CHANNELS)
      .chain(generateChannelResult)
      .filter(hasAnyValue),
    generateChannelLimits(),
  )
  .map(([channelResult, limits]) => ({ channelResult, curve: buildClotCurve(channelResult, limits) }));

function sampleAmplitudes(curve, endSeconds) {
  return Array.from({ length: 301 }, (_, index) => curve.getAmplitudeMm((endSeconds * index) / 300));
}

/** Each point is `[secondsAfterCt, amplitudeMm]`, in time order. */
function listTypedPoints({ cft, a5, a10 }) {
  return [
    [cft, 20],
    [300, a5],
    [600, a10],
  ]
    .filter((point) => !point.includes(null))
    .sort(([first], [second]) => first - second);
}

function hasRisingPoints(values) {
  const points = [...listTypedPoints(values), [Infinity, values.mcf ?? Infinity]];
  return points.every(([seconds, amplitudeMm], index) => {
    const [previousSeconds, previousMm] = points[index - 1] ?? [0, 0];
    return seconds > previousSeconds && amplitudeMm >= previousMm;
  });
}

test('passes within 0.5 mm of its typed points whenever they rise in time order', () => {
  const amplitude = fc.option(fc.integer({ min: 0, max: 100 }));
  const cft = fc.option(fc.oneof(fc.integer({ min: 1, max: 3600 }), fc.integer({ min: 280, max: 620 })));
  const risingValues = fc
    .record({
      ct: generateValue('ct'),
      cft,
      a5: amplitude,
      a10: amplitude,
      mcf: amplitude,
      ml: generateValue('ml'),
    })
    .filter(hasRisingPoints);

  assertProperty(fc.tuple(fc.constantFrom(...CHANNELS), risingValues), ([channel, values]) => {
    const curve = buildClotCurve({ channel, ...values }, DEFAULT_RANGE_SETS.adult.limits[channel]);

    const errorsMm = listTypedPoints(values).map(([seconds, amplitudeMm]) =>
      Math.abs(curve.getAmplitudeMm(values.ct + seconds) - amplitudeMm),
    );
    expect(Math.max(0, ...errorsMm)).toBeLessThanOrEqual(0.5);
  });
});

test('rises to its peak without a dip', () => {
  assertProperty(anyCurve, ({ curve }) => {
    const amplitudes = sampleAmplitudes(curve, curve.peakTimeSeconds);

    const gainsMm = amplitudes.slice(1).map((amplitudeMm, index) => amplitudeMm - amplitudes[index]);
    expect(Math.min(...gainsMm)).toBeGreaterThan(-FLOAT_TOLERANCE_MM);
  });
});

test('stays between 0 and MCF', () => {
  assertProperty(anyCurve, ({ channelResult, curve }) => {
    const amplitudes = sampleAmplitudes(curve, curve.peakTimeSeconds + 4000);

    expect(Math.min(...amplitudes)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...amplitudes)).toBeLessThanOrEqual(channelResult.mcf ?? 100);
  });
});

test('draws any accepted input with finite coordinates', () => {
  assertProperty(anyCurve, ({ channelResult, curve }) => {
    const { outline, area } = buildCurvePath(curve, {
      width: 340,
      height: 120,
      ...getCurveExtent([channelResult]),
    });

    expect(outline + area).toMatch(/^[MLZ\d. ]+$/);
  });
});
