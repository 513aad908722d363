import { readMeasurement } from '../measurement';
import { createCaseInput } from './caseBuilders';

test('a field with no limits has infinite bounds and is never flagged', () => {
  expect(readMeasurement(createCaseInput({ FIBTEM: { cft: 900 } }), 'FIBTEM.cft')).toEqual({
    fieldKey: 'FIBTEM.cft',
    value: 900,
    lowLimit: -Infinity,
    highLimit: Infinity,
    isLow: false,
    isHigh: false,
  });
});
