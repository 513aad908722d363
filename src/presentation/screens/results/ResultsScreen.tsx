import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { SettingsFaultNotices } from '../../components/SettingsFaultNotices';
import { useLocalizer } from '../../i18n/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';
import { selectEntryInterpretation } from '../../store/entrySelectors';
import { editingConfirmed } from '../../store/entrySlice';
import { applyPendingWeight, repeatShownTest, saveEntry } from '../../store/entryThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useServices } from '../../useServices';
import { ResultAgeNotice } from './ResultAgeNotice';
import { ResultsContent } from './ResultsContent';
import type { SaveStatus } from './ResultsFooter';
import { ResultsPage } from './ResultsPage';

/** The form's result. Keeps the last one while the screen slides away after the form has moved on. */
function useEntryInterpretation(): Interpretation | null {
  const interpretation = useAppSelector(selectEntryInterpretation);
  const [lastInterpretation, setLastInterpretation] = useState(interpretation);
  if (interpretation && interpretation !== lastInterpretation) setLastInterpretation(interpretation);
  return interpretation ?? lastInterpretation;
}

export function ResultsScreen({ navigation }: ScreenProps<'Results'>) {
  const localizer = useLocalizer();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const interpretation = useEntryInterpretation();
  const isSaved = useAppSelector((state) => state.entry.savedRecord !== null);
  const [writeStatus, setWriteStatus] = useState<Exclude<SaveStatus, 'saved'>>('unsaved');

  const repeatTest = useCallback(async () => {
    setWriteStatus('saving');
    const outcome = await dispatch(repeatShownTest(localizer));
    setWriteStatus(outcome === 'failed' ? 'failed' : 'unsaved');
    if (outcome === 'started') navigation.popTo('Tabs', { screen: 'Entry' });
  }, [dispatch, localizer, navigation]);

  const openScreen = useCallback(
    (screen: 'Report' | 'CasePath') => {
      const currentResult = dispatch(applyPendingWeight());
      if (currentResult) navigation.navigate(screen, { interpretation: currentResult });
    },
    [dispatch, navigation],
  );
  const showPath = useCallback(() => openScreen('CasePath'), [openScreen]);

  const saveResult = async () => {
    haptics.playLightImpact();
    setWriteStatus('saving');
    const record = await dispatch(saveEntry());
    setWriteStatus(record ? 'unsaved' : 'failed');
    if (record) AccessibilityInfo.announceForAccessibility(localizer.t('results.saved'));
  };

  const editValues = () => {
    dispatch(applyPendingWeight());
    dispatch(editingConfirmed());
    navigation.popTo('Tabs', { screen: 'Entry' });
  };

  if (!interpretation) return null;
  return (
    <ResultsPage
      interpretation={interpretation}
      saveStatus={isSaved ? 'saved' : writeStatus}
      onSave={saveResult}
      onEditValues={editValues}
      onReport={() => openScreen('Report')}
    >
      <SettingsFaultNotices />
      <ResultAgeNotice createdAt={interpretation.createdAt} />
      <ResultsContent
        isEditable
        interpretation={interpretation}
        onRepeatTest={repeatTest}
        onShowPath={showPath}
      />
    </ResultsPage>
  );
}
