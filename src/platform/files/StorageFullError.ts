/** A write failed because the disk is full. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}
