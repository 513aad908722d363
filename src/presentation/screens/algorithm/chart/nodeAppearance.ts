import type { ColorName } from '../../../../design-system';
import type { PatternStatus } from '../../../../domain/algorithm/getPatternResult';
import type { StepContent } from '../describeSteps';

export interface NodeAppearance {
  fill: ColorName;
  stroke: ColorName;
  strokeWidth: number;
  dashArray?: number[];
  title: ColorName;
  detail: ColorName;
}

const QUESTION: NodeAppearance = {
  fill: 'card',
  stroke: 'border',
  strokeWidth: 1,
  title: 'text',
  detail: 'secondary',
};
const CONFIRMED_QUESTION: NodeAppearance = { ...QUESTION, stroke: 'accent', strokeWidth: 1.5 };
const TERMINAL: NodeAppearance = {
  fill: 'text',
  stroke: 'text',
  strokeWidth: 1,
  title: 'onFill',
  detail: 'onFill',
};
const ACTION: NodeAppearance = {
  fill: 'accentSurface',
  stroke: 'accent',
  strokeWidth: 1,
  title: 'accent',
  detail: 'text',
};
const INACTIVE: NodeAppearance = { ...QUESTION, fill: 'field', title: 'secondary' };

/** Each status has its own fill or outline pattern, and its own mark, so that color is never the only sign. */
export const STATUS_APPEARANCES: Record<PatternStatus, NodeAppearance> = {
  found: { ...TERMINAL, fill: 'accent', stroke: 'accent' },
  deferred: { ...ACTION, strokeWidth: 1.5, dashArray: [5, 4] },
  notAssessable: {
    ...QUESTION,
    stroke: 'secondary',
    strokeWidth: 1.5,
    dashArray: [0.1, 3.5],
    title: 'secondary',
  },
  notFound: INACTIVE,
};

export function getMainAppearance({ id, result }: StepContent): NodeAppearance {
  if (id === 'bleeding' || id === 'repeatTest') return TERMINAL;
  return result?.status && result.answer === 'yes' ? CONFIRMED_QUESTION : QUESTION;
}

export function getActionAppearance({ id, branch, result }: StepContent): NodeAppearance {
  if (result?.status) return STATUS_APPEARANCES[result.status];
  const isSkipped = result !== null && result.answer !== branch?.answer;
  return id === 'bleeding' || isSkipped ? INACTIVE : ACTION;
}
