import { parseBoxes, parseText } from '../../../../test/scan/summarizeResult';
import { typesetText } from '../../../../test/scan/typeset';
import { MAX_WORD_COUNT } from '../parseRecognizedText';

it.each([
  ['CK R 9.4 CRT A10 51', 'teg'],
  ['CFF A10 12 mm', 'teg'],
  ['EX-test CT 60 s', 'clotpro'],
  ['ClotPro FIBtest A5 9 mm', 'clotpro'],
  ['word '.repeat(MAX_WORD_COUNT + 1), 'tooManyWords'],
])('refuses text %# as a whole', (text, refusal) => {
  expect(parseText(text)).toEqual({ rows: [], fieldsWithoutValue: [], refusal });
});

it('refuses more boxes than MAX_WORD_COUNT', () => {
  expect(parseBoxes(typesetText('word '.repeat(MAX_WORD_COUNT + 1), 0, 0)).refusal).toBe('tooManyWords');
});

it('accepts exactly MAX_WORD_COUNT words', () => {
  expect(parseText('word '.repeat(MAX_WORD_COUNT)).refusal).toBeNull();
});

it('accepts a laboratory report that also lists creatine kinase', () => {
  expect(parseText('CK 120 U/L\nEXTEM CT 60 s').rows).toHaveLength(1);
});
