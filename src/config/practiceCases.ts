import type { CaseInput, ClinicalContext } from '../domain/entities/evaluation';
import { resolveRangeSetId } from '../domain/entry/resolveRangeSetId';
import { DEFAULT_RANGE_SETS } from './defaultRangeSets';
import {
  DEFAULT_DOSE_CONSTANTS,
  DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM,
  DEFAULT_PREFERENCES,
} from './defaultSettings';
import { createExampleChannels, type ValueRows } from './exampleChannels';

/** A practice case always uses the bundled ranges and constants, so that its explanation stays true. */
function createPracticeCase<Id extends string>(
  id: Id,
  context: ClinicalContext,
  weightKg: number,
  rows: ValueRows,
): { id: Id; input: CaseInput } {
  const { activeRangeSetId } = DEFAULT_PREFERENCES;
  const rangeSetId = resolveRangeSetId({ context, weightKg, rangeSetOverrideId: null, activeRangeSetId });
  return {
    id,
    input: {
      context,
      weightKg,
      channels: createExampleChannels(rows),
      rangeSet: DEFAULT_RANGE_SETS[rangeSetId],
      doseConstants: DEFAULT_DOSE_CONSTANTS,
      fibrinogenTargetIncreaseMm: DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM,
    },
  };
}

/** Fictional patients, the simpler cases first. A row is CT, CFT, A5, A10, MCF and ML. */
export const PRACTICE_CASES = [
  createPracticeCase('hipRevision', 'perioperative', 70, {
    EXTEM: [74, 185, 29, 39, 48, 4],
    FIBTEM: [70, null, 6, 7, 8, 2],
  }),
  createPracticeCase('roadCrash', 'trauma', 80, {
    EXTEM: [72, 135, 35, 44, 50, 68],
    FIBTEM: [68, null, 10, 11, 12, 60],
    APTEM: [68, 115, 38, 48, 57, 3],
  }),
  createPracticeCase('valveReplacement', 'cardiac', 78, {
    EXTEM: [72, 100, 41, 51, 59, 4],
    INTEM: [345, 105, 39, 49, 57, 3],
    FIBTEM: [66, null, 12, 13, 15, 0],
    HEPTEM: [188, 90, 41, 51, 59, 3],
  }),
  createPracticeCase('melena', 'other', 64, {
    EXTEM: [66, 240, 23, 32, 42, 2],
    FIBTEM: [60, null, 15, 17, 19, 0],
  }),
  createPracticeCase('bowelResection', 'perioperative', 76, {
    EXTEM: [61, 88, 44, 54, 62, 5],
    INTEM: [168, 76, 43, 53, 61, 5],
    FIBTEM: [57, null, 13, 14, 16, 1],
  }),
  createPracticeCase('fallAtHome', 'other', 68, {
    EXTEM: [148, 100, 42, 52, 61, 4],
    INTEM: [215, 85, 42, 52, 60, 4],
    FIBTEM: [140, null, 15, 16, 18, 0],
  }),
  createPracticeCase('intensiveCare', 'other', 88, {
    EXTEM: [48, 42, 62, 71, 78, 3],
    INTEM: [135, 40, 60, 69, 76, 3],
    FIBTEM: [46, 130, 28, 31, 34, 0],
  }),
  createPracticeCase('postpartum', 'obstetric', 74, {
    EXTEM: [58, 115, 38, 48, 57, 5],
    FIBTEM: [56, null, 10, 11, 13, 2],
  }),
  createPracticeCase('toddlerSurgery', 'pediatric', 12, {
    EXTEM: [70, 215, 25, 34, 43, 6],
    FIBTEM: [66, null, 11, 12, 13, 3],
  }),
  createPracticeCase('liverTransplant', 'perioperative', 70, {
    EXTEM: [131, null, null, 30, null, null],
    FIBTEM: [150, null, null, 4, null, null],
  }),
  createPracticeCase('coronaryBypass', 'cardiac', 85, {
    EXTEM: [76, 105, 40, 50, 58, 3],
    INTEM: [282, 98, 40, 50, 58, 3],
    FIBTEM: [72, null, 12, 13, 15, 0],
    HEPTEM: [290, 102, 39, 49, 57, 3],
  }),
  createPracticeCase('labor', 'obstetric', 79, {
    EXTEM: [50, 58, 57, 67, 75, 4],
    FIBTEM: [47, 210, 23, 25, 29, 1],
  }),
  createPracticeCase('aorticRepair', 'cardiac', 82, {
    EXTEM: [98, 210, 25, 35, 45, 2],
    INTEM: [390, 230, 24, 34, 44, 2],
    FIBTEM: [90, null, 11, 12, 14, 0],
    HEPTEM: [205, 200, 26, 36, 46, 2],
  }),
  createPracticeCase('fallFromHeight', 'trauma', 77, {
    EXTEM: [112, 350, 18, 26, 34, 55],
    FIBTEM: [130, null, 3, 4, 4, 50],
    APTEM: [104, 300, 20, 29, 40, 4],
  }),
];

export type PracticeCase = (typeof PRACTICE_CASES)[number];
