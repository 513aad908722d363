import { AppText, Column, SPACE } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { selectMatchingEntries } from '../../store/historySelectors';
import { useAppSelector } from '../../store/hooks';
import { LoadingStatus } from './LoadingRows';

/** The number of rows, once it is final. */
export function ListFooter({ query }: { query: string }) {
  const { t } = useLocalizer();
  const isLoading = useAppSelector(({ history }) => history.status === 'loading');
  const isSearching = query.trim() !== '';
  const count = useAppSelector((state) => selectMatchingEntries(state, query).length);
  return (
    <Column style={{ paddingTop: SPACE.sm }}>
      {isLoading ? (
        <LoadingStatus label={t(isSearching ? 'history.searchingOlder' : 'history.loading')} />
      ) : (
        <AppText variant="detail" color="headerSecondary" style={{ textAlign: 'center' }}>
          {t(isSearching ? 'history.matchCount' : 'history.recordCount', { count })}
          {'\n'}
          {t('history.swipeHint')}
        </AppText>
      )}
    </Column>
  );
}
