import { PARAM_UNITS, type Channel, type Param } from '../../entities/channel';
import { parseFieldText } from '../../entry/parseFieldText';
import { findMinimum, getShare } from '../collections';
import { getHorizontalGap, ROW_TOLERANCE } from '../geometry/extent';
import { isNumber } from '../layout/page';
import {
  createBlockingDoubt,
  createDoubt,
  MAX_SPLIT_DIGIT_GAP,
  type Cell,
  type Doubt,
  type Reading,
} from '../layout/reading';
import type { BoundingBox } from '../scanTypes';
import type { Unit } from '../text/token';

export interface AssessedValue {
  channel: Channel;
  param: Param;
  value: number;
  box: BoundingBox | null;
  doubts: Doubt[];
}

/** How the page prints its values. A value that departs from this was probably misread. */
interface PageStyle {
  hasAdjacentUnits: boolean;
  hasUnits: boolean;
  /** The units whose values always have a decimal, even when it is 0. */
  fixedPointUnits: Set<Unit>;
}

const MAX_UNIT_GAP = 2.5;

const MIN_UNIT_SHARE = 0.3;
const MIN_FIXED_POINT_COUNT = 3;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SEPARATOR_PATTERN = /[.,]/;
const ZERO_DECIMAL_PATTERN = /[.,]0$/;
// A leading zero, or a second decimal, which is usually the flag L read as 1.
const MALFORMED_PATTERN = /^0\d|[.,]\d[1-9]$/;
// `s` is read as 5, and `%` as 96 or as one of its digits.
const MISREAD_UNIT_PATTERNS = { s: /^(\d+)5$/, '%': /^(\d+?)(?:96|[690])$/, mm: null };
const MIN_DIGITS_WITHOUT_UNIT = { s: 2, '%': 1, mm: 1 };

function getFollowingUnit({ number, context }: Cell, maxGap: number): Unit | null {
  if (number.token.unit) return number.token.unit;
  const next = context.find(
    (item) => item.left > number.left && Math.abs(item.y - number.y) < 2 * ROW_TOLERANCE,
  );
  return next?.token.kind === 'unit' && getHorizontalGap(number, next) < maxGap ? next.token.unit : null;
}

/** The value's own unit, or else those of its label and of its row's unit column. */
function getUnits(cell: Cell): Unit[] {
  if (cell.number.token.unit) return [cell.number.token.unit];
  return cell.context.flatMap(({ token }) => (token.kind === 'unit' ? [token.unit] : []));
}

function detectPageStyle(readings: readonly Reading[]): PageStyle {
  const cells = readings.map(({ cell }) => cell).filter((cell) => cell !== null);
  const fixedPointReadings = readings.filter(
    ({ cell }) => cell && ZERO_DECIMAL_PATTERN.test(cell.number.token.digits),
  );
  const isFixedPoint = fixedPointReadings.length >= MIN_FIXED_POINT_COUNT;
  return {
    hasAdjacentUnits:
      getShare(cells, (cell) => getFollowingUnit(cell, MAX_UNIT_GAP) !== null) >= MIN_UNIT_SHARE,
    hasUnits: getShare(cells, (cell) => getUnits(cell).length > 0) >= MIN_UNIT_SHARE,
    fixedPointUnits: new Set(isFixedPoint ? fixedPointReadings.map(({ param }) => PARAM_UNITS[param]) : []),
  };
}

/** The digits without their ending if that ending may be the unit, otherwise `null`. */
function removeMisreadUnit(cell: Cell, param: Param, style: PageStyle): string | null {
  const { digits } = cell.number.token;
  const unit = PARAM_UNITS[param];
  const remainder = MISREAD_UNIT_PATTERNS[unit]?.exec(digits)?.[1];
  if (remainder === undefined || getFollowingUnit(cell, Infinity) !== null) return null;
  const isImpossiblePercentage = unit === '%' && Number(digits) > 100;
  if (!style.hasAdjacentUnits && !isImpossiblePercentage) return null;
  return remainder.length >= MIN_DIGITS_WITHOUT_UNIT[unit] ? remainder : digits;
}

function assessUnit(cell: Cell, param: Param, style: PageStyle): Doubt[] {
  const units = getUnits(cell);
  if (units.includes(PARAM_UNITS[param])) return [];
  if (units.length > 0) return [createBlockingDoubt('weakAlignment')];
  return style.hasUnits ? [createDoubt('unitMissing')] : [];
}

/** `1 14 s` may be 114 split in two. */
function isSplitNumber({ number, context }: Cell): boolean {
  return context.filter(isNumber).some((other) => {
    const [first, second] = other.left < number.left ? [other, number] : [number, other];
    return (
      other !== number &&
      first.token.unit === null &&
      !second.token.isBound &&
      getHorizontalGap(first, second) < MAX_SPLIT_DIGIT_GAP
    );
  });
}

function assessDigits(cell: Cell, param: Param, style: PageStyle): Doubt[] {
  const { digits, legibility } = cell.number.token;
  const hasLostSeparator = style.fixedPointUnits.has(PARAM_UNITS[param]) && !SEPARATOR_PATTERN.test(digits);
  if (
    legibility === 'doubtful' ||
    hasLostSeparator ||
    MALFORMED_PATTERN.test(digits) ||
    isSplitNumber(cell)
  ) {
    return [createBlockingDoubt('valueMisread')];
  }
  return legibility === 'probable' ? [createDoubt('valueMisread')] : [];
}

function hasAsterisk({ number, context }: Cell): boolean {
  return context.some(
    (item) =>
      item.token.kind === 'asterisk' &&
      findMinimum(context.filter(isNumber), (other) => getHorizontalGap(item, other)) === number,
  );
}

function assessValue(
  { channel, param, doubts: labelDoubts }: Reading,
  cell: Cell,
  style: PageStyle,
): AssessedValue {
  const { token, box } = cell.number;
  const doubts = [...labelDoubts, ...cell.doubts, ...assessDigits(cell, param, style)];
  const digitsWithoutUnit = removeMisreadUnit(cell, param, style);
  doubts.push(
    ...(digitsWithoutUnit === null
      ? assessUnit(cell, param, style)
      : [createBlockingDoubt('unitMayBeDigit')]),
  );
  if (hasAsterisk(cell)) doubts.push(createDoubt('notFinal'));

  const digits = digitsWithoutUnit ?? token.digits;
  const hasThousands = THOUSANDS_PATTERN.test(digits);
  if (token.isBound || hasThousands || parseFieldText(digits, param).errorCode)
    doubts.push(createBlockingDoubt('overLimit'));
  return {
    channel,
    param,
    value: Number(digits.replace(SEPARATOR_PATTERN, hasThousands ? '' : '.')),
    box,
    doubts,
  };
}

/** Converts each reading that has a number to a value, with the doubts that its text and unit raise. */
export function assessValues(readings: readonly Reading[]): AssessedValue[] {
  const style = detectPageStyle(readings);
  return readings
    .flatMap((reading) => (reading.cell ? [assessValue(reading, reading.cell, style)] : []))
    .filter(({ value }) => Number.isFinite(value));
}
