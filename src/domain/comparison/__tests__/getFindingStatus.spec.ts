import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { getFindingStatus } from '../getFindingStatus';
import { createTest } from './createTest';

const LOW_FIBRINOGEN = { FIBTEM: { a5: 5 } };
const LOW_PLATELETS = { EXTEM: { a5: 25 }, FIBTEM: { a5: 12 } };
const MASKED_PLATELETS = { EXTEM: { a5: 25 }, FIBTEM: { a5: 5 } };
const HEPARIN = { INTEM: { ct: 500 }, HEPTEM: { ct: 200 } };
const HIGH_MCF = { EXTEM: { mcf: 76 }, FIBTEM: { mcf: 30 } };

describe.each([
  [
    'HYPERFIBRINOLYSIS',
    [
      ['gone', { EXTEM: { ml: 40 } }, { EXTEM: { ml: 2 } }, 'notSeenSoFar'],
      ['not measured again', { EXTEM: { ml: 40 } }, { EXTEM: { ct: 60 } }, 'notReassessed'],
    ],
  ],
  [
    'HEPARIN_EFFECT',
    [
      ['INTEM back in range without HEPTEM', HEPARIN, { INTEM: { ct: 180 } }, 'resolved'],
      ['INTEM still high without HEPTEM', HEPARIN, { INTEM: { ct: 300 } }, 'notReassessed'],
      ['partly corrected', HEPARIN, { INTEM: { ct: 400 }, HEPTEM: { ct: 310 } }, 'inconclusive'],
      ['replaced by protamine excess', HEPARIN, { INTEM: { ct: 300 }, HEPTEM: { ct: 310 } }, 'resolved'],
    ],
  ],
  [
    'FIBRINOGEN_DEFICIT',
    [
      ['in neither test', LOW_PLATELETS, LOW_PLATELETS, null],
      ['after a value in range on another amplitude', { FIBTEM: { a10: 14 } }, LOW_FIBRINOGEN, 'new'],
      ['not measured before', { EXTEM: { ct: 60 } }, LOW_FIBRINOGEN, 'nowAssessable'],
      ['repeated on another amplitude only', LOW_FIBRINOGEN, { FIBTEM: { mcf: 9 } }, 'notReassessed'],
      ['with its A10 still low', { FIBTEM: { a10: 6 } }, { FIBTEM: { a5: 9, a10: 9 } }, 'inconclusive'],
    ],
  ],
  [
    'PLATELET_DEFICIT',
    [
      ['masked now', LOW_PLATELETS, MASKED_PLATELETS, 'nowMasked'],
      ['masked before and absent now', MASKED_PLATELETS, { EXTEM: { a5: 40 } }, null],
      ['EXTEM back in range without FIBTEM', LOW_PLATELETS, { EXTEM: { a5: 40 } }, 'resolved'],
    ],
  ],
  [
    'FACTOR_DEFICIT',
    [
      ['masked by heparin now', { EXTEM: { ct: 100 } }, { ...HEPARIN, EXTEM: { ct: 100 } }, 'nowMasked'],
      ['still long', { EXTEM: { ct: 100 } }, { EXTEM: { ct: 90 } }, 'persisting'],
    ],
  ],
  [
    'HYPERCOAGULABLE',
    [
      ['one of two channels repeated', HIGH_MCF, { EXTEM: { mcf: 60 } }, 'notReassessed'],
      ['both channels back in range', HIGH_MCF, { EXTEM: { mcf: 60 }, FIBTEM: { mcf: 20 } }, 'resolved'],
      ['in a channel not measured before', { EXTEM: { mcf: 60 } }, { FIBTEM: { mcf: 30 } }, 'nowAssessable'],
      ['in a channel in range before', { EXTEM: { mcf: 60 } }, HIGH_MCF, 'new'],
    ],
  ],
])('%s', (code, cases) => {
  test.each(cases)('%s', (_description, previousValues, currentValues, expectedStatus) => {
    expect(getFindingStatus(code, createTest(previousValues), createTest(currentValues))).toBe(
      expectedStatus,
    );
  });
});

test.each([
  [11, 'inconclusive'],
  [12, 'resolved'],
])('after a change from the obstetric to the adult set, FIBTEM A5 %d is %s', (a5, expectedStatus) => {
  const previous = createTest({ FIBTEM: { a5: 10 } }, { rangeSet: DEFAULT_RANGE_SETS.obstetric });

  expect(getFindingStatus('FIBRINOGEN_DEFICIT', previous, createTest({ FIBTEM: { a5 } }))).toBe(
    expectedStatus,
  );
});
