import { useCallback, useContext, useEffect } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { AppText, Button, Card, Notice, SPACE, UndoBar } from '../../../design-system';
import { PatientCheck } from '../../components/PatientCheck';
import { SettingsFaultNotices } from '../../components/SettingsFaultNotices';
import { useLocalizer } from '../../i18n/useLocalizer';
import { PageScrollerContext } from '../../layout/PageScrollView';
import { TabPage } from '../../layout/TabPage';
import { useAppNavigation } from '../../navigation/routes';
import type { RootState } from '../../store/createAppStore';
import { hasContent } from '../../store/entryForm';
import { caseCleared, caseClearUndone, undoExpired } from '../../store/entrySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { EntryFormView } from './EntryFormView';
import { InterpretButton } from './InterpretButton';
import { InterpretHint } from './InterpretHint';
import { useEntryGuard } from './useEntryGuard';

/** Below this, two labeled buttons would wrap under the title and move the form at the first keystroke. */
const TWO_LABELS_MIN_WIDTH = 380;

function selectTitleKey({ entry: { form, isPatientCheckPending } }: RootState) {
  if (isPatientCheckPending) return 'entry.title';
  if (form.recordIdentity) return 'entry.editTitle';
  return form.earlierTestIds.length > 0 ? 'entry.repeatTitle' : 'entry.title';
}

function HeaderActions() {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const isFormFilled = useAppSelector((state) => hasContent(state.entry.form));

  const clearCase = () => {
    Keyboard.dismiss();
    dispatch(caseCleared());
  };
  const openScan = () => {
    Keyboard.dismiss();
    navigation.navigate('Scan');
  };
  return (
    <>
      {isFormFilled && (
        <Button variant="raised" size="compact" label={t('entry.newCase')} onPress={clearCase} />
      )}
      <Button
        variant="raised"
        size="compact"
        icon="scan"
        isIconOnly={isFormFilled && width < TWO_LABELS_MIN_WIDTH}
        label={t('entry.scan')}
        onPress={openScan}
      />
    </>
  );
}

function EntryFooter() {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => state.entry.clearedState !== null);
  const hasDraftSaveFailed = useAppSelector((state) => state.entry.hasDraftSaveFailed);
  const expireUndo = useCallback(() => dispatch(undoExpired()), [dispatch]);
  return (
    <>
      {hasDraftSaveFailed && <Notice isAnnounced tone="warning" message={t('entry.draftNotSaved')} />}
      {canUndo ? (
        <UndoBar
          message={t('entry.cleared')}
          undoLabel={t('common.undo')}
          onUndo={() => dispatch(caseClearUndone())}
          onTimeout={expireUndo}
        />
      ) : (
        <InterpretHint />
      )}
      <InterpretButton placement="footer" />
    </>
  );
}

/** Scrolls to the label and weight whenever the form passes to another test. */
function ScrollReset() {
  const scroller = useContext(PageScrollerContext);
  const earlierTestIds = useAppSelector((state) => state.entry.form.earlierTestIds);
  const isPatientCheckPending = useAppSelector((state) => state.entry.isPatientCheckPending);
  useEffect(() => scroller?.scrollToStart(), [scroller, earlierTestIds, isPatientCheckPending]);
  return null;
}

export function EntryScreen() {
  const { t } = useLocalizer();
  const titleKey = useAppSelector(selectTitleKey);
  const isPatientCheckPending = useAppSelector((state) => state.entry.isPatientCheckPending);
  useEntryGuard();

  return (
    <TabPage
      title={t(titleKey)}
      width={isPatientCheckPending ? 'readable' : 'wide'}
      actions={<HeaderActions />}
      floatingFooter={!isPatientCheckPending && <EntryFooter />}
      keypadAction={!isPatientCheckPending && <InterpretButton placement="keypad" />}
    >
      <ScrollReset />
      <SettingsFaultNotices />
      {isPatientCheckPending ? (
        <Card style={{ paddingBottom: SPACE.xs }}>
          <AppText role="heading" variant="heading">
            {t('entry.patientCheck.title')}
          </AppText>
          <PatientCheck keepOption="edit" />
        </Card>
      ) : (
        <EntryFormView />
      )}
    </TabPage>
  );
}
