import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../useServices';

export type CameraAccess = 'checking' | 'asking' | 'granted' | 'denied';

/** Asks once on mount. On a return from the system settings it only checks, so a refusal never loops. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>('checking');

  useEffect(() => {
    async function obtainPermission(): Promise<boolean> {
      if (await camera.hasPermission()) return true;
      setAccess('asking');
      return camera.requestPermission();
    }
    obtainPermission().then(
      (isGranted) => setAccess(isGranted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );

    // Revoking the permission ends the process on both platforms, so only a grant needs detecting.
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await camera.hasPermission())) setAccess('granted');
    });
    return () => subscription.remove();
  }, [camera]);

  return access;
}
