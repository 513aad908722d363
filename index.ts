// Must come first: uuid reads crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { version } from './package.json';
import { expoHaptics } from './src/adapters/expoHaptics';
import { createHttpConnectivity } from './src/adapters/links/createHttpConnectivity';
import { expoLinkOpener } from './src/adapters/links/expoLinkOpener';
import { expoCamera } from './src/adapters/scan/expoCamera';
import { expoPhotoFiles } from './src/adapters/scan/expoPhotoFiles';
import { expoPhotoGallery } from './src/adapters/scan/expoPhotoGallery';
import { mlkitTextRecognizer } from './src/adapters/scan/mlkitTextRecognizer';
import { expoReportSharing } from './src/adapters/sharing/expoReportSharing';
import { createRepositories } from './src/adapters/storage/createRepositories';
import { App } from './src/App';
import type { AppServices } from './src/ports/AppServices';

const services: AppServices = {
  appVersion: version,
  createId: () => createUuid(),
  repositories: createRepositories(AsyncStorage),
  haptics: expoHaptics,
  connectivity: createHttpConnectivity(),
  linkOpener: expoLinkOpener,
  reportSharing: expoReportSharing,
  camera: expoCamera,
  photoGallery: expoPhotoGallery,
  photoFiles: expoPhotoFiles,
  textRecognizer: mlkitTextRecognizer,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
