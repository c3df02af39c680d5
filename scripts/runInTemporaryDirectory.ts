import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs `action` with a new empty directory, and removes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'photo-cad-'));
  try {
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
