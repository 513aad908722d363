import { listRuleThresholds, type RuleThreshold } from '../../domain/algorithm/ruleFields';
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

/** Keeps each comparison operator on one line with the words on both sides of it. */
function joinOperands(text: string): string {
  return text.replace(/\s[<>≤≥]\s/g, preventLineBreaks);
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
    const [a5 = '', a10 = '', mcf = ''] = AMPLITUDE_PARAMS.map(
      (param) => `${operator} ${formatLimit(toFieldKey(channel, param), 'low', multiplier)}`,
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
  const translate = (part: keyof PatternRuleText) =>
    joinOperands(localizer.t(`algorithm.rule.${code}.${part}`, values));
  return { condition: translate('condition'), marked: translate('marked'), caution: translate('caution') };
}

/** `> 79 s` */
export function formatThreshold(
  { fieldKey, operator }: RuleThreshold,
  rangeSet: RangeSet,
  localizer: Localizer,
): string {
  const bound = operator === '>' || operator === '≤' ? 'high' : 'low';
  return preventLineBreaks(`${operator} ${createLimitFormatter(rangeSet, localizer)(fieldKey, bound)}`);
}

/** The condition of the pattern `code` for a flowchart node. It names only the amplitude that `source` has. */
export function formatShortCondition(
  code: FindingCode,
  source: MeasurementSource,
  localizer: Localizer,
): string {
  const thresholds = listRuleThresholds(source.channels, code);
  const limits = thresholds.map((threshold) => formatThreshold(threshold, source.rangeSet, localizer));
  const [firstComparison = '', secondComparison = '', thirdComparison = ''] = thresholds.map(
    ({ fieldKey }, index) => preventLineBreaks(`${formatFieldName(fieldKey)} ${limits[index]}`),
  );
  const [, secondLimit = ''] = limits;
  const shortening = localizer.formatQuantity(HEPARIN_SHORTENING_PERCENT, '%');
  const values = { firstComparison, secondComparison, thirdComparison, secondLimit, shortening };
  return joinOperands(localizer.t(`algorithm.rule.${code}.short`, values));
}
