import { transformPoint } from '../../../core/geometry/matrix3';
import {
  addVectors,
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  interpolatePoints,
  scaleVector,
  subtractVectors,
  type Point,
} from '../../../core/geometry/point';
import { computeMean, computeMedian } from '../../../core/statistics';
import { createPolyline, getPoints } from '../../contours/Polyline';
import { measureEdgeSupport } from './dents/measureEdgeSupport';
import { computeContrast, NOISE_CONTRAST, sampleColors } from './edgeProfile';
import { isPainted, MIN_RESOLVED_WALL_PX, type PartView } from './wallGeometry';

/** Points on each side over which a turn, or the direction next to a detour, is measured. */
const TURN_SPAN = 2;
const TANGENT_SPAN = 4;
/** A detour starts and ends with a turn whose cosine is below this (about 30°). */
const MAX_TURN_COSINE = 0.87;
/** A bridge continues the boundary on both sides within about 25°. */
const MAX_MISALIGNMENT_RAD = 0.45;
const MAX_DETOUR_POINT_COUNT = 50;
/** A shallower detour is removed by the next edge refinement. */
const MIN_DETOUR_DEPTH_PX = 2;
/** Samples across a bridge: an edge may lie two pixels to either side of it. */
const PROFILE_SAMPLE_COUNT = 7;
/** Contrast along a bridge relative to its neighbours. Higher keeps more specks, lower cuts real teeth. */
const MIN_CONTRAST_RATIO = 0.3;
/** The chord of a narrow-necked speck has no direction until it is extended by this many points. */
const NECK_EXTENSION = 2;
const PROBE_FRACTIONS = [0.3, 0.4, 0.5, 0.6, 0.7];
/** Busy print has contrast everywhere, so one of these parallels of a bridge must also follow an edge. */
const EDGE_OFFSETS_PX = [0, -1.5, 1.5];
const EDGE_SPACING_PX = 2.5;
const MIN_EDGE_SUPPORT = 0.5;
/** The corners of the detour disturb the edge along this fraction of the bridge at each end. */
const END_FRACTION = 0.2;

function computeDirection(start: Point, end: Point): Point {
  return scaleVector(subtractVectors(end, start), 1 / (computeDistance(start, end) || 1));
}

/** Returns the contrast of the top edge near `point`, plus that of the bottom edge if it is visible. */
function measureContrast({ image, topToBottom }: PartView, point: Point, direction: Point): number {
  const normal = { x: direction.y, y: -direction.x };
  const bottom = transformPoint(topToBottom, point);
  const isWallVisible =
    computeDotProduct(subtractVectors(bottom, point), normal) >= MIN_RESOLVED_WALL_PX;
  const colors = new Float32Array(PROFILE_SAMPLE_COUNT * 3);
  const contrasts = new Float32Array(PROFILE_SAMPLE_COUNT);
  for (const center of isWallVisible ? [point, bottom] : [point]) {
    const { x, y } = subtractVectors(center, scaleVector(normal, (PROFILE_SAMPLE_COUNT - 1) / 2));
    const line = { xPx: x, yPx: y, stepX: normal.x, stepY: normal.y, count: PROFILE_SAMPLE_COUNT };
    sampleColors(image, line, colors, 0);
    for (let sample = 1; sample < PROFILE_SAMPLE_COUNT - 1; sample++) {
      contrasts[sample] += computeContrast(colors, sample * 3);
    }
  }
  return Math.max(...contrasts);
}

function hasContinuousEdge(view: PartView, start: Point, end: Point): boolean {
  const direction = computeDirection(start, end);
  const first = interpolatePoints(start, end, END_FRACTION);
  const last = interpolatePoints(end, start, END_FRACTION);
  const stepCount = Math.ceil(computeDistance(first, last) / EDGE_SPACING_PX);
  return EDGE_OFFSETS_PX.some((offsetPx) => {
    const shift = scaleVector({ x: direction.y, y: -direction.x }, offsetPx);
    const points = Array.from({ length: stepCount + 1 }, (_, step) =>
      addVectors(interpolatePoints(first, last, step / stepCount), shift),
    );
    return computeMean(measureEdgeSupport(view, points)) >= MIN_EDGE_SUPPORT;
  });
}

