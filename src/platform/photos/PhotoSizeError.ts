import { formatPhotoFileSize, type PhotoFileSize } from '../../core/photoLimits';

/** A picked photo is past the limits (`tooLarge`), or the system failed to reduce it. */
export class PhotoSizeError extends Error {
  override readonly name = 'PhotoSizeError';

  constructor(
    readonly problem: 'tooLarge' | 'notReduced',
    size: PhotoFileSize,
    options?: ErrorOptions,
  ) {
    super(`A photo of ${formatPhotoFileSize(size)} was refused as ${problem}`, options);
  }
}
