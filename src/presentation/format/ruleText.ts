import { getAmplitudeField } from '../../domain/algorithm/ruleFields';
import { AMPLITUDE_PARAMS, toFieldKey, type Channel, type FieldKey } from '../../domain/entities/channel';
import type { FindingCode } from '../../domain/entities/finding';
import { getFieldLimits, type Limits, type RangeSet } from '../../domain/entities/rangeSet';
import type { MeasurementSource } from '../../domain/interpretation/measurement';
import {
  APTEM_MCF_GAIN_MM,
  HEPARIN_SHORTENING_PERCENT,
  MARKED_AMPLITUDE_PERCENT,
  MARKED_CT_MULTIPLE,
  MARKED_CT_MULTIPLE_WITH_LOW_FIBRINOGEN,
  MARKED_HYPERCOAGULABLE_CHANNEL_COUNT,
  MARKED_LYSIS_PERCENT,
  PROTAMINE_CT_RATIO,
} from '../../domain/interpretation/ruleConstants';
import type { Localizer } from '../i18n/createLocalizer';
import { BLANK_VALUE_TEXT, formatFieldName, getFieldUnit } from './fieldText';

export interface PatternRuleText {
  /** When the pattern is found. A whole sentence. */
  condition: string;
  /** When the finding is marked rather than mild. A whole sentence, without a leading "Marked when". */
  marked: string;
  /** The main exception to the pattern's default advice. */
  caution: string;
}

/** Makes the spaces of `text` non-breaking, so that a comparison stays on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

function createLimitFormatter(rangeSet: RangeSet, { formatQuantity }: Localizer) {
  return function formatLimit(fieldKey: FieldKey, bound: keyof Limits, multiplier = 1): string {
    const limit = getFieldLimits(rangeSet, fieldKey)[bound];
    return limit === null ? BLANK_VALUE_TEXT : formatQuantity(limit * multiplier, getFieldUnit(fieldKey));
  };
}

/** The text for each placeholder of the `algorithm.rule` messages. */
function formatRuleValues(rangeSet: RangeSet, localizer: Localizer) {
  const { t, formatNumber, formatQuantity } = localizer;
  const formatLimit = createLimitFormatter(rangeSet, localizer);

  function formatAmplitude(channel: Channel, operator: '<' | '≥', multiplier = 1): string {
    const [a5 = '', a10 = '', mcf = ''] = AMPLITUDE_PARAMS.map((param) =>
      preventLineBreaks(`${operator} ${formatLimit(toFieldKey(channel, param), 'low', multiplier)}`),
    );
    return t('algorithm.rule.amplitude', { channel, a5, a10, mcf });
  }

  const markedAmplitudeRatio = MARKED_AMPLITUDE_PERCENT / 100;
  return {
    extemMl: formatLimit('EXTEM.ml', 'high'),
    aptemMl: formatLimit('APTEM.ml', 'high'),
    aptemGain: formatQuantity(APTEM_MCF_GAIN_MM, 'mm'),
    markedMl: formatQuantity(MARKED_LYSIS_PERCENT, '%'),
    intemCt: formatLimit('INTEM.ct', 'high'),
    heptemCt: formatLimit('HEPTEM.ct', 'high'),
    shortening: formatQuantity(HEPARIN_SHORTENING_PERCENT, '%'),
    fibtemLow: formatAmplitude('FIBTEM', '<'),
    fibtemNotLow: formatAmplitude('FIBTEM', '≥'),
    fibtemVeryLow: formatAmplitude('FIBTEM', '<', markedAmplitudeRatio),
    extemLow: formatAmplitude('EXTEM', '<'),
    extemVeryLow: formatAmplitude('EXTEM', '<', markedAmplitudeRatio),
    extemCt: formatLimit('EXTEM.ct', 'high'),
    protamineRatio: formatNumber(PROTAMINE_CT_RATIO),
    markedCt: formatLimit('EXTEM.ct', 'high', MARKED_CT_MULTIPLE),
    markedCtWithLowFibrinogen: formatLimit('EXTEM.ct', 'high', MARKED_CT_MULTIPLE_WITH_LOW_FIBRINOGEN),
    extemMcf: formatLimit('EXTEM.mcf', 'high'),
    intemMcf: formatLimit('INTEM.mcf', 'high'),
    fibtemMcf: formatLimit('FIBTEM.mcf', 'high'),
    channelCount: formatNumber(MARKED_HYPERCOAGULABLE_CHANNEL_COUNT),
  };
}

/** The whole rule of the pattern `code` in words, with the thresholds of `rangeSet`. */
export function describePatternRule(
  code: FindingCode,
  rangeSet: RangeSet,
  localizer: Localizer,
): PatternRuleText {
  const values = formatRuleValues(rangeSet, localizer);
  return {
    condition: localizer.t(`algorithm.rule.${code}.condition`, values),
    marked: localizer.t(`algorithm.rule.${code}.marked`, values),
    caution: localizer.t(`algorithm.rule.${code}.caution`, values),
  };
}

/** The condition of the pattern `code` for a flowchart node. It names only the amplitude that `source` has. */
export function formatShortCondition(
  code: FindingCode,
  source: MeasurementSource,
  localizer: Localizer,
): string {
  const formatLimit = createLimitFormatter(source.rangeSet, localizer);
  function formatComparison(fieldKey: FieldKey, operator: '<' | '≥' | '>'): string {
    const limit = formatLimit(fieldKey, operator === '>' ? 'high' : 'low');
    return preventLineBreaks(`${formatFieldName(fieldKey)} ${operator} ${limit}`);
  }

  const fibtemAmplitude = getAmplitudeField(source.channels, 'FIBTEM');
  return localizer.t(`algorithm.rule.${code}.short`, {
    highExtemMl: formatComparison('EXTEM.ml', '>'),
    highIntemCt: formatComparison('INTEM.ct', '>'),
    heptemCtLimit: preventLineBreaks(`≤ ${formatLimit('HEPTEM.ct', 'high')}`),
    shortening: preventLineBreaks(`≥ ${localizer.formatQuantity(HEPARIN_SHORTENING_PERCENT, '%')}`),
    lowFibtem: formatComparison(fibtemAmplitude, '<'),
    normalFibtem: formatComparison(fibtemAmplitude, '≥'),
    lowExtem: formatComparison(getAmplitudeField(source.channels, 'EXTEM'), '<'),
    highExtemCt: formatComparison('EXTEM.ct', '>'),
    extemMcfLimit: preventLineBreaks(`> ${formatLimit('EXTEM.mcf', 'high')}`),
    intemMcfLimit: preventLineBreaks(`> ${formatLimit('INTEM.mcf', 'high')}`),
    fibtemMcfLimit: preventLineBreaks(`> ${formatLimit('FIBTEM.mcf', 'high')}`),
  });
}
