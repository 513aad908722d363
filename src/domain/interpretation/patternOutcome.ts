import type { FieldKey } from '../entities/channel';
import {
  DEFAULT_ADVICE,
  type AdviceKey,
  type Finding,
  type FindingCode,
  type NotAssessablePattern,
  type ReasonKey,
} from '../entities/finding';

/** A pattern that was assessed and not found has neither field. */
export interface PatternOutcome {
  finding?: Finding;
  notAssessable?: NotAssessablePattern;
}

export const NOT_FOUND: PatternOutcome = {};

interface FindingDetails {
  isMarked: boolean;
  evidence: FieldKey[];
  /** Variants that replace the default advice, the most urgent first. */
  overridingAdvice?: AdviceKey[];
  /** Variants that follow the advice without replacing it. */
  caveats?: AdviceKey[];
}

export function createFoundOutcome(code: FindingCode, details: FindingDetails): PatternOutcome {
  const { isMarked, evidence, overridingAdvice = [], caveats = [] } = details;
  const [advice = DEFAULT_ADVICE[code], ...lessUrgentAdvice] = overridingAdvice;
  const severity = isMarked ? 'marked' : 'mild';
  return {
    finding: { code, severity, evidence, advice, additionalAdvice: [...lessUrgentAdvice, ...caveats] },
  };
}

export function createNotAssessableOutcome(
  code: FindingCode,
  reasonKey: ReasonKey,
  maskedBy: FindingCode | null = null,
): PatternOutcome {
  return { notAssessable: { code, reasonKey, maskedBy } };
}
