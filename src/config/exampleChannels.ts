import { CHANNELS, type Channel, type ChannelResult } from '../domain/entities/channel';

type Value = number | null;
export type ValueRow = [ct: Value, cft: Value, a5: Value, a10: Value, mcf: Value, ml: Value];
export type ValueRows = Partial<Record<Channel, ValueRow>>;

export function createExampleChannel(channel: Channel, [ct, cft, a5, a10, mcf, ml]: ValueRow): ChannelResult {
  return { channel, ct, cft, a5, a10, mcf, ml };
}

/** Returns the channels of `rows` in `CHANNELS` order. */
export function createExampleChannels(rows: ValueRows): ChannelResult[] {
  return CHANNELS.flatMap((channel) => {
    const row = rows[channel];
    return row ? createExampleChannel(channel, row) : [];
  });
}
