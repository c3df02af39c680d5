import { createLineThrough, getCarrier, projectOntoLine, type Carrier } from '../carrier';
import { getSegments, type Contour, type Segment } from '../contour';
import { estimateHole, type Hole } from '../hole';
import { computeDistance, createPolarPoint, findNearestPoint, type Point } from '../point';
import { computeSegmentPoint, findNearestFraction } from '../segment';

/** Share of the snap distance by which an edge may be nearer than a point and still lose to it. */
const POINT_PREFERENCE_RATIO = 0.5;

/** The feature of a drawing that a tap means. */
export type Snap =
  | { readonly kind: 'node' | 'center' | 'midpoint' | 'free'; readonly point: Point }
  | { readonly kind: 'edge'; readonly point: Point; readonly segment: Segment };

function findNearestSnap<Candidate extends Snap>(
  snaps: readonly Candidate[],
  point: Point,
  maxDistance: number,
): Candidate | null {
  const nearby = snaps.filter((snap) => computeDistance(snap.point, point) <= maxDistance);
  const nearestPoint = findNearestPoint(
    nearby.map((snap) => snap.point),
    point,
  );
  return nearby.find((snap) => snap.point === nearestPoint) ?? null;
}

/** Returns the nearest point of an edge within `maxDistance` of `point`, or null. */
export function snapToEdge(
  segments: readonly Segment[],
  point: Point,
  maxDistance: number,
): Extract<Snap, { kind: 'edge' }> | null {
  const snaps = segments.map((segment) => ({
    kind: 'edge' as const,
    point: computeSegmentPoint(segment, findNearestFraction(segment, point)),
    segment,
  }));
  return findNearestSnap(snaps, point, maxDistance);
}

/** A hole offers its centre in place of its nodes, which lie at arbitrary points of its rim. */
function listPointSnaps(contour: Contour, hole: Hole | null, hasMidpoints: boolean): Snap[] {
  if (hole) {
    return [{ kind: 'center', point: hole.center }];
  }
  const midpoints = (hasMidpoints ? getSegments(contour) : []).map((segment): Snap => ({
    kind: 'midpoint',
    point: computeSegmentPoint(segment, 0.5),
  }));
  return [...contour.vertices.map((point): Snap => ({ kind: 'node', point })), ...midpoints];
}

/** Snaps `point` to a node, a hole's centre or an edge within `maxDistance`, and else leaves it free. */
export function snapPoint(
  contours: readonly Contour[],
  point: Point,
  maxDistance: number,
  { hasMidpoints = false } = {},
): Snap {
  const edge = snapToEdge(contours.flatMap(getSegments), point, maxDistance);
  const edgeDistance = edge ? computeDistance(edge.point, point) : maxDistance;
  const reach = Math.min(maxDistance, edgeDistance + POINT_PREFERENCE_RATIO * maxDistance);
  const holes = contours.map(estimateHole);
  const pointSnaps = contours.flatMap((contour, index) =>
    listPointSnaps(contour, holes[index], hasMidpoints),
  );
  const enclosingHole = holes
    .filter((hole) => hole !== null)
    .filter(({ center, diameter }) => computeDistance(center, point) < diameter / 2)
    .sort((first, second) => first.diameter - second.diameter)
    .at(0);
  const fallback: Snap = enclosingHole
    ? { kind: 'center', point: enclosingHole.center }
    : { kind: 'free', point };
  return findNearestSnap(pointSnaps, point, reach) ?? edge ?? fallback;
}

function getSnapCarrier(snap: Snap): Carrier | null {
  return snap.kind === 'edge' ? getCarrier(snap.segment) : null;
}

/** Slides a snap on an arc to where the arc faces `other`, as the jaw of a caliper does. */
function slideAlongArc(snap: Snap, other: Snap): Point {
  const carrier = getSnapCarrier(snap);
  const otherCarrier = getSnapCarrier(other);
  if (!carrier || 'origin' in carrier) {
    return snap.point;
  }
  const { center, radius } = carrier;
  const otherCenter = otherCarrier && 'center' in otherCarrier ? otherCarrier.center : other.point;
  const isConcentric = computeDistance(center, otherCenter) < radius / 100;
  const target = isConcentric ? snap.point : otherCenter;
  const angleRad =
    otherCarrier && 'origin' in otherCarrier
      ? otherCarrier.angleRad + Math.PI / 2
      : createLineThrough(center, target).angleRad;
  const candidates = [radius, -radius].map((distance) =>
    createPolarPoint(center, distance, angleRad),
  );
  return findNearestPoint(candidates, snap.point) ?? snap.point;
}

/**
 * Returns the ends of the distance between two features. It meets an arc along a radius, and a
 * straight edge at a right angle; of two straight edges, the second.
 */
export function measureBetween(first: Snap, second: Snap): [Point, Point] {
  const start = slideAlongArc(first, second);
  const [firstCarrier, secondCarrier] = [first, second].map(getSnapCarrier);
  if (secondCarrier && 'origin' in secondCarrier) {
    return [start, projectOntoLine(secondCarrier, start)];
  }
  if (firstCarrier && 'origin' in firstCarrier) {
    const end = slideAlongArc(second, first);
    return [projectOntoLine(firstCarrier, end), end];
  }
  return [start, slideAlongArc(second, { kind: 'free', point: start })];
}
