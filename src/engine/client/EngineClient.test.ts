import { afterEach, expect, test, vi } from 'vitest';

import { serveEngine } from '../page/serveEngine';
import { PAGE_FAILED_MESSAGE, PAGE_UNSUPPORTED_MESSAGE } from '../protocol/channel';
import { EngineError } from '../protocol/EngineError';
import { CALL_TIMEOUT_MS, EngineClient } from './EngineClient';

const waitForever = () => new Promise(() => {});

/** Returns a client, and a function that connects it to an engine whose only method is `handler`. */
function createClient(handler) {
  const onHostStateChange = vi.fn();
  const readFile = async (path) =>
    path === 'stored' ? btoa('abc') : Promise.reject(new Error('missing'));
  const client = new EngineClient(
    { readFile, readFileRange: vi.fn(), readAsset: vi.fn() },
    onHostStateChange,
  );
  const connectEngine = () =>
    client.openConnection(
      serveEngine({ runTest: handler }, (frame) => client.receiveMessage(frame), vi.fn()),
    );
  const callEngine = (options?) => client.call('runTest', { value: 2 }, options);
  return { client, connectEngine, callEngine, onHostStateChange };
}

function createConnectedClient(handler) {
  const context = createClient(handler);
  context.connectEngine();
  return context;
}

afterEach(() => vi.useRealTimers());

test('a call made before the engine has started waits for it', async () => {
  const { callEngine, connectEngine } = createClient(({ value }) => value * 2);

  const result = callEngine();
  connectEngine();

  await expect(result).resolves.toBe(4);
});

test('an EngineError keeps its code', async () => {
  const { callEngine } = createConnectedClient(() =>
    Promise.reject(new EngineError('imageCorrupt', '')),
  );

  await expect(callEngine()).rejects.toMatchObject({ code: 'imageCorrupt' });
});

test('any other exception arrives as internal', async () => {
  const { callEngine } = createConnectedClient(() => Promise.reject(new TypeError('defect')));

  await expect(callEngine()).rejects.toMatchObject({
    code: 'internal',
    message: 'TypeError: defect',
  });
});

test('the engine reads a file through the client', async () => {
  const { callEngine } = createConnectedClient(async (_, { readFile }) => [
    ...(await readFile('stored')),
  ]);

  await expect(callEngine()).resolves.toEqual([97, 98, 99]);
});

test('a missing file rejects with fileUnreadable', async () => {
  const { callEngine } = createConnectedClient((_, { readFile }) => readFile('absent'));

  await expect(callEngine()).rejects.toMatchObject({ code: 'fileUnreadable' });
});

test('progress reaches the caller', async () => {
  const { callEngine } = createConnectedClient((_, { reportProgress }) => reportProgress(0.5));
  const onProgress = vi.fn();

  await callEngine({ onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('aborting a call stops its handler', async () => {
  const onHandlerError = vi.fn();
  const runSteps = async ({ reportProgress }) => {
    for (;;) {
      await reportProgress(0);
    }
  };
  const { callEngine } = createConnectedClient((_, context) =>
    runSteps(context).catch(onHandlerError),
  );
  const controller = new AbortController();

  const result = callEngine({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  await vi.waitFor(() => expect(onHandlerError).toHaveBeenCalled());
});

test('a crash rejects the pending call', async () => {
  const { client, callEngine } = createConnectedClient(waitForever);

  const result = callEngine();
  client.receiveMessage(PAGE_FAILED_MESSAGE);

  await expect(result).rejects.toMatchObject({ code: 'terminated' });
});

test('the call after a crash runs on a new host', async () => {
  const { client, callEngine, connectEngine, onHostStateChange } = createConnectedClient(() => 1);
  client.receiveMessage(PAGE_FAILED_MESSAGE);

  const result = callEngine();
  connectEngine();

  expect(onHostStateChange).toHaveBeenLastCalledWith({ status: 'running', hostId: 1 });
  await expect(result).resolves.toBe(1);
});

test('a silent call rejects with timeout', async () => {
  vi.useFakeTimers();
  const { callEngine } = createConnectedClient(waitForever);

  const result = callEngine();
  vi.advanceTimersByTime(CALL_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('a call outlives a suspension of the app', async () => {
  vi.useFakeTimers();
  const { callEngine, connectEngine } = createClient(({ value }) => value * 2);
  const result = callEngine();

  // On its return, the app runs each overdue timer once.
  vi.runOnlyPendingTimers();
  connectEngine();

  await expect(result).resolves.toBe(4);
});

test('calls reject at once when the page has no WebAssembly', async () => {
  const { client, callEngine } = createClient(waitForever);

  client.receiveMessage(PAGE_UNSUPPORTED_MESSAGE);

  await expect(callEngine()).rejects.toMatchObject({ code: 'webAssemblyUnavailable' });
});

test('a call after the provider has unmounted rejects at once', async () => {
  const { client, callEngine } = createConnectedClient(waitForever);

  client.setIsMounted(false);

  await expect(callEngine()).rejects.toMatchObject({ code: 'cancelled' });
});
