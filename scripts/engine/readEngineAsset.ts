import { open } from 'node:fs/promises';
import path from 'node:path';

import { ENGINE_ASSET_DIRECTORY } from './enginePaths';

/** Returns up to `byteCount` bytes of a built engine asset as base64. */
export async function readEngineAsset(
  name: string,
  offset: number,
  byteCount: number,
): Promise<string> {
  const file = await open(path.join(ENGINE_ASSET_DIRECTORY, name));
  const { buffer, bytesRead } = await file.read(Buffer.alloc(byteCount), 0, byteCount, offset);
  await file.close();
  return buffer.toString('base64', 0, bytesRead);
}
