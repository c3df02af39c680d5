import type { File } from 'expo-file-system';

import { loadAssetFile, readBase64Range } from '../files/fileOperations';
import { getEngineAssetModule, type EngineAssetReader } from './engineAssets';

export function createBundledAssetReader(): EngineAssetReader {
  // Android hashes the whole file on each load, which must not happen for every chunk.
  const filesByName = new Map<string, File>();

  return async (name, offset, byteCount) => {
    const knownFile = filesByName.get(name);
    // The system may clear the cache directory, which holds Android's copy.
    const file = knownFile?.exists ? knownFile : await loadAssetFile(getEngineAssetModule(name));
    filesByName.set(name, file);
    return readBase64Range(file, offset, byteCount);
  };
}
