import { createBirpc } from 'birpc';

import type { Base64 } from '../../core/base64';
import { decodeBase64 } from '../base64';
import { concatenateBytes } from '../bytes';
import type { CallContext, Handlers } from '../CallContext';
import { createModuleRunner } from '../modules/createModuleRunner';
import type { StartWorker } from '../modules/startWorker';
import {
  CHUNK_BYTE_COUNT,
  createChannel,
  type AppFunctions,
  type WorkerFunctions,
} from '../protocol/channel';
import type { EngineApi } from '../protocol/engineApi';
import { EngineError } from '../protocol/EngineError';

/** A yield costs a timer tick. Longer intervals make a call faster and its cancellation slower. */
const YIELD_INTERVAL_MS = 100;

type Handler = (request: unknown, context: CallContext) => unknown;

function decodeFileData(path: string, data: Promise<Base64>): Promise<Uint8Array> {
  return data.then(decodeBase64, (error: unknown) => {
    throw new EngineError('fileUnreadable', `Could not read ${path}: ${String(error)}`);
  });
}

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
      const offset = chunks.length * CHUNK_BYTE_COUNT;
      chunks.push(decodeBase64(await app.readAsset(name, offset, CHUNK_BYTE_COUNT)));
    } while (chunks[chunks.length - 1].length === CHUNK_BYTE_COUNT);
    return concatenateBytes(chunks);
  }

  function createContext(callId: number, signal: AbortSignal): CallContext {
    let lastYieldMs = performance.now();
    return {
      readFile: (path) => decodeFileData(path, app.readFile(path)),
      readFileRange: (path, offset, byteCount) =>
        decodeFileData(path, app.readFileRange(path, offset, byteCount)),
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
