export const CHANNELS = ['EXTEM', 'INTEM', 'FIBTEM', 'APTEM', 'HEPTEM'] as const;
export type Channel = (typeof CHANNELS)[number];

export const PARAMS = ['ct', 'cft', 'a5', 'a10', 'mcf', 'ml'] as const;
export type Param = (typeof PARAMS)[number];

/** In order of precedence: a channel's amplitude is the first of these that is not blank. */
export const AMPLITUDE_PARAMS = ['a5', 'a10', 'mcf'] as const;
export type AmplitudeParam = (typeof AMPLITUDE_PARAMS)[number];

export const PARAM_UNITS = { ct: 's', cft: 's', a5: 'mm', a10: 'mm', mcf: 'mm', ml: '%' } as const;

/** Values are in `PARAM_UNITS`. `null` is a blank field and never stands for 0. */
export type ChannelResult = { channel: Channel } & Record<Param, number | null>;

export type FieldKey = `${Channel}.${Param}`;

export function toFieldKey(channel: Channel, param: Param): FieldKey {
  return `${channel}.${param}`;
}

export function splitFieldKey(fieldKey: FieldKey): { channel: Channel; param: Param } {
  const [channel, param] = fieldKey.split('.') as [Channel, Param];
  return { channel, param };
}

/** Every field, in the order of the entry form. */
export const FIELD_KEYS = CHANNELS.flatMap((channel) => PARAMS.map((param) => toFieldKey(channel, param)));

export function createChannelResult(
  channel: Channel,
  values: Partial<Record<Param, number | null>> = {},
): ChannelResult {
  return { channel, ct: null, cft: null, a5: null, a10: null, mcf: null, ml: null, ...values };
}

/** A channel that is absent from `channels` is all blank. */
export function getChannelResult(channels: readonly ChannelResult[], channel: Channel): ChannelResult {
  return channels.find((result) => result.channel === channel) ?? createChannelResult(channel);
}

export function getFieldValue(channels: readonly ChannelResult[], fieldKey: FieldKey): number | null {
  const { channel, param } = splitFieldKey(fieldKey);
  return getChannelResult(channels, channel)[param];
}

export function hasAnyValue(channelResult: ChannelResult): boolean {
  return PARAMS.some((param) => channelResult[param] !== null);
}
