import type { Interpretation } from '../../domain/entities/interpretation';

export const PREFERENCES_KEY = 'clotline:preferences';
export const PROTOCOL_KEY = 'clotline:protocol';
export const DRAFT_KEY = 'clotline:draft';
export const RECORD_KEY_PREFIX = 'clotline:record:';

/** `createdAt` is ISO 8601 in UTC, so keys sort in creation order. */
export function getRecordKey({ createdAt, id }: Pick<Interpretation, 'createdAt' | 'id'>): string {
  return `${RECORD_KEY_PREFIX}${createdAt}:${id}`;
}

export function getRecordId(recordKey: string): string {
  return recordKey.slice(recordKey.lastIndexOf(':') + 1);
}
