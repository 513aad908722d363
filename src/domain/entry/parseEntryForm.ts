import {
  CHANNELS,
  createChannelResult,
  FIELD_KEYS,
  hasAnyValue,
  PARAMS,
  splitFieldKey,
  toFieldKey,
  type Channel,
  type ChannelResult,
  type FieldKey,
} from '../entities/channel';
import type { EntryForm } from '../entities/entryForm';
import { parseFieldText, type ParsedField } from './parseFieldText';

type FieldTexts = EntryForm['fieldTexts'];

export interface ParsedEntryForm {
  weightKg: number | null;
  /** Only the channels that have a value, in `CHANNELS` order. */
  channels: ChannelResult[];
  /** In the order of the entry form. */
  errorFields: ('weightKg' | FieldKey)[];
}

function parseField(fieldTexts: FieldTexts, fieldKey: FieldKey): ParsedField {
  return parseFieldText(fieldTexts[fieldKey] ?? '', splitFieldKey(fieldKey).param);
}

/** A field with an error is blank in the result. */
export function parseChannelTexts(channel: Channel, fieldTexts: FieldTexts): ChannelResult {
  const channelResult = createChannelResult(channel);
  for (const param of PARAMS) {
    channelResult[param] = parseField(fieldTexts, toFieldKey(channel, param)).value;
  }
  return channelResult;
}

export function parseEntryForm({
  weightText,
  fieldTexts,
}: Pick<EntryForm, 'weightText' | 'fieldTexts'>): ParsedEntryForm {
  const weight = parseFieldText(weightText, 'weightKg');
  const invalidFieldKeys = FIELD_KEYS.filter(
    (fieldKey) => parseField(fieldTexts, fieldKey).errorCode !== null,
  );

  return {
    weightKg: weight.value,
    channels: CHANNELS.map((channel) => parseChannelTexts(channel, fieldTexts)).filter(hasAnyValue),
    errorFields: weight.errorCode === null ? invalidFieldKeys : ['weightKg', ...invalidFieldKeys],
  };
}
