import { createCaseInput } from '../../interpretation/__tests__/caseBuilders';
import { evaluateCase } from '../../interpretation/evaluateCase';

/** An evaluated test at `time` (HH:MM:SS), with the fields of an `Interpretation` that a comparison reads. */
export function createTest(values, { time = '10:00:00', ...overrides } = {}) {
  const input = createCaseInput(values, overrides);
  return { ...input, ...evaluateCase(input), createdAt: `2027-01-10T${time}.000Z` };
}
