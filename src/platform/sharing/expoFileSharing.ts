import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getDataDirectory } from '../files/dataDirectory';
import { copyFile, deleteIfPresent } from '../files/fileOperations';
import { runFileWrite } from '../files/runFileWrite';
import { getTemporaryDirectory } from '../files/temporaryFiles';
import { copyToDirectory } from './copyToDirectory';
import type { FileSharing } from './FileSharing';

/** The codes with which iOS and Android reject a dismissed directory picker. */
const PICKER_CANCELLED_CODES: readonly unknown[] = [
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PICKER_CANCELLED',
];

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

export const expoFileSharing: FileSharing = {
  async saveFile({ fileName, path }) {
    const directory = await pickDirectory();
    if (directory === null) {
      return 'cancelled';
    }
    const source = new File(getDataDirectory(), path);
    await runFileWrite(() => copyToDirectory(source, directory, fileName));
    return 'completed';
  },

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
