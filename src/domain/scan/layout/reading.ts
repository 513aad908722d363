import { PARAM_UNITS, type Channel, type Param } from '../../entities/channel';
import type { ScanReason } from '../scanTypes';
import type { ChannelItem, Item, LabelItem, NumberItem } from './page';

/** A blocking doubt unticks the row; any other only asks for a check. */
export interface Doubt {
  reason: ScanReason;
  isBlocking: boolean;
}

export function createDoubt(reason: ScanReason): Doubt {
  return { reason, isBlocking: false };
}

export function createBlockingDoubt(reason: ScanReason): Doubt {
  return { reason, isBlocking: true };
}

/** Numbers closer than this may be the digits of one number. */
export const MAX_SPLIT_DIGIT_GAP = 0.7;

/** A number that may be a label's value. */
export interface Cell {
  number: NumberItem;
  /** The items that may qualify the number: units, asterisks and adjacent numbers. */
  context: readonly Item[];
  doubts: Doubt[];
}

export interface ChannelMatch {
  header: ChannelItem;
  doubts: Doubt[];
}

/** A field that the page names, with its value if one was found. */
export interface Reading {
  channel: Channel;
  param: Param;
  cell: Cell | null;
  /** Doubts about the channel and the parameter. */
  doubts: Doubt[];
}

/** One reading for each cell, or one without a value; none for an unsupported channel or parameter. */
export function createReadings(
  label: LabelItem,
  match: ChannelMatch | null | undefined,
  cells: readonly Cell[],
): Reading[] {
  const { param } = label.token;
  const channel = match?.header.token.channel;
  if (!param || !channel) return [];
  const doubts = [...match.doubts];
  if (match.header.token.isMisread) doubts.push(createDoubt('channelUncertain'));
  if (label.token.isMisread) doubts.push(createDoubt('labelMisread'));
  return (cells.length > 0 ? cells : [null]).map((cell) => ({ channel, param, cell, doubts }));
}

// No threshold is this high, so a bound from here on is the analyzer's overflow display (`<7409 s`).
const MIN_OVERFLOW_DIGIT_COUNT = 4;

/** A reference range or a threshold, as opposed to a measurement. */
export function isReference({ token }: Item): boolean {
  if (token.kind !== 'number') return token.kind === 'range';
  return token.isBound && token.digits.replace(/[.,]\d\d?$/, '').length < MIN_OVERFLOW_DIGIT_COUNT;
}

export function canBeValueOf(number: NumberItem, label: LabelItem): boolean {
  const { unit } = number.token;
  const { param } = label.token;
  return !isReference(number) && (unit === null || param === null || unit === PARAM_UNITS[param]);
}
