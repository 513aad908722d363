import {
  AMPLITUDE_PARAMS,
  toFieldKey,
  getFieldValue,
  type ChannelResult,
  type FieldKey,
} from '../entities/channel';
import type { CaseInput, TypoCode, TypoPrompt } from '../entities/evaluation';
import {
  CFT_AMPLITUDE_MM,
  MAX_PLAUSIBLE_PEDIATRIC_WEIGHT_KG,
  PEDIATRIC_RANGE_SET_WEIGHT_KG,
} from './ruleConstants';

type TypoInput = Pick<CaseInput, 'weightKg' | 'context' | 'channels' | 'rangeSet'>;

function findWeightPrompts({ weightKg, context, rangeSet }: TypoInput): TypoPrompt[] {
  if (weightKg === null) return [];
  if (weightKg < PEDIATRIC_RANGE_SET_WEIGHT_KG && context !== 'pediatric') {
    return [{ code: 'lowWeightForContext', fieldKeys: [] }];
  }
  if (weightKg > MAX_PLAUSIBLE_PEDIATRIC_WEIGHT_KG && rangeSet.id === 'pediatric') {
    return [{ code: 'highWeightForRangeSet', fieldKeys: [] }];
  }
  return [];
}

/** Returns one prompt when the first of `fieldKeys` exceeds the second, and none when either is blank. */
function findExcessPrompts(
  channels: ChannelResult[],
  code: TypoCode,
  fieldKeys: [FieldKey, FieldKey],
): TypoPrompt[] {
  const value = getFieldValue(channels, fieldKeys[0]) ?? -Infinity;
  const upperBound = getFieldValue(channels, fieldKeys[1]) ?? Infinity;
  return value > upperBound ? [{ code, fieldKeys }] : [];
}

function findChannelPrompts(channelResult: ChannelResult): TypoPrompt[] {
  const { channel, cft, mcf } = channelResult;
  const mcfKey = toFieldKey(channel, 'mcf');
  const prompts = (['a5', 'a10'] as const).flatMap((param) =>
    findExcessPrompts([channelResult], 'amplitudeAboveMcf', [toFieldKey(channel, param), mcfKey]),
  );
  if (cft !== null && mcf !== null && mcf < CFT_AMPLITUDE_MM) {
    prompts.push({ code: 'cftWithLowMcf', fieldKeys: [toFieldKey(channel, 'cft'), mcfKey] });
  }
  return prompts;
}

/** Combinations of accepted values that are probably typos. They never block an evaluation. */
export function findTypoPrompts(input: TypoInput): TypoPrompt[] {
  const fibtemPrompts = AMPLITUDE_PARAMS.flatMap((param) =>
    findExcessPrompts(input.channels, 'fibtemAboveExtem', [
      toFieldKey('FIBTEM', param),
      toFieldKey('EXTEM', param),
    ]),
  );
  return [...findWeightPrompts(input), ...input.channels.flatMap(findChannelPrompts), ...fibtemPrompts];
}
