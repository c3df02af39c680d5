import { createBirpc } from 'birpc';

import { decodeBase64 } from '../base64';
import type { CallContext, Handlers } from '../CallContext';
import { createModuleRunner } from '../modules/createModuleRunner';
import type { StartWorker } from '../modules/startWorker';
import { createChannel, type AppFunctions, type WorkerFunctions } from '../protocol/channel';
import type { EngineApi } from '../protocol/engineApi';
import { EngineError } from '../protocol/EngineError';

/** As base64, one chunk fits one frame. */
const ASSET_CHUNK_BYTES = 720_000;

/** A yield costs a timer tick. Longer intervals make a call faster and its cancellation slower. */
const YIELD_INTERVAL_MS = 100;

type Handler = (request: unknown, context: CallContext) => unknown;

/** Serves `handlers` to an `EngineClient`. Returns the function that receives the client's frames. */
export function serveEngine(
  handlers: Handlers<EngineApi>,
  sendFrame: (frame: string) => void,
  startWorker: StartWorker,
): (frame: string) => void {
  const controllersByCallId = new Map<number, AbortController>();
  const channel = createChannel(sendFrame);
  const workerFunctions: WorkerFunctions = {
    runCall: async (callId, method, request) => {
      const controller = new AbortController();
      controllersByCallId.set(callId, controller);
      try {
        return await (handlers[method] as Handler)(
          request,
          createContext(callId, controller.signal),
        );
      } finally {
        controllersByCallId.delete(callId);
      }
    },
    cancelCall: (callId) =>
      controllersByCallId
        .get(callId)
        ?.abort(new EngineError('cancelled', `Call ${callId} was cancelled`)),
  };
  const app = createBirpc<AppFunctions, WorkerFunctions>(workerFunctions, {
    ...channel,
    timeout: -1,
  });

  async function loadAsset(name: string, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
    const chunks: Uint8Array[] = [];
    do {
      signal.throwIfAborted();
      const offset = chunks.length * ASSET_CHUNK_BYTES;
      chunks.push(decodeBase64(await app.readAsset(name, offset, ASSET_CHUNK_BYTES)));
    } while (chunks[chunks.length - 1].length === ASSET_CHUNK_BYTES);
    const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
    chunks.forEach((chunk, index) => bytes.set(chunk, index * ASSET_CHUNK_BYTES));
    return bytes;
  }

  function createContext(callId: number, signal: AbortSignal): CallContext {
    let lastYieldMs = performance.now();
    return {
      readFile: (path) =>
        app.readFile(path).then(decodeBase64, (error: unknown) => {
          throw new EngineError('fileUnreadable', `Could not read ${path}: ${String(error)}`);
        }),
      reportProgress: async (fraction) => {
        void app.reportProgress.asEvent(callId, fraction);
        if (performance.now() - lastYieldMs > YIELD_INTERVAL_MS) {
          await new Promise((resolve) => setTimeout(resolve));
          lastYieldMs = performance.now();
        }
        signal.throwIfAborted();
      },
      runModule: createModuleRunner({ loadAsset, startWorker }, signal),
    };
  }

  return channel.receiveFrame;
}
