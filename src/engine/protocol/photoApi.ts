import type { Base64 } from '../../core/base64';
import type { PhotoInfo } from '../../core/calibration/calibration';

interface PreparePhotoRequest {
  readonly data: Base64;
  /** The path at which the app will store the result. The engine caches the pixels under it. */
  readonly path: string;
  /** A focal length that the camera or an earlier `needsConversion` result reported. */
  readonly focalLength35Mm: number | null;
}

export type ConversionReason = 'heic' | 'cmyk' | 'oversized';

export type PreparePhotoResult =
  /** `data` decodes without error, holds no metadata but its orientation, and is to be stored. */
  | { readonly status: 'ready'; readonly data: Base64; readonly info: PhotoInfo }
  /** Convert the photo with the platform's compressor and call again. */
  | {
      readonly status: 'needsConversion';
      readonly reason: ConversionReason;
      readonly focalLength35Mm: number | null;
    };

export interface PhotoApi {
  /** Rejects with one of the `image…` error codes. */
  preparePhoto(request: PreparePhotoRequest): PreparePhotoResult;
}
