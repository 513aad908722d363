import * as fc from 'fast-check';
import { assertProperty } from '../../interpretation/__tests__/arbitraries';
import { parseFieldText } from '../parseFieldText';

test('any text gives no value, or one within the input limits', () => {
  assertProperty(fc.string({ unit: fc.constantFrom(...'0123456789.,- ex'), maxLength: 6 }), (text) => {
    const { value } = parseFieldText(text, 'ct');

    expect(value === null || (value >= 0 && value <= 3600)).toBe(true);
  });
});
