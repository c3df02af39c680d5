import {
  computeCarrierFraction,
  getCarrier,
  intersectCarriers,
  sliceSegment,
  type Carrier,
} from '../../../core/geometry/carrier';
import {
  getSegments,
  joinSegments,
  type Contour,
  type Segment,
} from '../../../core/geometry/contour';
import { extendToCorner } from '../../../core/geometry/editing/bridge';
import { MIN_SEGMENT_LENGTH_MM } from '../../../core/geometry/editing/nodes';
import { isCorner } from '../../../core/geometry/editing/roundCorner';
import { computeTurnAngle } from '../../../core/geometry/editing/tangency';
import { computeDistance, createPolarPoint } from '../../../core/geometry/point';
import {
  computeArc,
  computeBulgeThrough,
  computeSegmentLength,
  computeTangentAngle,
} from '../../../core/geometry/segment';
import { REACH_TOLERANCE_MM } from './unreachableEdges';

/** A relief is this much larger than the bit, so that a CAM program finds room to enter it. */
const RELIEF_MARGIN_MM = 0.05;
/** An arc that turns further than this is the end of a slot, not a rounded corner. */
const MAX_FILLET_SWEEP_RAD = (150 * Math.PI) / 180;

/** Returns whether a bit of `bitRadiusMm` leaves material in a left turn of `turnRad`. */
function needsRelief(turnRad: number, bitRadiusMm: number, filletRadiusMm = 0): boolean {
  const leftoverMm = (bitRadiusMm - filletRadiusMm) * (1 / Math.cos(turnRad / 2) - 1);
  return turnRad > 0 && leftoverMm > REACH_TOLERANCE_MM;
}

/** Replaces each fillet that is too tight for the bit with the corner that it rounds. */
function sharpenTightFillets(contour: Contour, bitRadiusMm: number): Contour {
  const segments: (Segment | null)[] = getSegments(contour);
  const count = segments.length;
  segments.forEach((segment, index) => {
    const arc = segment && computeArc(segment);
    const [previousIndex, nextIndex] = [(index + count - 1) % count, (index + 1) % count];
    const [previous, next] = [segments[previousIndex], segments[nextIndex]];
    const isTightFillet =
      arc !== null &&
      arc.sweepRad < MAX_FILLET_SWEEP_RAD &&
      needsRelief(arc.sweepRad, bitRadiusMm, arc.radius) &&
      !isCorner(contour, index) &&
      !isCorner(contour, nextIndex);
    const sides = isTightFillet && count > 3 && previous && next && extendToCorner(previous, next);
    if (sides) {
      [segments[previousIndex], segments[nextIndex]] = sides;
      segments[index] = null;
    }
  });
  return joinSegments(
    segments.filter((segment) => segment !== null),
    true,
  );
}

/** Returns the fraction at which `carrier` crosses the inside of `segment`, away from `corner`. */
function findCrossingFraction(
  segment: Segment,
  carrier: Carrier,
  corner: Segment['start'],
): number | undefined {
  return intersectCarriers(getCarrier(segment), carrier)
    .filter((point) => computeDistance(point, corner) > MIN_SEGMENT_LENGTH_MM)
    .map((point) => computeCarrierFraction(segment, point))
    .find((fraction) => fraction > 0 && fraction < 1);
}

/**
 * Returns `incoming` and `outgoing`, shortened, with the relief of their corner between them, or
 * null when one is too short. The relief is the circle through the corner with its centre on the
 * bisector. In an acute corner the bit cannot pass that circle's opening, so a channel leads to it.
 */
function createRelief(
  incoming: Segment,
  outgoing: Segment,
  turnRad: number,
  radiusMm: number,
): { before: Segment; relief: Segment[]; after: Segment } | null {
  const corner = incoming.end;
  const bisectorRad = computeTangentAngle(incoming, 1) + (turnRad + Math.PI) / 2;
  const center = createPolarPoint(corner, radiusMm, bisectorRad);
  const hasChannel = turnRad > Math.PI / 2;
  const [entry, exit] = [1, -1].map((side) =>
    createPolarPoint(center, side * radiusMm, bisectorRad + Math.PI / 2),
  );
  const [entryWall, exitWall] = [entry, exit].map((origin): Carrier =>
    hasChannel ? { origin, angleRad: bisectorRad } : { center, radius: radiusMm },
  );
  const endFraction = findCrossingFraction(incoming, entryWall, corner);
  const startFraction = findCrossingFraction(outgoing, exitWall, corner);
  if (endFraction === undefined || startFraction === undefined) {
    return null;
  }
  const before = sliceSegment(incoming, 0, endFraction);
  const after = sliceSegment(outgoing, startFraction, 1);
  const [start, end] = hasChannel ? [entry, exit] : [before.end, after.start];
  const relief = [
    { start: before.end, end: start, bulge: 0 },
    { start, end, bulge: computeBulgeThrough(start, corner, end) },
    { start: end, end: after.start, bulge: 0 },
  ].filter((segment) => computeSegmentLength(segment) >= MIN_SEGMENT_LENGTH_MM);
  return { before, relief, after };
}

/**
 * Adds a dogbone to each inside corner of closed `contour`, which must have the waste on its left.
 * A corner whose edges are too short for one stays sharp.
 */
export function addDogbones(contour: Contour, bitDiameterMm: number): Contour {
  const bitRadiusMm = bitDiameterMm / 2;
  const sharpContour = sharpenTightFillets(contour, bitRadiusMm);
  const edges = getSegments(sharpContour);
  const reliefs = edges.map((_, nodeIndex): Segment[] => {
    const previousIndex = (nodeIndex + edges.length - 1) % edges.length;
    const turnRad = computeTurnAngle(sharpContour, nodeIndex);
    const result =
      needsRelief(turnRad, bitRadiusMm) &&
      createRelief(edges[previousIndex], edges[nodeIndex], turnRad, bitRadiusMm + RELIEF_MARGIN_MM);
    if (!result) {
      return [];
    }
    edges[previousIndex] = result.before;
    edges[nodeIndex] = result.after;
    return result.relief;
  });
  if (reliefs.every((relief) => relief.length === 0)) {
    return contour;
  }
  return joinSegments(
    edges.flatMap((edge, index) => [...reliefs[index], edge]),
    true,
  );
}
