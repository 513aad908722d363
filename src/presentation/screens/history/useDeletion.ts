import { useMemo, useState } from 'react';
import type { Interpretation } from '../../../domain/entities/interpretation';
import type { AppThunk } from '../../store/createAppStore';
import { deletionUndoExpired } from '../../store/historySlice';
import { deleteAllRecords, deleteRecord, undoDeletion } from '../../store/historyThunks';
import { useAppDispatch } from '../../store/hooks';

type Operation = 'deleteOne' | 'deleteAll' | 'undo';

export type Deletion = ReturnType<typeof useDeletion>;

/** The operations that delete or restore records, with stable identities, and the one that last failed. */
export function useDeletion() {
  const dispatch = useAppDispatch();
  const [failedOperation, setFailedOperation] = useState<Operation | null>(null);

  const handlers = useMemo(() => {
    async function runOperation(operation: Operation, thunk: AppThunk<Promise<boolean>>) {
      setFailedOperation(null);
      if (!(await dispatch(thunk))) setFailedOperation(operation);
    }
    return {
      deleteOne: (record: Interpretation) => runOperation('deleteOne', deleteRecord(record)),
      deleteAll: () => runOperation('deleteAll', deleteAllRecords()),
      undo: () => runOperation('undo', undoDeletion()),
      dismissFeedback() {
        setFailedOperation(null);
        dispatch(deletionUndoExpired());
      },
    };
  }, [dispatch]);

  return { ...handlers, failedOperation };
}
