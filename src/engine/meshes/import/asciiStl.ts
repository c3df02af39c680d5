import { EngineError } from '../../protocol/EngineError';
import { assertTriangleCount } from './stlLimits';

const SPACE = 0x20;
const LOWER_CASE_BIT = 0x20;
/** A longer token is no number that a program wrote. */
const MAX_NUMBER_LENGTH = 64;
/** `endloop` and `endfacet` follow the last vertex of a facet. */
const FACET_END_COUNT = 2;

/** Reads whitespace-separated tokens in place, because 100 MB as a string would double the memory. */
class TokenScanner {
  private start = 0;
  private end = 0;

  constructor(private readonly bytes: Uint8Array) {}

  /** Advances to the next token. Returns false at the end of the file. */
  readToken(): boolean {
    const { bytes } = this;
    let offset = this.end;
    while (offset < bytes.length && bytes[offset] <= SPACE) {
      offset++;
    }
    this.start = offset;
    while (offset < bytes.length && bytes[offset] > SPACE) {
      offset++;
    }
    this.end = offset;
    return this.end > this.start;
  }

  /** Compares without case. `prefix` holds only lower-case letters. */
  hasPrefix(prefix: string): boolean {
    let index = 0;
    while (
      index < prefix.length &&
      (this.bytes[this.start + index] | LOWER_CASE_BIT) === prefix.charCodeAt(index)
    ) {
      index++;
    }
    return index === prefix.length;
  }

  /** Reads a number, with a decimal point or comma. Returns NaN for any other token. */
  readNumber(): number {
    if (!this.readToken() || this.end - this.start > MAX_NUMBER_LENGTH) {
      return NaN;
    }
    let text = '';
    for (let offset = this.start; offset < this.end; offset++) {
      const character = String.fromCharCode(this.bytes[offset]);
      text += character === ',' ? '.' : character;
    }
    return Number(text);
  }
}

/** Reads the vertices after `outer loop`, up to and including the token that ends them. */
function readLoop(scanner: TokenScanner): number[] {
  const coordinates: number[] = [];
  while (scanner.readToken() && scanner.hasPrefix('vertex')) {
    coordinates.push(scanner.readNumber(), scanner.readNumber(), scanner.readNumber());
  }
  if (!scanner.hasPrefix('end') || coordinates.length < 9) {
    throw scanner.readToken()
      ? new EngineError('meshCorrupt', `A facet is malformed after ${coordinates.length} numbers`)
      : new EngineError('meshTruncated', 'The file ends inside a facet');
  }
  return coordinates;
}

/**
 * Returns nine coordinates for each triangle of all the solids in a file. Names and normals are
 * ignored, a facet with more vertices becomes a fan, and the last `endsolid` may be absent.
 */
export function parseAsciiStl(bytes: Uint8Array): Float32Array {
  const scanner = new TokenScanner(bytes);
  let coordinates = new Float32Array(9);
  let coordinateCount = 0;
  let endCount = FACET_END_COUNT;
  let isComplete = false;
  while (scanner.readToken()) {
    if (scanner.hasPrefix('outer') && scanner.readToken() && scanner.hasPrefix('loop')) {
      const loop = readLoop(scanner);
      for (let offset = 3; offset + 6 <= loop.length; offset += 3) {
        assertTriangleCount(coordinateCount / 9 + 1);
        if (coordinateCount === coordinates.length) {
          const previous = coordinates;
          coordinates = new Float32Array(2 * previous.length);
          coordinates.set(previous);
        }
        for (let index = 0; index < 9; index++) {
          coordinates[coordinateCount++] = loop[index < 3 ? index : offset + index - 3];
        }
      }
      endCount = 0;
    }
    const isEnd = scanner.hasPrefix('end');
    endCount += Number(isEnd);
    isComplete = endCount > FACET_END_COUNT || (isEnd && endCount === FACET_END_COUNT);
  }
  if (!isComplete) {
    throw new EngineError('meshTruncated', `The file ends after ${coordinateCount / 9} facets`);
  }
  return coordinates.subarray(0, coordinateCount);
}
