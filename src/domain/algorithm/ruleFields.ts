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

/** `>` and `≤` compare the field with its high limit; `<` and `≥` with its low limit. */
export interface RuleThreshold {
  fieldKey: FieldKey;
  operator: '<' | '≥' | '>' | '≤';
}

/** The field that the rules read as the amplitude of `channel`; A5 when it has none. */
function getAmplitudeField(channels: ChannelResult[], channel: Channel): FieldKey {
  return toFieldKey(channel, getAmplitude(getChannelResult(channels, channel))?.param ?? 'a5');
}

/** The reference limits in the rule of the pattern `code`, the triggering one first. */
export function listRuleThresholds(channels: ChannelResult[], code: FindingCode): RuleThreshold[] {
  switch (code) {
    case 'HYPERFIBRINOLYSIS':
      return [{ fieldKey: 'EXTEM.ml', operator: '>' }];
    case 'HEPARIN_EFFECT':
      return [
        { fieldKey: 'INTEM.ct', operator: '>' },
        { fieldKey: 'HEPTEM.ct', operator: '≤' },
      ];
    case 'FIBRINOGEN_DEFICIT':
      return [{ fieldKey: getAmplitudeField(channels, 'FIBTEM'), operator: '<' }];
    case 'PLATELET_DEFICIT':
      return [
        { fieldKey: getAmplitudeField(channels, 'EXTEM'), operator: '<' },
        { fieldKey: getAmplitudeField(channels, 'FIBTEM'), operator: '≥' },
      ];
    case 'FACTOR_DEFICIT':
      return [{ fieldKey: 'EXTEM.ct', operator: '>' }];
    case 'HYPERCOAGULABLE':
      return [
        { fieldKey: 'EXTEM.mcf', operator: '>' },
        { fieldKey: 'INTEM.mcf', operator: '>' },
        { fieldKey: 'FIBTEM.mcf', operator: '>' },
      ];
  }
}

/** The fields of `listRuleThresholds` that have a value. */
export function listRuleFields(channels: ChannelResult[], code: FindingCode): FieldKey[] {
  return listRuleThresholds(channels, code)
    .map(({ fieldKey }) => fieldKey)
    .filter((fieldKey) => getFieldValue(channels, fieldKey) !== null);
}
