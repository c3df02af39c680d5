import { readFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';

import { useEffect } from 'react';

import { ENGINE_ASSET_DIRECTORY, ENGINE_WORKER_PATH } from '../../scripts/engine/enginePaths';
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

export async function readEngineAsset(name: string, offset: number, byteCount: number) {
  const file = await open(path.join(ENGINE_ASSET_DIRECTORY, name));
  const { buffer, bytesRead } = await file.read(Buffer.alloc(byteCount), 0, byteCount, offset);
  await file.close();
  return buffer.toString('base64', 0, bytesRead);
}
