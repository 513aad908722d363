import { Button, Column, Notice, SPACE } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { loadHistory } from '../../store/historyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Says that the list lacks records. With no entry at all, `EmptyListMessage` says so instead. */
export function HistoryNotices() {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { status, entries, unreadableCount } = useAppSelector((state) => state.history);
  if (entries.length === 0 || (status !== 'failed' && unreadableCount === 0)) return null;

  const title =
    status === 'failed'
      ? t('history.loadFailedTitle')
      : t('history.unreadableTitle', { count: unreadableCount });
  return (
    <Column style={{ paddingVertical: SPACE.xs }}>
      <Notice tone="warning" title={title} message={t('history.nothingErased')}>
        <Button
          variant="raised"
          size="compact"
          label={t('common.retry')}
          onPress={() => dispatch(loadHistory())}
        />
      </Notice>
    </Column>
  );
}
