import { buildTrendSeries } from '../buildTrendSeries';
import { createTest } from './createTest';

const TESTS = [
  createTest({ EXTEM: { ct: 96 }, FIBTEM: { a5: 0 } }),
  createTest({ EXTEM: { ct: 80 } }, { time: '10:15:00' }),
  createTest({ EXTEM: { ct: 70 }, FIBTEM: { a5: 13 } }, { time: '10:40:00' }),
];

test.each([0, 1, 2])('%d tests have no trend', (testCount) => {
  expect(buildTrendSeries(TESTS.slice(0, testCount))).toEqual([]);
});

test('a field that is always blank has no series', () => {
  expect(buildTrendSeries(TESTS).map(({ fieldKey }) => fieldKey)).toEqual(['EXTEM.ct', 'FIBTEM.a5']);
});

test('points skip blanks and are timed from the first test', () => {
  expect(buildTrendSeries(TESTS)[1].points).toEqual([
    { testIndex: 0, elapsedMinutes: 0, value: 0 },
    { testIndex: 2, elapsedMinutes: 40, value: 13 },
  ]);
});
