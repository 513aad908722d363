import { createLocalizer } from '../createLocalizer';

const GERMAN = { languageCode: 'de', languageTag: 'de-DE', decimalSeparator: ',' };
const FRENCH = { languageCode: 'fr', languageTag: 'fr-FR', decimalSeparator: ',' };
const MEXICAN_SPANISH = { languageCode: 'es', languageTag: 'es-MX', decimalSeparator: '.' };

test('the system preference selects the first supported language', () => {
  expect(createLocalizer('system', [GERMAN, FRENCH]).language).toBe('fr');
});

test('the system preference selects English when no language is supported', () => {
  expect(createLocalizer('system', [GERMAN]).language).toBe('en');
});

test('a chosen language overrides the system', () => {
  expect(createLocalizer('es', [FRENCH]).language).toBe('es');
});

test.each([
  ['en', '7.5'],
  ['es', '7,5'],
  ['fr', '7,5'],
])('%s writes 7.5 as %s', (language, expectedText) => {
  expect(createLocalizer(language, []).formatNumber(7.5)).toBe(expectedText);
});

test("decimals follow the phone's region for that language", () => {
  expect(createLocalizer('es', [MEXICAN_SPANISH]).formatNumber(7.5)).toBe('7.5');
});

test('thousands are not grouped', () => {
  expect(createLocalizer('en', []).formatNumber(3600)).toBe('3600');
});

test('floating-point error is not displayed', () => {
  expect(createLocalizer('en', []).formatNumber(0.1 + 0.2)).toBe('0.3');
});

test.each([
  ['en', 1, 'unit'],
  ['en', 2, 'units'],
  ['es', 0, 'unidades'],
  ['fr', 0, 'unité'],
  ['fr', 2, 'unités'],
])('%s selects the plural form for %s', (language, count, expectedText) => {
  expect(createLocalizer(language, []).t('dose.unit', { count })).toBe(expectedText);
});

test('a date and time are local, on the 24-hour clock', () => {
  expect(createLocalizer('fr', []).formatDateTime(new Date(2027, 0, 10, 0, 5))).toBe('10 janv. 2027, 00:05');
});
