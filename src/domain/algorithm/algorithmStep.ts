import { FINDING_CODES, type FindingCode } from '../entities/finding';

export type Answer = 'yes' | 'no';

export interface StepBranch {
  /** The answer that leads to the step's action. The other answer leads to the next step. */
  answer: Answer;
  /** Whether the action leads on to the next step, as it does when findings can coexist. */
  rejoins: boolean;
}

export type AlgorithmStep =
  | { id: 'bleeding' | FindingCode | 'anyFinding'; branch: StepBranch }
  | { id: 'preconditions' | 'repeatTest'; branch: null };

export type StepId = AlgorithmStep['id'];

export function isPatternStep(id: StepId): id is FindingCode {
  return FINDING_CODES.some((code) => code === id);
}
