import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 180_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

async function waitUntilServing(url: string): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(250);
  }
  throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms.`);
}

/** Starts `npm run dev` on a free port. A production bundle loads faster but logs no React warning. */
export async function startPreviewServer({ isProduction }: { isProduction: boolean }) {
  const port = await findFreePort();
  const modeFlags = isProduction ? ['--no-dev', '--minify'] : [];
  const serverProcess = spawn(
    'npm',
    ['run', 'dev', '--', '--localhost', '--port', String(port), ...modeFlags],
    {
      detached: true,
      stdio: 'ignore',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_BONJOUR: '0',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  serverProcess.unref();
  // The negative id addresses the process group, which includes Metro's workers.
  process.once('exit', () => process.kill(-serverProcess.pid));
  process.once('SIGINT', () => process.exit(130));
  process.once('SIGTERM', () => process.exit(143));

  const url = `http://localhost:${port}`;
  await waitUntilServing(url);
  return url;
}
