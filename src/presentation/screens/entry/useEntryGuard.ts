import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { entryLeft, entryOpened } from '../../store/entrySlice';
import { checkEntryAge } from '../../store/entryThunks';
import { useAppDispatch } from '../../store/hooks';

const AGE_CHECK_INTERVAL_MS = 5000;

/** While New is on screen, raises the patient question for a form that is saved or old. */
export function useEntryGuard(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      const checkAge = () => dispatch(checkEntryAge());
      dispatch(entryOpened());
      checkAge();
      const timer = setInterval(checkAge, AGE_CHECK_INTERVAL_MS);
      // Timers do not run while the app is suspended.
      const subscription = AppState.addEventListener('change', checkAge);
      return () => {
        clearInterval(timer);
        subscription.remove();
        dispatch(entryLeft());
      };
    }, [dispatch]),
  );
}
