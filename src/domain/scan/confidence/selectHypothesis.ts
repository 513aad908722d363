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
  /** The number of labels of supported parameters on the page. */
  labelCount: number;
}

// Pairing labels with the wrong row produces these; other doubts are independent of the geometry.
const MISPAIRING_REASONS: readonly ScanReason[] = ['contradictsChannel', 'overLimit', 'weakAlignment'];
const MISPAIRED_VALUE_SCORE = -0.5;
// Orders the hypotheses that have no credible value by how much they found.
const TIE_BREAK_SCORE = 0.01;
const MIN_RIVAL_SCORE_RATIO = 0.9;
const MIN_VALUES_PER_LABEL = 0.4;
const MIN_UNLIKELY_VALUE_COUNT = 4;
const MIN_ORDERED_LABEL_COUNT = 10;
const MIN_ORDER_SCORE_RATIO = 0.7;

export function getLikelihood({ support, orderScore }: Pick<Hypothesis, 'support' | 'orderScore'>): number {
  return support * orderScore;
}

function getValues(fields: ResolvedFields): AssessedValue[] {
  return Array.from(fields.values()).filter((field) => field !== null);
}

function scoreValue({ doubts }: AssessedValue): number {
  const isMispaired = doubts.some(
    ({ reason, isBlocking }) => isBlocking && MISPAIRING_REASONS.includes(reason),
  );
  return isMispaired ? MISPAIRED_VALUE_SCORE : 1;
}

function scoreHypothesis(hypothesis: Hypothesis): number {
  const { fields } = hypothesis;
  const values = getValues(fields);
  const valueScore = values.reduce((sum, value) => sum + scoreValue(value), 0);
  return (
    getLikelihood(hypothesis) * (Math.max(0, valueScore) + TIE_BREAK_SCORE * (fields.size + values.length))
  );
}

/** A less likely geometry that explains only a few labels may have aligned them by chance. */
function isChanceAlignment(best: Hypothesis, hypotheses: readonly Hypothesis[]): boolean {
  const isLessLikely = hypotheses.some((other) => getLikelihood(other) > getLikelihood(best));
  const minValueCount = Math.max(MIN_UNLIKELY_VALUE_COUNT, MIN_VALUES_PER_LABEL * best.labelCount);
  return isLessLikely && getValues(best.fields).filter((value) => !isBlocked(value)).length < minValueCount;
}

/** Upside down, a value over its label reads as a value under it, but with the next panel's name. */
function readsBackward(best: Hypothesis, hypotheses: readonly Hypothesis[]): boolean {
  return (
    best.labelCount >= MIN_ORDERED_LABEL_COUNT &&
    hypotheses.some(({ orderScore }) => best.orderScore < MIN_ORDER_SCORE_RATIO * orderScore)
  );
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
  const isGeometryDoubtful = isChanceAlignment(best, hypotheses) || readsBackward(best, hypotheses);
  best.fields.forEach((field, fieldKey) => {
    const isDisputed = rivals.some(({ fields }) => {
      const rivalField = fields.get(fieldKey);
      return rivalField && !isBlocked(rivalField) && rivalField.value !== field?.value;
    });
    if (isGeometryDoubtful || isDisputed) field?.doubts.push(createBlockingDoubt('weakAlignment'));
  });
  return best.fields;
}
