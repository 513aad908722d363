import { Button, Column, SPACE, StatusMessage, useAnnouncement } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppNavigation } from '../../navigation/routes';
import { loadHistory } from '../../store/historyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { LoadingRows } from './LoadingRows';

function ReadFailureMessage({ title }: { title: string }) {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  useAnnouncement(title);
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="critical"
      title={title}
      message={t('history.nothingErased')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={() => dispatch(loadHistory())} />
    </StatusMessage>
  );
}

function NoMatchMessage() {
  const { t } = useLocalizer();
  const title = t('history.noMatchTitle');
  useAnnouncement(title);
  return <StatusMessage icon="search" tone="neutral" title={title} message={t('history.noMatchMessage')} />;
}

function NoRecordsMessage() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <StatusMessage icon="time-outline" title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
      <Button
        icon="add"
        label={t('history.startTest')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Entry' })}
      />
    </StatusMessage>
  );
}

/** Why the list has no row. It reports neither "no match" nor "empty" before every record has been read. */
export function EmptyListMessage() {
  const { t } = useLocalizer();
  const { status, entries, unreadableCount } = useAppSelector((state) => state.history);

  function renderMessage() {
    if (status === 'idle' || status === 'loading') {
      return <LoadingRows label={t(entries.length > 0 ? 'history.searchingOlder' : 'history.loading')} />;
    }
    if (entries.length > 0) return <NoMatchMessage />;
    if (status === 'failed') return <ReadFailureMessage title={t('history.loadFailedTitle')} />;
    if (unreadableCount === 0) return <NoRecordsMessage />;
    return <ReadFailureMessage title={t('history.unreadableTitle', { count: unreadableCount })} />;
  }
  return <Column style={{ paddingTop: SPACE.sm }}>{renderMessage()}</Column>;
}
