import {
  getSegments,
  reverseContour,
  type Contour,
  type Vertex,
} from '../../../core/geometry/contour';
import { findCrossings, type Crossing } from '../../../core/geometry/findCrossings';
import {
  computeSegmentLength,
  computeSegmentPoint,
  findNearestFraction,
} from '../../../core/geometry/segment';

const CROSSING_TOLERANCE_PX = 0.05;
/** A shorter loop is an artefact of a corner. A longer one lies beyond a thin neck of the part. */
const MAX_ARTEFACT_LOOP_PX = 24;
/** How far from a crossing its segments are cut, so that the reconnected strands do not touch. */
const CLEARANCE_PX = 1;

/** The three open runs that remain when both segments of a crossing are cut. */
type Strands = readonly [head: Vertex[], loop: Vertex[], tail: Vertex[]];

function cutAtCrossing(contour: Contour, crossing: Crossing, clearancePx: number): Strands {
  const { firstIndex, secondIndex, point } = crossing;
  const { vertices } = contour;
  const segments = getSegments(contour);
  const [first, second] = [firstIndex, secondIndex].map((index) => {
    const segment = segments[index];
    const fraction = findNearestFraction(segment, point);
    const clearance = clearancePx / computeSegmentLength(segment);
    const startFraction = Math.max(fraction / 2, fraction - clearance);
    const endFraction = Math.min((1 + fraction) / 2, fraction + clearance);
    const scaleBulge = (sweepFraction: number): number =>
      Math.tan(Math.atan(segment.bulge) * sweepFraction);
    return {
      before: [
        { ...vertices[index], bulge: scaleBulge(startFraction) },
        { ...computeSegmentPoint(segment, startFraction), bulge: 0 },
      ],
      after: { ...computeSegmentPoint(segment, endFraction), bulge: scaleBulge(1 - endFraction) },
    };
  });
  return [
    [...vertices.slice(0, firstIndex), ...first.before],
    [first.after, ...vertices.slice(firstIndex + 1, secondIndex), ...second.before],
    [second.after, ...vertices.slice(secondIndex + 1)],
  ];
}

/** The 2-opt move: reverses the loop, which removes the crossing and keeps the whole shape. */
function reverseLoop(contour: Contour, crossing: Crossing): Contour {
  const [head, loop, tail] = cutAtCrossing(contour, crossing, CLEARANCE_PX);
  const reversed = reverseContour({ vertices: loop, closed: false }).vertices;
  return { vertices: [...head, ...reversed, ...tail], closed: contour.closed };
}

function computeContourLength(contour: Contour): number {
  return getSegments(contour).reduce((sum, segment) => sum + computeSegmentLength(segment), 0);
}

/** Cuts off the smaller side of `crossing` if it is shorter than `maxLengthPx`; otherwise null. */
function removeLoop(contour: Contour, crossing: Crossing, maxLengthPx: number): Contour | null {
  const [head, loop, tail] = cutAtCrossing(contour, crossing, 0);
  const sides: Contour[] = [
    { vertices: loop.slice(0, -1), closed: true },
    { vertices: [...head.slice(0, -1), ...tail], closed: contour.closed },
  ];
  const lengthsPx = sides.map(computeContourLength);
  const keptIndex = contour.closed && lengthsPx[0] > lengthsPx[1] ? 0 : 1;
  return lengthsPx[1 - keptIndex] < maxLengthPx ? sides[keptIndex] : null;
}

/** Returns `contour`, which is in photo pixels, without self-intersections; null if some remain. */
export function removeCrossings(contour: Contour): Contour | null {
  let result = contour;
  let crossings = findCrossings(result, CROSSING_TOLERANCE_PX);
  // A reversal can create a crossing. After this many steps only cuts are made, which cannot.
  const maxReversalCount = 2 * crossings.length;
  const maxStepCount = 2 * maxReversalCount + contour.vertices.length;
  for (let step = 0; crossings.length > 0 && step < maxStepCount; step++) {
    const maxLoopPx = step < maxReversalCount ? MAX_ARTEFACT_LOOP_PX : Infinity;
    result = removeLoop(result, crossings[0], maxLoopPx) ?? reverseLoop(result, crossings[0]);
    crossings = findCrossings(result, CROSSING_TOLERANCE_PX);
  }
  return crossings.length === 0 ? result : null;
}
