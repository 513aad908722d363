import { toFieldKey, type FieldKey } from '../../entities/channel';
import { findMinimum, groupBy } from '../collections';
import { createBlockingDoubt, type Doubt, type Reading } from '../layout/reading';
import { assessValues, type AssessedValue } from './assessValues';
import { findContradictions } from './findContradictions';

/** The value of each field that the page names; `null` for a label without a value. */
export type ResolvedFields = Map<FieldKey, AssessedValue | null>;

// One to three doubts give `check`; a fourth, or one that blocks, gives `unsure`.
const DOUBT_FACTOR = 0.85;
const BLOCKING_DOUBT_FACTOR = 0.4;

export function computeConfidence(doubts: readonly Doubt[]): number {
  return doubts.reduce(
    (confidence, { isBlocking }) => confidence * (isBlocking ? BLOCKING_DOUBT_FACTOR : DOUBT_FACTOR),
    1,
  );
}

export function isBlocked({ doubts }: AssessedValue): boolean {
  return doubts.some(({ isBlocking }) => isBlocking);
}

/** Keeps one value for each field, and adds the doubts that come from comparing values. */
export function resolveFields(readings: readonly Reading[]): ResolvedFields {
  const fields: ResolvedFields = new Map(
    readings.map(({ channel, param }) => [toFieldKey(channel, param), null]),
  );
  const trustedValues = new Map<FieldKey, number>();
  groupBy(assessValues(readings), ({ channel, param }) => toFieldKey(channel, param)).forEach(
    (candidates, fieldKey) => {
      const best = findMinimum(candidates, ({ doubts }) => -computeConfidence(doubts));
      if (!best) return;
      if (candidates.some(({ value }) => value !== best.value))
        best.doubts.push(createBlockingDoubt('conflictingValues'));
      if (!isBlocked(best)) trustedValues.set(fieldKey, best.value);
      fields.set(fieldKey, best);
    },
  );
  findContradictions(trustedValues).forEach((fieldKey) => {
    fields.get(fieldKey)?.doubts.push(createBlockingDoubt('contradictsChannel'));
  });
  return fields;
}
