import { computeCarrierFraction, getCarrier, intersectCarriers, sliceSegment } from '../carrier';
import { getSegments, joinSegments, type Contour, type Segment } from '../contour';
import { computeDistance, findNearestPoint, interpolatePoints } from '../point';
import { computeTotalLength } from '../sampleSegments';
import { computeSegmentLength, computeTangentAngle } from '../segment';
import { clampBulge, isDrawable, MIN_SEGMENT_LENGTH_MM, removeStraightNode } from './nodes';

/** Nearly parallel neighbours meet further away than this many gap widths, which is no corner. */
const MAX_CORNER_DISTANCE_RATIO = 5;
/** Neighbours within this angle of the gap's chord continue one straight edge. */
const STRAIGHT_GAP_TOLERANCE_RAD = (4 * Math.PI) / 180;

export type BridgeKind = 'line' | 'arc' | 'corner';

/** The segments that remain on each side of a removed run. A closed contour has them all in `after`. */
interface Gap {
  readonly before: readonly Segment[];
  readonly after: readonly Segment[];
  readonly chord: Segment;
  readonly incoming: Segment | undefined;
  readonly outgoing: Segment | undefined;
}

/** Removes the run between two different nodes. On a closed contour, that is the shorter run. */
function openGap(contour: Contour, firstIndex: number, secondIndex: number): Gap {
  const segments = getSegments(contour);
  const lowIndex = Math.min(firstIndex, secondIndex);
  const highIndex = Math.max(firstIndex, secondIndex);
  const head = segments.slice(0, lowIndex);
  const inner = segments.slice(lowIndex, highIndex);
  const tail = segments.slice(highIndex);
  if (!contour.closed) {
    const chord = { start: contour.vertices[lowIndex], end: contour.vertices[highIndex], bulge: 0 };
    return { before: head, after: tail, chord, incoming: head.at(-1), outgoing: tail.at(0) };
  }
  const outer = [...tail, ...head];
  const after = computeTotalLength(inner) <= computeTotalLength(outer) ? outer : inner;
  const incoming = after[after.length - 1];
  const chord = { start: incoming.end, end: after[0].start, bulge: 0 };
  return { before: [], after, chord, incoming, outgoing: after[0] };
}

/** Returns the turns from each neighbour of the gap to its chord. An arc has two equal turns. */
function computeEndTurns({ chord, incoming, outgoing }: Gap): number[] {
  const chordRad = computeTangentAngle(chord, 0);
  return [
    ...(incoming ? [chordRad - computeTangentAngle(incoming, 1)] : []),
    ...(outgoing ? [computeTangentAngle(outgoing, 0) - chordRad] : []),
  ].map((angleRad) => Math.atan2(Math.sin(angleRad), Math.cos(angleRad)));
}

/**
 * Extends or trims two segments to the point where their carriers meet, nearest to the gap between
 * them. Returns null when they do not meet nearby.
 */
export function extendToCorner(incoming: Segment, outgoing: Segment): [Segment, Segment] | null {
  const middle = interpolatePoints(incoming.end, outgoing.start, 0.5);
  const maxDistance = MAX_CORNER_DISTANCE_RATIO * computeDistance(incoming.end, outgoing.start);
  const points = intersectCarriers(getCarrier(incoming), getCarrier(outgoing));
  const corner = findNearestPoint(points, middle);
  if (!corner || computeDistance(corner, middle) > maxDistance) {
    return null;
  }
  const endFraction = computeCarrierFraction(incoming, corner);
  const startFraction = computeCarrierFraction(outgoing, corner);
  const sides: [Segment, Segment] = [
    sliceSegment(incoming, 0, endFraction),
    sliceSegment(outgoing, startFraction, 1),
  ];
  const isValid =
    endFraction > 0 &&
    startFraction < 1 &&
    sides.every((side) => computeSegmentLength(side) >= MIN_SEGMENT_LENGTH_MM);
  return isValid ? sides : null;
}

function bridgeWithCorner(gap: Gap, closed: boolean): Contour | null {
  const { before, after, incoming, outgoing } = gap;
  const sides = incoming && outgoing && incoming !== outgoing && extendToCorner(incoming, outgoing);
  if (!sides) {
    return null;
  }
  const rest = closed ? after.slice(1, -1) : after.slice(1);
  return joinSegments([...before.slice(0, -1), ...sides, ...rest], closed);
}

function bridgeWithSegment(gap: Gap, bulge: number, closed: boolean): Contour {
  const { before, after, chord } = gap;
  const contour = joinSegments([...before, { ...chord, bulge }, ...after], closed);
  return removeStraightNode(removeStraightNode(contour, before.length + 1), before.length);
}

function computeTangentBulge(gap: Gap): number {
  const turnsRad = computeEndTurns(gap);
  const meanTurnRad = turnsRad.reduce((sum, turnRad) => sum + turnRad / turnsRad.length, 0);
  return clampBulge(Math.tan(meanTurnRad / 2));
}

/**
 * Replaces the run between two nodes with a line, the arc that best continues both neighbours, or
 * the corner where they meet. Returns null when there is no such corner, or no path would remain.
 */
export function bridgeNodes(
  contour: Contour,
  firstIndex: number,
  secondIndex: number,
  kind: BridgeKind,
): Contour | null {
  if (firstIndex === secondIndex) {
    return null;
  }
  const gap = openGap(contour, firstIndex, secondIndex);
  const result =
    kind === 'corner'
      ? bridgeWithCorner(gap, contour.closed)
      : bridgeWithSegment(gap, kind === 'arc' ? computeTangentBulge(gap) : 0, contour.closed);
  return result && isDrawable(result) ? result : null;
}

/** Returns the bridge that the neighbours of the run between two different nodes suggest. */
export function chooseBridgeKind(
  contour: Contour,
  firstIndex: number,
  secondIndex: number,
): BridgeKind {
  const gap = openGap(contour, firstIndex, secondIndex);
  const turnsRad = computeEndTurns(gap);
  if (turnsRad.every((turnRad) => Math.abs(turnRad) <= STRAIGHT_GAP_TOLERANCE_RAD)) {
    return 'line';
  }
  if (gap.incoming?.bulge !== 0 && gap.outgoing?.bulge !== 0) {
    return 'arc';
  }
  return bridgeWithCorner(gap, contour.closed) ? 'corner' : 'line';
}
