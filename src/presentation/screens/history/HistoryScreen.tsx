import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, SPACE } from '../../../design-system';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useLocalizer } from '../../i18n/useLocalizer';
import { getPageColumnStyle } from '../../layout/PageFrame';
import { TabPage } from '../../layout/TabPage';
import { useLayoutClass } from '../../layout/useLayoutClass';
import { loadHistory } from '../../store/historyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DeletionFeedback } from './DeletionFeedback';
import { HistoryList } from './HistoryList';
import { SearchField } from './SearchField';
import { useDeletion } from './useDeletion';

export function HistoryScreen() {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { hasTwoColumns } = useLayoutClass();
  const isIdle = useAppSelector(({ history }) => history.status === 'idle');
  const hasEntries = useAppSelector(({ history }) => history.entries.length > 0);
  const hasUnreadableRecords = useAppSelector(({ history }) => history.unreadableCount > 0);
  const deletion = useDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    if (isIdle) void dispatch(loadHistory());
  }, [dispatch, isIdle]);

  const requestDeleteAll = () => {
    Keyboard.dismiss();
    setIsConfirming(true);
  };
  const columnStyle = getPageColumnStyle(hasTwoColumns ? 'wide' : 'readable');
  return (
    <TabPage
      title={t('history.title')}
      width="wide"
      isScrollable={false}
      actions={
        (hasEntries || hasUnreadableRecords) && (
          <Button
            variant="raisedDestructive"
            size="compact"
            label={t('history.deleteAll')}
            onPress={requestDeleteAll}
          />
        )
      }
      floatingFooter={<DeletionFeedback deletion={deletion} />}
    >
      {hasEntries && (
        <View style={[columnStyle, { paddingBottom: SPACE.sm }]}>
          <SearchField />
        </View>
      )}
      <HistoryList
        columnCount={hasTwoColumns ? 2 : 1}
        columnStyle={columnStyle}
        onDelete={deletion.deleteOne}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('history.deleteAllTitle')}
          message={t('history.deleteAllMessage')}
          confirmLabel={t('history.deleteAll')}
          onConfirm={deletion.deleteAll}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </TabPage>
  );
}
