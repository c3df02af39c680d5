import { fromByteArray, toByteArray } from 'base64-js';

import type { Base64 } from '../../src/core/base64';

export async function encodeBlob(blob: Blob): Promise<Base64> {
  return fromByteArray(new Uint8Array(await blob.arrayBuffer()));
}

export function decodeBlob(data: Base64, mimeType?: string): Blob {
  return new Blob([new Uint8Array(toByteArray(data))], { type: mimeType });
}
