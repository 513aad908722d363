import {
  getChannelResult,
  getFieldValue,
  toFieldKey,
  type Channel,
  type ChannelResult,
  type FieldKey,
} from '../entities/channel';
import type { FindingCode } from '../entities/finding';
import { getAmplitude } from '../interpretation/getAmplitude';

/** The field that the rules read as the amplitude of `channel`; A5 when it has none. */
export function getAmplitudeField(channels: ChannelResult[], channel: Channel): FieldKey {
  return toFieldKey(channel, getAmplitude(getChannelResult(channels, channel))?.param ?? 'a5');
}

/** The entered fields that decide whether the pattern `code` is found, the triggering field first. */
export function listRuleFields(channels: ChannelResult[], code: FindingCode): FieldKey[] {
  const fibtemAmplitude = getAmplitudeField(channels, 'FIBTEM');
  const fieldsByPattern: Record<FindingCode, FieldKey[]> = {
    HYPERFIBRINOLYSIS: ['EXTEM.ml'],
    HEPARIN_EFFECT: ['INTEM.ct', 'HEPTEM.ct'],
    FIBRINOGEN_DEFICIT: [fibtemAmplitude],
    PLATELET_DEFICIT: [getAmplitudeField(channels, 'EXTEM'), fibtemAmplitude],
    FACTOR_DEFICIT: ['EXTEM.ct'],
    HYPERCOAGULABLE: ['EXTEM.mcf', 'INTEM.mcf', 'FIBTEM.mcf'],
  };
  return fieldsByPattern[code].filter((fieldKey) => getFieldValue(channels, fieldKey) !== null);
}
