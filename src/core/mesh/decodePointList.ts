import { toByteArray } from 'base64-js';

import type { Base64 } from '../base64';

/** Returns the packed x, y, z triples, in model space, of a mesh check's point list. */
export function decodePointList(data: Base64): Float32Array {
  return new Float32Array(toByteArray(data).buffer);
}
