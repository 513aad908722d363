import { literal, object, parse, unknown, type GenericSchema } from 'valibot';

const FORMAT_VERSION = 1;

const envelopeSchema = object({ formatVersion: literal(FORMAT_VERSION), data: unknown() });

/** Accepts any stored input; the compiler checks its output against `Entity`. */
export type EntitySchema<Entity> = GenericSchema<unknown, Entity>;

/** Throws when `text` is not JSON, has another `formatVersion`, or does not match `schema`. */
export function parseEnvelope<Entity>(schema: EntitySchema<Entity>, text: string): Entity {
  const { data } = parse(envelopeSchema, JSON.parse(text));
  return parse(schema, data);
}

/** Throws when the result could not be read back, so that the save fails instead of the next launch. */
export function serializeEnvelope<Entity>(schema: EntitySchema<Entity>, data: unknown): string {
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
  parseEnvelope(schema, text);
  return text;
}
