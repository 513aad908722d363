import { CHANNELS } from '../../entities/channel';
import { CHANNEL_RULES } from './channelRules';
import { LABEL_RULES } from './labelRules';
import { MISREAD_PERCENT_SIGN, type Token, type TokenSpan } from './token';
import { NUMERIC_RULES, SYMBOL_RULES } from './valueRules';

const RULES = [...NUMERIC_RULES, ...CHANNEL_RULES, ...LABEL_RULES, ...SYMBOL_RULES];
const LETTER_PATTERN = /[a-z]/i;
// An unknown word ends where a channel name is joined to it, as in `ROTEMEXTEM`.
const UNKNOWN_WORD_PATTERN = new RegExp(`[a-z0-9]+?(?=${CHANNELS.join('|')}|[^a-z0-9]|$)|[^]`, 'iy');
// The last capital of a name and the start of a word that is joined to it, as in `EXTEMClot`.
const CASE_CHANGE_PATTERN = /^[A-Z]{1,2}[a-z]/;
const MIN_NAME_LENGTH = 5;
// Bounds the lookahead through a joined word such as `73sCTEXTEM`.
const MAX_JOINED_TOKENS = 4;

/** Removes accents and replaces full-width characters and typographic dashes with ASCII. */
export function normalizeText(text: string): string {
  return text
    .replace(/º/g, '°')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function isLetterAt(text: string, index: number): boolean {
  return LETTER_PATTERN.test(text.charAt(index));
}

function isName({ token, start, end }: TokenSpan): boolean {
  return token.kind === 'channel' || (token.kind === 'label' && end - start >= MIN_NAME_LENGTH);
}

/**
 * A token may end inside a word only where words are often joined: around a name (`CTEXTEM`) and after a
 * number's unit (`73sA5`). This keeps short labels from matching inside ordinary words.
 */
function hasValidEnd(text: string, span: TokenSpan, previous: Token | undefined, depth: number): boolean {
  if (!isLetterAt(text, span.end - 1) || !isLetterAt(text, span.end)) return true;
  const isExactChannel = span.token.kind === 'channel' && !span.token.isMisread;
  if (isExactChannel && CASE_CHANGE_PATTERN.test(text.slice(span.end - 1))) return true;
  const next = depth < MAX_JOINED_TOKENS ? matchToken(text, span.end, span.token, depth + 1) : null;
  if (!next) return false;
  if (isName(span) || isName(next)) return next.token.kind !== 'caption' || span.token.kind !== 'unit';
  if (span.token.kind === 'number') return next.token.kind === 'unit';
  const followsValueOrChannel = previous?.kind === 'number' || previous?.kind === 'channel';
  return followsValueOrChannel && (span.token.kind === 'unit' || span.token.kind === 'ignored');
}

function matchToken(text: string, start: number, previous: Token | undefined, depth = 0): TokenSpan | null {
  for (const { pattern, createToken } of RULES) {
    pattern.lastIndex = start;
    const match = pattern.exec(text);
    if (!match) continue;
    const span = { token: createToken(match), start, end: start + match[0].length };
    if (hasValidEnd(text, span, previous, depth)) return span;
  }
  return null;
}

function matchUnknownWord(text: string, start: number): TokenSpan {
  UNKNOWN_WORD_PATTERN.lastIndex = start;
  const length = UNKNOWN_WORD_PATTERN.exec(text)?.[0].length ?? 1;
  return { token: { kind: 'unknown' }, start, end: start + length };
}

/** Adds `span` to `spans`, or merges it into the previous span when it qualifies that span. */
function appendSpan(spans: TokenSpan[], span: TokenSpan): void {
  const { token } = span;
  const last = spans[spans.length - 1];
  if (last?.token.kind === 'number' && last.token.unit === null) {
    const isPercentSign = token.kind === 'number' && token.digits === MISREAD_PERCENT_SIGN && !token.isBound;
    if (token.kind === 'unit' || isPercentSign) {
      last.token = { ...last.token, unit: token.kind === 'unit' ? token.unit : '%' };
      last.end = span.end;
      return;
    }
    if (last.end === span.start && (token.kind === 'unknown' || token.kind === 'number')) {
      last.token = { ...last.token, legibility: 'doubtful' };
      return;
    }
  }
  if (token.kind !== 'ignored') spans.push(span);
}

/** Splits one line of normalized text into tokens, without the `ignored` ones. */
export function tokenizeText(text: string): TokenSpan[] {
  const spans: TokenSpan[] = [];
  let previous: Token | undefined;
  let offset = 0;
  while (offset < text.length) {
    if (text[offset] === ' ') {
      offset += 1;
      continue;
    }
    const span = matchToken(text, offset, previous) ?? matchUnknownWord(text, offset);
    previous = span.token;
    offset = span.end;
    appendSpan(spans, span);
  }
  return spans;
}

export type Tokenizer = typeof tokenizeText;

/** `tokenizeText` with a cache, for the several candidate geometries of one page. */
export function createCachedTokenizer(): Tokenizer {
  const spansByText = new Map<string, TokenSpan[]>();
  return (text) => {
    const spans = spansByText.get(text) ?? tokenizeText(text);
    spansByText.set(text, spans);
    return spans;
  };
}
