import { sortBy } from '../collections';
import { createBlockingDoubt } from '../layout/reading';
import type { ScanReason } from '../scanTypes';
import type { AssessedValue } from './assessValues';
import { isBlocked, type ResolvedFields } from './resolveFields';

/** The fields as read under one assumption about the page's geometry and the direction of its values. */
export interface Hypothesis {
  fields: ResolvedFields;
  /** From 0 to 1: how well the geometry alone supports the assumption. */
  support: number;
  /** From 0 to 1: how usual the order of the labels is. */
  orderScore: number;
}

// Pairing labels with the wrong row produces these; other doubts are independent of the geometry.
const MISPAIRING_REASONS: readonly ScanReason[] = ['contradictsChannel', 'overLimit', 'weakAlignment'];
const MISPAIRED_VALUE_SCORE = -0.5;
const BLANK_FIELD_SCORE = 0.01;
const MIN_RIVAL_SCORE_RATIO = 0.9;

function scoreField(field: AssessedValue | null): number {
  if (!field) return BLANK_FIELD_SCORE;
  const isMispaired = field.doubts.some(
    ({ reason, isBlocking }) => isBlocking && MISPAIRING_REASONS.includes(reason),
  );
  return isMispaired ? MISPAIRED_VALUE_SCORE : 1;
}

function scoreHypothesis({ fields, support, orderScore }: Hypothesis): number {
  const scores = Array.from(fields.values(), scoreField);
  const total = scores.reduce((sum, score) => sum + score, 0);
  // The floor keeps a reading whose every value is doubtful ahead of one that finds nothing.
  return support * orderScore * Math.max(total, BLANK_FIELD_SCORE * (scores.length + countValues(fields)));
}

function countValues(fields: ResolvedFields): number {
  return Array.from(fields.values()).filter(Boolean).length;
}

/** The best-supported fields. A value that a nearly as good hypothesis reads differently is unticked. */
export function selectHypothesis(hypotheses: readonly Hypothesis[]): ResolvedFields {
  const scoredHypotheses = hypotheses.map((hypothesis) => ({
    ...hypothesis,
    score: scoreHypothesis(hypothesis),
  }));
  const [best, ...others] = sortBy(scoredHypotheses, ({ score }) => -score);
  if (!best) return new Map();
  const rivals = others.filter(({ score }) => score >= MIN_RIVAL_SCORE_RATIO * best.score);
  best.fields.forEach((field, fieldKey) => {
    const isDisputed = rivals.some(({ fields }) => {
      const rivalField = fields.get(fieldKey);
      return rivalField && !isBlocked(rivalField) && rivalField.value !== field?.value;
    });
    if (isDisputed) field?.doubts.push(createBlockingDoubt('weakAlignment'));
  });
  return best.fields;
}
