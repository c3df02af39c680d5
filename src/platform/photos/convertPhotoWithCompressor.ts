import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { getImageMetaData, Image } from 'react-native-compressor';

import type { Base64 } from '../../core/base64';
import { deleteIfPresent, writeBase64File } from '../files/fileOperations';
import { getTemporaryDirectory } from '../files/temporaryFiles';

/** Higher adds megabytes without sharper edges; lower adds ringing to them. */
const JPEG_QUALITY = 0.95;

export async function convertPhotoWithCompressor(data: Base64, maxSidePx: number): Promise<Base64> {
  const sourceFile = new File(getTemporaryDirectory('conversion'), randomUUID());
  try {
    await writeBase64File(sourceFile, data);
    // This rejects for a file that the system cannot read. On iOS, compress would crash on it.
    await getImageMetaData(sourceFile.uri);
    // With a URI as its output, the compressor returns the source whenever the JPEG is larger,
    // which is usual for HEIC. With base64 it always returns the JPEG.
    const jpegData = await Image.compress(sourceFile.uri, {
      compressionMethod: 'auto',
      maxWidth: maxSidePx,
      maxHeight: maxSidePx,
      quality: JPEG_QUALITY,
      output: 'jpg',
      returnableOutputType: 'base64',
    });
    // Android wraps its base64 into lines.
    return jpegData.replaceAll('\n', '');
  } finally {
    deleteIfPresent(sourceFile);
  }
}
