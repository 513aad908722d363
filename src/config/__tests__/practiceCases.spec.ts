import { FINDING_CODES } from '../../domain/entities/finding';
import { evaluateCase } from '../../domain/interpretation/evaluateCase';
import { DEFAULT_RANGE_SETS } from '../defaultRangeSets';
import { PRACTICE_CASES } from '../practiceCases';

// Model-labelled: no clinician has reviewed these answers.
const INTENDED_ANSWERS = {
  hipRevision: ['FIBRINOGEN_DEFICIT'],
  roadCrash: ['HYPERFIBRINOLYSIS'],
  valveReplacement: ['HEPARIN_EFFECT'],
  melena: ['PLATELET_DEFICIT'],
  bowelResection: [],
  fallAtHome: ['FACTOR_DEFICIT'],
  intensiveCare: ['HYPERCOAGULABLE'],
  postpartum: ['FIBRINOGEN_DEFICIT'],
  toddlerSurgery: ['PLATELET_DEFICIT'],
  liverTransplant: ['FIBRINOGEN_DEFICIT', 'FACTOR_DEFICIT'],
  coronaryBypass: [],
  labor: [],
  aorticRepair: ['HEPARIN_EFFECT', 'PLATELET_DEFICIT'],
  fallFromHeight: ['HYPERFIBRINOLYSIS', 'FIBRINOGEN_DEFICIT', 'FACTOR_DEFICIT'],
};

function evaluatePracticeCase(caseId, overrides = {}) {
  return evaluateCase({ ...PRACTICE_CASES.find(({ id }) => id === caseId).input, ...overrides });
}

function listCodes({ findings }) {
  return findings.map(({ code }) => code);
}

test.each(PRACTICE_CASES)('$id evaluates to its intended answer', ({ id }) => {
  expect(listCodes(evaluatePracticeCase(id))).toEqual(INTENDED_ANSWERS[id]);
});

test.each(PRACTICE_CASES)('$id has no value that looks like a typo', ({ id }) => {
  expect(evaluatePracticeCase(id).typoPrompts).toEqual([]);
});

test('every pattern is the only finding of at least one case', () => {
  const answers = PRACTICE_CASES.map(({ id }) => listCodes(evaluatePracticeCase(id)));
  expect(answers).toEqual(expect.arrayContaining(FINDING_CODES.map((code) => [code])));
});

describe('the claims of the explanations', () => {
  test.each([
    ['postpartum', []],
    ['labor', ['HYPERCOAGULABLE']],
  ])('%s would be misread with the adult ranges', (caseId, expectedCodes) => {
    const evaluation = evaluatePracticeCase(caseId, { rangeSet: DEFAULT_RANGE_SETS.adult });
    expect(listCodes(evaluation)).toEqual(expectedCodes);
  });

  test.each([
    ['hipRevision', 'PLATELET_DEFICIT', 'maskedByFibrinogen'],
    ['aorticRepair', 'FACTOR_DEFICIT', 'maskedByHeparin'],
    ['fallFromHeight', 'PLATELET_DEFICIT', 'maskedByFibrinogenWeakClot'],
  ])('%s masks %s', (caseId, code, reasonKey) => {
    expect(evaluatePracticeCase(caseId).notAssessable).toContainEqual(
      expect.objectContaining({ code, reasonKey }),
    );
  });

  test.each(['bowelResection', 'labor'])('%s has every value in range', (caseId) => {
    expect(evaluatePracticeCase(caseId).otherOutOfRangeFields).toEqual([]);
  });

  test('the child gets platelets by volume', () => {
    const { doses } = evaluatePracticeCase('toddlerSurgery');
    expect(doses).toMatchObject({ plateletUnits: null, plateletMilliliters: 120 });
  });

  test('the result without A5 is read from A10, and fibrinogen comes before factors', () => {
    const [fibrinogen, factors] = evaluatePracticeCase('liverTransplant').findings;
    expect(fibrinogen.evidence).toEqual(['FIBTEM.a10']);
    expect(factors.advice).toBe('replaceFibrinogenFirst');
  });

  test('the protamine excess advises against more protamine', () => {
    expect(evaluatePracticeCase('coronaryBypass').caseNotes).toEqual(['heptemHighNotHeparin']);
  });
});
