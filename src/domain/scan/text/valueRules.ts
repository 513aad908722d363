import { createRule, type NumberToken, type TokenRule, type Unit } from './token';

const NUMBER = '\\d+(?:[.,]\\d+)?';
const SECONDS = 'se[cg](?:ondes?|onds?|undos?|s)?|s';
const MILLIMETRES = 'mm|rnm|mrn|nm|m[rn]?';
const OTHER_UNITS = 'min(?:ut[eo]s?)?|[°。]|deg|[mu]?g(?:/[dm]?l)?|kg|ml(?=$| [a-z])';
const UNIT = `${OTHER_UNITS}|${SECONDS}|${MILLIMETRES}|%`;
const FLAG = '(?:hh?|ll?|b|[↑↓▲▼!])';
const COMPARISON =
  '(?:[<>≤≥«»‹›]=?|(?:above|below|over|under|(?:more|less|greater)_than|up_to|hasta|(?:mayor|menor|superi(?:or|eure?)|inferi(?:or|eure?)|plus|moins|mas|menos)_(?:de|que|a)))';
const LIMIT_HEADING =
  'ref(?:eren[a-z]*)?|rango|range|norm(?:al|ale|e)s?|usuelles|limite?s?|lower|upper|max|target|high|low|alto|bajo|haut|bas';
const EARLIER_RESULT_HEADING = 'previo(?:us|s)?|prior|anteri(?:orites?|or(?:es)?|eure?s?)|precedente?s?';
const DASH = '[-~]';
const UNDERSCORE = '\\x5f';

const SECONDS_PATTERN = new RegExp(`^(?:${SECONDS})$`, 'i');
const MILLIMETRES_PATTERN = new RegExp(`^(?:${MILLIMETRES})$`, 'i');

function parseUnit(text: string): Unit {
  if (text === '%') return '%';
  if (SECONDS_PATTERN.test(text)) return 's';
  return MILLIMETRES_PATTERN.test(text) ? 'mm' : 'other';
}

function createNumber(digits: string, overrides: Partial<NumberToken> = {}): NumberToken {
  return { kind: 'number', digits, unit: null, legibility: 'exact', isBound: false, ...overrides };
}

function createCorrectedNumber([, text = '']: RegExpExecArray): NumberToken {
  const digits = text.replace(/o/gi, '0').replace(/[il|]/gi, '1').replace(/[s$]/gi, '5');
  return createNumber(digits, { legibility: /^[\do]+$/i.test(text) ? 'probable' : 'doubtful' });
}

/** These come before the label rules, which would otherwise match inside a date or a range. */
export const NUMERIC_RULES: TokenRule[] = [
  createRule('\\d{1,4}([-/.])\\d\\d?\\1\\d{2,4}[\\d:]*|\\d+(?:(?:[:/]|h(?=\\d\\d(?![-\\d])))\\d+)+', {
    kind: 'ignored',
  }),
  createRule(`${COMPARISON}_(${NUMBER})`, ([, digits = '']) => createNumber(digits, { isBound: true })),
  createRule(`[[({]?_${NUMBER}_(?:(?:s|mm|%)(?=-\\d))?(?:(?:${DASH}_)+|\\.{2,3}_|to_|a )${NUMBER}`, {
    kind: 'range',
  }),
  // Case-sensitive, because `38a79` is a range and `61A10` is a value and a label.
  createRule(`[[({]?_${NUMBER}_a${NUMBER}`, { kind: 'range' }, ''),
  // What remains of a range when one limit or the dash was not read.
  createRule(`[[({]_${NUMBER}(?: ${NUMBER})?|${NUMBER}(?:_[\\])}]|_${DASH}+$)|^${DASH}+_${NUMBER}`, {
    kind: 'range',
  }),
  // Case-sensitive, because a capital L before a unit is the flag for a low value.
  createRule('(?=\\d*[oOiIlsS|$])([\\doOiIlsS|$]{1,3}(?=_(?:mm|%)))', createCorrectedNumber, ''),
  createRule('(\\d+[oil|]+\\d+|\\d+o+(?=_s)|[$]\\d+)', createCorrectedNumber),
  // A damaged leading digit is often read as a quotation mark.
  createRule(`["“”‘’'](${NUMBER})`, ([, digits = '']) => createNumber(digits, { legibility: 'doubtful' })),
  createRule(NUMBER, ([digits]) => createNumber(digits)),
];

export const SYMBOL_RULES: TokenRule[] = [
  createRule(`(?:-|${UNDERSCORE}){1,4}_(?:s|mm|%)|-{2,4}(?!-)|n/[ad]`, { kind: 'blank' }),
  createRule(UNIT, ([text]) => ({ kind: 'unit', unit: parseUnit(text) })),
  createRule('\\*+', { kind: 'asterisk' }),
  createRule(`${LIMIT_HEADING}|${EARLIER_RESULT_HEADING}`, { kind: 'referenceHeading' }),
  createRule(`${FLAG}|result(?:ado|at)?|value|valor|valeur`, { kind: 'ignored' }),
  createRule('[sr]t|[a-z]{2,}(?=:)', { kind: 'caption' }),
  createRule('-{5,}|[^a-z0-9]', { kind: 'ignored' }),
];
