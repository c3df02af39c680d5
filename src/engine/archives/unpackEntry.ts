import { Inflate } from 'fflate';

import type { CallContext } from '../CallContext';
import { MAX_ENTRY_BYTE_COUNT, type StoredEntry } from '../protocol/archiveApi';
import { CHUNK_BYTE_COUNT } from '../protocol/channel';
import { EngineError } from '../protocol/EngineError';
import { Checksum } from './Checksum';
import {
  DEFLATED_METHOD,
  LOCAL_HEADER_BYTE_COUNT,
  measureLocalHeader,
  STORED_METHOD,
} from './zipRecords';

/** Deflate expands at most 1,032 times, so one slice gives at most 17 MB before the size is checked. */
const INFLATE_SLICE_BYTE_COUNT = 16_384;

type ChunkConsumer = (chunk: Uint8Array) => void;

function createInflater(consumeOutput: ChunkConsumer): ChunkConsumer {
  const stream = new Inflate(consumeOutput);
  return (chunk) => {
    try {
      for (let offset = 0; offset < chunk.length; offset += INFLATE_SLICE_BYTE_COUNT) {
        stream.push(chunk.subarray(offset, offset + INFLATE_SLICE_BYTE_COUNT));
      }
    } catch (error) {
      throw new EngineError('archiveCorrupt', `The deflate stream is invalid: ${String(error)}`);
    }
  };
}

/** Returns the content of an entry, which must have exactly its declared size and CRC-32. */
export async function unpackEntry(
  { archivePath, entry }: StoredEntry,
  context: CallContext,
): Promise<Uint8Array> {
  const { name, method, byteCount, packedByteCount, headerOffset } = entry;
  if (
    byteCount > MAX_ENTRY_BYTE_COUNT ||
    (method !== STORED_METHOD && method !== DEFLATED_METHOD)
  ) {
    throw new EngineError(
      'archiveUnsupported',
      `"${name}" has method ${method} and ${byteCount} bytes`,
    );
  }
  const content = new Uint8Array(byteCount);
  let writtenByteCount = 0;
  const writeContent: ChunkConsumer = (chunk) => {
    if (writtenByteCount + chunk.length > byteCount) {
      throw new EngineError('archiveCorrupt', `"${name}" exceeds its declared ${byteCount} bytes`);
    }
    content.set(chunk, writtenByteCount);
    writtenByteCount += chunk.length;
  };
  const consumeChunk = method === DEFLATED_METHOD ? createInflater(writeContent) : writeContent;
  const header = await context.readFileRange(archivePath, headerOffset, LOCAL_HEADER_BYTE_COUNT);
  const dataOffset = headerOffset + measureLocalHeader(header);
  for (let offset = 0; offset < packedByteCount; offset += CHUNK_BYTE_COUNT) {
    const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, packedByteCount - offset);
    const chunk = await context.readFileRange(archivePath, dataOffset + offset, chunkByteCount);
    if (chunk.length < chunkByteCount) {
      throw new EngineError('archiveCorrupt', `"${name}" extends beyond the end of the archive`);
    }
    consumeChunk(chunk);
    await context.reportProgress(offset / packedByteCount);
  }
  const { crc32 } = new Checksum().addChunk(content).computeResult();
  if (writtenByteCount < byteCount || crc32 !== entry.crc32) {
    throw new EngineError(
      'archiveCorrupt',
      `"${name}" has ${writtenByteCount} bytes with CRC-32 ${crc32}, expected ${byteCount} with ${entry.crc32}`,
    );
  }
  return content;
}
