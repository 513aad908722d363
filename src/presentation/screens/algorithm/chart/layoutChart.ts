import { MIN_TOUCH_SIZE, SPACE } from '../../../../design-system';
import type { Point, Size } from '../../../components/zoom/zoomTransform';
import type { StepContent } from '../describeSteps';
import { layoutNode, type NodeLayout } from './layoutNode';

// In points.
export const CHART_MARGIN = { x: SPACE.md, y: SPACE.sm };
/** The zoom controls sit under the last action node, beside the last step. */
const CONTROLS_HEIGHT = MIN_TOUCH_SIZE + SPACE.sm;

// In chart units, which `scale` converts to points.
const MIN_WIDTH = 378;
const MAX_WIDTH = 640;
const BRANCH_EDGE_LENGTH = 32;
const MIN_ROW_GAP = 21;
const MAX_ROW_GAP = 44;

const ACTION_WIDTH_RATIO = 0.34;
const LAST_NODE_WIDTH_RATIO = 0.8;
const MAX_SCALE = 1.5;
const MIN_SCALE = 0.2;
const SCALE_STEP = 0.02;

interface MeasuredRow {
  step: StepContent;
  main: NodeLayout;
  action: NodeLayout | null;
  height: number;
}

export interface ChartRow extends MeasuredRow {
  /** Both nodes are centered on it. */
  centerY: number;
}

export interface ChartLayout {
  /** Points for each chart unit, at 1×. */
  scale: number;
  /** The chart's top left corner in the viewport, in points. */
  origin: Point;
  width: number;
  /** The x of the vertical edges that join the steps. */
  trunkX: number;
  rowGap: number;
  rows: ChartRow[];
}

function getMainWidth(chartWidth: number): number {
  return chartWidth * (1 - ACTION_WIDTH_RATIO) - BRANCH_EDGE_LENGTH;
}

function measureRow(step: StepContent, chartWidth: number): MeasuredRow {
  const mainWidth = getMainWidth(chartWidth);
  const actionX = mainWidth + BRANCH_EDGE_LENGTH;
  const action =
    step.branch && layoutNode(step.branch.action, step.result?.notes ?? [], actionX, chartWidth - actionX);

  let span = { x: 0, width: step.branch ? mainWidth : chartWidth };
  if (step.id === 'repeatTest') {
    const width = mainWidth * LAST_NODE_WIDTH_RATIO;
    span = { x: (mainWidth - width) / 2, width };
  }
  const main = layoutNode(step.title, step.details, span.x, span.width);
  return { step, main, action, height: Math.max(main.height, action?.height ?? 0) };
}

/** The largest gap at which `rows` span at most `maxHeight`. */
function getFittingGap(rows: MeasuredRow[], maxHeight: number): number {
  return (maxHeight - rows.reduce((sum, row) => sum + row.height, 0)) / (rows.length - 1);
}

function layoutAtScale(steps: StepContent[], viewport: Size, scale: number): ChartLayout {
  const width = Math.min((viewport.width - 2 * CHART_MARGIN.x) / scale, MAX_WIDTH);
  const maxHeight = (viewport.height - 2 * CHART_MARGIN.y) / scale;
  const measuredRows = steps.map((step) => measureRow(step, width));
  const rowGap = Math.min(
    MAX_ROW_GAP,
    getFittingGap(measuredRows, maxHeight),
    getFittingGap(measuredRows.slice(0, -1), maxHeight - CONTROLS_HEIGHT / scale),
  );

  let top = 0;
  const rows = measuredRows.map((row) => {
    const centerY = top + row.height / 2;
    top += row.height + rowGap;
    return { ...row, centerY };
  });
  const origin = { x: (viewport.width - width * scale) / 2, y: CHART_MARGIN.y };
  return { scale, origin, width, trunkX: getMainWidth(width) / 2, rowGap, rows };
}

/** The layout with the largest text that fits `viewport`. A smaller scale gives wider nodes, which wrap less. */
export function layoutChart(steps: StepContent[], viewport: Size): ChartLayout {
  const largestScale = Math.min(MAX_SCALE, (viewport.width - 2 * CHART_MARGIN.x) / MIN_WIDTH);
  for (let scale = largestScale; scale > MIN_SCALE; scale -= SCALE_STEP) {
    const layout = layoutAtScale(steps, viewport, scale);
    if (layout.rowGap >= MIN_ROW_GAP) return layout;
  }
  return layoutAtScale(steps, viewport, MIN_SCALE);
}

/** The touch target of `row` in the viewport at 1×: both nodes, and half of the gap on each side. */
export function getRowFrame({ scale, origin, width, rowGap }: ChartLayout, row: ChartRow) {
  const height = row.height + rowGap;
  return {
    left: origin.x,
    top: origin.y + (row.centerY - height / 2) * scale,
    width: width * scale,
    height: height * scale,
  };
}

export function findRowAt(layout: ChartLayout, { x, y }: Point): ChartRow | undefined {
  return layout.rows.find((row) => {
    const { left, top, width, height } = getRowFrame(layout, row);
    return x >= left && x <= left + width && y >= top && y <= top + height;
  });
}
