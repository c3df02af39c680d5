import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, type Directory } from 'expo-file-system';

import { runFileWrite } from '../files/runFileWrite';
import type { Downloader } from './Downloader';

export function createExpoDownloader(dataDirectory: Directory): Downloader {
  return {
    downloadFile: ({ url, headers, path, signal, onProgress }) =>
      runFileWrite(async () => {
        const file = new File(dataDirectory, path);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        await File.downloadFileAsync(url, file, {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
      }),

    async computeSha256(path) {
      const bytes = await new File(dataDirectory, path).bytes();
      return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    },
  };
}
