import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

interface PreviewServer {
  readonly url: string;
  readonly stopServer: () => void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Serves the preview on a free port. The engine must be built. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const parameters = ['start', '--web', '--offline', '--port', String(port)];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...parameters], {
    cwd: 'dev',
    env: { ...process.env, BROWSER: 'none', CI: 'true', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const stopServer = (): void => void server.kill();

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (server.exitCode !== null || Date.now() > deadlineMs) {
      stopServer();
      throw new Error(`The preview did not start at ${url}; its exitCode is ${server.exitCode}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stopServer };
}
