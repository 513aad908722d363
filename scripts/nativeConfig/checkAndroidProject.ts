import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import path from 'node:path';

import packageJson from '../../package.json';
import { LANGUAGES } from '../../src/domain/entities/settings';
import { assertFileIncludes } from './assertFileIncludes';

async function checkPermissions(manifestPath: string): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const getPermissionNames = (mergeRule: 'remove' | undefined) =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  assert.deepEqual(getPermissionNames(undefined), ['CAMERA', 'INTERNET', 'VIBRATE']);
  // Without a removal rule, a library's manifest would add these to the merged manifest.
  assert.deepEqual(getPermissionNames('remove'), [
    'ACCESS_NETWORK_STATE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
}

function checkBackupIsOff(manifestPath: string, resourceDirectory: string): void {
  assertFileIncludes(manifestPath, [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ]);
  const exclusions = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `<exclude domain="${domain}" path="."/>`)
    .join(' ');
  assertFileIncludes(path.join(resourceDirectory, 'xml/data_extraction_rules.xml'), [
    `<cloud-backup> ${exclusions} </cloud-backup>`,
    `<device-transfer> ${exclusions} </device-transfer>`,
  ]);
}

function checkMlKitIsOffline(manifestPath: string, gradlePropertiesPath: string): void {
  assertFileIncludes(manifestPath, [
    `<service android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery">
       <meta-data android:name="backend:com.google.android.datatransport.cct.CctBackendFactory" tools:node="remove"/>
     </service>`,
  ]);
  // This artifact bundles its model; the Play services one downloads it.
  assertFileIncludes('node_modules/expo-mlkit-ocr/android/build.gradle', [
    "'com.google.mlkit:text-recognition:",
  ]);
  assertFileIncludes(gradlePropertiesPath, [
    'expo.camera.barcode-scanner-enabled=false',
    'expo.camera.document-scanner-enabled=false',
  ]);
  assert.ok(
    packageJson.expo.autolinking.android.buildFromSource.includes('expo-camera'),
    'The scanner properties have no effect unless buildFromSource in package.json lists expo-camera.',
  );
}

function checkResources(resourceDirectory: string): void {
  const assertResourceIncludes = (relativePath: string, expectedTexts: string[]) =>
    assertFileIncludes(path.join(resourceDirectory, relativePath), expectedTexts);

  assertResourceIncludes('values/strings.xml', ['<string name="app_name">Clotline</string>']);
  assertResourceIncludes('values/colors.xml', ['name="splashscreen_background">#F5F7FB<']);
  assertResourceIncludes('values-night/colors.xml', ['name="splashscreen_background">#0A1220<']);
  assertResourceIncludes('values/styles.xml', ['DayNight', '@drawable/splashscreen_logo']);
  assertResourceIncludes(
    'mipmap-anydpi-v26/ic_launcher.xml',
    ['background', 'foreground', 'monochrome'].map((layer) => `@mipmap/ic_launcher_${layer}`),
  );
  assertResourceIncludes(
    'xml/locales_config.xml',
    LANGUAGES.map((language) => `<locale android:name="${language}"/>`),
  );
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const manifestPath = path.join(androidDirectory, 'app/src/main/AndroidManifest.xml');
  const resourceDirectory = path.join(androidDirectory, 'app/src/main/res');
  const gradlePropertiesPath = path.join(androidDirectory, 'gradle.properties');

  await checkPermissions(manifestPath);
  checkBackupIsOff(manifestPath, resourceDirectory);
  checkMlKitIsOffline(manifestPath, gradlePropertiesPath);
  checkResources(resourceDirectory);
  assertFileIncludes(gradlePropertiesPath, ['AsyncStorage_db_size_in_MB=128']);
  assertFileIncludes(path.join(androidDirectory, 'app/build.gradle'), [
    "applicationId 'app.clotline.mobile'",
    `versionName "${packageJson.version}"`,
  ]);
}
