import { FIELD_KEYS, type FieldKey } from '../../../domain/entities/channel';

const FIELD_ORDER = ['label', 'weightKg', ...FIELD_KEYS];

/** The position of a field in the order that the keypad's Previous and Next follow. */
export function getFieldIndex(field: 'label' | 'weightKg' | FieldKey): number {
  return FIELD_ORDER.indexOf(field);
}
