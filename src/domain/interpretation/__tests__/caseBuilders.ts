import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import {
  DEFAULT_DOSE_CONSTANTS,
  DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM,
} from '../../../config/defaultSettings';
import { createChannelResult, splitFieldKey } from '../../entities/channel';
import { evaluateCase } from '../evaluateCase';

/** `values` is keyed by channel: `{ EXTEM: { ct: 60 } }`. */
export function createChannels(values) {
  return Object.entries(values).map(([channel, params]) => createChannelResult(channel, params));
}

export function createCaseInput(values, overrides = {}) {
  return {
    weightKg: 70,
    context: 'other',
    channels: createChannels(values),
    rangeSet: DEFAULT_RANGE_SETS.adult,
    doseConstants: DEFAULT_DOSE_CONSTANTS,
    fibrinogenTargetIncreaseMm: DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM,
    ...overrides,
  };
}

export function evaluateValues(values, overrides) {
  return evaluateCase(createCaseInput(values, overrides));
}

/** Returns the finding, the not-assessable entry, or `null` when the pattern was assessed and not found. */
export function getPatternResult(code, values, overrides) {
  const { findings, notAssessable } = evaluateValues(values, overrides);
  return [...findings, ...notAssessable].find((result) => result.code === code) ?? null;
}

export function editAdultLimits(fieldKey, changes) {
  const { channel, param } = splitFieldKey(fieldKey);
  const { limits, ...rangeSet } = DEFAULT_RANGE_SETS.adult;
  const channelLimits = { ...limits[channel], [param]: { ...limits[channel][param], ...changes } };
  return { ...rangeSet, preset: 'custom', limits: { ...limits, [channel]: channelLimits } };
}
