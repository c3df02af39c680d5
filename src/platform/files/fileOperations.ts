import { Asset } from 'expo-asset';
import { File, Paths, type Directory } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import type { Base64 } from '../../core/base64';
import { runFileWrite } from './runFileWrite';
import { StorageFullError } from './StorageFullError';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Reads up to `byteCount` bytes of `file` from `offset`. Rejects when the file is missing. */
export async function readBase64Range(
  file: File,
  offset: number,
  byteCount: number,
): Promise<Base64> {
  if (!file.exists) {
    throw new Error(`No file exists at uri "${file.uri}"`);
  }
  const length = Math.min(byteCount, file.size - offset);
  // Only the legacy API encodes a byte range natively. `FileHandle` would need a loop in Hermes.
  return length > 0
    ? readAsStringAsync(file.uri, { encoding: 'base64', position: offset, length })
    : '';
}

/** Writes `file`, and creates its missing parent directories. */
export function writeBase64File(file: File, data: Base64): Promise<void> {
  return runFileWrite(() => {
    file.create({ intermediates: true, overwrite: true });
    file.write(data, { encoding: 'base64' });
  });
}

/** Adds `data` to the end of the existing `file`. */
export async function appendBase64File(file: File, data: Base64): Promise<void> {
  // On iOS, appending to a full disk raises an Objective-C exception instead of throwing an error.
  const { availableDiskSpace } = Paths;
  if (availableDiskSpace < data.length) {
    throw new StorageFullError(
      `Appending needs about ${data.length} bytes, and availableDiskSpace is ${availableDiskSpace}`,
    );
  }
  await runFileWrite(() => file.write(data, { encoding: 'base64', append: true }));
}

/** Copies `source` natively, and creates the missing parent directories of `destination`. */
export function copyFile(source: File, destination: File): Promise<void> {
  return runFileWrite(() => {
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    return source.copy(destination, { overwrite: true });
  });
}

/** Reads the file at `uri` and deletes it, also when reading fails. */
export async function consumeTemporaryFile(uri: string): Promise<Base64> {
  const file = new File(uri);
  try {
    return await file.base64();
  } finally {
    deleteIfPresent(file);
  }
}

/** Returns a bundled asset as a readable file. Android copies it into the cache directory once. */
export async function loadAssetFile(assetModule: number): Promise<File> {
  // In an Android release, `fromModule` marks an image as downloaded and gives a resource name as
  // its `localUri`. A new Asset has no such mark.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset "${name}.${type}" has no localUri after its download`);
  }
  return new File(localUri);
}
