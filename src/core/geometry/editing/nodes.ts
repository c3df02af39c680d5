import { clampValue } from '../../clampValue';
import { computeSignedArea } from '../area';
import { getSegment, type Contour } from '../contour';
import { computeDistance, type Point } from '../point';
import { computeBulgeThrough, computeSegmentDistance, computeSegmentPoint } from '../segment';
import { setBulges } from './setBulges';
import {
  computeTurnAngle,
  getAdjacentSegmentIndices,
  getJoint,
  isNodeSmooth,
  MAX_BULGE,
  smoothNode,
} from './tangency';

/** Nodes closer than this would give a segment without a direction. */
export const MIN_SEGMENT_LENGTH_MM = 1e-4;
/** A larger turn would also merge a shallow corner that the part really has. */
const STRAIGHT_TOLERANCE_RAD = Math.PI / 180;

/** Returns whether `contour` still is a path: two nodes, and an arc or a third node when closed. */
export function isDrawable({ vertices, closed }: Contour): boolean {
  if (!closed || vertices.length !== 2) {
    return vertices.length >= 2;
  }
  return vertices[0].bulge !== -vertices[1].bulge;
}

/**
 * Moves a node to `point`. Lines stay lines, and a smooth node stays smooth. Returns `contour`
 * itself when `point` coincides with a neighbouring node.
 */
export function moveNode(contour: Contour, nodeIndex: number, { x, y }: Point): Contour {
  const vertices = contour.vertices.map((vertex, index) =>
    index === nodeIndex ? { x, y, bulge: vertex.bulge } : vertex,
  );
  const movedContour = { ...contour, vertices };
  const hasEmptySegment = getAdjacentSegmentIndices(contour, nodeIndex)
    .map((index) => getSegment(movedContour, index))
    .some(({ start, end }) => computeDistance(start, end) < MIN_SEGMENT_LENGTH_MM);
  if (hasEmptySegment) {
    return contour;
  }
  return isNodeSmooth(contour, nodeIndex) ? smoothNode(movedContour, nodeIndex) : movedContour;
}

/** Splits a segment at its midpoint without changing the curve. The new node is `segmentIndex + 1`. */
export function insertNode(contour: Contour, segmentIndex: number): Contour {
  const segment = getSegment(contour, segmentIndex);
  const bulge = Math.tan(Math.atan(segment.bulge) / 2);
  const vertices = [...setBulges(contour, { [segmentIndex]: bulge }).vertices];
  vertices.splice(segmentIndex + 1, 0, { ...computeSegmentPoint(segment, 0.5), bulge });
  return { ...contour, vertices };
}

/**
 * Removes a node. Its neighbours are joined by the arc through it when it was smooth, and by a line
 * otherwise. Returns null when too few nodes would remain.
 */
export function deleteNode(contour: Contour, nodeIndex: number): Contour | null {
  const joint = getJoint(contour, nodeIndex);
  const bulge =
    joint && isNodeSmooth(contour, nodeIndex)
      ? clampBulge(
          computeBulgeThrough(joint.incoming.start, joint.incoming.end, joint.outgoing.end),
        )
      : 0;
  const joinedContour = setBulges(contour, { [joint?.incomingIndex ?? nodeIndex - 1]: bulge });
  const vertices = joinedContour.vertices.filter((_, index) => index !== nodeIndex);
  const result = { ...contour, vertices };
  return isDrawable(result) ? result : null;
}

/** Removes a node between two lines that continue each other. Otherwise returns `contour`. */
export function removeStraightNode(contour: Contour, nodeIndex: number): Contour {
  const joint = getJoint(contour, nodeIndex);
  const isStraight =
    joint?.incoming.bulge === 0 &&
    joint.outgoing.bulge === 0 &&
    Math.abs(computeTurnAngle(contour, nodeIndex)) <= STRAIGHT_TOLERANCE_RAD;
  return (isStraight ? deleteNode(contour, nodeIndex) : null) ?? contour;
}

/**
 * Bends a segment into the arc through `point`, or into a line when `point` is within
 * `snapDistance` of the chord. Returns `contour` itself when it would enclose no area.
 */
export function bendSegment(
  contour: Contour,
  segmentIndex: number,
  point: Point,
  snapDistance: number,
): Contour {
  const { start, end } = getSegment(contour, segmentIndex);
  const isOnChord = computeSegmentDistance({ start, end, bulge: 0 }, point) <= snapDistance;
  const bulge = isOnChord ? 0 : clampBulge(computeBulgeThrough(start, point, end));
  const result = setBulges(contour, { [segmentIndex]: bulge });
  return isDrawable(result) ? result : contour;
}

/**
 * Returns the signed sagitta that a bulge of 1 gives a segment. A positive sagitta is outside a
 * closed contour, and on the right of an open one.
 */
function computeUnitSagitta(contour: Contour, segmentIndex: number): number {
  const { start, end } = getSegment(contour, segmentIndex);
  const isClockwise = contour.closed && computeSignedArea(contour) < 0;
  return ((isClockwise ? -1 : 1) * computeDistance(start, end)) / 2;
}

/** Returns the signed distance between the midpoints of a segment and of its chord. */
export function computeSagitta(contour: Contour, segmentIndex: number): number {
  return contour.vertices[segmentIndex].bulge * computeUnitSagitta(contour, segmentIndex) || 0;
}

export function computeMaxSagitta(contour: Contour, segmentIndex: number): number {
  return MAX_BULGE * Math.abs(computeUnitSagitta(contour, segmentIndex));
}

/** The inverse of `computeSagitta`. Returns `contour` itself when it would enclose no area. */
export function setSagitta(contour: Contour, segmentIndex: number, sagitta: number): Contour {
  const bulge = clampBulge(sagitta / computeUnitSagitta(contour, segmentIndex)) || 0;
  const result = setBulges(contour, { [segmentIndex]: bulge });
  return isDrawable(result) ? result : contour;
}

export function clampBulge(bulge: number): number {
  return clampValue(bulge, -MAX_BULGE, MAX_BULGE);
}
