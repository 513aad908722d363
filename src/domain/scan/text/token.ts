import type { Channel, Param } from '../../entities/channel';

export type Unit = 's' | 'mm' | '%' | 'other';

/** `channel` is `null` for an unsupported test (NATEM), a list of names, or an ambiguous misread. */
export interface ChannelToken {
  kind: 'channel';
  channel: Channel | null;
  isMisread: boolean;
}

/** `param` is `null` for a parameter that the app does not use (A20, LI30). */
export interface LabelToken {
  kind: 'label';
  param: Param | null;
  isMisread: boolean;
  /** `Clotting time` as opposed to `CT`. */
  isSpelledOut: boolean;
}

export interface NumberToken {
  kind: 'number';
  /** Digits and separators, after correction of letters that resemble digits. */
  digits: string;
  /** The unit that directly follows the digits. */
  unit: Unit | null;
  /** `probable`: the letter O stood for 0. `doubtful`: any other letter or stray mark in the number. */
  legibility: 'exact' | 'probable' | 'doubtful';
  /** The number follows a comparison sign. */
  isBound: boolean;
}

/** Recognizers often read `%` as these digits. */
export const MISREAD_PERCENT_SIGN = '96';

interface UnitToken {
  kind: 'unit';
  unit: Unit;
}

interface PlainToken {
  kind:
    | 'range'
    | 'blank'
    | 'asterisk'
    // The heading of a column of reference limits or of earlier results.
    | 'referenceHeading'
    // The name of something other than a parameter (`ST:`, `Patient:`); what follows is not a result.
    | 'caption'
    // A space in a sentence that is wide enough for a word that was not read.
    | 'gap'
    // Dates, flags and punctuation.
    | 'ignored'
    | 'unknown';
}

export type Token = ChannelToken | LabelToken | NumberToken | UnitToken | PlainToken;

/** `start` and `end` are character offsets; `end` is exclusive. */
export interface TokenSpan {
  token: Token;
  start: number;
  end: number;
}

/** `pattern` is sticky. */
export interface TokenRule {
  pattern: RegExp;
  createToken: (match: RegExpExecArray) => Token;
}

/** In `source`, `_` stands for an optional space, because recognizers often join words. */
export function createRule(source: string, token: Token | TokenRule['createToken'], flags = 'i'): TokenRule {
  return {
    pattern: new RegExp(source.replace(/_/g, ' ?'), `${flags}y`),
    createToken: typeof token === 'function' ? token : () => token,
  };
}
