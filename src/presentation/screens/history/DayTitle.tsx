import { useCallback, useState } from 'react';

import { GroupTitle } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { getDayStartMs } from '../../store/historySelectors';
import { useFocusedClock } from '../../useFocusedClock';

/** Local midnight, kept current while the screen is open. */
export function useTodayStartMs(): number {
  const [todayStartMs, setTodayStartMs] = useState(() => getDayStartMs(Date.now()));
  useFocusedClock(useCallback(() => setTodayStartMs(getDayStartMs(Date.now())), []));
  return todayStartMs;
}

export function DayTitle({ dayStartMs, todayStartMs }: { dayStartMs: number; todayStartMs: number }) {
  const { t, formatDate } = useLocalizer();
  if (dayStartMs === todayStartMs) return <GroupTitle title={t('history.today')} />;
  // A day is not always 24 hours long, so yesterday is the day of the millisecond before today.
  const isYesterday = dayStartMs === getDayStartMs(todayStartMs - 1);
  return <GroupTitle title={isYesterday ? t('history.yesterday') : formatDate(dayStartMs)} />;
}
