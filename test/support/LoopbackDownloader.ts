import { createHash } from 'node:crypto';
import { get, type IncomingMessage } from 'node:http';

import type { Downloader, DownloadRequest } from '../../src/platform/downloads/Downloader';
import type { FileStore } from '../../src/platform/files/FileStore';

/** Sends every request to the test's own server, whatever host its URL names. */
export class LoopbackDownloader implements Downloader {
  /** The port of that server on 127.0.0.1. Without one, every download fails. */
  port: number | null = null;

  constructor(private readonly files: FileStore) {}

  async downloadFile(request: DownloadRequest): Promise<void> {
    const response = await this.sendRequest(new URL(request.url).pathname, request);
    const chunks: Buffer[] = [];
    let receivedByteCount = 0;
    for await (const chunk of response) {
      chunks.push(chunk);
      receivedByteCount += chunk.length;
      request.onProgress(receivedByteCount);
    }
    await this.files.writeFile(request.path, Buffer.concat(chunks).toString('base64'));
  }

  async computeSha256(path: string): Promise<Uint8Array> {
    return createHash('sha256')
      .update(await this.files.readFile(path), 'base64')
      .digest();
  }

  private async sendRequest(path: string, request: DownloadRequest): Promise<IncomingMessage> {
    const { port } = this;
    const { headers, signal } = request;
    if (port === null || signal.aborted) {
      throw new Error(`Cannot request "${path}": port is ${port}, aborted is ${signal.aborted}`);
    }
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const clientRequest = get({ host: '127.0.0.1', port, path, headers, agent: false }, resolve);
      clientRequest.on('error', reject);
      const destroyRequest = () => clientRequest.destroy();
      signal.addEventListener('abort', destroyRequest);
      clientRequest.on('close', () => signal.removeEventListener('abort', destroyRequest));
    });
    const {
      statusCode = 0,
      headers: { location },
    } = response;
    if (statusCode < 300) {
      return response;
    }
    response.resume();
    if (location === undefined) {
      throw new Error(`The request for "${path}" ended with status ${statusCode}`);
    }
    return this.sendRequest(location, request);
  }
}
