import { loadAssetFile, readBase64Range } from '../files/fileOperations';
import { getEngineAssetModule, type EngineAssetReader } from './engineAssets';

export const readBundledEngineAsset: EngineAssetReader = async (name, offset, byteCount) =>
  readBase64Range(await loadAssetFile(getEngineAssetModule(name)), offset, byteCount);
