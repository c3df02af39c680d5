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
  | 'imageTruncated'
  | 'imageCorrupt'
  | 'imageTooLarge'
  | 'referenceInvalid'
  | 'solidInvalid'
  | 'solidEmpty'
  | 'meshEmpty'
  | 'meshUnsupported'
  | 'meshTruncated'
  | 'meshCorrupt'
  | 'meshTooLarge'
  | 'meshTooLargeForStep'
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
