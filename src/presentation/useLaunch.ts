import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useAppFonts } from '../design-system';
import type { AppServices } from '../ports/AppServices';
import type { AppStore } from './store/createAppStore';
import { restoreDraft, startDraftPersistence } from './store/draftPersistence';
import { loadSettingsDocument } from './store/settingsThunks';

/** Returns true once the first screen can render in the right theme. The splash screen shows until then. */
export function useLaunch(store: AppStore, services: AppServices): boolean {
  const areFontsReady = useAppFonts();
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = areFontsReady && isStateLoaded;

  useEffect(() => {
    void Promise.all([
      store.dispatch(loadSettingsDocument('preferences')),
      store.dispatch(loadSettingsDocument('protocol')),
      store.dispatch(restoreDraft()),
    ]).then(() => setIsStateLoaded(true));
  }, [store]);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    // A failed cleanup runs again at the next launch.
    void Promise.allSettled([
      services.reportSharing.deleteExpiredImages(),
      services.photoFiles.deleteAllPhotos(),
    ]);
    return startDraftPersistence(store, services.repositories.draft);
  }, [isReady, services, store]);

  return isReady;
}
