import { findMinimum, sortBy } from '../collections';
import { isSameRow, mergeExtents, type Extent } from '../geometry/extent';
import {
  createLabelGroup,
  getParams,
  splitIntoStacks,
  type LabelGroup,
  type LabelLayout,
} from './groupLabels';
import type { ChannelItem, LabelItem, Page } from './page';

/** The labels of one channel. The extent includes their values. */
export type Panel = LabelGroup;

/** The extent of a label together with its values. */
export type GetLabelExtent = (label: LabelItem) => Extent;

/** How far to the left of its labels a panel's name can end. */
export const MAX_INDENT = 4;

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

/** Panels are in a grid, so a CT label anywhere on the page marks the left edge of a column of panels. */
function crossesPanelEdge(ctLabels: readonly LabelItem[], stack: LabelGroup, panel: Panel): boolean {
  return ctLabels.some(({ left }) => left > panel.right && left < stack.right);
}

/** Whether some row of the page has a name in line with `panel` and another in line with `stack`. */
function hasOwnHeader(headers: readonly ChannelItem[], stack: LabelGroup, panel: Panel): boolean {
  return headers.some(
    (header) =>
      header.left > panel.right &&
      header.left < stack.right &&
      headers.some(
        (other) =>
          other.left < panel.right && other.right > panel.left - MAX_INDENT && isSameRow(other, header),
      ),
  );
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
  const ctLabels = page.labels.filter(({ token }) => token.param === 'ct');
  const panels: Panel[] = [];
  for (const stack of sortBy(stacks, ({ left }) => left)) {
    const leftPanel = findMinimum(
      panels.filter((panel) => sharesRow(panel, stack)),
      ({ left }) => -left,
    );
    if (
      leftPanel &&
      continuesPanel(stack, leftPanel) &&
      !crossesPanelEdge(ctLabels, stack, leftPanel) &&
      !hasOwnHeader(page.channels, stack, leftPanel)
    ) {
      Object.assign(leftPanel, createPanel([...leftPanel.labels, ...stack.labels], getLabelExtent));
    } else {
      panels.push(createPanel(stack.labels, getLabelExtent));
    }
  }
  return panels.filter(({ labels }) => getParams(labels).length > 0);
}
