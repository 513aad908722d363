import { getFieldValue, type FieldKey } from '../entities/channel';
import type { Interpretation } from '../entities/interpretation';
import { getElapsedMinutes } from './getElapsedMinutes';

export const TREND_FIELDS: readonly FieldKey[] = ['EXTEM.ct', 'EXTEM.a5', 'FIBTEM.a5'];

const MIN_TREND_TEST_COUNT = 3;

export interface TrendPoint {
  testIndex: number;
  /** Since the first test. */
  elapsedMinutes: number;
  value: number;
}

export interface TrendSeries {
  fieldKey: FieldKey;
  points: TrendPoint[];
}

/** `tests` are oldest first. A blank value has no point, and a field that is always blank has no series. */
export function buildTrendSeries(tests: readonly Interpretation[]): TrendSeries[] {
  const [firstTest] = tests;
  if (!firstTest || tests.length < MIN_TREND_TEST_COUNT) return [];

  return TREND_FIELDS.map((fieldKey) => ({
    fieldKey,
    points: tests.flatMap((test, testIndex) => {
      const value = getFieldValue(test.channels, fieldKey);
      return value === null ? [] : [{ testIndex, elapsedMinutes: getElapsedMinutes(firstTest, test), value }];
    }),
  })).filter((series) => series.points.length > 0);
}
