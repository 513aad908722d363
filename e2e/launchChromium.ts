import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

/** Uses `CHROMIUM_PATH`, or else `chromium` on PATH. */
export function launchChromium(extraArguments: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic', ...extraArguments] });
}
