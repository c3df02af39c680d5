import type { TestPlatform } from './createTestPlatform';

/** Returns the last export that was given to Save to files. */
export async function readSavedFile({ sharing, files }: Pick<TestPlatform, 'sharing' | 'files'>) {
  const [{ fileName, path }] = sharing.saveFile.mock.calls[sharing.saveFile.mock.calls.length - 1];
  return { fileName, content: Buffer.from(await files.readFile(path), 'base64') };
}
