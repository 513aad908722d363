import { PARAMS, type Param } from '../../entities/channel';
import { findMinimum, getQuantile, sortBy, splitWhere } from '../collections';
import { getHorizontalGap, mergeExtents, ROW_TOLERANCE, type Extent } from '../geometry/extent';
import { sliceBand, type LabelItem, type Page } from './page';

/** Labels that are aligned one below another, from top to bottom. */
export interface LabelGroup extends Extent {
  labels: LabelItem[];
  top: number;
  bottom: number;
}

export interface LabelLayout {
  /** The usual vertical distance between consecutive labels. */
  rowPitch: number;
  /** Uninterrupted columns of labels, from left to right. One may span several channels. */
  blocks: LabelGroup[];
}

const MAX_ALIGNMENT_GAP = 1;
const MIN_ROW_PITCH = 1;
const MAX_ROW_PITCH = 8;
// In row pitches: three unread labels in sequence do not end a block.
const MAX_BLOCK_GAP = 4.5;
const MAX_EVEN_GAP = 1.25;

export function createLabelGroup(labels: LabelItem[]): LabelGroup {
  const yValues = labels.map(({ y }) => y);
  return { labels, ...mergeExtents(labels), top: Math.min(...yValues), bottom: Math.max(...yValues) };
}

function findLabelAbove(page: Page, label: LabelItem, maxDistance: number): LabelItem | undefined {
  const alignedLabels = sliceBand(page.labels, label.y - maxDistance, label.y - ROW_TOLERANCE).filter(
    (other) => getHorizontalGap(label, other) < MAX_ALIGNMENT_GAP,
  );
  return findMinimum(alignedLabels, ({ y }) => label.y - y);
}

function estimateRowPitch(page: Page): number {
  const distances = page.labels.flatMap((label) => {
    const labelAbove = findLabelAbove(page, label, MAX_ROW_PITCH);
    return labelAbove ? [label.y - labelAbove.y] : [];
  });
  return Math.max(MIN_ROW_PITCH, getQuantile(distances, 0.25));
}

export function groupLabels(page: Page): LabelLayout {
  const rowPitch = estimateRowPitch(page);
  const columnsByLabel = new Map<LabelItem, LabelItem[]>();
  for (const label of page.labels) {
    const labelAbove = findLabelAbove(page, label, MAX_BLOCK_GAP * rowPitch);
    const column = (labelAbove && columnsByLabel.get(labelAbove)) ?? [];
    column.push(label);
    columnsByLabel.set(label, column);
  }
  const blocks = Array.from(new Set(columnsByLabel.values()), createLabelGroup);
  return { rowPitch, blocks: sortBy(blocks, ({ left }) => left) };
}

export function getParams(labels: readonly LabelItem[]): Param[] {
  return labels.map(({ token }) => token.param).filter((param) => param !== null);
}

/** A repeated parameter, or a return to an earlier one after a gap, starts the next channel's labels. */
function restartsSequence(label: LabelItem, stack: readonly LabelItem[], hasGap: boolean): boolean {
  const { param } = label.token;
  const params = getParams(stack);
  const lastParam = params[params.length - 1];
  if (!param || !lastParam) return false;
  if (params.includes(param)) return true;
  if (param === 'ct' && (lastParam === 'mcf' || lastParam === 'ml')) return true;
  return hasGap && PARAMS.indexOf(param) < PARAMS.indexOf(lastParam);
}

/** CT is on a panel's first row, so the labels to its right are too. */
function followsCtOnRow(page: Page, label: LabelItem): boolean {
  const rowLabels = sliceBand(page.labels, label.y - ROW_TOLERANCE, label.y + ROW_TOLERANCE);
  return (
    label.token.param !== 'ct' &&
    rowLabels.some(({ token, left }) => token.param === 'ct' && left < label.left)
  );
}

/** Splits `block`, whose labels and values span `extent`, into stacks of labels that share a channel. */
export function splitIntoStacks(
  page: Page,
  block: LabelGroup,
  extent: Extent,
  rowPitch: number,
): LabelGroup[] {
  const stacks = splitWhere(block.labels, (label, previous, stack) => {
    const gap = (label.y - previous.y) / rowPitch;
    // A name to the left of the labels may instead be a table cell that spans their rows.
    const hasHeaderBetween = sliceBand(
      page.channels,
      previous.y + ROW_TOLERANCE,
      label.y - ROW_TOLERANCE,
    ).some((header) => header.left < extent.right && (header.right > extent.left || gap > MAX_EVEN_GAP));
    return (
      hasHeaderBetween || followsCtOnRow(page, label) || restartsSequence(label, stack, gap > MAX_EVEN_GAP)
    );
  });
  return stacks.map(createLabelGroup);
}
