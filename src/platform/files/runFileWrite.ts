import { Paths } from 'expo-file-system';

import { StorageFullError } from './StorageFullError';

/** Android's errno text, and Foundation's English text and code (NSFileWriteOutOfSpaceError). */
const FULL_DISK_PATTERN = /ENOSPC|No space left|out of space|enough space|Code=640/i;
/** iOS translates its error texts, so a failure with less free space than this also counts. */
const LOW_DISK_SPACE_BYTES = 50_000_000;

/** Runs `write`. expo-file-system has no code for a full disk, so this infers `StorageFullError`. */
export async function runFileWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const isDiskFull =
      FULL_DISK_PATTERN.test(String(error)) || Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES;
    throw isDiskFull ? new StorageFullError(String(error), { cause: error }) : error;
  }
}
