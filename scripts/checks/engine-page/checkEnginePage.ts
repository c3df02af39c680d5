/**
 * Usage: npm run -s check:engine-page [-- MODEL_PATH]. Runs the built engine page in Chromium and in
 * WebKitGTK, and compares both with Node. With the U²-Netp file, that includes Smart cut-out.
 */
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { buildSync } from 'esbuild';

import { EngineClient } from '../../../src/engine/client/EngineClient';
import { ENGINE_PAGE_PATH, ENGINE_WORKER_PATH } from '../../engine/enginePaths';
import { readEngineAsset } from '../../engine/readEngineAsset';
import { startNodeWorker } from '../../engine/startNodeWorker';
import { launchBrowser } from '../../screenshots/launchBrowser';
import { MODEL_PATH, runEngineScenario } from './runEngineScenario';

const OUTCOME_TIMEOUT_MS = 300_000;

const photoData = readFileSync('assets/samples/gasket.jpg', 'base64');
const [modelPath] = process.argv.slice(2);
const modelData = modelPath ? readFileSync(modelPath, 'base64') : '';
const [harnessFile] = buildSync({
  entryPoints: [path.join(__dirname, 'harnessEntry.ts')],
  bundle: true,
  write: false,
}).outputFiles;

/** Opens `url` and returns the function that closes the browser. */
type OpenBrowser = (url: string) => Promise<() => unknown>;

const openChromium: OpenBrowser = async (url) => {
  const browser = await launchBrowser();
  await (await browser.newPage()).goto(url);
  return () => browser.close();
};

const openWebKit: OpenBrowser = async (url) => {
  const packageFiles = execFileSync('dpkg', ['-L', 'libwebkit2gtk-4.1-0'], { encoding: 'utf8' });
  const browserPath = packageFiles.split('\n').find((file) => file.endsWith('/MiniBrowser'));
  assert(browserPath, 'libwebkit2gtk-4.1-0 contains no MiniBrowser');
  const { pid } = spawn('xvfb-run', ['-a', browserPath, url], { detached: true, stdio: 'ignore' });
  assert(pid, 'xvfb-run did not start');
  return () => process.kill(-pid);
};

async function readResponseBody({ pathname, searchParams }: URL): Promise<string | Buffer> {
  const getParameter = (name: string): string => searchParams.get(name) ?? '';
  switch (pathname) {
    case '/engine.html':
      return readFileSync(ENGINE_PAGE_PATH);
    case '/photo':
      return photoData;
    case '/model':
      return modelData;
    case '/asset':
      return readEngineAsset(
        path.basename(getParameter('name')),
        Number(getParameter('offset')),
        Number(getParameter('byteCount')),
      );
    default:
      return `<!doctype html><meta charset="utf-8"><body><script>${harnessFile.text}</script>`;
  }
}

async function runInBrowser(openBrowser: OpenBrowser): Promise<unknown> {
  const server = createServer(async (request, response) => {
    if (request.method === 'POST') {
      server.emit('outcome', await json(request));
    }
    response.setHeader('Content-Type', 'text/html');
    response.end(await readResponseBody(new URL(request.url ?? '', 'http://localhost')));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const outcomeEvent = once(server, 'outcome', { signal: AbortSignal.timeout(OUTCOME_TIMEOUT_MS) });
  const closeBrowser = await openBrowser(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
  );
  try {
    return (await outcomeEvent)[0];
  } finally {
    await closeBrowser();
    server.close().closeAllConnections();
  }
}

async function runInNode(): Promise<object> {
  const engine = new EngineClient(
    {
      readFile: async (filePath) => (filePath === MODEL_PATH ? modelData : photoData),
      readFileRange: () => Promise.reject(new Error('The scenario stores no mesh file')),
      readAsset: readEngineAsset,
    },
    () => {},
  );
  const worker = startNodeWorker<string>(readFileSync(ENGINE_WORKER_PATH, 'utf8'), {
    onMessage: (message) => engine.receiveMessage(message),
    onError: (error) => assert.fail(error),
  });
  engine.openConnection(worker.postMessage);
  return runEngineScenario(engine, photoData, modelData !== '').finally(worker.terminate);
}

async function checkEnginePage(): Promise<void> {
  const expectedOutcome = await runInNode();
  console.log(`Node: ${JSON.stringify(expectedOutcome)}`);
  for (const [name, openBrowser] of Object.entries({
    Chromium: openChromium,
    WebKitGTK: openWebKit,
  })) {
    assert.deepEqual(await runInBrowser(openBrowser), expectedOutcome);
    console.log(`${name} agrees`);
  }
}

void checkEnginePage();
