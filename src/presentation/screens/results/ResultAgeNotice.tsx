import { useCallback, useState } from 'react';
import { Notice } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { STALE_ENTRY_AGE_MS } from '../../store/entryThunks';
import { useFocusedClock } from '../../useFocusedClock';

/** Dates a result that has aged, so that a screen left open is not read as the current one. */
export function ResultAgeNotice({ createdAt }: { createdAt: string }) {
  const { t, formatDateTime } = useLocalizer();
  const [isStale, setIsStale] = useState(false);
  useFocusedClock(
    useCallback(() => setIsStale(Date.now() - Date.parse(createdAt) >= STALE_ENTRY_AGE_MS), [createdAt]),
  );
  if (!isStale) return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      message={t('results.staleNotice', { date: formatDateTime(createdAt) })}
    />
  );
}
