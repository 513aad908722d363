import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { SettingsFaultNotices } from '../../components/SettingsFaultNotices';
import { useLocalizer } from '../../i18n/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';
import { selectEntryInterpretation } from '../../store/entrySelectors';
import { editingConfirmed } from '../../store/entrySlice';
import { repeatEntry, saveEntry } from '../../store/entryThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useServices } from '../../useServices';
import { EditableDose } from './EditableDose';
import { FibrinogenCalculator } from './FibrinogenCalculator';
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
  if (!interpretation) return null;

  const returnToEntry = () => navigation.popTo('Tabs', { screen: 'Entry' });

  const saveResult = async () => {
    haptics.playLightImpact();
    setWriteStatus('saving');
    const record = await dispatch(saveEntry());
    setWriteStatus(record ? 'unsaved' : 'failed');
    if (record) AccessibilityInfo.announceForAccessibility(localizer.t('results.saved'));
  };
  const repeatTest = async () => {
    setWriteStatus('saving');
    const isRepeatStarted = await dispatch(repeatEntry(localizer));
    setWriteStatus(isRepeatStarted ? 'unsaved' : 'failed');
    if (isRepeatStarted) returnToEntry();
  };
  const editValues = () => {
    dispatch(editingConfirmed());
    returnToEntry();
  };

  const hasFibrinogenDeficit = interpretation.findings.some(({ code }) => code === 'FIBRINOGEN_DEFICIT');
  return (
    <ResultsPage
      interpretation={interpretation}
      renderDose={(code) => <EditableDose interpretation={interpretation} code={code} />}
      notice={<SettingsFaultNotices />}
      calculator={!hasFibrinogenDeficit && <FibrinogenCalculator interpretation={interpretation} />}
      saveStatus={isSaved ? 'saved' : writeStatus}
      onSave={saveResult}
      onEditValues={editValues}
      onRepeatTest={repeatTest}
    />
  );
}
