import { readAscii } from '../bytes';
import { EngineError } from '../protocol/EngineError';

export type DecodableFormat = 'jpeg' | 'png' | 'webp';
export type ImageFormat = DecodableFormat | 'heic';

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];

/** Identifies `bytes` by signature. Throws `imageEmpty` or `imageUnsupported`. */
export function identifyImageFormat(bytes: Uint8Array): ImageFormat {
  if (bytes.length === 0) {
    throw new EngineError('imageEmpty', 'The image has 0 bytes');
  }
  const signature = readAscii(bytes, 0, 12);
  if (signature.startsWith('\xff\xd8\xff')) {
    return 'jpeg';
  }
  if (signature.startsWith('\x89PNG\r\n\x1a\n')) {
    return 'png';
  }
  if (signature.startsWith('RIFF') && signature.endsWith('WEBP')) {
    return 'webp';
  }
  if (signature.slice(4, 8) === 'ftyp' && HEIC_BRANDS.includes(signature.slice(8))) {
    return 'heic';
  }
  throw new EngineError(
    'imageUnsupported',
    `Expected JPEG, PNG, WebP or HEIC, received signature ${JSON.stringify(signature)}`,
  );
}
