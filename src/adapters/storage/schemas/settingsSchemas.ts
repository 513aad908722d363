import { check, entriesFromList, object, optional, picklist, pipe, string } from 'valibot';

import { CHANNELS, PARAMS } from '../../../domain/entities/channel';
import type { DoseConstants } from '../../../domain/entities/dose';
import { RANGE_SET_IDS, type RangeSet } from '../../../domain/entities/rangeSet';
import {
  LANGUAGE_OPTIONS,
  THEME_OPTIONS,
  type LocalProtocol,
  type Preferences,
} from '../../../domain/entities/settings';
import type { EntitySchema } from '../envelope';
import { finiteNumberSchema, nullableNumberSchema, positiveNumberSchema } from './primitiveSchemas';

const limitsSchema = pipe(
  object({ low: nullableNumberSchema, high: nullableNumberSchema }),
  check(({ low, high }) => low === null || high === null || low <= high, 'low is greater than high.'),
);

export const rangeSetSchema: EntitySchema<RangeSet> = object({
  id: picklist(RANGE_SET_IDS),
  name: string(),
  preset: picklist([...RANGE_SET_IDS, 'custom']),
  limits: object(entriesFromList(CHANNELS, object(entriesFromList(PARAMS, limitsSchema)))),
});

// Both constants are divisors.
export const doseConstantsSchema: EntitySchema<DoseConstants> = object({
  fibrinogenDivisor: positiveNumberSchema,
  plateletMmPerUnit: positiveNumberSchema,
});

export const protocolSchema: EntitySchema<LocalProtocol> = object({
  editedRangeSets: object(entriesFromList(RANGE_SET_IDS, optional(rangeSetSchema))),
  doseConstants: doseConstantsSchema,
});

export const preferencesSchema: EntitySchema<Preferences> = object({
  language: picklist(LANGUAGE_OPTIONS),
  theme: picklist(THEME_OPTIONS),
  disclaimerAcceptedVersion: finiteNumberSchema,
  activeRangeSetId: picklist(RANGE_SET_IDS),
});
