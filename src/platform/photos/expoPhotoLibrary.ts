import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import samplePhoto from '../../../assets/samples/gasket.jpg';
import { consumeTemporaryFile, loadAssetFile } from '../files/fileOperations';
import type { PhotoLibrary } from './PhotoLibrary';

export const expoPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    // The system picker needs no permission. With these options it copies the original file into
    // the cache, with its EXIF, instead of re-encoding it.
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    if (result.canceled) {
      return null;
    }
    return { data: await consumeTemporaryFile(result.assets[0].uri), focalLength35Mm: null };
  },

  async loadSamplePhoto() {
    const file = await loadAssetFile(samplePhoto);
    return { data: await file.base64(), focalLength35Mm: null };
  },
};
