import { zipSync, type Zippable } from 'fflate';

import { createFileName } from './fileName';

/** Formats that are compressed already, and are stored in an archive as they are. */
const COMPRESSED_EXTENSIONS = ['png', 'jpg', 'pdf', '3mf'];
/** zlib's default. A higher level takes much longer and saves little. */
const DEFLATE_LEVEL = 6;

export interface EncodedFile {
  /** Without the dot. */
  readonly extension: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

export interface PackagedFile extends Omit<EncodedFile, 'extension'> {
  /** Valid on every file system, with its extension. */
  readonly fileName: string;
}

function createZipPack(projectName: string, files: readonly EncodedFile[]): EncodedFile {
  const entries: Zippable = {};
  for (const { extension, bytes } of files) {
    const level = COMPRESSED_EXTENSIONS.includes(extension) ? 0 : DEFLATE_LEVEL;
    entries[createFileName(projectName, extension)] = [bytes, { level }];
  }
  return { extension: 'zip', mimeType: 'application/zip', bytes: zipSync(entries) };
}

/** Returns the one file of `files`, or a ZIP pack of them all, named after the project. */
export function packageFiles(
  projectName: string,
  files: readonly EncodedFile[],
  isZipPack: boolean,
): PackagedFile {
  if (files.length === 0 || (files.length > 1 && !isZipPack)) {
    throw new RangeError(`Cannot package ${files.length} files with isZipPack ${isZipPack}`);
  }
  const { extension, mimeType, bytes } = isZipPack ? createZipPack(projectName, files) : files[0];
  return { fileName: createFileName(projectName, extension), mimeType, bytes };
}
