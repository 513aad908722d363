import type { TestComparison, ValueChange } from '../../domain/comparison/compareTests';
import type { Interpretation } from '../../domain/entities/interpretation';
import type { Localizer } from '../i18n/createLocalizer';
import { getFieldUnit } from './fieldText';

const MINUTES_PER_HOUR = 60;

/** `35 min`, or `2 h 5 min` */
function formatDuration(totalMinutes: number, { formatQuantity }: Localizer): string {
  const hourCount = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutesText = formatQuantity(totalMinutes % MINUTES_PER_HOUR, 'min');
  return hourCount === 0 ? minutesText : `${formatQuantity(hourCount, 'h')} ${minutesText}`;
}

export function formatElapsedTime(
  comparison: TestComparison,
  previousTest: Interpretation,
  localizer: Localizer,
): string {
  return localizer.t('results.comparison.elapsed', {
    duration: formatDuration(comparison.elapsedMinutes, localizer),
    date: localizer.formatDateTime(previousTest.createdAt),
  });
}

/** `5 → 13 mm (+8)` */
export function formatValueChange(
  { fieldKey, previousValue, currentValue }: ValueChange,
  localizer: Localizer,
): string {
  const { formatNumber, formatQuantity } = localizer;
  const difference = currentValue - previousValue;
  const differenceText =
    difference === 0 ? '=' : `${difference > 0 ? '+' : '−'}${formatNumber(Math.abs(difference))}`;
  return `${formatNumber(previousValue)} → ${formatQuantity(currentValue, getFieldUnit(fieldKey))} (${differenceText})`;
}
