import { getHorizontalGap, MAX_LINE_PITCH, ROW_TOLERANCE } from '../geometry/extent';
import { indexItems, isNumber, sliceBand, type Item, type Page } from './page';
import { isReference } from './reading';

// Relative to the distance between the two lines.
const MAX_CENTER_OFFSET = 0.3;

/**
 * A table cell may have a value over its reference range, with the row's name centered between the two
 * lines. Moves such a name to the line of the values.
 */
export function alignCenteredNames(page: Page): Page {
  const valueYByName = new Map<Item, number>();
  for (const range of page.items.filter(isReference)) {
    const value = sliceBand(page.numbers, range.y - MAX_LINE_PITCH, range.y - ROW_TOLERANCE).find(
      (number) => getHorizontalGap(number, range) < 0 && !isReference(number),
    );
    if (!value) continue;
    const centerY = (value.y + range.y) / 2;
    const maxOffset = MAX_CENTER_OFFSET * (range.y - value.y);
    for (const item of sliceBand(page.items, centerY - maxOffset, centerY + maxOffset)) {
      if (item.right < range.left && !isNumber(item) && !isReference(item)) valueYByName.set(item, value.y);
    }
  }
  if (valueYByName.size === 0) return page;
  return indexItems(page.items.map((item) => ({ ...item, y: valueYByName.get(item) ?? item.y })));
}
