import { getSegments } from '../../../core/geometry/contour';
import { MIN_SEGMENT_LENGTH_MM } from '../../../core/geometry/editing/nodes';
import { measureBetween, snapToEdge, type Snap } from '../../../core/geometry/editing/snap';
import { recognizeHole } from '../../../core/geometry/hole';
import {
  computeDistance,
  computeDotProduct,
  subtractVectors,
  type Point,
} from '../../../core/geometry/point';
import { hasScale, type VectorDocument } from '../../../core/vector/vectorDocument';

/** A length of the drawing that the user can replace with a reading from the real part. */
export interface ScalingLength {
  readonly length: number;
  /** The part of `length` that a rescale changes. The rest lies in holes of a typed size. */
  readonly scalableLength: number;
}

export interface Measurement extends ScalingLength {
  readonly start: Point;
  readonly end: Point;
}

export function createOverallLength(length: number): ScalingLength {
  return { length, scalableLength: length };
}

export function canRescale({ scalableLength }: ScalingLength): boolean {
  return scalableLength >= MIN_SEGMENT_LENGTH_MM;
}

/** Returns the point that carries `point` in a rescale: the centre of a typed hole that it lies on. */
function findScalingAnchor(vectorDocument: VectorDocument, point: Point): Point {
  const { paths, typedPathIds } = vectorDocument;
  const typedPath = paths.find(
    ({ id, contour }) =>
      typedPathIds.includes(id) && snapToEdge(getSegments(contour), point, MIN_SEGMENT_LENGTH_MM),
  );
  const hole = typedPath && hasScale(vectorDocument) ? recognizeHole(typedPath.contour) : null;
  return hole?.center ?? point;
}

/** Returns the distance between the first two of `snaps`, or null when there are fewer. */
export function measureSnaps(
  vectorDocument: VectorDocument,
  [first, second]: readonly Snap[],
): Measurement | null {
  if (!first || !second) {
    return null;
  }
  const [start, end] = measureBetween(first, second);
  const length = computeDistance(start, end);
  const anchorSpan = subtractVectors(
    findScalingAnchor(vectorDocument, end),
    findScalingAnchor(vectorDocument, start),
  );
  const scalableLength =
    length && computeDotProduct(anchorSpan, subtractVectors(end, start)) / length;
  return { start, end, length, scalableLength };
}
