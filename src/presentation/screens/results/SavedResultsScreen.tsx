import { useState } from 'react';
import { Notice } from '../../../design-system';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useLocalizer } from '../../i18n/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';
import { selectHasUnsavedEntry } from '../../store/entrySelectors';
import { openRecordInEntry, type RecordEntryMode } from '../../store/entryThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ResultsContent } from './ResultsContent';
import { ResultsPage } from './ResultsPage';

/** A record as it was saved. Nothing here evaluates it again. */
export function SavedResultsScreen({ navigation, route }: ScreenProps<'SavedResults'>) {
  const { record } = route.params;
  const localizer = useLocalizer();
  const { t, formatDateTime } = localizer;
  const dispatch = useAppDispatch();
  const hasUnsavedEntry = useAppSelector(selectHasUnsavedEntry);
  const [modeToConfirm, setModeToConfirm] = useState<RecordEntryMode | null>(null);

  const openInEntry = (mode: RecordEntryMode) => {
    dispatch(openRecordInEntry(record, mode, localizer));
    navigation.popTo('Tabs', { screen: 'Entry' });
  };
  const requestEntry = hasUnsavedEntry ? setModeToConfirm : openInEntry;

  return (
    <ResultsPage
      interpretation={record}
      saveStatus="saved"
      onReport={() => navigation.navigate('Report', { interpretation: record })}
      onEditValues={() => requestEntry('edit')}
    >
      <Notice
        tone="neutral"
        icon="time-outline"
        title={t('results.recordDate', { date: formatDateTime(record.createdAt) })}
        message={t('results.recordCaveat')}
      />
      <ResultsContent
        isEditable={false}
        interpretation={record}
        onShowPath={() => navigation.navigate('CasePath', { interpretation: record })}
        onRepeatTest={() => requestEntry('repeat')}
      />
      {modeToConfirm && (
        <ConfirmationSheet
          title={t('results.replaceEntryTitle')}
          message={t('results.replaceEntryMessage')}
          confirmLabel={t('results.replaceEntry')}
          onConfirm={() => openInEntry(modeToConfirm)}
          onClose={() => setModeToConfirm(null)}
        />
      )}
    </ResultsPage>
  );
}
