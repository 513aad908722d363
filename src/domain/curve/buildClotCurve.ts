import { hasAnyValue, type ChannelResult, type Param } from '../entities/channel';
import type { ChannelLimits } from '../entities/rangeSet';
import { CFT_AMPLITUDE_MM } from '../interpretation/ruleConstants';
import { createClotShape, type ClotShape } from './createClotShape';
import { estimateClotParameters } from './estimateClotParameters';

export interface ClotCurve extends ClotShape {
  /** The typed or estimated CT. */
  clottingTimeSeconds: number;
  /** The blank inputs that were estimated. The curve is drawn dashed when there is any. */
  missingParams: Param[];
}

/** Returns `null` for a channel with no values. */
export function buildClotCurve(channelResult: ChannelResult, limits: ChannelLimits): ClotCurve | null {
  if (!hasAnyValue(channelResult)) return null;

  const parameters = estimateClotParameters(channelResult, limits);
  const requiredParams: Param[] =
    parameters.mcf < CFT_AMPLITUDE_MM ? ['ct', 'mcf', 'ml'] : ['ct', 'cft', 'mcf', 'ml'];
  return {
    ...createClotShape(parameters),
    clottingTimeSeconds: parameters.ct,
    missingParams: requiredParams.filter((param) => channelResult[param] === null),
  };
}
