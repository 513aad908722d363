import { CHANNELS, PARAMS } from '../../entities/channel';
import { assertProperty, generateCaseInput } from '../../interpretation/__tests__/arbitraries';
import { evaluateCase } from '../../interpretation/evaluateCase';
import { isLimitRequired } from '../isLimitRequired';

function clearOptionalLimits(rangeSet) {
  const limits = {};
  for (const channel of CHANNELS) {
    const getLimit = (param, bound) =>
      isLimitRequired(channel, param, bound) ? rangeSet.limits[channel][param][bound] : null;
    limits[channel] = Object.fromEntries(
      PARAMS.map((param) => [param, { low: getLimit(param, 'low'), high: getLimit(param, 'high') }]),
    );
  }
  return { ...rangeSet, limits };
}

test('no rule reads a limit that is not required', () => {
  assertProperty(generateCaseInput(), (input) => {
    const { findings, notAssessable, doses, caseNotes } = evaluateCase(input);

    expect(evaluateCase({ ...input, rangeSet: clearOptionalLimits(input.rangeSet) })).toMatchObject({
      findings,
      notAssessable,
      doses,
      caseNotes,
    });
  });
});
