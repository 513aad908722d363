import { once } from 'node:events';
import { createServer } from 'node:http';
import { runInThisContext } from 'node:vm';
import { createHttpConnectivity } from '../createHttpConnectivity';

// jest-expo installs Expo's fetch over a stub of its native module, so take Node's from outside the sandbox.
Object.assign(globalThis, runInThisContext('({ fetch, AbortController })'));

jest.useRealTimers();

const SHORT_TIMEOUT_MS = 100;
const LONG_TIMEOUT_MS = 60_000;

let server;
let origin;
let requests;

// The path is the status to answer with. `/never` gets no answer.
beforeEach(async () => {
  requests = [];
  server = createServer((request, response) => {
    requests.push(`${request.method} ${request.url}`);
    if (request.url !== '/never')
      response.writeHead(Number(request.url.slice(1)), { location: '/200' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test.each([200, 403, 405])('status %i counts as online', async (status) => {
  expect(await createHttpConnectivity(LONG_TIMEOUT_MS).isOnline(`${origin}/${status}`)).toBe(true);
});

test('sends one HEAD request to the link', async () => {
  await createHttpConnectivity(LONG_TIMEOUT_MS).isOnline(`${origin}/200`);
  expect(requests).toEqual(['HEAD /200']);
});

test('a redirect counts as online and is not followed', async () => {
  expect(await createHttpConnectivity(LONG_TIMEOUT_MS).isOnline(`${origin}/302`)).toBe(true);
  expect(requests).toEqual(['HEAD /302']);
});

test('a server that never answers counts as offline after the timeout', async () => {
  expect(await createHttpConnectivity(SHORT_TIMEOUT_MS).isOnline(`${origin}/never`)).toBe(false);
});

test('a connection that is reset counts as offline', async () => {
  server.on('request', (request) => request.socket.destroy());
  expect(await createHttpConnectivity(LONG_TIMEOUT_MS).isOnline(`${origin}/never`)).toBe(false);
});
