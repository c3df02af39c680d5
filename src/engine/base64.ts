import { fromByteArray, toByteArray } from 'base64-js';

import type { Base64 } from '../core/base64';

export function encodeBase64(bytes: Uint8Array): Base64 {
  return fromByteArray(bytes);
}

export function decodeBase64(data: Base64): Uint8Array {
  return toByteArray(data);
}
