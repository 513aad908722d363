import { Button, Notice, UndoBar } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppSelector } from '../../store/hooks';
import type { Deletion } from './useDeletion';

/** Undo after a deletion, or the message of an operation that failed. */
export function DeletionFeedback({ deletion }: { deletion: Deletion }) {
  const { t } = useLocalizer();
  const deletedRecordId = useAppSelector(({ history }) => history.lastDeletedRecord?.id);
  const { failedOperation, undo, dismissFeedback } = deletion;

  if (failedOperation) {
    return (
      <Notice isAnnounced tone="critical" message={t(`history.failure.${failedOperation}`)}>
        {failedOperation === 'undo' && (
          <Button variant="raised" size="compact" label={t('common.retry')} onPress={undo} />
        )}
        <Button variant="raised" size="compact" label={t('common.close')} onPress={dismissFeedback} />
      </Notice>
    );
  }
  if (deletedRecordId === undefined) return null;
  // The key restarts the timeout and the announcement for each deletion.
  return (
    <UndoBar
      key={deletedRecordId}
      message={t('history.deleted')}
      undoLabel={t('common.undo')}
      onUndo={undo}
      onTimeout={dismissFeedback}
    />
  );
}
