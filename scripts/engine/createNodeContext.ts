import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { CallContext } from '../../src/engine/CallContext';
import { createModuleRunner } from '../../src/engine/modules/createModuleRunner';
import { ENGINE_ASSET_DIRECTORY } from './enginePaths';
import { startNodeWorker } from './startNodeWorker';

/** Returns the context for calling engine handlers directly. Paths are paths on disk. */
export function createNodeContext(overrides: Partial<CallContext> = {}): CallContext {
  const loadAsset = (name: string): Promise<Uint8Array<ArrayBuffer>> =>
    readFile(path.join(ENGINE_ASSET_DIRECTORY, name));
  return {
    readFile: (filePath) => readFile(filePath),
    reportProgress: () => Promise.resolve(),
    runModule: createModuleRunner(
      { loadAsset, startWorker: startNodeWorker },
      new AbortController().signal,
    ),
    ...overrides,
  };
}
