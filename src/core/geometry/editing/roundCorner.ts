import { computeCarrierFraction, getCarrier, intersectCarriers, sliceSegment } from '../carrier';
import { getSegments, joinSegments, type Contour } from '../contour';
import { findNearestPoint } from '../point';
import { computeSegmentLength, computeTangentAngle } from '../segment';
import { MIN_SEGMENT_LENGTH_MM } from './nodes';
import { computeTurnAngle, getJoint, SMOOTH_TOLERANCE_RAD } from './tangency';

/** Lets a fillet consume a whole segment despite rounding. */
const FRACTION_TOLERANCE = 1e-9;

export function isCorner(contour: Contour, nodeIndex: number): boolean {
  return Math.abs(computeTurnAngle(contour, nodeIndex)) > SMOOTH_TOLERANCE_RAD;
}

/**
 * Replaces the corner at a node with the arc of `radius` that is tangent to both of its segments.
 * Returns null when the node is no corner, or when the arc does not fit on the segments.
 */
export function roundCorner(contour: Contour, nodeIndex: number, radius: number): Contour | null {
  const joint = getJoint(contour, nodeIndex);
  if (!joint || !isCorner(contour, nodeIndex) || !(radius > 0)) {
    return null;
  }
  const { incomingIndex, incoming, outgoing } = joint;
  const turnRad = computeTurnAngle(contour, nodeIndex);
  const offset = Math.sign(turnRad) * radius;
  const centers = intersectCarriers(getCarrier(incoming, offset), getCarrier(outgoing, offset));
  const center = findNearestPoint(centers, incoming.end);
  if (!center) {
    return null;
  }
  const endFraction = computeCarrierFraction(incoming, center);
  const startFraction = computeCarrierFraction(outgoing, center);
  if ([endFraction, 1 - startFraction].some((rest) => rest < -FRACTION_TOLERANCE || rest >= 1)) {
    return null;
  }
  const before = sliceSegment(incoming, 0, endFraction);
  const after = sliceSegment(outgoing, startFraction, 1);
  const sweepRad =
    turnRad +
    (computeTangentAngle(incoming, 1) - computeTangentAngle(incoming, endFraction)) +
    (computeTangentAngle(outgoing, startFraction) - computeTangentAngle(outgoing, 0));
  const fillet = { start: before.end, end: after.start, bulge: Math.tan(sweepRad / 4) };
  const replacements = { [incomingIndex]: [before], [nodeIndex]: [fillet, after] };
  const segments = getSegments(contour)
    .flatMap((segment, index) => replacements[index] ?? [segment])
    .filter((segment) => computeSegmentLength(segment) >= MIN_SEGMENT_LENGTH_MM);
  return joinSegments(segments, contour.closed);
}
