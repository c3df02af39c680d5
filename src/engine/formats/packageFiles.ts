import { zipSync, type Zippable } from 'fflate';

import { encodeBase64 } from '../base64';
import type { ExportedFile } from '../protocol/exportedFile';
import { createFileName } from './fileName';

/** Formats that are compressed already, and are stored in an archive as they are. */
const COMPRESSED_EXTENSIONS = ['png', 'jpg', 'pdf', '3mf'];

export interface EncodedFile {
  /** Without the dot. */
  readonly extension: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

function createZipPack(projectName: string, files: readonly EncodedFile[]): EncodedFile {
  const entries: Zippable = {};
  for (const { extension, bytes } of files) {
    const level = COMPRESSED_EXTENSIONS.includes(extension) ? 0 : 6;
    entries[createFileName(projectName, extension)] = [bytes, { level }];
  }
  return { extension: 'zip', mimeType: 'application/zip', bytes: zipSync(entries) };
}

/** Returns the one file of `files`, or a ZIP pack of them all, named after the project. */
export function packageFiles(
  projectName: string,
  files: readonly EncodedFile[],
  isZipPack: boolean,
): ExportedFile {
  if (files.length === 0 || (files.length > 1 && !isZipPack)) {
    throw new RangeError(`Cannot package ${files.length} files with isZipPack ${isZipPack}`);
  }
  const { extension, mimeType, bytes } = isZipPack ? createZipPack(projectName, files) : files[0];
  return { fileName: createFileName(projectName, extension), mimeType, data: encodeBase64(bytes) };
}
