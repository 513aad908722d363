import { editAdultLimits, getPatternResult } from '../../__tests__/caseBuilders';

const assessMcf = (values, overrides) => getPatternResult('HYPERCOAGULABLE', values, overrides);

test.each(['EXTEM', 'INTEM', 'FIBTEM'])('a high MCF in %s alone is mild', (channel) => {
  expect(assessMcf({ EXTEM: { mcf: 72 }, [channel]: { mcf: 73 } })).toEqual({
    code: 'HYPERCOAGULABLE',
    severity: 'mild',
    evidence: [`${channel}.mcf`],
    advice: 'noProcoagulant',
    additionalAdvice: [],
  });
});

test('a high MCF in three channels is marked and lists each', () => {
  expect(assessMcf({ EXTEM: { mcf: 75 }, INTEM: { mcf: 75 }, FIBTEM: { mcf: 30 } })).toMatchObject({
    severity: 'marked',
    evidence: ['EXTEM.mcf', 'INTEM.mcf', 'FIBTEM.mcf'],
  });
});

test('APTEM and HEPTEM do not count', () => {
  expect(assessMcf({ APTEM: { mcf: 80 }, HEPTEM: { mcf: 80 } }).reasonKey).toBe('noMcf');
});

test('follows an edited FIBTEM MCF limit', () => {
  expect(
    assessMcf({ FIBTEM: { mcf: 30 } }, { rangeSet: editAdultLimits('FIBTEM.mcf', { high: 30 }) }),
  ).toBeNull();
});
