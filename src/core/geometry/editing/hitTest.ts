import { computeSignedArea } from '../area';
import { countSegments, getSegment, type Contour } from '../contour';
import { containsPoint } from '../nesting';
import type { Point } from '../point';
import { computeSegmentDistance } from '../segment';

interface NodeHit {
  readonly contourIndex: number;
  readonly nodeIndex: number;
  readonly distance: number;
}

/** Returns the node nearest to `point` within `maxDistance`, or null. Also runs as a worklet. */
export function findNearestNode(
  contours: readonly Contour[],
  point: Point,
  maxDistance: number,
): NodeHit | null {
  'worklet';
  let nearest: NodeHit | null = null;
  for (let contourIndex = 0; contourIndex < contours.length; contourIndex++) {
    const { vertices } = contours[contourIndex];
    for (let nodeIndex = 0; nodeIndex < vertices.length; nodeIndex++) {
      const distance = Math.hypot(vertices[nodeIndex].x - point.x, vertices[nodeIndex].y - point.y);
      if (distance <= (nearest ? nearest.distance : maxDistance)) {
        nearest = { contourIndex, nodeIndex, distance };
      }
    }
  }
  return nearest;
}

function findNearestContourIndex(
  contours: readonly Contour[],
  point: Point,
  maxDistance: number,
): number | null {
  let nearestIndex: number | null = null;
  let nearestDistance = maxDistance;
  contours.forEach((contour, contourIndex) => {
    for (let index = 0; index < countSegments(contour); index++) {
      const distance = computeSegmentDistance(getSegment(contour, index), point);
      if (distance <= nearestDistance) {
        nearestIndex = contourIndex;
        nearestDistance = distance;
      }
    }
  });
  return nearestIndex;
}

function findEnclosingContourIndex(contours: readonly Contour[], point: Point): number | null {
  const [smallest] = contours
    .flatMap((contour, index) =>
      containsPoint(contour, point) ? [{ index, area: Math.abs(computeSignedArea(contour)) }] : [],
    )
    .sort((first, second) => first.area - second.area);
  return smallest?.index ?? null;
}

/**
 * Returns the index of the contour that a tap at `point` picks: the nearest within `maxDistance`,
 * else the smallest that encloses it, else null.
 */
export function findContourIndexAt(
  contours: readonly Contour[],
  point: Point,
  maxDistance: number,
): number | null {
  return (
    findNearestContourIndex(contours, point, maxDistance) ??
    findEnclosingContourIndex(contours, point)
  );
}
