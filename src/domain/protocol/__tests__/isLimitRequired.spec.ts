import { isLimitRequired } from '../isLimitRequired';

test.each([
  ['FIBTEM', 'a5', 'low', true],
  ['FIBTEM', 'a5', 'high', false],
  ['HEPTEM', 'ct', 'high', true],
  ['INTEM', 'a5', 'low', false],
])('%s %s %s is required: %s', (channel, param, bound, isRequired) => {
  expect(isLimitRequired(channel, param, bound)).toBe(isRequired);
});
