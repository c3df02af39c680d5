import {
  createCircle,
  type Contour,
  type Segment,
  type Vertex,
} from '../../../core/geometry/contour';
import { computeDistance, type Point } from '../../../core/geometry/point';
import { computeSegmentDistance, computeSegmentPoint } from '../../../core/geometry/segment';
import { createPolyline, findSalientIndices, getPoint } from '../Polyline';
import type { Boundary } from './Boundary';
import { advanceAnchor, computeArcPosition, computeCenter, moveAnchorNear } from './curve';
import { findNearestIndex, getRangeLength } from './Piece';
import { isCircleChain, type Chain, type Primitive } from './Primitive';

/** The chord of a larger arc is so short that an error at its ends would displace all of it. */
const MAX_SWEEP_RAD = 1.8 * Math.PI;
/** Positions along a primitive at which it is compared with its samples. */
const PROBE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

function getMaxProbeDistance({ tolerancePx, cornerBlurPx }: Boundary): number {
  return 8 * tolerancePx + 2 * cornerBlurPx;
}

function isNearSamples({ range, boundary }: Primitive, segment: Segment): boolean {
  const { samples } = boundary;
  const maxDistancePx = getMaxProbeDistance(boundary);
  return PROBE_FRACTIONS.every((fraction) => {
    const sample = getPoint(samples, range.start + Math.round(fraction * getRangeLength(range)));
    const point = computeSegmentPoint(segment, fraction);
    return (
      computeDistance(point, sample) <= maxDistancePx ||
      (computeSegmentDistance(segment, sample) <= maxDistancePx &&
        computeDistance(point, getPoint(samples, findNearestIndex(samples, range, point))) <=
          maxDistancePx)
    );
  });
}

/** Returns the vertices of lines through the samples of `primitive`, without its two ends. */
function createInnerVertices({ boundary, range }: Primitive): Vertex[] {
  const points = Array.from({ length: getRangeLength(range) + 1 }, (_, offset) =>
    getPoint(boundary.samples, range.start + offset),
  );
  return findSalientIndices(createPolyline(points, false), boundary.tolerancePx)
    .slice(1, -1)
    .map((index) => ({ ...points[index], bulge: 0 }));
}

/** Adds the circumference that `lengthPx` lacks when an end lies over half a turn from the anchor. */
function unwrapArcLength({ curve, range }: Primitive, lengthPx: number): number {
  const circumferencePx = (2 * Math.PI) / Math.abs(curve.curvature);
  const isWrapped = lengthPx < 0 && getRangeLength(range) > circumferencePx / 2;
  return isWrapped ? lengthPx + circumferencePx : lengthPx;
}

/** Returns the vertices of `primitive` from `start` up to but without `end`. */
function createVertices(primitive: Primitive, start: Vertex, end: Point): Vertex[] {
  const { curve } = primitive;
  const startPosition = computeArcPosition(curve, start);
  const lengthPx = unwrapArcLength(primitive, computeArcPosition(curve, end) - startPosition);
  const sweepRad = curve.curvature * lengthPx;
  if (Math.abs(sweepRad) > MAX_SWEEP_RAD && lengthPx > 0) {
    const { x, y } = advanceAnchor(curve, startPosition + lengthPx / 2);
    const bulge = Math.tan(sweepRad / 8);
    return [
      { ...start, bulge },
      { x, y, bulge },
    ];
  }
  const bulge = Math.tan(sweepRad / 4);
  return lengthPx > 0 && isNearSamples(primitive, { start, end, bulge })
    ? [{ ...start, bulge }]
    : [start, ...createInnerVertices(primitive)];
}

/** Returns the start of each primitive, and then the end of the last. */
function findEndPoints({ boundary, primitives, joints }: Chain): Point[] {
  const { samples } = boundary;
  const limitToSample = (point: Point, index: number): Point => {
    const sample = getPoint(samples, index);
    return computeDistance(point, sample) <= getMaxProbeDistance(boundary) ? point : sample;
  };
  const jointPoints = joints.map(({ after, point }) => limitToSample(point, after.range.start));
  if (samples.closed) {
    return [jointPoints[joints.length - 1], ...jointPoints];
  }
  const projectSample = ({ curve }: Primitive, index: number): Point =>
    limitToSample(moveAnchorNear(curve, getPoint(samples, index)), index);
  const last = primitives[primitives.length - 1];
  return [projectSample(primitives[0], 0), ...jointPoints, projectSample(last, last.range.end)];
}

/** Converts `chain` to a contour in photo pixels. Lines replace a primitive that misses its samples. */
export function buildContour(chain: Chain): Contour {
  const { boundary, primitives } = chain;
  if (isCircleChain(chain)) {
    const { curve } = primitives[0];
    return createCircle(computeCenter(curve), 1 / Math.abs(curve.curvature));
  }
  const { closed } = boundary.samples;
  const points = findEndPoints(chain).map(({ x, y }) => ({ x, y, bulge: 0 }));
  const vertices = primitives.flatMap((primitive, index) =>
    createVertices(primitive, points[index], points[index + 1]),
  );
  return { vertices: closed ? vertices : [...vertices, points[primitives.length]], closed };
}
