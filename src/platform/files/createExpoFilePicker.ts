import { getDocumentAsync } from 'expo-document-picker';
import { File, type Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { copyFile, deleteIfPresent } from './fileOperations';
import type { FilePicker } from './FilePicker';

export function createExpoFilePicker(dataDirectory: Directory): FilePicker {
  return {
    async pickFile() {
      // No type filter: file providers give STL files several MIME types, or none.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      if (result.canceled) {
        return null;
      }
      const { uri, name, size } = result.assets[0];
      // iOS returns a temporary copy. Android returns the content URI of the user's own file.
      const isTemporaryCopy = Platform.OS === 'ios';
      return {
        name,
        byteCount: size ?? null,
        copyTo: (path) => copyFile(new File(uri), new File(dataDirectory, path)),
        releaseFile: () => {
          if (isTemporaryCopy) {
            deleteIfPresent(new File(uri));
          }
        },
      };
    },
  };
}
