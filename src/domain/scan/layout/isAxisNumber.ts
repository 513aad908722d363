import { getHorizontalGap } from '../geometry/extent';
import { sliceBand, type NumberItem, type Page } from './page';

const AXIS_TICK_PATTERN = /^[2468]0$/;
const INNERMOST_TICK = '20';
const SEARCH_DISTANCE = 8;

function isTickValue({ token }: NumberItem): boolean {
  return token.unit === null && AXIS_TICK_PATTERN.test(token.digits);
}

/** Whether `number` is in a column that holds only amplitude ticks (20, 40, 60), as beside a curve. */
export function isAxisNumber(page: Page, number: NumberItem): boolean {
  if (!isTickValue(number)) return false;
  const column = sliceBand(page.numbers, number.y - SEARCH_DISTANCE, number.y + SEARCH_DISTANCE).filter(
    (other) => getHorizontalGap(number, other) < 0,
  );
  const ticks = column.filter(isTickValue);
  const values = ticks.map(({ token }) => token.digits);
  // The axis is symmetric about 0, so only its innermost tick follows itself.
  const hasScale =
    values.includes(INNERMOST_TICK) &&
    values.every((value, index) => value === INNERMOST_TICK || value !== values[index - 1]);
  return hasScale && ticks.length >= 3 && column.length - ticks.length <= ticks.length / 4;
}
