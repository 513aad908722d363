import type { Answer } from '../../../../domain/algorithm/algorithmStep';
import type { Point } from '../../../components/zoom/zoomTransform';
import type { StepContent } from '../describeSteps';
import type { ChartLayout, ChartRow } from './layoutChart';

const ARROW_LENGTH = 6;
const ARROW_HALF_WIDTH = 3.5;
const CORNER_RADIUS = 6;
/** How far under its row an action's edge runs back to the trunk, as a fraction of the gap. */
const REJOIN_GAP_RATIO = 0.34;

/** `plain` is an edge that no case decides. `undecided` leads on from a pattern that is not assessable. */
export type EdgeState = 'plain' | 'taken' | 'skipped' | 'undecided';

export interface Edge {
  state: EdgeState;
  linePath: string;
  arrowPath?: string;
  label?: Point & { answer: Answer; anchor: 'middle' | 'end' };
}

const DIRECTIONS = { down: { x: 0, y: 1 }, right: { x: 1, y: 0 } };

/** Continues `startPath` in a straight line to an arrowhead at `tip`. */
function buildArrow(startPath: string, tip: Point, direction: Point) {
  const base = { x: tip.x - direction.x * ARROW_LENGTH, y: tip.y - direction.y * ARROW_LENGTH };
  const wing = { x: direction.y * ARROW_HALF_WIDTH, y: direction.x * ARROW_HALF_WIDTH };
  return {
    linePath: `${startPath}L${base.x} ${base.y}`,
    arrowPath: `M${tip.x} ${tip.y}L${base.x + wing.x} ${base.y + wing.y}L${base.x - wing.x} ${base.y - wing.y}Z`,
  };
}

function getAnswerState({ result, branch }: StepContent, answer: Answer): EdgeState {
  if (result?.status === 'notAssessable') return answer === branch?.answer ? 'skipped' : 'undecided';
  if (!result?.answer) return 'plain';
  return result.answer === answer ? 'taken' : 'skipped';
}

function buildRowEdges(row: ChartRow, nextRow: ChartRow, { trunkX, rowGap }: ChartLayout): Edge[] {
  const { step, main, action, centerY } = row;
  const trunkStart = `M${trunkX} ${centerY + main.height / 2}`;
  const trunkTip = { x: trunkX, y: nextRow.centerY - nextRow.main.height / 2 };
  const pathState = step.result ? 'taken' : 'plain';
  if (!step.branch || !action)
    return [{ state: pathState, ...buildArrow(trunkStart, trunkTip, DIRECTIONS.down) }];

  const { answer, rejoins } = step.branch;
  const branchState = getAnswerState(step, answer);
  const branchEdge: Edge = {
    state: branchState,
    ...buildArrow(`M${main.width} ${centerY}`, { x: action.x, y: centerY }, DIRECTIONS.right),
    label: { answer, anchor: 'middle', x: (main.width + action.x) / 2, y: centerY - 6 },
  };

  const trunkAnswer = answer === 'yes' ? 'no' : 'yes';
  const trunkLabelEdge = {
    state: getAnswerState(step, trunkAnswer),
    label: { answer: trunkAnswer, anchor: 'end', x: trunkX - 8, y: centerY + main.height / 2 + 12 },
  } as const;
  if (!rejoins)
    return [branchEdge, { ...trunkLabelEdge, ...buildArrow(trunkStart, trunkTip, DIRECTIONS.down) }];

  const rejoinY = centerY + row.height / 2 + rowGap * REJOIN_GAP_RATIO;
  const junctionY = rejoinY + CORNER_RADIUS;
  const actionCenterX = action.x + action.width / 2;
  const rejoinPath =
    `M${actionCenterX} ${centerY + action.height / 2}V${rejoinY - CORNER_RADIUS}` +
    `Q${actionCenterX} ${rejoinY} ${actionCenterX - CORNER_RADIUS} ${rejoinY}` +
    `H${trunkX + CORNER_RADIUS}Q${trunkX} ${rejoinY} ${trunkX} ${junctionY}`;
  return [
    branchEdge,
    { state: branchState, linePath: rejoinPath },
    { ...trunkLabelEdge, linePath: `${trunkStart}V${junctionY}` },
    { state: pathState, ...buildArrow(`M${trunkX} ${junctionY}`, trunkTip, DIRECTIONS.down) },
  ];
}

/** The edges that leave each row, in chart units. */
export function buildEdges(layout: ChartLayout): Edge[] {
  return layout.rows.flatMap((row, index) => {
    const nextRow = layout.rows[index + 1];
    return nextRow ? buildRowEdges(row, nextRow, layout) : [];
  });
}
