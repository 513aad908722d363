import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';
import { LANGUAGES } from '../../src/domain/entities/settings';
import { assertFileIncludes } from './assertFileIncludes';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function checkInfoPlist(infoPlistPath: string): void {
  const usageDescriptionKeys = readFileSync(infoPlistPath, 'utf8').match(/NS\w+UsageDescription/g) ?? [];
  assert.deepEqual([...usageDescriptionKeys].sort(), USAGE_DESCRIPTION_KEYS);

  assertFileIncludes(infoPlistPath, [
    '<key>CFBundleDisplayName</key> <string>Clotline</string>',
    `<key>CFBundleShortVersionString</key> <string>${packageJson.version}</string>`,
    '<key>UIUserInterfaceStyle</key> <string>Automatic</string>',
    '<key>RCTAsyncStorageExcludeFromBackup</key> <true/>',
    ...LANGUAGES.map((language) => `<string>${language}</string>`),
    // A plugin's default text starts with "Allow".
    ...USAGE_DESCRIPTION_KEYS.map((key) => `<key>${key}</key> <string>Clotline `),
  ]);
}

function checkPermissionTranslations(targetDirectory: string): void {
  const entries = LANGUAGES.flatMap((language) => {
    const stringsPath = path.join(targetDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
    assertFileIncludes(
      stringsPath,
      USAGE_DESCRIPTION_KEYS.map((key) => `"${key}" = "Clotline `),
    );
    return readFileSync(stringsPath, 'utf8').trim().split('\n');
  });
  assert.equal(new Set(entries).size, entries.length, 'A permission text is the same in two languages.');
}

function checkImages(assetCatalogDirectory: string): void {
  const assetsWithDarkVariant = [
    'AppIcon.appiconset',
    'SplashScreenLogo.imageset',
    'SplashScreenBackground.colorset',
  ];
  for (const assetName of assetsWithDarkVariant) {
    assertFileIncludes(path.join(assetCatalogDirectory, assetName, 'Contents.json'), ['"value": "dark"']);
  }
}

export function checkIosProject(iosDirectory: string): void {
  const targetDirectory = path.join(iosDirectory, 'Clotline');

  checkInfoPlist(path.join(targetDirectory, 'Info.plist'));
  checkPermissionTranslations(targetDirectory);
  checkImages(path.join(targetDirectory, 'Images.xcassets'));
  assertFileIncludes(path.join(iosDirectory, 'Clotline.xcodeproj/project.pbxproj'), [
    'PRODUCT_BUNDLE_IDENTIFIER = "app.clotline.mobile";',
    // iPhone and iPad.
    'TARGETED_DEVICE_FAMILY = "1,2";',
  ]);
  // This selects Apple Vision and leaves the ML Kit pods out.
  assertFileIncludes(path.join(iosDirectory, 'Podfile'), [
    "ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1' require",
  ]);
  assertFileIncludes(path.join(iosDirectory, 'Podfile.properties.json'), [
    '"expo.camera.barcode-scanner-enabled": "false"',
  ]);
}
