import { check, finite, gtValue, isoTimestamp, nullable, number, picklist, pipe, string } from 'valibot';

import { FIELD_KEYS } from '../../../domain/entities/channel';

// JSON.parse returns Infinity for a literal such as 1e999.
export const finiteNumberSchema = pipe(number(), finite());

export const nullableNumberSchema = nullable(finiteNumberSchema);

export const positiveNumberSchema = pipe(number(), finite(), gtValue(0));

export const timestampSchema = pipe(
  string(),
  isoTimestamp(),
  check((text) => !Number.isNaN(Date.parse(text)), 'Date.parse rejects the timestamp.'),
);

export const fieldKeySchema = picklist(FIELD_KEYS);
