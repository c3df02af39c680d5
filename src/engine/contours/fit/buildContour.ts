import { createCircle, type Contour, type Vertex } from '../../../core/geometry/contour';
import { computeDistance, type Point } from '../../../core/geometry/point';
import { computeSegmentDistance, computeSegmentPoint } from '../../../core/geometry/segment';
import { createPolyline, findSalientIndices, getPoint } from '../Polyline';
import type { Boundary } from './Boundary';
import { findCrossings, removeLoops } from './crossings';
import { anchorNear, computeArcPosition, computeCenter } from './curve';
import { findNearestIndex, getRangeLength } from './Piece';
import { isCircleChain, type Chain, type Primitive } from './Primitive';

const CROSSING_TOLERANCE_PX = 0.05;
/** A shorter loop is an artefact of a corner. A longer one means that a thin neck was closed. */
const MAX_ARTEFACT_LOOP_PX = 24;
/** Tolerance of the lines that replace a primitive whose fit is unusable. */
const POLYGON_TOLERANCE_PX = 0.4;
/** Positions along a primitive at which it is compared with its samples. */
const PROBE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
/** Replacing a primitive moves its joints, which can make its neighbours cross in turn. */
const MAX_REPAIR_ROUNDS = 4;

function getMaxProbeDistance({ tolerancePx, cornerBlurPx }: Boundary): number {
  return 4 * tolerancePx + 2 * cornerBlurPx;
}

/** Returns the bulge of `primitive` between two points, or null when that segment misses its samples. */
function computeBulge(primitive: Primitive, start: Point, end: Point): number | null {
  const { curve, range, boundary } = primitive;
  const { samples } = boundary;
  const arcLengthPx = computeArcPosition(curve, end) - computeArcPosition(curve, start);
  const bulge = curve.curvature === 0 ? 0 : Math.tan((curve.curvature * arcLengthPx) / 4);
  const segment = { start, end, bulge };
  const maxDistancePx = getMaxProbeDistance(boundary);
  const isNearSamples = (fraction: number): boolean => {
    const sample = getPoint(samples, range.start + Math.round(fraction * getRangeLength(range)));
    const point = computeSegmentPoint(segment, fraction);
    return (
      computeDistance(point, sample) <= maxDistancePx ||
      (computeSegmentDistance(segment, sample) <= maxDistancePx &&
        computeDistance(point, getPoint(samples, findNearestIndex(samples, range, point))) <=
          maxDistancePx)
    );
  };
  return arcLengthPx > 0 && PROBE_FRACTIONS.every(isNearSamples) ? bulge : null;
}

/** Returns the vertices of lines through the samples of `primitive`, without its two ends. */
function createInnerVertices({ boundary, range }: Primitive): Vertex[] {
  const points = Array.from({ length: getRangeLength(range) + 1 }, (_, offset) =>
    getPoint(boundary.samples, range.start + offset),
  );
  return findSalientIndices(createPolyline(points, false), POLYGON_TOLERANCE_PX)
    .slice(1, -1)
    .map((index) => ({ ...points[index], bulge: 0 }));
}

/** Returns the start of each primitive and the end of the last. Those of `replaced` are samples. */
function findEndPoints(chain: Chain, replaced: ReadonlySet<Primitive>): Point[] {
  const { boundary, primitives, joints } = chain;
  const { samples } = boundary;
  const jointPoints = joints.map(({ before, after, point }) => {
    const sample = getPoint(samples, after.range.start);
    const isUsable = computeDistance(point, sample) <= getMaxProbeDistance(boundary);
    return isUsable && !replaced.has(before) && !replaced.has(after) ? point : sample;
  });
  if (samples.closed && joints.length > 0) {
    return [jointPoints[joints.length - 1], ...jointPoints];
  }
  const projectSample = (primitive: Primitive, index: number): Point => {
    const sample = getPoint(samples, index);
    return replaced.has(primitive) ? sample : anchorNear(primitive.curve, sample);
  };
  const last = primitives[primitives.length - 1];
  return [projectSample(primitives[0], 0), ...jointPoints, projectSample(last, last.range.end)];
}

/** Returns the contour of `chain` with lines in place of `replaced`, and the source of each segment. */
function assembleContour(
  chain: Chain,
  replaced: ReadonlySet<Primitive>,
): { contour: Contour; sources: Primitive[] } {
  const { closed } = chain.boundary.samples;
  const points = findEndPoints(chain, replaced);
  const vertices: Vertex[] = [];
  const sources: Primitive[] = [];
  chain.primitives.forEach((primitive, index) => {
    const { x, y } = points[index];
    const bulge = replaced.has(primitive)
      ? null
      : computeBulge(primitive, { x, y }, points[index + 1]);
    for (const vertex of [
      { x, y, bulge: bulge ?? 0 },
      ...(bulge === null ? createInnerVertices(primitive) : []),
    ]) {
      vertices.push(vertex);
      sources.push(primitive);
    }
  });
  if (!closed) {
    const { x, y } = points[points.length - 1];
    vertices.push({ x, y, bulge: 0 });
  }
  return { contour: { vertices, closed }, sources };
}

/** Follows the samples more closely wherever the fit crosses itself, then cuts off what still does. */
function assembleSimpleContour(chain: Chain): Contour {
  const replaced = new Set<Primitive>();
  for (let round = 0; round < MAX_REPAIR_ROUNDS; round++) {
    const { contour, sources } = assembleContour(chain, replaced);
    const crossings = findCrossings(contour, CROSSING_TOLERANCE_PX);
    if (crossings.length === 0) {
      return contour;
    }
    const trimmed = removeLoops(contour, CROSSING_TOLERANCE_PX, MAX_ARTEFACT_LOOP_PX);
    if (findCrossings(trimmed, CROSSING_TOLERANCE_PX).length === 0) {
      return trimmed;
    }
    for (const { firstIndex, secondIndex } of crossings) {
      replaced.add(sources[firstIndex]).add(sources[secondIndex]);
    }
  }
  return removeLoops(assembleContour(chain, replaced).contour, CROSSING_TOLERANCE_PX, Infinity);
}

/** Converts `chain` to a contour in photo pixels. It crosses itself only if `allowsCrossings`. */
export function buildContour(chain: Chain, allowsCrossings: boolean): Contour {
  if (!isCircleChain(chain)) {
    return allowsCrossings
      ? assembleContour(chain, new Set()).contour
      : assembleSimpleContour(chain);
  }
  const { curve } = chain.primitives[0];
  return createCircle(computeCenter(curve), 1 / Math.abs(curve.curvature));
}
