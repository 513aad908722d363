import { array, nullable, object, optional, picklist, record, string } from 'valibot';

import type { EntryForm } from '../../../domain/entities/entryForm';
import { CLINICAL_CONTEXTS } from '../../../domain/entities/evaluation';
import { ENTRY_SOURCES } from '../../../domain/entities/interpretation';
import { RANGE_SET_IDS } from '../../../domain/entities/rangeSet';
import type { EntitySchema } from '../envelope';
import {
  fieldKeySchema,
  finiteNumberSchema,
  nullableNumberSchema,
  timestampSchema,
} from './primitiveSchemas';

export const draftSchema: EntitySchema<EntryForm> = object({
  label: string(),
  weightText: string(),
  context: picklist(CLINICAL_CONTEXTS),
  rangeSetOverrideId: nullable(picklist(RANGE_SET_IDS)),
  fieldTexts: record(fieldKeySchema, string()),
  fibrinogenTargetIncreaseMm: finiteNumberSchema,
  source: picklist(ENTRY_SOURCES),
  recordIdentity: nullable(object({ id: string(), createdAt: timestampSchema })),
  earlierTestIds: optional(array(string()), () => []),
  lastEditedAtMs: nullableNumberSchema,
  valuesEditedAtMs: nullableNumberSchema,
});
