import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

const BUNDLE_OPTIONS = { development: [], production: ['--no-dev', '--minify'] };

type BundleKind = keyof typeof BUNDLE_OPTIONS;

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

async function startPreviewServer(bundleKind: BundleKind): Promise<PreviewServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const parameters = [
    'start',
    '--web',
    '--offline',
    `--port=${port}`,
    ...BUNDLE_OPTIONS[bundleKind],
  ];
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

/**
 * Calls `runTask` with `PREVIEW_URL`, or else with a preview that is served on a free port until the
 * task ends. The engine must be built.
 */
export async function runWithPreview(
  bundleKind: BundleKind,
  runTask: (url: string) => Promise<void>,
): Promise<void> {
  if (process.env.PREVIEW_URL) {
    return runTask(process.env.PREVIEW_URL);
  }
  const { url, stopServer } = await startPreviewServer(bundleKind);
  await runTask(url).finally(stopServer);
}
