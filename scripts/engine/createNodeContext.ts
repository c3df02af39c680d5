import { open, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { CallContext } from '../../src/engine/CallContext';
import { createModuleRunner } from '../../src/engine/modules/createModuleRunner';
import { ENGINE_ASSET_DIRECTORY } from './enginePaths';
import { startNodeWorker } from './startNodeWorker';

async function readFileRange(
  filePath: string,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  const file = await open(filePath);
  try {
    const { buffer, bytesRead } = await file.read(new Uint8Array(byteCount), 0, byteCount, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

/** Returns the context for calling engine handlers directly. Paths are paths on disk. */
export function createNodeContext(overrides: Partial<CallContext> = {}): CallContext {
  const loadAsset = (name: string): Promise<Uint8Array<ArrayBuffer>> =>
    readFile(path.join(ENGINE_ASSET_DIRECTORY, name));
  return {
    readFile: (filePath) => readFile(filePath),
    readFileRange,
    reportProgress: () => Promise.resolve(),
    runModule: createModuleRunner(
      { loadAsset, startWorker: startNodeWorker },
      new AbortController().signal,
    ),
    ...overrides,
  };
}
