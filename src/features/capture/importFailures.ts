import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_PIXEL_COUNT } from '../../core/photoLimits';
import { EngineError, type EngineErrorCode } from '../../engine/protocol/EngineError';
import { StorageFullError } from '../../platform/files/StorageFullError';
import { PhotoSizeError } from '../../platform/photos/PhotoSizeError';

export type PhotoOrigin = 'camera' | 'file';

export interface ImportFailure {
  readonly title: MessageDescriptor;
  readonly message: MessageDescriptor;
  /** True when importing the same photo again can succeed. */
  readonly isRetryable?: boolean;
}

export const STORAGE_FULL: ImportFailure = {
  title: msg`Not enough storage`,
  message: msg`Free up some space on your phone, then try again.`,
  isRetryable: true,
};

const PROCESSING_FAILED: ImportFailure = {
  title: msg`The photo couldn’t be prepared`,
  message: msg`If it keeps happening, restart the app.`,
  isRetryable: true,
};

const LOAD_FAILURES: Readonly<Record<PhotoOrigin, ImportFailure>> = {
  camera: {
    title: msg`The photo wasn’t taken`,
    message: msg`Try again, or import a photo from the gallery.`,
  },
  file: {
    title: msg`This photo can’t be opened`,
    message: msg`If it’s stored in the cloud, download it first. Or choose another photo.`,
  },
};

const MILLION = 1_000_000;
const maxMegapixels = MAX_PHOTO_PIXEL_COUNT / MILLION;
const maxMegabytes = MAX_PHOTO_BYTE_COUNT / MILLION;

const SIZE_FAILURES: Readonly<Record<PhotoSizeError['problem'], ImportFailure>> = {
  tooLarge: {
    title: msg`This photo is too large`,
    message: msg`The limit is ${maxMegapixels} megapixels and ${maxMegabytes} MB. Choose a smaller copy.`,
  },
  notReduced: {
    title: msg`This phone couldn’t shrink the photo`,
    message: msg`Choose a smaller copy, or take a new photo.`,
  },
};

const IMAGE_FAILURES: Readonly<Partial<Record<EngineErrorCode, ImportFailure>>> = {
  imageEmpty: {
    title: msg`This file is empty`,
    message: msg`Choose another photo, or take a new one.`,
  },
  imageUnsupported: {
    title: msg`This file type isn’t supported`,
    message: msg`Choose a JPEG, PNG or WebP photo, or take a new one.`,
  },
  imageAnimated: {
    title: msg`This image is an animation`,
    message: msg`Save one frame as a photo, or take a new one.`,
  },
  imageJpegCoding: {
    title: msg`This JPEG uses a rare encoding`,
    message: msg`12-bit, lossless and arithmetic-coded JPEGs can’t be read. Save it as a standard JPEG or a PNG.`,
  },
  imageCmyk: {
    title: msg`This photo uses print colours (CMYK)`,
    message: msg`This phone couldn’t convert them. Save it in RGB, or take a new photo.`,
  },
  imageHeic: {
    title: msg`This HEIC photo couldn’t be converted`,
    message: msg`Save it as a JPEG, or take a new photo.`,
  },
  imageNotReduced: SIZE_FAILURES.notReduced,
  imageTruncated: {
    title: msg`This photo is incomplete`,
    message: msg`Part of the file is missing. Download it again, or choose another photo.`,
  },
  imageCorrupt: {
    title: msg`This photo is damaged`,
    message: msg`Choose another photo, or take a new one.`,
  },
  imageTooLarge: SIZE_FAILURES.tooLarge,
};

/** Explains a failure of the camera or the picker, before there is a photo to import. */
export function describeLoadFailure(error: unknown, origin: PhotoOrigin): ImportFailure {
  if (error instanceof PhotoSizeError) {
    return SIZE_FAILURES[error.problem];
  }
  return error instanceof StorageFullError ? STORAGE_FULL : LOAD_FAILURES[origin];
}

export function describeImportFailure(error: unknown): ImportFailure {
  if (error instanceof StorageFullError) {
    return STORAGE_FULL;
  }
  return (error instanceof EngineError && IMAGE_FAILURES[error.code]) || PROCESSING_FAILED;
}
