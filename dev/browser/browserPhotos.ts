import { Asset } from 'expo-asset';

import samplePhoto from '../../assets/samples/gasket.jpg';
import type { Base64 } from '../../src/core/base64';
import { exceedsPhotoLimits, PHOTO_JPEG_QUALITY } from '../../src/core/photoLimits';
import type { PhotoLibrary } from '../../src/platform/photos/PhotoLibrary';
import { PhotoSizeError } from '../../src/platform/photos/PhotoSizeError';
import type { SourcePhoto } from '../../src/platform/photos/SourcePhoto';
import { decodeBlob, encodeBlob } from './blobs';
import { chooseFile } from './chooseFile';

export async function fetchPhotoAsset(assetModule: number): Promise<SourcePhoto> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return { data: await encodeBlob(await response.blob()), focalLength35Mm: null };
}

export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhoto(onPicked) {
    const file = await chooseFile('image/*');
    if (file === null) {
      return null;
    }
    onPicked();
    // A browser tells a photo's sides only by decoding it, so the engine checks those.
    const size = { byteCount: file.size, width: 0, height: 0 };
    if (exceedsPhotoLimits(size)) {
      throw new PhotoSizeError('tooLarge', size);
    }
    return { data: await encodeBlob(file), focalLength35Mm: null };
  },
  loadSamplePhoto: () => fetchPhotoAsset(samplePhoto),
};

/** Rejects for HEIC in every browser but Safari, because they cannot decode it. */
export async function convertPhotoOnCanvas(data: Base64, maxSidePx: number): Promise<Base64> {
  const bitmap = await createImageBitmap(decodeBlob(data));
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error(`No 2D context for a canvas of ${canvas.width} × ${canvas.height} px`);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return encodeBlob(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY }),
  );
}
