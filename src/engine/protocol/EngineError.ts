/** Failures that a screen explains to the user. Any other exception arrives as `internal`. */
export type EngineErrorCode =
  | 'cancelled'
  | 'timeout'
  | 'terminated'
  | 'webAssemblyUnavailable'
  | 'internal'
  | 'fileUnreadable'
  | 'imageEmpty'
  | 'imageUnsupported'
  | 'imageAnimated'
  | 'imageJpegCoding'
  | 'imageCmyk'
  | 'imageHeic'
  | 'imageNotReduced'
  | 'imageTruncated'
  | 'imageCorrupt'
  | 'imageTooLarge'
  | 'solidInvalid'
  | 'solidEmpty'
  | 'meshEmpty'
  | 'meshUnsupported'
  | 'meshTruncated'
  | 'meshCorrupt'
  | 'meshTooLarge'
  | 'meshTooLargeForStep'
  | 'archiveUnsupported'
  | 'archiveCorrupt'
  | 'nothingToExport';

export class EngineError extends Error {
  override readonly name = 'EngineError';

  constructor(
    readonly code: EngineErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function hasEngineErrorCode(error: unknown, code: EngineErrorCode): boolean {
  return error instanceof EngineError && error.code === code;
}

/** Returns whether `error` means that a stored photo is missing or cannot be decoded. */
export function isPhotoError(error: unknown): boolean {
  return (
    error instanceof EngineError &&
    (error.code === 'fileUnreadable' || error.code.startsWith('image'))
  );
}
