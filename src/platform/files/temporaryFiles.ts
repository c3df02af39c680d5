import { Directory, Paths } from 'expo-file-system';

import { deleteIfPresent } from './fileOperations';

/** The app's own directories in the cache. */
const APP_DIRECTORY_NAMES = ['conversion', 'shared'] as const;
/** Where expo-camera and expo-image-picker put a photo, with its GPS tags, until the app reads it. */
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker'];

/** Returns a directory that `deleteTemporaryFiles` removes at the next launch. It may be missing. */
export function getTemporaryDirectory(name: (typeof APP_DIRECTORY_NAMES)[number]): Directory {
  return new Directory(Paths.cache, name);
}

/** Removes the last shared file, and whatever a killed process left. Call it once, at launch. */
export function deleteTemporaryFiles(): void {
  for (const name of [...APP_DIRECTORY_NAMES, ...LIBRARY_DIRECTORY_NAMES]) {
    try {
      deleteIfPresent(new Directory(Paths.cache, name));
    } catch (error) {
      console.warn(`Could not delete the temporary directory "${name}"`, error);
    }
  }
}
