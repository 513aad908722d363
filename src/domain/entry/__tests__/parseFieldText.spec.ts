import { parseFieldText } from '../parseFieldText';

test('reads a decimal comma', () => {
  expect(parseFieldText('7,5', 'a5')).toEqual({ value: 7.5, errorCode: null });
});
