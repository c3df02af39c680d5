import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

const FILE_PATH = '/storage/file';

/** An HTTP server on 127.0.0.1. Like the model host, it redirects each request before it answers. */
export class ModelFileServer {
  ignoresRange = false;
  /** A body that would pass this offset ends there, with a dropped or a stalled connection. */
  fault: { readonly offset: number; readonly kind: 'drop' | 'dropOnce' | 'stall' } | null = null;
  /** The first byte that each request asked for. */
  readonly requestedOffsets: number[] = [];

  private readonly server = createServer((request, response) =>
    this.answerRequest(request, response),
  );

  constructor(public content: Uint8Array) {}

  /** Returns the port. */
  async startListening(): Promise<number> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  stopListening(): void {
    this.server.close().closeAllConnections();
  }

  /** Resolves when a body has stalled at the fault's offset. */
  async waitUntilStalled(): Promise<void> {
    await once(this.server, 'stall');
  }

  private answerRequest(request: IncomingMessage, response: ServerResponse): void {
    if (request.url !== FILE_PATH) {
      response.writeHead(302, { Location: FILE_PATH }).end();
      return;
    }
    const [first, last] = (request.headers.range ?? '')
      .replace('bytes=', '')
      .split('-')
      .map(Number);
    this.requestedOffsets.push(first);
    const start = this.ignoresRange ? 0 : first;
    const body = this.ignoresRange ? this.content : this.content.subarray(first, last + 1);
    response.writeHead(this.ignoresRange ? 200 : 206, { 'Content-Length': body.length });
    const { fault } = this;
    if (fault === null || start + body.length <= fault.offset) {
      response.end(body);
      return;
    }
    this.fault = fault.kind === 'dropOnce' ? null : fault;
    response.write(body.subarray(0, fault.offset - start), () =>
      fault.kind === 'stall' ? this.server.emit('stall') : response.destroy(),
    );
  }
}
