import * as fc from 'fast-check';
import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { CHANNELS, PARAMS } from '../../entities/channel';
import { CLINICAL_CONTEXTS } from '../../entities/evaluation';
import { INPUT_LIMITS } from '../../entry/parseFieldText';

export function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), { seed: 20_270_110, numRuns: 300 });
}

/** Mostly values with one decimal, as typed, and sometimes any double within the input limits. */
export function generateValue(field) {
  const { min, max } = INPUT_LIMITS[field];
  const tenths = fc.integer({ min: min * 10, max: max * 10 }).map((count) => count / 10);
  return fc.oneof(tenths, tenths, fc.double({ min, max, noNaN: true }));
}

function generateOptionalValue(field) {
  return fc.option(generateValue(field), { freq: 3 });
}

function generateRecord(keys, generateEntry) {
  return fc.record(Object.fromEntries(keys.map((key) => [key, generateEntry(key)])));
}

export function generateChannelResult(channel) {
  return generateRecord(PARAMS, generateOptionalValue).map((values) => ({ channel, ...values }));
}

export function generateChannelLimits() {
  return generateRecord(PARAMS, (param) =>
    fc
      .tuple(generateOptionalValue(param), generateOptionalValue(param))
      .map(([low, high]) =>
        low !== null && high !== null && low > high ? { low: high, high: low } : { low, high },
      ),
  );
}

function generateRangeSet() {
  const bundledSet = fc.constantFrom(...Object.values(DEFAULT_RANGE_SETS));
  const editedSet = fc
    .tuple(bundledSet, generateRecord(CHANNELS, generateChannelLimits))
    .map(([rangeSet, limits]) => ({ ...rangeSet, preset: 'custom', limits }));
  return fc.oneof(bundledSet, editedSet);
}

export function generateCaseInput() {
  return fc.record({
    weightKg: generateOptionalValue('weightKg'),
    context: fc.constantFrom(...CLINICAL_CONTEXTS),
    channels: fc.tuple(...CHANNELS.map(generateChannelResult)),
    rangeSet: generateRangeSet(),
    doseConstants: generateRecord(['fibrinogenDivisor', 'plateletMmPerUnit'], generateValue),
    fibrinogenTargetIncreaseMm: generateValue('fibrinogenTargetIncreaseMm'),
  });
}
