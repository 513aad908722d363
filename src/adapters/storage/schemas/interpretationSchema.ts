import {
  array,
  entriesFromList,
  nullable,
  object,
  optional,
  parse,
  picklist,
  pipe,
  string,
  transform,
  unknown,
} from 'valibot';

import { CHANNELS, PARAMS } from '../../../domain/entities/channel';
import { DOSE_NOTE_KEYS } from '../../../domain/entities/dose';
import { CASE_NOTE_KEYS, CLINICAL_CONTEXTS, TYPO_CODES } from '../../../domain/entities/evaluation';
import { ADVICE_KEYS, FINDING_CODES, REASON_KEYS, SEVERITIES } from '../../../domain/entities/finding';
import { ENTRY_SOURCES, type Interpretation } from '../../../domain/entities/interpretation';
import { RANGE_SET_IDS, type RangeSet } from '../../../domain/entities/rangeSet';
import type { EntitySchema } from '../envelope';
import {
  fieldKeySchema,
  finiteNumberSchema,
  nullableNumberSchema,
  timestampSchema,
} from './primitiveSchemas';
import { doseConstantsSchema, rangeSetSchema } from './settingsSchemas';

const rangeSetsByJson = new Map<string, RangeSet>();

/**
 * The range set is the largest part of a record, and a history holds few distinct ones, so each is
 * validated once and its records share one object. Throws when `storedRangeSet` is invalid.
 */
function internRangeSet(storedRangeSet: unknown): RangeSet {
  const json = JSON.stringify(storedRangeSet);
  const rangeSet = rangeSetsByJson.get(json) ?? parse(rangeSetSchema, storedRangeSet);
  rangeSetsByJson.set(json, rangeSet);
  return rangeSet;
}

const channelResultSchema = object({
  channel: picklist(CHANNELS),
  ...entriesFromList(PARAMS, nullableNumberSchema),
});

const findingSchema = object({
  code: picklist(FINDING_CODES),
  severity: picklist(SEVERITIES),
  evidence: array(fieldKeySchema),
  advice: picklist(ADVICE_KEYS),
  additionalAdvice: array(picklist(ADVICE_KEYS)),
});

const notAssessableSchema = object({
  code: picklist(FINDING_CODES),
  reasonKey: picklist(REASON_KEYS),
  maskedBy: nullable(picklist(FINDING_CODES)),
});

const doseResultSchema = object({
  fibrinogenTargetIncreaseMm: finiteNumberSchema,
  fibrinogenGrams: nullableNumberSchema,
  fibrinogenMilligramsPerKg: nullableNumberSchema,
  cryoprecipitateUnits: nullableNumberSchema,
  expectedFibtemA5Mm: nullableNumberSchema,
  plateletUnits: nullableNumberSchema,
  plateletMilliliters: nullableNumberSchema,
  notes: array(picklist(DOSE_NOTE_KEYS)),
});

export const interpretationSchema: EntitySchema<Interpretation> = object({
  id: string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  label: string(),
  weightKg: nullableNumberSchema,
  context: picklist(CLINICAL_CONTEXTS),
  channels: array(channelResultSchema),
  source: picklist(ENTRY_SOURCES),
  rangeSetId: picklist(RANGE_SET_IDS),
  rangeSet: pipe(unknown(), transform(internRangeSet)),
  doseConstants: doseConstantsSchema,
  earlierTestIds: optional(array(string()), () => []),
  findings: array(findingSchema),
  notAssessable: array(notAssessableSchema),
  doses: doseResultSchema,
  caseNotes: array(picklist(CASE_NOTE_KEYS)),
  otherOutOfRangeFields: array(fieldKeySchema),
  typoPrompts: array(object({ code: picklist(TYPO_CODES), fieldKeys: array(fieldKeySchema) })),
});
