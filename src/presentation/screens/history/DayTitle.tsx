import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { GroupTitle } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { getDayStartMs } from '../../store/historySelectors';

/** Local midnight, read again whenever the screen or the app returns to the foreground. */
export function useTodayStartMs(): number {
  const [todayStartMs, setTodayStartMs] = useState(() => getDayStartMs(Date.now()));
  useFocusEffect(
    useCallback(() => {
      const updateToday = () => setTodayStartMs(getDayStartMs(Date.now()));
      updateToday();
      const subscription = AppState.addEventListener('change', updateToday);
      return () => subscription.remove();
    }, []),
  );
  return todayStartMs;
}

export function DayTitle({ dayStartMs, todayStartMs }: { dayStartMs: number; todayStartMs: number }) {
  const { t, formatDate } = useLocalizer();
  if (dayStartMs === todayStartMs) return <GroupTitle title={t('history.today')} />;
  // A day is not always 24 hours long, so yesterday is the day of the millisecond before today.
  const isYesterday = dayStartMs === getDayStartMs(todayStartMs - 1);
  return <GroupTitle title={isYesterday ? t('history.yesterday') : formatDate(dayStartMs)} />;
}
