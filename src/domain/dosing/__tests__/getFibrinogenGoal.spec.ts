import { getFibrinogenGoal } from '../getFibrinogenGoal';

test.each([
  [5, 'adult', { goalMm: 12, increaseMm: 7 }],
  [5, 'pediatric', { goalMm: 12, increaseMm: 7 }],
  [0, 'obstetric', { goalMm: 16, increaseMm: 16 }],
  [7.8, 'adult', { goalMm: 12, increaseMm: 5 }],
  [11, 'adult', { goalMm: 12, increaseMm: 1 }],
  [11.1, 'adult', null],
  [20, 'obstetric', null],
  [null, 'adult', null],
])('FIBTEM A5 %s with the %s set gives %j', (fibtemA5, rangeSetId, expectedGoal) => {
  expect(getFibrinogenGoal(fibtemA5, rangeSetId)).toEqual(expectedGoal);
});
