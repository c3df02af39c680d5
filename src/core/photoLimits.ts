/** Admits the 200 MP sensors of current phones. */
export const MAX_PHOTO_PIXEL_COUNT = 210_000_000;
export const MAX_PHOTO_BYTE_COUNT = 100_000_000;
/** A photo with a longer side is reduced. A larger value costs memory and tracing time. */
export const MAX_STORED_SIDE_PX = 4096;
/** Of a captured or converted photo. Higher adds megabytes without sharper edges; lower adds ringing. */
export const PHOTO_JPEG_QUALITY = 0.95;

/** What is known of a photo before its pixels are read. A side of unknown length is 0. */
export interface PhotoFileSize {
  readonly byteCount: number;
  readonly width: number;
  readonly height: number;
}

export function exceedsPhotoLimits({ byteCount, width, height }: PhotoFileSize): boolean {
  return byteCount > MAX_PHOTO_BYTE_COUNT || width * height > MAX_PHOTO_PIXEL_COUNT;
}

export function needsReduction({ width, height }: PhotoFileSize): boolean {
  return Math.max(width, height) > MAX_STORED_SIDE_PX;
}

/** For error messages. */
export function formatPhotoFileSize({ byteCount, width, height }: PhotoFileSize): string {
  return `${width} × ${height} px and ${byteCount} bytes`;
}
