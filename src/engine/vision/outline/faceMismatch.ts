import { getNormalLine, type EdgePath } from './EdgePath';
import {
  combineChannels,
  computeContrast,
  NOISE_CONTRAST,
  sampleColors,
  scoreContrast,
} from './edgeProfile';
import { isCovered, type PartView } from './wallGeometry';

/** The face must continue this far beyond the position at which its colour is read. */
const FACE_MARGIN_PX = 2;
/** The face's own edge may be this much fainter, in score, than the mismatch that it explains. */
const INNER_EDGE_FACTOR = 1.3;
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

function scoreAboveNoise(contrast: number): number {
  return contrast > NOISE_CONTRAST ? scoreContrast(contrast - NOISE_CONTRAST) : 0;
}

/** Returns the contrast at `offset` when it is a local maximum, and 0 otherwise. */
function computePeakContrast(profile: Float32Array, offset: number): number {
  const contrast = computeContrast(profile, offset);
  const isPeak =
    contrast >= computeContrast(profile, offset - 3) &&
    contrast >= computeContrast(profile, offset + 3);
  return isPeak ? contrast : 0;
}

/**
 * Scores the evidence that the edge at `offset` of the outward `profile` ends a wall or a shadow
 * instead of the top face. The colour `reach` samples inside it must be darker than the one outside,
 * and differ from `faceColor` by a further edge. The gradual shading of a rounded rim has none.
 */
export function scoreFaceMismatch(
  profile: Float32Array,
  offset: number,
  reach: number,
  faceColor: Float32Array,
): number {
  const inner = offset - reach * 3;
  const contrast = combineChannels(
    profile[inner] - faceColor[0],
    profile[inner + 1] - faceColor[1],
    profile[inner + 2] - faceColor[2],
  );
  const isDarker = sumChannels(profile, inner) < sumChannels(profile, offset + reach * 3);
  if (!(isDarker && contrast > NOISE_CONTRAST)) {
    return 0;
  }
  let innerContrast = 0;
  for (let position = reach * 3; position <= inner; position += 3) {
    innerContrast = Math.max(innerContrast, computePeakContrast(profile, position));
  }
  return Math.min(scoreAboveNoise(contrast), INNER_EDGE_FACTOR * scoreAboveNoise(innerContrast));
}
