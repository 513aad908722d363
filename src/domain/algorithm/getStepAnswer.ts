import type { Evaluation } from '../entities/evaluation';
import { isPatternStep, type Answer, type StepId } from './algorithmStep';
import { getPatternResult } from './getPatternResult';

/** Returns `null` when the step asks no question, or one that `evaluation` cannot answer. */
export function getStepAnswer(evaluation: Evaluation, id: StepId): Answer | null {
  if (id === 'anyFinding') return evaluation.findings.length > 0 ? 'yes' : 'no';
  if (!isPatternStep(id)) return null;

  const { status } = getPatternResult(evaluation, id);
  if (status === 'notAssessable') return null;
  return status === 'notFound' ? 'no' : 'yes';
}
