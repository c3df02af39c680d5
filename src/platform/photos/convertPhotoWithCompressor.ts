import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { getImageMetaData, Image } from 'react-native-compressor';

import type { Base64 } from '../../core/base64';
import { PHOTO_JPEG_QUALITY } from '../../core/photoLimits';
import { readExifFocalLength } from '../camera/readExifFocalLength';
import { deleteIfPresent, writeBase64File } from '../files/fileOperations';
import { getTemporaryDirectory } from '../files/temporaryFiles';
import type { SourcePhoto } from './SourcePhoto';

/** Returns the image at `uri` as a JPEG of at most `maxSidePx` a side. It is read natively. */
export async function convertPhotoFile(uri: string, maxSidePx: number): Promise<SourcePhoto> {
  // This rejects for a file that the system cannot read. On iOS, compress would crash on it.
  const { exif }: { exif: Record<string, unknown> } = await getImageMetaData(uri);
  // With a URI as its output, the compressor returns the source whenever the JPEG is larger,
  // which is usual for HEIC. With base64 it always returns the JPEG.
  const jpegData = await Image.compress(uri, {
    compressionMethod: 'auto',
    maxWidth: maxSidePx,
    maxHeight: maxSidePx,
    quality: PHOTO_JPEG_QUALITY,
    output: 'jpg',
    returnableOutputType: 'base64',
  });
  // iOS nests the EXIF tags in ImageIO's dictionary, and Android lists them directly.
  const tags = (exif['{Exif}'] ?? exif) as Record<string, unknown>;
  // Android wraps its base64 into lines.
  return { data: jpegData.replaceAll('\n', ''), focalLength35Mm: readExifFocalLength(tags) };
}

export async function convertPhotoWithCompressor(data: Base64, maxSidePx: number): Promise<Base64> {
  const sourceFile = new File(getTemporaryDirectory('conversion'), randomUUID());
  try {
    await writeBase64File(sourceFile, data);
    return (await convertPhotoFile(sourceFile.uri, maxSidePx)).data;
  } finally {
    deleteIfPresent(sourceFile);
  }
}
