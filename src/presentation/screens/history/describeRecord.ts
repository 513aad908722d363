import type { Interpretation } from '../../../domain/entities/interpretation';
import { formatCaseLabel, formatHeadline, joinDetails } from '../../format/caseText';
import type { Localizer } from '../../i18n/createLocalizer';
import { getDayStartMs, getTestNumber, type CaseSummary } from '../../store/historySelectors';

export interface RecordText {
  label: string;
  /** `09:41 · Trauma · 70 kg` */
  details: string;
  /** `Test 2 of 3 · first at 09:41`; `null` for a test that was never repeated. */
  casePosition: string | null;
  spokenSummary: string;
}

/** The time of the first test tells apart two cases that have the same label. */
function formatCasePosition(
  record: Interpretation,
  { testCount, firstTestCreatedAt }: Partial<CaseSummary>,
  { t, formatTime, formatDateTime }: Localizer,
): string | null {
  if (testCount === undefined) return null;
  const testNumber = getTestNumber(record);
  const position = t('history.testPosition', { number: testNumber, total: testCount });
  if (testNumber === 1 || !firstTestCreatedAt) return position;

  const isSameDay = Date.parse(firstTestCreatedAt) >= getDayStartMs(Date.parse(record.createdAt));
  return joinDetails([
    position,
    isSameDay
      ? t('history.firstTestTime', { time: formatTime(firstTestCreatedAt) })
      : t('history.firstTestDate', { date: formatDateTime(firstTestCreatedAt) }),
  ]);
}

export function describeRecord(
  record: Interpretation,
  caseSummary: Partial<CaseSummary>,
  localizer: Localizer,
): RecordText {
  const { t } = localizer;
  const label = formatCaseLabel(record.label, localizer);
  const details = joinDetails([
    localizer.formatTime(record.createdAt),
    t(`clinical.context.${record.context}`),
    record.weightKg !== null && localizer.formatQuantity(record.weightKg, 'kg'),
  ]);
  const casePosition = formatCasePosition(record, caseSummary, localizer);
  const findings = record.findings.map(
    ({ code, severity }) => `${t(`clinical.finding.${code}`)} (${t(`clinical.severity.${severity}`)})`,
  );
  const spokenParts = [
    label,
    localizer.formatDate(record.createdAt),
    details,
    casePosition,
    ...(findings.length > 0 ? findings : [formatHeadline(record, localizer)]),
  ];
  return { label, details, casePosition, spokenSummary: spokenParts.filter(Boolean).join(', ') };
}
