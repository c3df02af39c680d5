import { toByteArray } from 'base64-js';

import type { Downloader } from '../../src/platform/downloads/Downloader';
import type { FileStore } from '../../src/platform/files/FileStore';
import type { Scenario } from '../scenario';
import { encodeBlob } from './blobs';

/** Served by `dev/serveModelFile.js`. */
const PROXY_PATH = '/model-file';
const SLOW_REQUEST_DELAY_MS = 2000;

/** Downloads through the preview's server, because the model host sends no CORS headers. */
export function createProxyDownloader(files: FileStore, scenario: Scenario): Downloader {
  return {
    async downloadFile({ url, headers, path, signal, onProgress }) {
      if (scenario.network === 'offline') {
        throw new Error(`Simulated lost connection while requesting "${url}"`);
      }
      if (scenario.download === 'slow') {
        await new Promise((resolve) => {
          setTimeout(resolve, SLOW_REQUEST_DELAY_MS);
          signal.addEventListener('abort', resolve);
        });
      }
      const response = await fetch(`${PROXY_PATH}?url=${encodeURIComponent(url)}`, {
        headers,
        signal,
      });
      if (!response.ok) {
        throw new Error(`The request for "${url}" ended with status ${response.status}`);
      }
      const body = await response.blob();
      const content =
        scenario.download === 'damaged' ? new Blob([new Uint8Array(body.size)]) : body;
      await files.writeFile(path, await encodeBlob(content));
      onProgress(body.size);
    },

    async computeSha256(path) {
      const bytes = new Uint8Array(toByteArray(await files.readFile(path)));
      return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    },
  };
}
