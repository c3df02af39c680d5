import exifr from 'exifr';

import { readAscii } from './bytes';
import { identifyImageFormat } from './imageFormat';
import { readWebpChunks } from './webpContainer';

const EXIF_PREFIX = 'Exif\0\0';

export interface ExifTags {
  /** 1–8, where 1 is upright. */
  readonly orientation: number;
  readonly focalLength35Mm: number | null;
}

/** Returns bytes that exifr can parse: it reads every supported container but WebP. */
function findExifSource(bytes: Uint8Array): Uint8Array | undefined {
  if (identifyImageFormat(bytes) !== 'webp') {
    return bytes;
  }
  const chunk = readWebpChunks(bytes).get('EXIF');
  const hasPrefix = chunk && readAscii(chunk, 0, EXIF_PREFIX.length) === EXIF_PREFIX;
  return hasPrefix ? chunk.subarray(EXIF_PREFIX.length) : chunk;
}

/** Reads the tags that affect measurement. Missing or damaged EXIF gives the defaults. */
export async function readExifTags(bytes: Uint8Array): Promise<ExifTags> {
  const source = findExifSource(bytes);
  const options = { pick: ['Orientation', 'FocalLengthIn35mmFormat'], translateValues: false };
  // EXIF is optional, so a parse failure must not reject intact pixels.
  const tags: Record<string, unknown> | undefined =
    source && (await exifr.parse(source, options).catch(() => undefined));
  const orientation = Number(tags?.Orientation);
  const focalLength35Mm = Number(tags?.FocalLengthIn35mmFormat);
  return {
    orientation: orientation >= 1 && orientation <= 8 ? orientation : 1,
    focalLength35Mm: focalLength35Mm > 0 ? focalLength35Mm : null,
  };
}

/** Returns the 35 mm equivalent focal length, or null when the tag is absent or 0. */
export async function readFocalLength35Mm(bytes: Uint8Array): Promise<number | null> {
  return (await readExifTags(bytes)).focalLength35Mm;
}
