import { readFileSync } from 'node:fs';

import { useEffect } from 'react';

import { ENGINE_WORKER_PATH } from '../../scripts/engine/enginePaths';
import { startNodeWorker } from '../../scripts/engine/startNodeWorker';
import type { EngineHostProps } from '../../src/platform/engine-host/EngineHost';

/** Runs the built engine, the script that ships in the page, in a Node thread. */
export function WorkerEngineHost({ onConnect, onMessage, onTerminate }: EngineHostProps) {
  useEffect(() => {
    const script = readFileSync(ENGINE_WORKER_PATH, 'utf8');
    const worker = startNodeWorker(script, { onMessage, onError: onTerminate });
    onConnect(worker.postMessage);
    return worker.terminate;
  }, [onConnect, onMessage, onTerminate]);
  return null;
}
