import { ZipPassThrough } from 'fflate';

/** A running CRC-32. fflate exposes its implementation only through this stream. */
export class Checksum {
  private readonly stream = new ZipPassThrough('');

  constructor() {
    this.stream.ondata = () => undefined;
  }

  addChunk(chunk: Uint8Array): this {
    this.stream.push(chunk);
    return this;
  }

  /** Ends the input. */
  computeResult(): { readonly crc32: number; readonly byteCount: number } {
    this.stream.push(new Uint8Array(0), true);
    return { crc32: this.stream.crc >>> 0, byteCount: this.stream.size };
  }
}
