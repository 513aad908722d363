import * as fc from 'fast-check';
import { FINDING_CODES } from '../../entities/finding';
import { assertProperty, generateCaseInput } from '../../interpretation/__tests__/arbitraries';
import { getFindingStatus } from '../getFindingStatus';
import { createTest } from './createTest';

test('a change of range set alone never resolves a finding', () => {
  assertProperty(fc.tuple(generateCaseInput(), generateCaseInput()), ([input, { rangeSet }]) => {
    const previous = createTest({}, input);
    const current = createTest({}, { ...input, rangeSet });

    const statuses = FINDING_CODES.map((code) => getFindingStatus(code, previous, current));
    expect(statuses).not.toContain('resolved');
    expect(statuses).not.toContain('notSeenSoFar');
  });
});
