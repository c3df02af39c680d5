import { EngineError } from '../../protocol/EngineError';
import { linkMesh } from '../edgeRings';
import { computeFaces } from '../faces';
import { pairHalfEdges, weldCorners, type ConnectedMesh } from '../topology';
import { parseAsciiStl } from './asciiStl';
import { hasBinaryLength, parseBinaryStl } from './binaryStl';
import { isValidCoordinate } from './stlLimits';

/** Covers a binary file's facet count, whose high byte is 0, with a margin. */
const TEXT_SAMPLE_LENGTH = 134;

/** Some programs start a binary header with "solid", so that word does not identify the encoding. */
export function isTextFile(bytes: Uint8Array): boolean {
  return !hasBinaryLength(bytes) && !bytes.subarray(0, TEXT_SAMPLE_LENGTH).includes(0);
}

function parseCoordinates(bytes: Uint8Array): Float32Array {
  if (!isTextFile(bytes)) {
    return parseBinaryStl(bytes);
  }
  // The decoder drops a byte order mark.
  const text = new TextDecoder().decode(bytes.subarray(0, TEXT_SAMPLE_LENGTH)).trim();
  if (/^(solid|facet)/i.test(text)) {
    return parseAsciiStl(bytes);
  }
  if (text !== '') {
    throw new EngineError('meshUnsupported', 'The text does not start with "solid"');
  }
  return new Float32Array();
}

/** Reads binary or ASCII STL as a slicer does. Throws one of the `mesh…` error codes. */
export function parseStl(bytes: Uint8Array): ConnectedMesh {
  const mesh = linkMesh(weldCorners(parseCoordinates(bytes)));
  const invalidCoordinate = mesh.positions.find((coordinate) => !isValidCoordinate(coordinate));
  if (invalidCoordinate !== undefined) {
    throw new EngineError('meshCorrupt', `The file holds the coordinate ${invalidCoordinate}`);
  }
  const faces = computeFaces(mesh);
  if (!faces.areas.some((area) => area > 0)) {
    throw new EngineError('meshEmpty', `None of ${faces.areas.length} facets has an area`);
  }
  return pairHalfEdges(mesh, faces);
}
