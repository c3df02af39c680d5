import { getNormalLine, type EdgePath } from './EdgePath';
import { combineChannels, NOISE_CONTRAST, sampleColors, scoreContrast } from './edgeProfile';
import { isCovered, type PartView } from './wallGeometry';

/** The face must continue this far beyond the position at which its colour is read. */
const FACE_MARGIN_PX = 2;
const NO_SHIFT = { x: 0, y: 0 };

/** Returns the colour `depthPx` inside each point of `path`, or NaN where the face is too narrow. */
export function sampleFaceColors(
  { image, mask }: PartView,
  path: EdgePath,
  depthPx: number,
): Float32Array {
  const colors = new Float32Array(path.pointCount * 3).fill(NaN);
  for (let index = 0; index < path.pointCount; index++) {
    if (isCovered(mask, path, index, NO_SHIFT, -depthPx - FACE_MARGIN_PX)) {
      sampleColors(image, getNormalLine(path, index, 1, 1, -depthPx), colors, index * 3);
    }
  }
  return colors;
}

function sumChannels(colors: Float32Array, offset: number): number {
  return colors[offset] + colors[offset + 1] + colors[offset + 2];
}

/**
 * Scores the evidence that the edge at `offset` of `colors` ends a wall or a shadow instead of the top
 * face: `reach` samples inside it, the colour is darker than outside, and is not the face's colour.
 */
export function scoreFaceMismatch(
  colors: Float32Array,
  offset: number,
  reach: number,
  faceColors: Float32Array,
  faceOffset: number,
): number {
  const inner = offset - reach * 3;
  const contrast = combineChannels(
    colors[inner] - faceColors[faceOffset],
    colors[inner + 1] - faceColors[faceOffset + 1],
    colors[inner + 2] - faceColors[faceOffset + 2],
  );
  const isDarker = sumChannels(colors, inner) < sumChannels(colors, offset + reach * 3);
  return isDarker && contrast > NOISE_CONTRAST ? scoreContrast(contrast - NOISE_CONTRAST) : 0;
}
