import { decodeBase64, encodeBase64 } from '../base64';
import type { Handlers } from '../CallContext';
import { encodePng } from '../formats/imageEncoders';
import type { PhotoApi } from '../protocol/photoApi';
import { decodePixels } from './codecs';
import { addMatte } from './cutout';
import { readExifTags } from './exif';
import type { DecodableFormat } from './imageFormat';
import { inspectPhoto } from './inspectPhoto';
import { stripJpegMetadata } from './jpegContainer';
import { orientImage } from './orientImage';
import type { PhotoCache } from './PhotoCache';
import { stripPngMetadata } from './pngContainer';
import type { RgbaImage } from './RgbaImage';
import { stripWebpMetadata } from './webpContainer';

interface StoredPhoto {
  readonly bytes: Uint8Array;
  /** What `decodePhoto` gives for `bytes`. */
  readonly image: RgbaImage;
}

/**
 * Strips the metadata and proves that the result decodes. Skia and expo-image apply an orientation
 * tag reliably only in JPEG, so another format that is turned or transparent is stored as a new PNG.
 */
async function createStoredPhoto(
  sourceBytes: Uint8Array,
  format: DecodableFormat,
  orientation: number,
): Promise<StoredPhoto> {
  if (format === 'jpeg') {
    const bytes = stripJpegMetadata(sourceBytes, orientation);
    return { bytes, image: orientImage(await decodePixels(bytes, format), orientation) };
  }
  const bytes = format === 'png' ? stripPngMetadata(sourceBytes) : stripWebpMetadata(sourceBytes);
  const decodedImage = await decodePixels(bytes, format);
  const image = orientImage(addMatte(decodedImage), orientation);
  return { bytes: image === decodedImage ? bytes : await encodePng(image), image };
}

export function createPhotoHandlers(photoCache: PhotoCache): Handlers<PhotoApi> {
  return {
    async preparePhoto(request) {
      const sourceBytes = decodeBase64(request.data);
      const inspection = inspectPhoto(sourceBytes);
      const tags = await readExifTags(sourceBytes);
      const focalLength35Mm = request.focalLength35Mm || tags.focalLength35Mm;
      if ('conversionReason' in inspection) {
        return { status: 'needsConversion', reason: inspection.conversionReason, focalLength35Mm };
      }
      const { bytes, image } = await createStoredPhoto(
        sourceBytes,
        inspection.format,
        tags.orientation,
      );
      photoCache.storeImage(request.path, image);
      return {
        status: 'ready',
        data: encodeBase64(bytes),
        info: { widthPx: image.width, heightPx: image.height, focalLength35Mm },
      };
    },
  };
}
