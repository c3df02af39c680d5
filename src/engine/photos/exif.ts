import exifr from 'exifr';

import { readAscii } from '../bytes';
import { identifyImageFormat } from './imageFormat';
import { findWebpPayload } from './webpContainer';

const EXIF_PREFIX = 'Exif\0\0';
const TIFF_SIGNATURES = ['II*\0', 'MM\0*'];

interface ExifTags {
  /** 1–8, where 1 is upright. */
  readonly orientation: number;
  readonly focalLength35Mm: number | null;
}

/** Returns `bytes` from the first TIFF header that follows the EXIF prefix. */
function findPrefixedTiff(bytes: Uint8Array): Uint8Array | undefined {
  const firstByte = EXIF_PREFIX.charCodeAt(0);
  for (
    let index = bytes.indexOf(firstByte);
    index >= 0;
    index = bytes.indexOf(firstByte, index + 1)
  ) {
    const start = index + EXIF_PREFIX.length;
    if (
      readAscii(bytes, index, EXIF_PREFIX.length) === EXIF_PREFIX &&
      TIFF_SIGNATURES.includes(readAscii(bytes, start, 4))
    ) {
      return bytes.subarray(start);
    }
  }
  return undefined;
}

/** Returns bytes that exifr can parse. It does not read WebP, nor the HEIC of recent iPhones. */
function findExifSource(bytes: Uint8Array): Uint8Array | undefined {
  switch (identifyImageFormat(bytes)) {
    case 'heic':
      return findPrefixedTiff(bytes);
    case 'webp': {
      const payload = findWebpPayload(bytes, 'EXIF');
      return payload && (findPrefixedTiff(payload) ?? payload);
    }
    default:
      return bytes;
  }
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
