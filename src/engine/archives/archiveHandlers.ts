import { strFromU8, strToU8 } from 'fflate';

import { encodeBase64 } from '../base64';
import { concatenateBytes } from '../bytes';
import type { CallContext, Handlers } from '../CallContext';
import { createFileName } from '../formats/fileName';
import type { ArchiveApi } from '../protocol/archiveApi';
import { CHUNK_BYTE_COUNT } from '../protocol/channel';
import { EngineError } from '../protocol/EngineError';
import { Checksum } from './Checksum';
import { unpackEntry } from './unpackEntry';
import {
  encodeDirectory,
  encodeLocalHeader,
  LOCAL_HEADER_BYTE_COUNT,
  locateDirectory,
  MAX_TAIL_BYTE_COUNT,
  parseDirectory,
  startsWithLocalHeader,
  STORED_METHOD,
} from './zipRecords';

/** Holds the most entries that an archive can have, with names of 200 bytes. */
const MAX_DIRECTORY_BYTE_COUNT = 16_000_000;

async function computeFileChecksum(path: string, context: CallContext): Promise<Checksum> {
  const checksum = new Checksum();
  for (let offset = 0; ; offset += CHUNK_BYTE_COUNT) {
    const chunk = await context.readFileRange(path, offset, CHUNK_BYTE_COUNT);
    checksum.addChunk(chunk);
    if (chunk.length < CHUNK_BYTE_COUNT) {
      return checksum;
    }
  }
}

/** Keeps the entry that is being read, until its last chunk. */
export function createArchiveHandlers(): Handlers<ArchiveApi> {
  let openEntry: { readonly key: string; readonly content: Uint8Array } | null = null;
  return {
    // Entries are stored without compression: photos and thumbnails are compressed already.
    async encodeArchiveEntry({ name, content, headerOffset }, context) {
      const textBytes = strToU8('text' in content ? content.text : '');
      const checksum =
        'text' in content
          ? new Checksum().addChunk(textBytes)
          : await computeFileChecksum(content.path, context);
      const { crc32, byteCount } = checksum.computeResult();
      const entry = {
        name,
        method: STORED_METHOD,
        crc32,
        byteCount,
        packedByteCount: byteCount,
        headerOffset,
      };
      return { entry, data: encodeBase64(concatenateBytes([encodeLocalHeader(entry), textBytes])) };
    },

    encodeArchiveDirectory: ({ entries, offset, title }) => ({
      data: encodeBase64(encodeDirectory(entries, offset)),
      fileName: createFileName(title, 'zip'),
    }),

    async listArchiveEntries({ archivePath, byteCount }, { readFileRange }) {
      if (!startsWithLocalHeader(await readFileRange(archivePath, 0, LOCAL_HEADER_BYTE_COUNT))) {
        throw new EngineError('archiveUnsupported', 'The file does not start with a ZIP entry');
      }
      const tailOffset = Math.max(0, byteCount - MAX_TAIL_BYTE_COUNT);
      const location = locateDirectory(
        await readFileRange(archivePath, tailOffset, MAX_TAIL_BYTE_COUNT),
      );
      if (location.byteCount > MAX_DIRECTORY_BYTE_COUNT) {
        throw new EngineError(
          'archiveCorrupt',
          `The directory declares ${location.byteCount} bytes`,
        );
      }
      const directory = await readFileRange(archivePath, location.offset, location.byteCount);
      return parseDirectory(directory, location.entryCount);
    },

    readArchiveText: async (request, context) => strFromU8(await unpackEntry(request, context)),

    async readArchiveChunk({ offset, ...storedEntry }, context) {
      const key = JSON.stringify(storedEntry);
      const content =
        openEntry?.key === key ? openEntry.content : await unpackEntry(storedEntry, context);
      const end = offset + CHUNK_BYTE_COUNT;
      openEntry = end < content.length ? { key, content } : null;
      return encodeBase64(content.subarray(offset, end));
    },
  };
}
