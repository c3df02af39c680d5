import { createCircle, type Contour, type Vertex } from '../../../core/geometry/contour';
import { computeDistance, scaleVector, type Point } from '../../../core/geometry/point';
import {
  computePolylineLength,
  findSalientIndices,
  getPoint,
  getPoints,
  type Polyline,
} from '../Polyline';
import { createBoundary, type Boundary, type FitOptions } from './Boundary';
import { anchorNear, computeArcPosition, computeCenter } from './curve';
import { hasSelfIntersection } from './hasSelfIntersection';
import { partitionBoundary } from './partitionBoundary';
import { getRangeLength } from './Piece';
import { isCircleChain, type Chain, type Primitive } from './Primitive';
import { fitWholeCircle, simplifyPieces } from './simplifyPieces';
import { solveChains, type PiecewiseBoundary } from './solveChains';

/** A shorter polyline has too few samples for a fit, and is returned as it is. */
const MIN_FIT_LENGTH_PX = 6;
const INTERSECTION_TOLERANCE_PX = 0.1;
/** Each retry of an invalid contour multiplies the tolerance and the corner blur by the next factor. */
const RETRY_FACTORS = [0.6, 0.3];
/** Tolerances of the polygons that replace a contour when every fit is invalid. */
const POLYGON_TOLERANCES_PX = [0.5, 0.1];

function dividePieces(boundary: Boundary): PiecewiseBoundary {
  const circle = fitWholeCircle(boundary);
  return {
    boundary,
    pieces: circle ? [circle] : simplifyPieces(boundary, partitionBoundary(boundary)),
  };
}

/** Returns the bulge of `primitive` between two points, or NaN when that arc misses its samples. */
function computeBulge({ curve, range, boundary }: Primitive, start: Point, end: Point): number {
  const arcLengthPx = computeArcPosition(curve, end) - computeArcPosition(curve, start);
  const maxLengthPx = 1.5 * getRangeLength(range) + 6 * boundary.cornerBlurPx;
  const isPlausible = arcLengthPx <= maxLengthPx && computeDistance(start, end) > 0;
  return isPlausible ? Math.tan((curve.curvature * arcLengthPx) / 4) + 0 : NaN;
}

function convertToContour(chain: Chain, pixelSize: number): Contour {
  const { boundary, primitives, joints } = chain;
  const { samples } = boundary;
  const firstCurve = primitives[0].curve;
  if (isCircleChain(chain)) {
    const center = scaleVector(computeCenter(firstCurve), pixelSize);
    return createCircle(center, pixelSize / Math.abs(firstCurve.curvature));
  }
  const jointPoints = joints.map(({ point }) => point);
  const points = samples.closed
    ? [jointPoints[jointPoints.length - 1], ...jointPoints]
    : [
        anchorNear(firstCurve, getPoint(samples, 0)),
        ...jointPoints,
        anchorNear(primitives[primitives.length - 1].curve, getPoint(samples, -1)),
      ];
  const vertices = points.slice(0, samples.closed ? -1 : undefined).map((point, index): Vertex => ({
    ...scaleVector(point, pixelSize),
    bulge:
      index < primitives.length ? computeBulge(primitives[index], point, points[index + 1]) : 0,
  }));
  return { vertices, closed: samples.closed };
}

function connectPoints(points: readonly Point[], closed: boolean): Contour {
  return { vertices: points.map(({ x, y }) => ({ x, y, bulge: 0 })), closed };
}

function isFiniteContour({ vertices, closed }: Contour): boolean {
  const hasArea = vertices.length > 2 || vertices.some(({ bulge }) => bulge !== 0);
  return (
    (hasArea || !closed) && vertices.every(({ x, y, bulge }) => Number.isFinite(x + y + bulge))
  );
}

/** Yields ever closer approximations of the boundary of `chain`, starting with `chain` itself. */
function* generateCandidates(chain: Chain, pixelSize: number): Generator<Contour> {
  const { boundary } = chain;
  const { samples } = boundary;
  yield convertToContour(chain, pixelSize);
  for (const factor of RETRY_FACTORS) {
    const tolerancePx = factor * Math.min(boundary.tolerancePx, boundary.uncertaintyPx);
    const tighter = { ...boundary, tolerancePx, cornerBlurPx: factor * boundary.cornerBlurPx };
    yield convertToContour(solveChains([dividePieces(tighter)])[0], pixelSize);
  }
  for (const tolerancePx of POLYGON_TOLERANCES_PX) {
    const indices = findSalientIndices(samples, tolerancePx).slice(
      0,
      samples.closed ? -1 : undefined,
    );
    const points = indices.map((index) => scaleVector(getPoint(samples, index), pixelSize));
    yield connectPoints(points, samples.closed);
  }
}

/** Returns the first candidate that does not cross itself, or the first one if the samples do. */
function selectContour(chain: Chain, pixelSize: number): Contour | null {
  let crossingContour: Contour | null = null;
  for (const contour of generateCandidates(chain, pixelSize)) {
    if (isFiniteContour(contour)) {
      if (!hasSelfIntersection(contour, INTERSECTION_TOLERANCE_PX * pixelSize)) {
        return contour;
      }
      crossingContour ??= contour;
    }
  }
  return crossingContour;
}

/**
 * Fits lines, arcs and circles to measured `polylines`, and makes the relations between them exact
 * where they hold within the measurement's uncertainty. Returns one contour for each polyline, in
 * the same order and direction, except that a circle is always counter-clockwise.
 */
export function fitContours(polylines: readonly Polyline[], options: FitOptions): Contour[] {
  const { pixelSize } = options;
  if (!(pixelSize > 0 && Number.isFinite(pixelSize))) {
    throw new RangeError(`pixelSize must be positive and finite, received ${pixelSize}`);
  }
  const fittable = polylines.filter(
    (polyline) => computePolylineLength(polyline) >= MIN_FIT_LENGTH_PX * pixelSize,
  );
  const chains = solveChains(
    fittable.map((polyline) => dividePieces(createBoundary(polyline, options))),
  );
  const fitted = new Map(
    fittable.map((polyline, index) => [polyline, selectContour(chains[index], pixelSize)]),
  );
  return polylines.map(
    (polyline) => fitted.get(polyline) ?? connectPoints(getPoints(polyline), polyline.closed),
  );
}
