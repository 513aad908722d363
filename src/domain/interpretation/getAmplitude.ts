import { AMPLITUDE_PARAMS, type AmplitudeParam, type ChannelResult } from '../entities/channel';

/** The channel's A5; if blank, its A10; if blank, its MCF. */
export function getAmplitude(channelResult: ChannelResult): { param: AmplitudeParam; value: number } | null {
  for (const param of AMPLITUDE_PARAMS) {
    const value = channelResult[param];
    if (value !== null) return { param, value };
  }
  return null;
}
