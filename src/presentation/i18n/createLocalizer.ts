import { I18n } from 'i18n-js';
import { LANGUAGES, type LanguageCode, type Preferences } from '../../domain/entities/settings';
import { messages as en } from './en';
import { messages as es } from './es';
import { messages as fr } from './fr';

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = KeyPaths<typeof en>;

export interface Localizer {
  language: LanguageCode;
  /**
   * `count` selects the plural form. Never pass a user's text in `values`: i18n-js expands placeholders
   * inside them.
   */
  t(key: MessageKey, values?: Record<string, string | number>): string;
  /** Never groups thousands, which `parseFieldText` would refuse as ambiguous. */
  formatNumber(value: number, fractionDigitCount?: number): string;
  formatQuantity(value: number, unit: string): string;
  formatDate(date: Date | string | number): string;
  /** On the 24-hour clock, as in clinical records. */
  formatTime(date: Date | string | number): string;
  formatDateTime(date: Date | string | number): string;
}

export interface SystemLocale {
  languageCode: string | null;
  languageTag: string;
  decimalSeparator: string | null;
}

const DEFAULT_DECIMAL_SEPARATORS: Record<LanguageCode, string> = { en: '.', es: ',', fr: ',' };
const MAX_FRACTION_DIGIT_COUNT = 6;
const NO_BREAK_SPACE = '\u00a0';

const SPACE_BEFORE_SIGN = / (?=[:;?!%»])/g;
const SPACE_BEFORE_UNIT = /(\d) (?=(?:s|min|h|mm|g|mg|kg|mL)\b)/g;

const i18n = new I18n({ en, es, fr });
// French uses the singular for 0 as well as 1.
i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

function selectLanguage(preference: Preferences['language'], systemLocales: SystemLocale[]): LanguageCode {
  if (preference !== 'system') return preference;
  const supportedLanguages = systemLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Dates and decimals follow the phone's region when it has one for the language, such as es-MX. */
export function createLocalizer(
  preference: Preferences['language'],
  systemLocales: SystemLocale[],
): Localizer {
  const language = selectLanguage(preference, systemLocales);
  const regionalLocale = systemLocales.find(({ languageCode }) => languageCode === language);
  const decimalSeparator = regionalLocale?.decimalSeparator ?? DEFAULT_DECIMAL_SEPARATORS[language];
  const dateFormat = new Intl.DateTimeFormat(regionalLocale?.languageTag ?? language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  const localizer: Localizer = {
    language,
    t(key, values) {
      const message = i18n.t(key, { ...values, locale: language });
      return message
        .replace(SPACE_BEFORE_SIGN, NO_BREAK_SPACE)
        .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
    },
    formatNumber(value, fractionDigitCount) {
      const digits =
        fractionDigitCount === undefined
          ? String(Number(value.toFixed(MAX_FRACTION_DIGIT_COUNT)))
          : value.toFixed(fractionDigitCount);
      return digits.replace('.', decimalSeparator);
    },
    formatQuantity: (value, unit) => `${localizer.formatNumber(value)}${NO_BREAK_SPACE}${unit}`,
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatTime: (date) => new Date(date).toTimeString().slice(0, 'HH:MM'.length),
    formatDateTime: (date) => `${localizer.formatDate(date)}, ${localizer.formatTime(date)}`,
  };
  return localizer;
}
