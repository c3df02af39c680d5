import { MAX_MESH_BYTE_COUNT } from '../../../core/mesh/meshLimits';
import { concatenateBytes } from '../../bytes';
import type { CallContext } from '../../CallContext';
import { CHUNK_BYTE_COUNT } from '../../protocol/channel';
import { EngineError } from '../../protocol/EngineError';
import { assertBinaryHeader } from './binaryStl';
import { isTextFile } from './parseStl';

/** Reading is about this much of an import. The size is unknown, so progress approaches it. */
const READ_FRACTION = 0.6;
const CHUNK_COUNT_AT_HALF_PROGRESS = 20;

/** Reads a file in chunks. One that is too large, or binary and no STL, is refused at its first chunk. */
export async function readStlFile(path: string, context: CallContext): Promise<Uint8Array> {
  const excess = await context.readFileRange(path, MAX_MESH_BYTE_COUNT, 1);
  if (excess.length > 0) {
    throw new EngineError('meshTooLarge', `${path} has more than ${MAX_MESH_BYTE_COUNT} bytes`);
  }
  const chunks = [await context.readFileRange(path, 0, CHUNK_BYTE_COUNT)];
  if (!isTextFile(chunks[0])) {
    assertBinaryHeader(chunks[0]);
  }
  while (chunks[chunks.length - 1].length === CHUNK_BYTE_COUNT) {
    await context.reportProgress(
      (READ_FRACTION * chunks.length) / (chunks.length + CHUNK_COUNT_AT_HALF_PROGRESS),
    );
    const offset = chunks.length * CHUNK_BYTE_COUNT;
    chunks.push(await context.readFileRange(path, offset, CHUNK_BYTE_COUNT));
  }
  await context.reportProgress(READ_FRACTION);
  return concatenateBytes(chunks);
}
