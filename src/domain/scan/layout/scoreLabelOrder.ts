import { PARAMS } from '../../entities/channel';
import { getShare, sortBy } from '../collections';
import { getParams, type LabelLayout } from './groupLabels';
import { groupRows, type Page } from './page';

const REVERSED_ORDER_SCORE = 0.4;

/**
 * From `REVERSED_ORDER_SCORE` to 1. Results list CT first and ML last, so labels that run the other way
 * suggest that the page is upside down.
 */
export function scoreLabelOrder(page: Page, { blocks }: LabelLayout): number {
  const rows = groupRows(page.labels).map((labels) => sortBy(labels, ({ left }) => left));
  const steps = [...rows, ...blocks.map(({ labels }) => labels)].flatMap((labels) => {
    const indexes = getParams(labels).map((param) => PARAMS.indexOf(param));
    return indexes
      .map((paramIndex, index) => paramIndex - (indexes[index - 1] ?? paramIndex))
      .filter(Boolean);
  });
  return 1 - (1 - REVERSED_ORDER_SCORE) * getShare(steps, (step) => step < 0);
}
