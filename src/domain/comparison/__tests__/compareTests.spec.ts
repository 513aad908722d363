import { compareTests } from '../compareTests';
import { createTest } from './createTest';

test.each([
  ['10:14:29', 14],
  ['10:14:30', 15],
  ['09:50:00', 0],
])('from 10:00 to %s is %d minutes', (time, expectedMinutes) => {
  expect(compareTests(createTest({}), createTest({}, { time })).elapsedMinutes).toBe(expectedMinutes);
});

test('lists the patterns that either test found, in treatment order', () => {
  const previous = createTest({ EXTEM: { ct: 96, a5: 24, ml: 5 }, FIBTEM: { a5: 5 } });
  const current = createTest({ EXTEM: { ct: 90, a5: 28, ml: 30 }, FIBTEM: { a5: 13 } });

  expect(compareTests(previous, current).findingChanges).toEqual([
    { code: 'HYPERFIBRINOLYSIS', status: 'new' },
    { code: 'FIBRINOGEN_DEFICIT', status: 'resolved' },
    { code: 'PLATELET_DEFICIT', status: 'nowAssessable' },
    { code: 'FACTOR_DEFICIT', status: 'persisting' },
  ]);
});

test('compares the evidence of both tests and the trend fields, and nothing else', () => {
  const previous = createTest({ EXTEM: { ct: 60, cft: 100, mcf: 60, ml: 40 } });
  const current = createTest({ EXTEM: { ct: 55, cft: 90, mcf: 75, ml: 0 } });

  expect(compareTests(previous, current).valueChanges).toEqual([
    { fieldKey: 'EXTEM.ct', previousValue: 60, currentValue: 55 },
    { fieldKey: 'EXTEM.mcf', previousValue: 60, currentValue: 75 },
    { fieldKey: 'EXTEM.ml', previousValue: 40, currentValue: 0 },
  ]);
});

test('omits a value that only one test measured', () => {
  expect(
    compareTests(createTest({ FIBTEM: { a5: 5 } }), createTest({ EXTEM: { a5: 20 } })).valueChanges,
  ).toEqual([]);
});
