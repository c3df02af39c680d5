import { countSegments, getSegment, type Contour, type Segment } from '../contour';
import { computeDistance } from '../point';
import { computeTangentAngle } from '../segment';
import { setBulges } from './setBulges';

/** Largest change of direction at a node that counts as smooth. Fitted arcs meet within about 1°. */
export const SMOOTH_TOLERANCE_RAD = (2 * Math.PI) / 180;
/** Bulge of an arc of about 337°. Beyond it the radius grows without bound. */
export const MAX_BULGE = 10;

interface Joint {
  readonly incomingIndex: number;
  readonly incoming: Segment;
  readonly outgoing: Segment;
}

/** Returns the indices of the segments that meet at a node: two, or one at the end of an open contour. */
export function getAdjacentSegmentIndices(contour: Contour, nodeIndex: number): number[] {
  const segmentCount = countSegments(contour);
  const incomingIndex = contour.closed
    ? (nodeIndex + segmentCount - 1) % segmentCount
    : nodeIndex - 1;
  return [incomingIndex, nodeIndex].filter((index) => index >= 0 && index < segmentCount);
}

/** Returns the two segments that meet at a node, or null at the end of an open contour. */
export function getJoint(contour: Contour, nodeIndex: number): Joint | null {
  const indices = getAdjacentSegmentIndices(contour, nodeIndex);
  if (indices.length < 2) {
    return null;
  }
  const [incoming, outgoing] = indices.map((index) => getSegment(contour, index));
  return { incomingIndex: indices[0], incoming, outgoing };
}

/** Returns the change of direction at a node, from −π to π; 0 at the end of an open contour. */
export function computeTurnAngle(contour: Contour, nodeIndex: number): number {
  const joint = getJoint(contour, nodeIndex);
  const angleRad = joint
    ? computeTangentAngle(joint.outgoing, 0) - computeTangentAngle(joint.incoming, 1)
    : 0;
  return Math.atan2(Math.sin(angleRad), Math.cos(angleRad));
}

/** Returns whether an arc meets its neighbour tangentially at a node. Two lines form a corner. */
export function isNodeSmooth(contour: Contour, nodeIndex: number): boolean {
  const joint = getJoint(contour, nodeIndex);
  return (
    joint !== null &&
    (joint.incoming.bulge !== 0 || joint.outgoing.bulge !== 0) &&
    Math.abs(computeTurnAngle(contour, nodeIndex)) <= SMOOTH_TOLERANCE_RAD
  );
}

/** Returns the part of the turn that the incoming segment absorbs. A line beside an arc stays a line. */
function computeIncomingShare({ incoming, outgoing }: Joint): number {
  if ((incoming.bulge === 0) !== (outgoing.bulge === 0)) {
    return incoming.bulge === 0 ? 0 : 1;
  }
  const incomingLength = computeDistance(incoming.start, incoming.end);
  const outgoingLength = computeDistance(outgoing.start, outgoing.end);
  // The shorter chord turns more, so that both segments move by about the same distance.
  return outgoingLength / (incomingLength + outgoingLength || 1);
}

/**
 * Bends the two segments at a node until they are tangent. No node moves. Returns `contour` itself
 * at the end of an open contour, and when tangency would need an arc above `MAX_BULGE`.
 */
export function smoothNode(contour: Contour, nodeIndex: number): Contour {
  const joint = getJoint(contour, nodeIndex);
  if (!joint) {
    return contour;
  }
  const turnRad = computeTurnAngle(contour, nodeIndex);
  const share = computeIncomingShare(joint);
  const incomingAngleRad = Math.atan(joint.incoming.bulge) + (turnRad * share) / 2;
  const outgoingAngleRad = Math.atan(joint.outgoing.bulge) + (turnRad * (1 - share)) / 2;
  if (Math.max(Math.abs(incomingAngleRad), Math.abs(outgoingAngleRad)) > Math.atan(MAX_BULGE)) {
    return contour;
  }
  return setBulges(contour, {
    [joint.incomingIndex]: Math.tan(incomingAngleRad),
    [nodeIndex]: Math.tan(outgoingAngleRad),
  });
}

/** Straightens the segments at a node. A closed contour of two arcs only flattens, to keep an area. */
export function sharpenNode(contour: Contour, nodeIndex: number): Contour {
  const factor = contour.closed && contour.vertices.length === 2 ? 0.5 : 0;
  const entries = getAdjacentSegmentIndices(contour, nodeIndex).map((index) => [
    index,
    contour.vertices[index].bulge * factor || 0,
  ]);
  return setBulges(contour, Object.fromEntries(entries));
}