/** Returns whether the photo shows the boundary going straight on from point `start` to point `end`. */
function canBridge(
  view: PartView,
  getPoint: (index: number) => Point,
  pointCount: number,
  start: number,
  end: number,
): boolean {
  const startPoint = getPoint(start);
  const endPoint = getPoint(end);
  const direction = computeDirection(startPoint, endPoint);
  const incoming = computeDirection(getPoint(start - TANGENT_SPAN), startPoint);
  const outgoing = computeDirection(endPoint, getPoint(end + TANGENT_SPAN));
  // A small round hole turns by this much between a chord and the direction beside it.
  const ownTurnRad = (Math.PI * (end - start + TANGENT_SPAN)) / pointCount;
  const middleOffset = subtractVectors(getPoint(Math.round((start + end) / 2)), startPoint);
  const isDent =
    computeCrossProduct(direction, middleOffset) * computeCrossProduct(incoming, outgoing) > 0;
  if (
    Math.min(computeDotProduct(direction, incoming), computeDotProduct(direction, outgoing)) <
    Math.cos(MAX_MISALIGNMENT_RAD + (isDent ? ownTurnRad : 0))
  ) {
    return false;
  }
  let depthPx = 0;
  for (let index = start; index < end; index++) {
    const point = getPoint(index);
    if (isPainted(view, point.x, point.y)) {
      return false;
    }
    const offset = subtractVectors(point, startPoint);
    depthPx = Math.max(depthPx, Math.abs(computeCrossProduct(direction, offset)));
  }
  if (depthPx < MIN_DETOUR_DEPTH_PX) {
    return false;
  }
  const contrast = computeMedian(
    PROBE_FRACTIONS.map((fraction) =>
      measureContrast(view, interpolatePoints(startPoint, endPoint, fraction), direction),
    ),
  );
  const neighborContrast =
    (measureContrast(view, getPoint(start - 1), incoming) +
      measureContrast(view, getPoint(end + 1), outgoing)) /
    2;
  return (
    contrast > Math.max(NOISE_CONTRAST, MIN_CONTRAST_RATIO * neighborContrast) &&
    hasContinuousEdge(view, startPoint, endPoint)
  );
}

/**
 * Replaces each short detour of `boundary` by a straight bridge when the part's edge continues
 * along that bridge. This removes adjacent specks and pieces of wall. A real notch or tooth stays,
 * because no edge crosses its mouth.
 */
export function bridgeDetours(view: PartView, boundary: Float64Array): Float64Array {
  const points = getPoints({ coordinates: boundary, closed: true });
  const { length } = points;
  const maxPointCount = Math.min(MAX_DETOUR_POINT_COUNT, Math.floor(length / 3));
  const getPoint = (index: number): Point => points[((index % length) + length) % length];
  const isTurn = points.map((point, index) => {
    const incoming = computeDirection(getPoint(index - TURN_SPAN), point);
    return (
      computeDotProduct(incoming, computeDirection(point, getPoint(index + TURN_SPAN))) <
      MAX_TURN_COSINE
    );
  });
  const isKept = points.map(() => true);
  for (let start = 0; start < length; start++) {
    if (isTurn[start] || !isTurn[(start + 1) % length]) {
      continue;
    }
    for (let end = start + 3; end <= start + maxPointCount; end++) {
      if (
        !isTurn[end % length] &&
        isTurn[(end - 1) % length] &&
        (canBridge(view, getPoint, length, start, end) ||
          canBridge(view, getPoint, length, start - NECK_EXTENSION, end + NECK_EXTENSION))
      ) {
        for (let index = start + 1; index < end; index++) {
          isKept[index % length] = false;
        }
        start = end - 1;
        break;
      }
    }
  }
  return createPolyline(
    points.filter((_, index) => isKept[index]),
    true,
  ).coordinates;
}
