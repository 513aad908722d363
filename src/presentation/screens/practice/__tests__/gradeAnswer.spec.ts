import { gradeAnswer, toggleOption } from '../gradeAnswer';

const EVALUATION = {
  findings: [{ code: 'FIBRINOGEN_DEFICIT' }, { code: 'FACTOR_DEFICIT' }],
  notAssessable: [
    { code: 'HEPARIN_EFFECT', maskedBy: null },
    { code: 'PLATELET_DEFICIT', maskedBy: 'FIBRINOGEN_DEFICIT' },
  ],
};
const FINDINGS = ['FIBRINOGEN_DEFICIT', 'FACTOR_DEFICIT'];

test.each([
  ['every finding', FINDINGS, 'correct'],
  ['every finding and a masked pattern', [...FINDINGS, 'PLATELET_DEFICIT'], 'correct'],
  ['every finding and an absent pattern', [...FINDINGS, 'HYPERCOAGULABLE'], 'partlyCorrect'],
  ['every finding and a pattern without data', [...FINDINGS, 'HEPARIN_EFFECT'], 'partlyCorrect'],
  ['one of two findings', ['FACTOR_DEFICIT'], 'partlyCorrect'],
  ['a masked pattern alone', ['PLATELET_DEFICIT'], 'incorrect'],
  ['no pattern', ['NO_PATTERN'], 'incorrect'],
])('the verdict for %s', (_description, selection, expectedVerdict) => {
  expect(gradeAnswer(selection, EVALUATION).verdict).toBe(expectedVerdict);
});

test('no pattern is correct without a finding', () => {
  expect(gradeAnswer(['NO_PATTERN'], { findings: [], notAssessable: [] }).verdict).toBe('correct');
});

test('marks the selected and the expected options in treatment order', () => {
  const selection = ['HYPERCOAGULABLE', 'PLATELET_DEFICIT', 'FIBRINOGEN_DEFICIT', 'HEPARIN_EFFECT'];
  expect(gradeAnswer(selection, EVALUATION).marks).toEqual([
    { option: 'HEPARIN_EFFECT', mark: 'notAssessable' },
    { option: 'FIBRINOGEN_DEFICIT', mark: 'identified' },
    { option: 'PLATELET_DEFICIT', mark: 'masked' },
    { option: 'FACTOR_DEFICIT', mark: 'missed' },
    { option: 'HYPERCOAGULABLE', mark: 'notFound' },
  ]);
});

test.each([
  ['adds a pattern', ['FIBRINOGEN_DEFICIT'], 'FACTOR_DEFICIT', FINDINGS],
  ['removes a selected pattern', FINDINGS, 'FACTOR_DEFICIT', ['FIBRINOGEN_DEFICIT']],
  ['replaces the patterns with NO_PATTERN', FINDINGS, 'NO_PATTERN', ['NO_PATTERN']],
  ['replaces NO_PATTERN with a pattern', ['NO_PATTERN'], 'FACTOR_DEFICIT', ['FACTOR_DEFICIT']],
])('toggleOption %s', (_description, selection, option, expectedSelection) => {
  expect(toggleOption(selection, option)).toEqual(expectedSelection);
});
