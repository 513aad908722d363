import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 5000;

/** Calls `onTick`, which must be stable, when the screen gains the focus and regularly while it keeps it. */
export function useFocusedClock(onTick: () => void): void {
  useFocusEffect(
    useCallback(() => {
      onTick();
      const timer = setInterval(onTick, TICK_INTERVAL_MS);
      // Timers do not run while the app is suspended.
      const subscription = AppState.addEventListener('change', onTick);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [onTick]),
  );
}
