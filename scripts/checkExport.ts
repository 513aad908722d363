import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const MAX_ANDROID_EXPORT_BYTES = 6_900_000;
// A source map names each module by its path from the project root, with a leading slash.
const PRODUCTION_ENTRY = '/index.ts';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\/__tests__\//;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sections }: { sections: { map: { sources: string[] } }[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sections.flatMap(({ map }) => map.sources);
}

function checkBundledModules(platform: 'android' | 'ios', outputDirectory: string): void {
  // The source map of a bytecode bundle omits JSON modules.
  runExpo([
    'export',
    '--platform',
    platform,
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const modulePaths = listFiles(outputDirectory)
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap(readModulePaths);

  assert.ok(modulePaths.includes(PRODUCTION_ENTRY), `The ${platform} source maps lack ${PRODUCTION_ENTRY}.`);
  const developmentModules = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  assert.deepEqual(developmentModules, [], `The ${platform} bundle holds: ${developmentModules.join(', ')}`);
}

function checkAndroidSize(outputDirectory: string): void {
  runExpo(['export', '--platform', 'android', '--output-dir', outputDirectory]);
  const totalBytes = listFiles(outputDirectory).reduce((sum, filePath) => sum + statSync(filePath).size, 0);

  console.log(`Android export: ${totalBytes} bytes (limit ${MAX_ANDROID_EXPORT_BYTES}).`);
  assert.ok(totalBytes <= MAX_ANDROID_EXPORT_BYTES, 'The Android export exceeds MAX_ANDROID_EXPORT_BYTES.');
}

void withTemporaryDirectory((directory) => {
  checkBundledModules('ios', path.join(directory, 'ios'));
  checkBundledModules('android', path.join(directory, 'android'));
  checkAndroidSize(path.join(directory, 'size'));
});
