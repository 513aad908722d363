import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { expoHaptics } from '../src/adapters/expoHaptics';
import { createHttpConnectivity } from '../src/adapters/links/createHttpConnectivity';
import { expoLinkOpener } from '../src/adapters/links/expoLinkOpener';
import { expoReportSharing } from '../src/adapters/sharing/expoReportSharing';
import { createRepositories } from '../src/adapters/storage/createRepositories';
import type { AppServices } from '../src/ports/AppServices';
import { browserConnectivity, browserReportSharing } from './browserStandIns';
import { getPreviewOption, IS_BROWSER } from './previewOptions';
import { createDevScanServices } from './scan/createDevScanServices';
import { addStorageFault } from './storageFault';

/** The real adapters wherever they work in Expo Go or the browser, and stand-ins for the rest. */
export function createDevServices(): AppServices {
  return {
    // `?crash` makes Settings throw while it renders, which shows the error boundary.
    get appVersion() {
      if (getPreviewOption('crash') !== null) throw new Error('Simulated render error.');
      return 'dev';
    },
    createId: () => createUuid(),
    repositories: createRepositories(addStorageFault(AsyncStorage)),
    haptics: expoHaptics,
    connectivity: IS_BROWSER ? browserConnectivity : createHttpConnectivity(),
    linkOpener: expoLinkOpener,
    reportSharing: IS_BROWSER ? browserReportSharing : expoReportSharing,
    ...createDevScanServices(),
  };
}
