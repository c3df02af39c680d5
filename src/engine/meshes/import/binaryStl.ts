import { MAX_MESH_TRIANGLE_COUNT } from '../../../core/mesh/meshLimits';
import { createDataView } from '../../bytes';
import { COUNT_LENGTH, FACET_LENGTH, HEADER_LENGTH } from '../../formats/solid/stl';
import { EngineError } from '../../protocol/EngineError';
import { assertTriangleCount, isValidCoordinate } from './stlLimits';

const FACETS_OFFSET = HEADER_LENGTH + COUNT_LENGTH;
const NORMAL_LENGTH = 12;
/** The format has no signature. Other binary data fails the coordinate test within this many facets. */
const SAMPLE_FACET_COUNT = 16;

function countStoredFacets(bytes: Uint8Array): number {
  return Math.floor((bytes.length - FACETS_OFFSET) / FACET_LENGTH);
}

function readCoordinates(bytes: Uint8Array, facetCount: number): Float32Array {
  const view = createDataView(bytes);
  const coordinates = new Float32Array(9 * facetCount);
  for (let facet = 0; facet < facetCount; facet++) {
    const offset = FACETS_OFFSET + FACET_LENGTH * facet + NORMAL_LENGTH;
    for (let index = 0; index < 9; index++) {
      coordinates[9 * facet + index] = view.getFloat32(offset + 4 * index, true);
    }
  }
  return coordinates;
}

function readDeclaredCount(bytes: Uint8Array): number {
  return createDataView(bytes).getUint32(HEADER_LENGTH, true);
}

/** Tells whether the length of `bytes` is the one that their facet count implies. */
export function hasBinaryLength(bytes: Uint8Array): boolean {
  return (
    bytes.length >= FACETS_OFFSET &&
    bytes.length === FACETS_OFFSET + FACET_LENGTH * readDeclaredCount(bytes)
  );
}

/** Validates the start of a file. Throws `meshUnsupported` or `meshTooLarge`. */
export function assertBinaryHeader(bytes: Uint8Array): void {
  const sampleCount = Math.min(SAMPLE_FACET_COUNT, countStoredFacets(bytes));
  const isStl =
    hasBinaryLength(bytes) ||
    (sampleCount === 0 && readDeclaredCount(bytes) <= MAX_MESH_TRIANGLE_COUNT) ||
    (sampleCount > 0 && readCoordinates(bytes, sampleCount).every(isValidCoordinate));
  if (!isStl) {
    throw new EngineError('meshUnsupported', 'The file holds no binary STL facets');
  }
  assertTriangleCount(readDeclaredCount(bytes));
}

/** Returns nine coordinates for each facet. Normals, attributes and trailing bytes are ignored. */
export function parseBinaryStl(bytes: Uint8Array): Float32Array {
  assertBinaryHeader(bytes);
  const storedCount = countStoredFacets(bytes);
  // A writer that streams its facets can leave the count at 0.
  const facetCount = readDeclaredCount(bytes) || storedCount;
  assertTriangleCount(facetCount);
  if (facetCount > storedCount) {
    throw new EngineError('meshTruncated', `The file holds ${storedCount} of ${facetCount} facets`);
  }
  return readCoordinates(bytes, facetCount);
}
