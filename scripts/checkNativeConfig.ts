import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidProject } from './nativeConfig/checkAndroidProject';
import { checkIosProject } from './nativeConfig/checkIosProject';
import { runExpo } from './runExpo';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins'];

void withTemporaryDirectory(async (projectDirectory) => {
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);

  await checkAndroidProject(path.join(projectDirectory, 'android'));
  checkIosProject(path.join(projectDirectory, 'ios'));
  console.log('The generated Android and iOS projects pass every check.');
});
