import { readAsStringAsync } from 'expo-file-system/legacy';

import { loadAssetFile } from '../files/fileOperations';
import { getEngineAssetModule, type EngineAssetReader } from './engineAssets';

export const readBundledEngineAsset: EngineAssetReader = async (name, offset, byteCount) => {
  const file = await loadAssetFile(getEngineAssetModule(name));
  const length = Math.min(byteCount, file.size - offset);
  // Only the legacy API encodes a byte range natively. `FileHandle` would need a loop in Hermes.
  return length > 0
    ? readAsStringAsync(file.uri, { encoding: 'base64', position: offset, length })
    : '';
};
