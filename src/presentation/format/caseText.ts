import type { Tone } from '../../design-system';
import type { Evaluation, TypoPrompt } from '../../domain/entities/evaluation';
import type { Finding, Severity } from '../../domain/entities/finding';
import type { Interpretation } from '../../domain/entities/interpretation';
import type { RangeSet } from '../../domain/entities/rangeSet';
import type { Localizer } from '../i18n/createLocalizer';
import { formatFieldName } from './fieldText';

export const SEVERITY_TONES: Record<Severity, Tone> = { mild: 'warning', marked: 'critical' };

/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function markEdited(name: string, rangeSet: RangeSet, { t }: Localizer): string {
  return rangeSet.preset === 'custom' ? t('clinical.rangeSetEdited', { name }) : name;
}

/** `Adult`, or `Adult (edited)` */
export function formatRangeSetName(rangeSet: RangeSet, localizer: Localizer): string {
  return markEdited(localizer.t(`clinical.rangeSet.${rangeSet.id}`), rangeSet, localizer);
}

/** `Adult ranges`, or `Adult ranges (edited)` */
export function formatRangeSetPhrase(rangeSet: RangeSet, localizer: Localizer): string {
  return markEdited(localizer.t(`clinical.rangeSetPhrase.${rangeSet.id}`), rangeSet, localizer);
}

export function formatCaseLabel(label: string, { t }: Localizer): string {
  return label.trim() || t('common.untitledTest');
}

type CaseDetails = Pick<Interpretation, 'context' | 'weightKg' | 'rangeSet'>;

/** `Trauma · 70 kg · Adult ranges` */
export function formatCaseDetails(
  { context, weightKg, rangeSet }: CaseDetails,
  localizer: Localizer,
): string {
  return joinDetails([
    localizer.t(`clinical.context.${context}`),
    weightKg !== null && localizer.formatQuantity(weightKg, 'kg'),
    formatRangeSetPhrase(rangeSet, localizer),
  ]);
}

export function formatHeadline({ findings, otherOutOfRangeFields }: Evaluation, { t }: Localizer): string {
  if (findings.length > 0) return t('clinical.headline.findings', { count: findings.length });
  if (otherOutOfRangeFields.length === 0) return t('clinical.headline.noPattern');
  return t('clinical.headline.outOfRange', { count: otherOutOfRangeFields.length });
}

/** The advice, then each variant that applies. */
export function listAdvice({ advice, additionalAdvice }: Finding, { t }: Localizer): string[] {
  return [advice, ...additionalAdvice].map((adviceKey) => t(`clinical.advice.${adviceKey}`));
}

export function formatTypoPrompt({ code, fieldKeys }: TypoPrompt, { t }: Localizer): string {
  const [first = '', second = ''] = fieldKeys.map(formatFieldName);
  return t(`clinical.typo.${code}`, { first, second });
}
