import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { findTypoPrompts } from '../findTypoPrompts';
import { createCaseInput } from './caseBuilders';

function findPrompts(values, overrides) {
  return findTypoPrompts(createCaseInput(values, overrides));
}

test.each(['a5', 'a10'])('prompts when %s is above MCF', (param) => {
  expect(findPrompts({ INTEM: { [param]: 51, mcf: 50 } })).toEqual([
    { code: 'amplitudeAboveMcf', fieldKeys: [`INTEM.${param}`, 'INTEM.mcf'] },
  ]);
});

test.each(['a5', 'a10', 'mcf'])('prompts when FIBTEM %s is above the same EXTEM amplitude', (param) => {
  expect(findPrompts({ EXTEM: { [param]: 12 }, FIBTEM: { [param]: 40 } })).toEqual([
    { code: 'fibtemAboveExtem', fieldKeys: [`FIBTEM.${param}`, `EXTEM.${param}`] },
  ]);
});

test('prompts for a CFT when MCF is under 20 mm', () => {
  expect(findPrompts({ FIBTEM: { cft: 300, mcf: 19 } })).toEqual([
    { code: 'cftWithLowMcf', fieldKeys: ['FIBTEM.cft', 'FIBTEM.mcf'] },
  ]);
});

test.each([
  ['amplitudes equal to MCF', { EXTEM: { a5: 50, a10: 50, mcf: 50 } }],
  ['amplitudes with a blank MCF', { EXTEM: { a5: 40, a10: 50 } }],
  ['equal FIBTEM and EXTEM amplitudes', { EXTEM: { a5: 12 }, FIBTEM: { a5: 12 } }],
  ['different FIBTEM and EXTEM parameters', { EXTEM: { a5: 12 }, FIBTEM: { mcf: 14 } }],
  ['a CFT with an MCF of 20 mm', { EXTEM: { cft: 900, mcf: 20 } }],
  ['a CFT with a blank MCF', { EXTEM: { cft: 100 } }],
  ['a low MCF with a blank CFT', { FIBTEM: { mcf: 12 } }],
])('does not prompt for %s', (_description, values) => {
  expect(findPrompts(values)).toEqual([]);
});

test.each([
  [29.9, 'cardiac', 'pediatric', 'lowWeightForContext'],
  [60.1, 'pediatric', 'pediatric', 'highWeightForRangeSet'],
])('prompts for %d kg in the %s context with the %s set', (weightKg, context, rangeSetId, code) => {
  const rangeSet = DEFAULT_RANGE_SETS[rangeSetId];

  expect(findPrompts({}, { weightKg, context, rangeSet })).toEqual([{ code, fieldKeys: [] }]);
});

test.each([
  [30, 'other', 'adult'],
  [4, 'pediatric', 'pediatric'],
  [60, 'pediatric', 'pediatric'],
  [90, 'pediatric', 'adult'],
  [null, 'other', 'adult'],
])('does not prompt for %s kg in the %s context with the %s set', (weightKg, context, rangeSetId) => {
  expect(findPrompts({}, { weightKg, context, rangeSet: DEFAULT_RANGE_SETS[rangeSetId] })).toEqual([]);
});
