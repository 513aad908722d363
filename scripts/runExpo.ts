import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without prompts. Throws when it exits with a non-zero status. */
export function runExpo(args: string[], projectDirectory = process.cwd()): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1' },
    stdio: 'inherit',
  });
}
