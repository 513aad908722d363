import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { createChannels } from '../../interpretation/__tests__/caseBuilders';
import { hasSufficientData } from '../hasSufficientData';

test.each([
  ['no value', {}, false],
  ['a CT in range alone', { EXTEM: { ct: 60 } }, false],
  ['an amplitude in range alone', { EXTEM: { a5: 40 } }, false],
  ['a CT and an amplitude in different channels', { EXTEM: { ct: 60 }, FIBTEM: { a5: 12 } }, false],
  ['a CT and an amplitude in one channel', { EXTEM: { ct: 60, mcf: 60 }, FIBTEM: { a5: 12 } }, true],
  ['one low value', { FIBTEM: { a5: 5 } }, true],
  ['one high value', { EXTEM: { ml: 40 } }, true],
])('%s', (_description, values, isSufficient) => {
  expect(hasSufficientData(createChannels(values), DEFAULT_RANGE_SETS.adult)).toBe(isSufficient);
});
