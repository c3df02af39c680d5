import type { Point } from '../../../core/geometry/point';
import { getPoint } from '../Polyline';
import type { Boundary } from './Boundary';
import { moveAnchorNear, perturbCurve, type Curve } from './curve';
import { computeFitStep, getMiddleIndex, type Covariance, type SampleRange } from './fitCurve';
import { trimRange, type Piece } from './Piece';

/** A line or arc whose curve and sample range change during the constrained fit. */
export interface Primitive {
  readonly boundary: Boundary;
  range: SampleRange;
  curve: Curve;
  covariance: Covariance;
}

/**
 * Where two consecutive primitives meet. A `corner` is their intersection. At the other kinds a
 * constraint makes them meet: `tangent` slides to where their headings agree, and `pinned` stays.
 */
export interface Joint {
  readonly before: Primitive;
  readonly after: Primitive;
  readonly kind: 'corner' | 'tangent' | 'pinned';
  point: Point;
}

/** The primitives of one boundary. `joints[index]` is the end of `primitives[index]`. */
export interface Chain {
  readonly boundary: Boundary;
  readonly primitives: readonly Primitive[];
  readonly joints: readonly Joint[];
}

export function isCircleChain({ boundary, primitives }: Chain): boolean {
  return boundary.samples.closed && primitives.length === 1;
}

export function createPrimitive(boundary: Boundary, piece: Piece): Primitive {
  const { samples, tolerancePx } = boundary;
  const { covariance } = computeFitStep(
    samples,
    trimRange(boundary, piece),
    piece.curve,
    tolerancePx,
  );
  return {
    boundary,
    range: { start: piece.start, end: piece.end },
    curve: piece.curve,
    covariance,
  };
}

/** Moves `primitive` one step towards the best fit of its samples, ignoring all constraints. */
export function refitPrimitive(primitive: Primitive): void {
  const { boundary, range } = primitive;
  const curve = moveAnchorNear(primitive.curve, getPoint(boundary.samples, getMiddleIndex(range)));
  const step = computeFitStep(
    boundary.samples,
    trimRange(boundary, range),
    curve,
    boundary.tolerancePx,
  );
  primitive.curve = perturbCurve(curve, step.change);
  primitive.covariance = step.covariance;
}
