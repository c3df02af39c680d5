import { Asset } from 'expo-asset';

import {
  getEngineAssetModule,
  type EngineAssetReader,
} from '../../src/platform/engine-host/engineAssets';
import { encodeBlob } from './blobs';

/** Fetches each asset from the development server once, and reads its chunks from the copy. */
export function createEngineAssetFetcher(): EngineAssetReader {
  const blobsByName = new Map<string, Blob>();

  return async (name, offset, byteCount) => {
    const { uri } = Asset.fromModule(getEngineAssetModule(name));
    const blob = blobsByName.get(name) ?? (await (await fetch(uri)).blob());
    blobsByName.set(name, blob);
    return encodeBlob(blob.slice(offset, offset + byteCount));
  };
}
