import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import samplePhoto from '../../../assets/samples/gasket.jpg';
import { exceedsPhotoLimits, MAX_STORED_SIDE_PX, needsReduction } from '../../core/photoLimits';
import { deleteIfPresent, loadAssetFile } from '../files/fileOperations';
import { convertPhotoFile } from './convertPhotoWithCompressor';
import type { PhotoLibrary } from './PhotoLibrary';
import { PhotoSizeError } from './PhotoSizeError';
import type { SourcePhoto } from './SourcePhoto';

/** The picker takes `width` and `height` from the header, and reports 0 or -1 when it cannot. */
async function readPickedPhoto({ uri, width, height }: ImagePickerAsset): Promise<SourcePhoto> {
  const file = new File(uri);
  const size = { byteCount: file.size, width, height };
  if (exceedsPhotoLimits(size)) {
    throw new PhotoSizeError('tooLarge', size);
  }
  // Encoding a 200 MP file as base64 could exhaust Android's Java heap.
  if (needsReduction(size)) {
    return convertPhotoFile(uri, MAX_STORED_SIDE_PX).catch((cause: unknown) => {
      throw new PhotoSizeError('notReduced', size, { cause });
    });
  }
  return { data: await file.base64(), focalLength35Mm: null };
}

export const expoPhotoLibrary: PhotoLibrary = {
  async pickPhoto(onPicked) {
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
    onPicked();
    const [asset] = result.assets;
    try {
      return await readPickedPhoto(asset);
    } finally {
      // For a file without a media type, Android returns the user's own file instead of a copy.
      if (asset.type) {
        deleteIfPresent(new File(asset.uri));
      }
    }
  },

  async loadSamplePhoto() {
    const file = await loadAssetFile(samplePhoto);
    return { data: await file.base64(), focalLength35Mm: null };
  },
};
