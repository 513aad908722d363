import type { ExpoConfig } from 'expo/config';

import englishLocale from './locales/en.json';
import packageJson from './package.json';

const APP_ID = 'app.clotline.mobile';
const LIGHT_CANVAS_COLOR = '#F5F7FB';
const DARK_CANVAS_COLOR = '#0A1220';

const config: ExpoConfig = {
  name: 'Clotline',
  slug: 'clotline',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', es: './locales/es.json', fr: './locales/fr.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishLocale.ios,
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    permissions: ['android.permission.CAMERA', 'android.permission.INTERNET', 'android.permission.VIBRATE'],
    // Expo's template and libraries declare these. The system photo picker needs no storage permission.
    blockedPermissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT_CANVAS_COLOR,
        dark: { image: './assets/splash.png', backgroundColor: DARK_CANVAS_COLOR },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es', 'fr'], supportsRTL: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    './plugins/withCustomGradleProperties',
    './plugins/withDataExtractionRules',
    './plugins/withoutMlKitTelemetry',
  ],
};

export default config;
