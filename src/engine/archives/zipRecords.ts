/** The records of a ZIP archive without ZIP64, as in section 4.3 of PKWARE's APPNOTE. */
import { strFromU8, strToU8 } from 'fflate';

import { concatenateBytes, createDataView } from '../bytes';
import type { ArchiveEntry } from '../protocol/archiveApi';
import { EngineError } from '../protocol/EngineError';

export const STORED_METHOD = 0;
export const DEFLATED_METHOD = 8;
export const LOCAL_HEADER_BYTE_COUNT = 30;

const DIRECTORY_HEADER_BYTE_COUNT = 46;
const END_RECORD_BYTE_COUNT = 22;
/** The end record is followed by a comment of up to 65,535 bytes. */
export const MAX_TAIL_BYTE_COUNT = END_RECORD_BYTE_COUNT + 0xffff;

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const FORMAT_VERSION = 20;
const UTF8_NAME_FLAG = 0x800;
/** 1 January 1980, the earliest MS-DOS date. Projects keep their dates in their records. */
const ENTRY_DATE = 0x21;

type Field = readonly [byteCount: 2 | 4, value: number];

interface DirectoryLocation {
  readonly offset: number;
  readonly byteCount: number;
  readonly entryCount: number;
}

function encodeFields(fields: readonly Field[]): Uint8Array {
  return Uint8Array.from(
    fields.flatMap(([byteCount, value]) =>
      Array.from({ length: byteCount }, (_, index) => value >>> (8 * index)),
    ),
  );
}

/** Returns the fields that the local header and the directory header share. */
function listEntryFields(entry: ArchiveEntry): Field[] {
  const time = 0;
  const extraByteCount = 0;
  return [
    [2, FORMAT_VERSION],
    [2, UTF8_NAME_FLAG],
    [2, entry.method],
    [2, time],
    [2, ENTRY_DATE],
    [4, entry.crc32],
    [4, entry.packedByteCount],
    [4, entry.byteCount],
    [2, strToU8(entry.name).length],
    [2, extraByteCount],
  ];
}

export function encodeLocalHeader(entry: ArchiveEntry): Uint8Array {
  const header = encodeFields([[4, LOCAL_HEADER_SIGNATURE], ...listEntryFields(entry)]);
  return concatenateBytes([header, strToU8(entry.name)]);
}

/** Returns the central directory that starts at `offset`, and the end record. */
export function encodeDirectory(entries: readonly ArchiveEntry[], offset: number): Uint8Array {
  const headers = concatenateBytes(
    entries.flatMap((entry) => [
      encodeFields([
        [4, DIRECTORY_HEADER_SIGNATURE],
        [2, FORMAT_VERSION],
        ...listEntryFields(entry),
      ]),
      // The comment's length, the disk number and the attributes.
      new Uint8Array(10),
      encodeFields([[4, entry.headerOffset]]),
      strToU8(entry.name),
    ]),
  );
  const diskNumbers = 0;
  const commentByteCount = 0;
  const endRecord = encodeFields([
    [4, END_RECORD_SIGNATURE],
    [4, diskNumbers],
    [2, entries.length],
    [2, entries.length],
    [4, headers.length],
    [4, offset],
    [2, commentByteCount],
  ]);
  return concatenateBytes([headers, endRecord]);
}

export function startsWithLocalHeader(bytes: Uint8Array): boolean {
  return (
    bytes.length >= LOCAL_HEADER_BYTE_COUNT &&
    createDataView(bytes).getUint32(0, true) === LOCAL_HEADER_SIGNATURE
  );
}

/** Returns the size of the local header that `bytes` start with, including its variable fields. */
export function measureLocalHeader(bytes: Uint8Array): number {
  if (!startsWithLocalHeader(bytes)) {
    throw new EngineError('archiveCorrupt', 'headerOffset does not point to a local header');
  }
  const view = createDataView(bytes);
  return LOCAL_HEADER_BYTE_COUNT + view.getUint16(26, true) + view.getUint16(28, true);
}

/** Reads the last end record in `tail`, the last bytes of an archive. */
export function locateDirectory(tail: Uint8Array): DirectoryLocation {
  const view = createDataView(tail);
  for (let offset = tail.length - END_RECORD_BYTE_COUNT; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return {
        entryCount: view.getUint16(offset + 10, true),
        byteCount: view.getUint32(offset + 12, true),
        offset: view.getUint32(offset + 16, true),
      };
    }
  }
  throw new EngineError('archiveCorrupt', 'The archive has no end record');
}

export function parseDirectory(bytes: Uint8Array, entryCount: number): ArchiveEntry[] {
  const view = createDataView(bytes);
  const entries: ArchiveEntry[] = [];
  for (let offset = 0; entries.length < entryCount;) {
    const nameOffset = offset + DIRECTORY_HEADER_BYTE_COUNT;
    if (nameOffset > bytes.length || view.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE) {
      throw new EngineError('archiveCorrupt', `No directory header starts at offset ${offset}`);
    }
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    entries.push({
      name: strFromU8(bytes.subarray(nameOffset, nameEnd)),
      method: view.getUint16(offset + 10, true),
      crc32: view.getUint32(offset + 16, true),
      packedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}
