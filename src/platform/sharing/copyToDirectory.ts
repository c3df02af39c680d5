import { File, type Directory } from 'expo-file-system';

import { loadDocumentWriterModule } from '../../../modules/document-writer';
import { deleteIfPresent } from '../files/fileOperations';
import { createUnusedFileName } from './createUnusedFileName';

/** The file's name until it is complete. The next save removes one that a killed process left. */
export const PARTIAL_FILE_NAME = 'photo-cad-incomplete.tmp';

/** Android's provider of the phone's own storage, SD cards and USB drives. */
const LOCAL_PROVIDER_PREFIX = 'content://com.android.externalstorage.documents/';

/** With any other type, Android appends that type's usual extension to the file name. */
const GENERIC_MIME_TYPE = 'application/octet-stream';

/** The last segment of an Android document URI is an encoded `volume:directory/name`. */
function getEntryName({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace(/\/$/, '')).replace(/^.*[/:]/, '');
}

async function deleteOnFailure(file: File, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}

function copyToIosDirectory(source: File, directory: Directory, name: string): Promise<void> {
  const partialFile = new File(directory, PARTIAL_FILE_NAME);
  return deleteOnFailure(partialFile, async () => {
    await source.copy(partialFile);
    partialFile.rename(name);
  });
}

function copyToLocalProvider(source: File, directory: Directory, name: string): Promise<void> {
  const documents = loadDocumentWriterModule();
  const partialFile = directory.createFile(PARTIAL_FILE_NAME, GENERIC_MIME_TYPE);
  return deleteOnFailure(partialFile, async () => {
    await documents.copyToDocument(source.uri, partialFile.uri);
    await documents.renameDocument(partialFile.uri, name).catch((error: unknown) => {
      // Android 9 throws after a successful rename.
      if (!directory.list().map(getEntryName).includes(name)) {
        throw error;
      }
    });
  });
}

/** A cloud provider need not support renaming, so this writes under the final name. */
function copyToOtherProvider(source: File, directory: Directory, name: string): Promise<void> {
  const documents = loadDocumentWriterModule();
  const file = directory.createFile(name, GENERIC_MIME_TYPE);
  return deleteOnFailure(file, () => documents.copyToDocument(source.uri, file.uri));
}

/**
 * Copies `source` into a directory that the user picked, as `fileName` or a numbered variant of it.
 * A failure leaves no file. Where renaming is dependable, the name appears only on a complete file.
 */
export async function copyToDirectory(
  source: File,
  directory: Directory,
  fileName: string,
): Promise<void> {
  const entries = directory.list();
  entries
    .find((entry) => entry instanceof File && getEntryName(entry) === PARTIAL_FILE_NAME)
    ?.delete();
  const name = createUnusedFileName(fileName, entries.map(getEntryName));
  if (directory.uri.startsWith('file:')) {
    await copyToIosDirectory(source, directory, name);
  } else if (directory.uri.startsWith(LOCAL_PROVIDER_PREFIX)) {
    await copyToLocalProvider(source, directory, name);
  } else {
    await copyToOtherProvider(source, directory, name);
  }
}
