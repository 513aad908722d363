import { buildClotCurve } from '../../domain/curve/buildClotCurve';
import { getFieldValue } from '../../domain/entities/channel';
import { FINDING_CODES } from '../../domain/entities/finding';
import { getFieldLimits, getRangeStatus } from '../../domain/entities/rangeSet';
import { evaluateCase } from '../../domain/interpretation/evaluateCase';
import { findOutOfRangeFields } from '../../domain/interpretation/findOutOfRangeFields';
import { DEFAULT_RANGE_SETS } from '../defaultRangeSets';
import { DEFAULT_DOSE_CONSTANTS } from '../defaultSettings';
import { createFibtemExample, IN_RANGE_CHANNELS, PATTERN_EXAMPLES } from '../guideExamples';

describe.each(Object.values(DEFAULT_RANGE_SETS))('with the $id ranges', (rangeSet) => {
  test.each(FINDING_CODES)('the example of %s gives that finding alone, from its trigger', (code) => {
    const { channels, trigger } = PATTERN_EXAMPLES[code];
    const { findings } = evaluateCase({
      channels,
      rangeSet,
      weightKg: null,
      context: 'other',
      doseConstants: DEFAULT_DOSE_CONSTANTS,
      fibrinogenTargetIncreaseMm: 10,
    });
    expect(findings.map((finding) => [finding.code, finding.evidence[0]])).toEqual([
      [code, trigger.fieldKey],
    ]);
  });

  test.each(FINDING_CODES)('the trigger of %s is on the stated side of its range', (code) => {
    const { channels, trigger } = PATTERN_EXAMPLES[code];
    const value = getFieldValue(channels, trigger.fieldKey);
    expect(getRangeStatus(value, getFieldLimits(rangeSet, trigger.fieldKey))).toBe(trigger.status);
  });

  test('the channel examples are in range', () => {
    expect(findOutOfRangeFields(IN_RANGE_CHANNELS, rangeSet)).toEqual([]);
  });
});

test.each([0, 1, 10, 20])('the FIBTEM example is drawn solid after a rise of %i mm', (increaseMm) => {
  const curve = buildClotCurve(createFibtemExample(increaseMm), DEFAULT_RANGE_SETS.adult.limits.FIBTEM);
  expect(curve.missingParams).toEqual([]);
});
