import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { COPY_CHUNK_BYTE_COUNT } from '../files/appendStoredFile';
import { getDataDirectory } from '../files/dataDirectory';
import {
  appendBase64File,
  copyFile,
  deleteIfPresent,
  readBase64Range,
} from '../files/fileOperations';
import { runFileWrite } from '../files/runFileWrite';
import { getTemporaryDirectory } from '../files/temporaryFiles';
import { createUnusedFileName } from './createUnusedFileName';
import type { FileSharing, SharingOutcome } from './FileSharing';

/** The codes with which iOS and Android reject a dismissed directory picker. */
const PICKER_CANCELLED_CODES: readonly unknown[] = [
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PICKER_CANCELLED',
];

/** With any other type, Android appends that type's usual extension to the file name. */
const GENERIC_MIME_TYPE = 'application/octet-stream';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes((error as { code?: unknown }).code)) {
      return null;
    }
    throw error;
  }
}

/** The last segment of an Android document URI is an encoded `volume:directory/name`. */
function listFileNames(directory: Directory): string[] {
  return directory.list().map(({ uri }) => decodeURIComponent(uri).replace(/^.*[/:]/, ''));
}

/** Asks for a directory and lets `writeContent` fill a new file there. A failure leaves no file. */
async function createPickedFile(
  fileName: string,
  writeContent: (file: File) => Promise<void>,
): Promise<SharingOutcome> {
  const directory = await pickDirectory();
  if (directory === null) {
    return 'cancelled';
  }
  const unusedName = createUnusedFileName(fileName, listFileNames(directory));
  const file = await runFileWrite(() => directory.createFile(unusedName, GENERIC_MIME_TYPE));
  try {
    await runFileWrite(() => writeContent(file));
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
  return 'completed';
}

export const expoFileSharing: FileSharing = {
  saveFile: ({ fileName, path }) =>
    createPickedFile(fileName, async (file) => {
      const source = new File(getDataDirectory(), path);
      for (let offset = 0; offset < source.size; offset += COPY_CHUNK_BYTE_COUNT) {
        const chunk = await readBase64Range(source, offset, COPY_CHUNK_BYTE_COUNT);
        // Some of Android's document providers cannot append, and a small file needs no second chunk.
        await (offset === 0
          ? file.write(chunk, { encoding: 'base64' })
          : appendBase64File(file, chunk));
      }
    }),

  async shareFile({ fileName, mimeType, path }) {
    // The receiving app may read the file after the sheet closes, so it stays until the next share
    // or launch.
    const shareDirectory = getTemporaryDirectory('shared');
    deleteIfPresent(shareDirectory);
    // `join` leaves these characters unencoded, and Android's URI parser rejects them.
    const uri = Paths.join(shareDirectory, fileName).replace(/[[\]^|{}`]/g, encodeURIComponent);
    const file = new File(uri);
    await copyFile(new File(getDataDirectory(), path), file);
    await shareAsync(file.uri, { mimeType });
    return 'completed';
  },
};
