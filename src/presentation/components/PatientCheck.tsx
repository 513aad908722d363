import { useState } from 'react';
import {
  AppText,
  Column,
  createThemedStyles,
  DividedColumn,
  GroupedListItem,
  Notice,
  RADIUS,
  SPACE,
} from '../../design-system';
import { formatCaseDetails, formatCaseLabel } from '../format/caseText';
import { useLocalizer } from '../i18n/useLocalizer';
import {
  selectCanInterpret,
  selectEntryRangeSet,
  selectForm,
  selectParsedForm,
} from '../store/entrySelectors';
import { caseCleared, editingConfirmed } from '../store/entrySlice';
import { repeatHeldTest } from '../store/entryThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';

function HeldCaseSummary() {
  const localizer = useLocalizer();
  const { t, formatDateTime } = localizer;
  const styles = useStyles();
  const { label, context, lastEditedAtMs } = useAppSelector(selectForm);
  const { weightKg } = useAppSelector(selectParsedForm);
  const rangeSet = useAppSelector(selectEntryRangeSet);
  const savedRecord = useAppSelector((state) => state.entry.savedRecord);
  return (
    <Column accessible gap="xxs" style={styles.summary}>
      <AppText variant="cardTitle">{formatCaseLabel(label, localizer)}</AppText>
      <AppText variant="detail">{formatCaseDetails({ context, weightKg, rangeSet }, localizer)}</AppText>
      {lastEditedAtMs !== null && (
        <AppText variant="detail" color="secondary">
          {savedRecord
            ? t('entry.patientCheck.saved', { date: formatDateTime(savedRecord.updatedAt) })
            : t('entry.patientCheck.typedAt', { date: formatDateTime(lastEditedAtMs) })}
        </AppText>
      )}
    </Column>
  );
}

interface Props {
  /** Words the option that keeps the form: `edit` on New, `add` for a scan. */
  keepOption: 'edit' | 'add';
  /** Called once the form is ready for new values. */
  onResolved?: () => void;
}

/** Asks whose values come next, so that two patients' values or weights never mix. */
export function PatientCheck({ keepOption, onResolved }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  // A repeat test saves the held one first, which needs a result.
  const canRepeat = useAppSelector(selectCanInterpret);
  const hasUnsavedEdit = useAppSelector(
    ({ entry }) => entry.form.recordIdentity !== null && entry.savedRecord === null,
  );
  const [hasRepeatFailed, setHasRepeatFailed] = useState(false);

  const startNewPatient = () => {
    dispatch(caseCleared());
    onResolved?.();
  };
  const startRepeatTest = async () => {
    const outcome = await dispatch(repeatHeldTest(localizer));
    if (outcome === 'started') onResolved?.();
    else setHasRepeatFailed(outcome === 'failed');
  };
  const keepTest = () => {
    dispatch(editingConfirmed());
    onResolved?.();
  };

  return (
    <Column gap="xs">
      <HeldCaseSummary />
      {hasRepeatFailed && (
        <Notice isAnnounced tone="critical" message={t('entry.patientCheck.repeatFailed')} />
      )}
      <DividedColumn>
        <GroupedListItem
          icon="person-add-outline"
          title={t('entry.patientCheck.newPatient')}
          detail={t('entry.patientCheck.newPatientDetail')}
          onPress={startNewPatient}
        />
        {canRepeat && (
          <GroupedListItem
            icon="repeat"
            title={t('entry.patientCheck.repeat')}
            detail={t(
              hasUnsavedEdit ? 'entry.patientCheck.repeatDiscardsEdit' : 'entry.patientCheck.repeatDetail',
            )}
            onPress={startRepeatTest}
          />
        )}
        <GroupedListItem
          icon="create-outline"
          title={t(`entry.patientCheck.${keepOption}`)}
          detail={t(`entry.patientCheck.${keepOption}Detail`)}
          onPress={keepTest}
        />
      </DividedColumn>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { padding: SPACE.md, borderRadius: RADIUS.field, backgroundColor: colors.field },
}));
