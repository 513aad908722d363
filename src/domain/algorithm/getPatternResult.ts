import type { Evaluation } from '../entities/evaluation';
import {
  DEFAULT_ADVICE,
  type Finding,
  type FindingCode,
  type NotAssessablePattern,
} from '../entities/finding';

export const PATTERN_STATUSES = ['found', 'deferred', 'notAssessable', 'notFound'] as const;
export type PatternStatus = (typeof PATTERN_STATUSES)[number];

/** `deferred` is a finding whose advice puts another treatment or test before its usual treatment. */
export type PatternResult =
  | { status: 'found' | 'deferred'; finding: Finding }
  | { status: 'notAssessable'; pattern: NotAssessablePattern }
  | { status: 'notFound' };

/** Reads the outcome from `evaluation` and applies no rule, so a case's path always agrees with its results. */
export function getPatternResult(evaluation: Evaluation, code: FindingCode): PatternResult {
  const finding = evaluation.findings.find((candidate) => candidate.code === code);
  if (finding) return { status: finding.advice === DEFAULT_ADVICE[code] ? 'found' : 'deferred', finding };

  const pattern = evaluation.notAssessable.find((candidate) => candidate.code === code);
  return pattern ? { status: 'notAssessable', pattern } : { status: 'notFound' };
}
