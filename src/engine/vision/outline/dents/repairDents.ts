import {
  createScaling,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix3,
} from '../../../../core/geometry/matrix3';
import type { Point } from '../../../../core/geometry/point';
import { DEFAULT_TRACE_SETTINGS } from '../../../../core/vector/traceSettings';
import { createBoundary, type Boundary } from '../../../contours/fit/Boundary';
import { fitCleanCircle } from '../../../contours/fit/fitCircle';
import {
  computePolylineLength,
  countPoints,
  createPolyline,
  getPoint,
  getPoints,
  type Polyline,
} from '../../../contours/Polyline';
import type { PartView } from '../wallGeometry';
import { PATCH_SPACING_PX, type Patch } from './Patch';
import { proposeCirclePatches } from './proposeCirclePatches';
import { proposeExtensionPatches } from './proposeExtensionPatches';
import { ratePatch, type Alternatives } from './ratePatch';

/** A shorter boundary has no line or arc that could be continued. */
const MIN_LENGTH_PX = 30;
/** Samples beside a patch that are rated with it, so that the turns at its ends count. */
const LEAD_OFFSETS_PX = [2, 4];

/** A boundary on the plane of the top face, where a round hole is a circle, at the photo's scale. */
interface FaceBoundary {
  readonly boundary: Boundary;
  readonly faceToImage: Matrix3;
}

function transformPoints(matrix: Matrix3, points: readonly Point[]): Point[] {
  return points.map((point) => transformPoint(matrix, point));
}

function projectOntoFace({ imageToTop }: PartView, polyline: Polyline): FaceBoundary {
  const facePolyline = createPolyline(transformPoints(imageToTop, getPoints(polyline)), true);
  const pixelSize = computePolylineLength(facePolyline) / computePolylineLength(polyline);
  const { smoothing } = DEFAULT_TRACE_SETTINGS;
  return {
    boundary: createBoundary(facePolyline, { smoothing, pixelSize }),
    faceToImage: multiplyMatrices(invertMatrix(imageToTop), createScaling(pixelSize)),
  };
}

function createAlternatives(
  { boundary: { samples }, faceToImage }: FaceBoundary,
  { start, end, points }: Patch,
): Alternatives {
  const leadIn = LEAD_OFFSETS_PX.map((offsetPx) => getPoint(samples, start - offsetPx)).reverse();
  const leadOut = [0, ...LEAD_OFFSETS_PX].map((offsetPx) => getPoint(samples, end + offsetPx));
  const dentPoints = Array.from(
    { length: Math.ceil((end - start) / PATCH_SPACING_PX) },
    (_, index) => getPoint(samples, start + index * PATCH_SPACING_PX),
  );
  return {
    dent: transformPoints(faceToImage, [...leadIn, ...dentPoints, ...leadOut]),
    patch: transformPoints(faceToImage, [...leadIn, ...points, ...leadOut]),
  };
}

/**
 * Returns the boundary in photo pixels with the best-rated `patches` that do not overlap, or null
 * when none is rated above its dent.
 */
function applyPatches(
  view: PartView,
  face: FaceBoundary,
  patches: readonly Patch[],
): Polyline | null {
  const { samples } = face.boundary;
  const ratedPatches = patches
    .map((patch) => ({ ...patch, rating: ratePatch(view, createAlternatives(face, patch)) }))
    .filter(({ rating }) => rating > 0)
    .sort((first, second) => second.rating - first.rating);
  if (ratedPatches.length === 0) {
    return null;
  }
  const replacements = new Map<number, readonly Point[]>();
  for (const { start, end, points } of ratedPatches) {
    const indices = Array.from(
      { length: end - start },
      (_, offset) => (start + offset) % countPoints(samples),
    );
    if (!indices.some((index) => replacements.has(index))) {
      indices.forEach((index, offset) => replacements.set(index, offset === 0 ? points : []));
    }
  }
  const points = getPoints(samples).flatMap((point, index) => replacements.get(index) ?? point);
  return createPolyline(transformPoints(face.faceToImage, points), true);
}

/**
 * Replaces each dent that a piece of wall or shadow left in the closed `polyline` by the continuation
 * of the lines and arcs beside it, when the photo shows an edge there. A real notch, flat or keyway
 * stays, because no edge crosses it.
 */
export function repairDents(view: PartView, polyline: Polyline): Polyline {
  if (computePolylineLength(polyline) < MIN_LENGTH_PX) {
    return polyline;
  }
  const face = projectOntoFace(view, polyline);
  const rounded = applyPatches(view, face, proposeCirclePatches(face.boundary.samples));
  const roundedFace = rounded ? projectOntoFace(view, rounded) : face;
  const patches = fitCleanCircle(roundedFace.boundary)
    ? []
    : proposeExtensionPatches(roundedFace.boundary);
  return applyPatches(view, roundedFace, patches) ?? rounded ?? polyline;
}
