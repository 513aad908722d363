import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { entryLeft, entryOpened } from '../../store/entrySlice';
import { checkEntryAge } from '../../store/entryThunks';
import { useAppDispatch } from '../../store/hooks';
import { useFocusedClock } from '../../useFocusedClock';

/** While New is on screen, raises the patient question for a form that is saved or old. */
export function useEntryGuard(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(entryOpened());
      return () => dispatch(entryLeft());
    }, [dispatch]),
  );
  useFocusedClock(useCallback(() => dispatch(checkEntryAge()), [dispatch]));
}
