import { Worker } from 'node:worker_threads';

import type { StartWorker } from '../../src/engine/modules/startWorker';

/**
 * Gives a Node thread the globals of a Web Worker, then runs the script in it. `process` is
 * removed so that Emscripten's loaders take the same branch as on the phone.
 */
const WEB_WORKER_PRELUDE = `
  const { parentPort, workerData, Worker: NodeWorker } = require('node:worker_threads');
  const { resolveObjectURL } = require('node:buffer');
  Object.assign(globalThis, {
    self: globalThis,
    location: new URL('https://localhost/'),
    WorkerGlobalScope: class {},
    importScripts() {},
    postMessage: (message) => parentPort.postMessage(message),
    Worker: class {
      constructor(url) {
        this.thread = resolveObjectURL(url).text().then((script) =>
          new NodeWorker(workerData.prelude, { eval: true, workerData: { ...workerData, script } })
            .on('message', (data) => this.onmessage({ data }))
            .on('error', (error) => this.onerror(error)));
      }
      postMessage(...parameters) { this.thread.then((thread) => thread.postMessage(...parameters)); }
      terminate() { this.thread.then((thread) => thread.terminate()); }
    },
  });
  delete globalThis.process;
  new Function('require', 'module', workerData.script)();
  parentPort.on('message', (data) => self.onmessage({ data }));
`;

export const startNodeWorker: StartWorker = (script, { onMessage, onError }) => {
  const workerData = { script, prelude: WEB_WORKER_PRELUDE };
  const worker = new Worker(WEB_WORKER_PRELUDE, { eval: true, workerData });
  worker.on('message', onMessage).on('error', onError);
  return {
    postMessage: (message, transfer) => worker.postMessage(message, transfer),
    terminate: () => void worker.terminate(),
  };
};
