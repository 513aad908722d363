import { Button, Notice } from '../../../design-system';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { useLocalizer } from '../../i18n/useLocalizer';
import { caseCleared } from '../../store/entrySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Says where the values of the form come from, and which record Save will write. */
export function EntryNotices({ previousTest }: { previousTest: Interpretation | undefined }) {
  const { t, formatDateTime } = useLocalizer();
  const dispatch = useAppDispatch();
  const restoredEditTimeMs = useAppSelector((state) => state.entry.restoredEditTimeMs);
  const recordIdentity = useAppSelector((state) => state.entry.form.recordIdentity);
  const testNumber = useAppSelector((state) => state.entry.form.earlierTestIds.length + 1);
  const isScanned = useAppSelector((state) => state.entry.form.source === 'scan');

  return (
    <>
      {restoredEditTimeMs !== null && (
        <Notice
          tone="accent"
          icon="time"
          message={t('entry.restoredNotice', { date: formatDateTime(restoredEditTimeMs) })}
        >
          <Button
            variant="raised"
            size="compact"
            label={t('entry.startNewCase')}
            onPress={() => dispatch(caseCleared())}
          />
        </Notice>
      )}
      {recordIdentity && (
        <Notice
          tone="warning"
          icon="create"
          message={t('entry.editNotice', { date: formatDateTime(recordIdentity.createdAt) })}
        />
      )}
      {previousTest && (
        <Notice
          tone="accent"
          icon="repeat"
          message={t('entry.repeatNotice', {
            number: testNumber,
            date: formatDateTime(previousTest.createdAt),
          })}
        />
      )}
      {isScanned && <Notice tone="accent" icon="scan" message={t('entry.scanNotice')} />}
    </>
  );
}
