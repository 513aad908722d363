import { getCurveExtent, type CurveExtent } from '../domain/curve/curvePath';
import type { ChannelResult, FieldKey } from '../domain/entities/channel';
import type { FindingCode } from '../domain/entities/finding';
import { CFT_AMPLITUDE_MM } from '../domain/interpretation/ruleConstants';
import { createExampleChannel, createExampleChannels } from './exampleChannels';

// Every value in this file is fictional. A row is CT, CFT, A5, A10, MCF and ML.

interface PatternExample {
  channels: ChannelResult[];
  /** The field that triggers the pattern, and the side of its range that it is on. */
  trigger: { fieldKey: FieldKey; status: 'low' | 'high' };
  /** The field of the other channel to read beside the trigger. */
  comparedFieldKey: FieldKey;
}

/** Each example gives its own pattern and no other with every default range set. */
export const PATTERN_EXAMPLES: Record<FindingCode, PatternExample> = {
  HYPERFIBRINOLYSIS: {
    channels: createExampleChannels({ EXTEM: [66, 110, 39, 48, 54, 92], APTEM: [64, 95, 43, 53, 61, 3] }),
    trigger: { fieldKey: 'EXTEM.ml', status: 'high' },
    comparedFieldKey: 'APTEM.ml',
  },
  HEPARIN_EFFECT: {
    channels: createExampleChannels({ INTEM: [620, 105, 40, 50, 58, 3], HEPTEM: [180, 80, 43, 53, 60, 3] }),
    trigger: { fieldKey: 'INTEM.ct', status: 'high' },
    comparedFieldKey: 'HEPTEM.ct',
  },
  FIBRINOGEN_DEFICIT: {
    channels: createExampleChannels({ EXTEM: [74, 200, 27, 36, 45, 4], FIBTEM: [72, null, 4, 5, 5, 0] }),
    trigger: { fieldKey: 'FIBTEM.a5', status: 'low' },
    comparedFieldKey: 'EXTEM.a5',
  },
  PLATELET_DEFICIT: {
    channels: createExampleChannels({ EXTEM: [66, 270, 21, 28, 35, 3], FIBTEM: [62, null, 14, 15, 17, 0] }),
    trigger: { fieldKey: 'EXTEM.a5', status: 'low' },
    comparedFieldKey: 'FIBTEM.a5',
  },
  FACTOR_DEFICIT: {
    channels: createExampleChannels({ EXTEM: [220, 110, 40, 50, 59, 4], FIBTEM: [210, null, 14, 15, 17, 0] }),
    trigger: { fieldKey: 'EXTEM.ct', status: 'high' },
    comparedFieldKey: 'FIBTEM.a5',
  },
  HYPERCOAGULABLE: {
    channels: createExampleChannels({ EXTEM: [44, 38, 65, 74, 80, 2], FIBTEM: [42, 110, 31, 34, 38, 0] }),
    trigger: { fieldKey: 'EXTEM.mcf', status: 'high' },
    comparedFieldKey: 'FIBTEM.mcf',
  },
};

/** The axes of every pattern example, with room above the widest trace. */
export const PATTERN_EXAMPLE_EXTENT: CurveExtent = { ...getCurveExtent([]), maxAmplitudeMm: 86 };

/** One trace of each channel, inside every default range set. */
export const IN_RANGE_CHANNELS = createExampleChannels({
  EXTEM: [60, 85, 45, 55, 62, 5],
  INTEM: [175, 75, 44, 54, 61, 5],
  FIBTEM: [58, null, 14, 15, 17, 0],
  APTEM: [60, 85, 45, 55, 62, 3],
  HEPTEM: [172, 75, 44, 54, 61, 5],
});

/** Slow enough, and with enough lysis, that every parameter has room for its label. */
export const ANNOTATED_EXAMPLE = {
  channel: 'EXTEM',
  ct: 75,
  cft: 130,
  a5: 36,
  a10: 48,
  mcf: 60,
  ml: 35,
} satisfies ChannelResult;

/** The worked example of the fibrinogen calculation. */
export const FIBRINOGEN_EXAMPLE = { weightKg: 70, fibtemA5Mm: 5, childWeightsKg: [3, 12, 25] };

/** The FIBTEM trace of the worked example after its A5 has risen by `increaseMm`. */
export function createFibtemExample(increaseMm: number): ChannelResult {
  const a5 = FIBRINOGEN_EXAMPLE.fibtemA5Mm + increaseMm;
  const mcf = a5 + 2;
  // Approximate: it only keeps a clot that passes `CFT_AMPLITUDE_MM` from being drawn as estimated.
  const cft = mcf < CFT_AMPLITUDE_MM ? null : 300;
  return createExampleChannel('FIBTEM', [70, cft, a5, a5 + 1, mcf, 0]);
}
