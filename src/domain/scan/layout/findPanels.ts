import { findMinimum, sortBy } from '../collections';
import { isSameRow, mergeExtents, type Extent } from '../geometry/extent';
import {
  createLabelGroup,
  getParams,
  splitIntoStacks,
  type LabelGroup,
  type LabelLayout,
} from './groupLabels';
import type { LabelItem, Page } from './page';

/** The labels of one channel. The extent includes their values. */
export type Panel = LabelGroup;

/** The extent of a label together with its values. */
export type GetLabelExtent = (label: LabelItem) => Extent;

function createPanel(labels: LabelItem[], getLabelExtent: GetLabelExtent): Panel {
  return { ...createLabelGroup(labels), ...mergeExtents(labels.map(getLabelExtent)) };
}

function sharesRow(first: LabelGroup, second: LabelGroup): boolean {
  if (first.top > second.bottom + 1 || second.top > first.bottom + 1) return false;
  return first.labels.some((label) => second.labels.some((other) => isSameRow(label, other)));
}

/** A stack continues the panel on its left unless it repeats a parameter or starts over with CT. */
function continuesPanel(stack: LabelGroup, panel: Panel): boolean {
  const panelParams = getParams(panel.labels);
  return getParams(stack.labels).every((param) => param !== 'ct' && !panelParams.includes(param));
}

/** Groups the labels by channel from their arrangement alone, so that an unread name cannot merge two panels. */
export function findPanels(
  page: Page,
  { blocks, rowPitch }: LabelLayout,
  getLabelExtent: GetLabelExtent,
): Panel[] {
  const stacks = blocks.flatMap((block) =>
    splitIntoStacks(page, block, mergeExtents(block.labels.map(getLabelExtent)), rowPitch),
  );
  const panels: Panel[] = [];
  for (const stack of sortBy(stacks, ({ left }) => left)) {
    const leftPanel = findMinimum(
      panels.filter((panel) => sharesRow(panel, stack)),
      ({ left }) => -left,
    );
    if (leftPanel && continuesPanel(stack, leftPanel)) {
      Object.assign(leftPanel, createPanel([...leftPanel.labels, ...stack.labels], getLabelExtent));
    } else {
      panels.push(createPanel(stack.labels, getLabelExtent));
    }
  }
  return panels.filter(({ labels }) => getParams(labels).length > 0);
}
