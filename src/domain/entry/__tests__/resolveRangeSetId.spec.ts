import { resolveRangeSetId } from '../resolveRangeSetId';

const DEFAULT_CRITERIA = {
  context: 'other',
  weightKg: null,
  rangeSetOverrideId: null,
  activeRangeSetId: 'adult',
};

test.each([
  ['a blank weight', {}, 'adult'],
  ['another active set', { activeRangeSetId: 'obstetric' }, 'obstetric'],
  ['a weight of 30 kg', { weightKg: 30 }, 'adult'],
  ['a weight under 30 kg', { weightKg: 29.9 }, 'pediatric'],
  ['the pediatric context', { context: 'pediatric', weightKg: 50 }, 'pediatric'],
  ['the obstetric context with a low weight', { context: 'obstetric', weightKg: 7 }, 'obstetric'],
  ['an override', { context: 'obstetric', weightKg: 7, rangeSetOverrideId: 'adult' }, 'adult'],
])('resolves %s', (_description, criteria, expectedId) => {
  expect(resolveRangeSetId({ ...DEFAULT_CRITERIA, ...criteria })).toBe(expectedId);
});
