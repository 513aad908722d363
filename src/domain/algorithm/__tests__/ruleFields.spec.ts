import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { splitFieldKey } from '../../entities/channel';
import { FINDING_CODES } from '../../entities/finding';
import { getFieldLimits } from '../../entities/rangeSet';
import { createChannels, evaluateValues } from '../../interpretation/__tests__/caseBuilders';
import { listRuleFields, listRuleThresholds } from '../ruleFields';

/** The nearest whole value that satisfies each threshold of the rule. */
function createSatisfyingValues(code) {
  const entries = listRuleThresholds([], code).map(({ fieldKey, operator }) => {
    const { channel, param } = splitFieldKey(fieldKey);
    const { low, high } = getFieldLimits(DEFAULT_RANGE_SETS.adult, fieldKey);
    return [channel, { [param]: { '<': low - 1, '≥': low, '>': high + 1, '≤': high }[operator] }];
  });
  return Object.fromEntries(entries);
}

test.each(FINDING_CODES)(
  'values that satisfy the thresholds of %s give that finding, on those fields',
  (code) => {
    const fieldKeys = listRuleThresholds([], code).map(({ fieldKey }) => fieldKey);

    expect(evaluateValues(createSatisfyingValues(code)).findings).toMatchObject([
      { code, evidence: fieldKeys },
    ]);
  },
);

test('the thresholds follow the amplitude that each channel has', () => {
  const channels = createChannels({ EXTEM: { a10: 40, mcf: 50 }, FIBTEM: { mcf: 12 } });

  expect(listRuleThresholds(channels, 'PLATELET_DEFICIT')).toEqual([
    { fieldKey: 'EXTEM.a10', operator: '<' },
    { fieldKey: 'FIBTEM.mcf', operator: '≥' },
  ]);
});

test('a blank field is not listed', () => {
  expect(listRuleFields(createChannels({ INTEM: { mcf: 60 } }), 'HYPERCOAGULABLE')).toEqual(['INTEM.mcf']);
});
