import { getSegments, type Contour, type Vertex } from '../../../core/geometry/contour';
import { flattenSegment } from '../../../core/geometry/flatten';
import { interpolatePoints, type Point } from '../../../core/geometry/point';
import { computeSegmentLength, findNearestFraction } from '../../../core/geometry/segment';

/** A point where two segments of one contour cross. `firstIndex` is the smaller segment index. */
export interface Crossing {
  readonly firstIndex: number;
  readonly secondIndex: number;
  readonly point: Point;
}

interface Chord {
  readonly segmentIndex: number;
  readonly start: Point;
  readonly end: Point;
  readonly minX: number;
  readonly maxX: number;
}

function computeSide({ start, end }: Chord, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function intersectChords(first: Chord, second: Chord): Point | null {
  const startSide = computeSide(first, second.start);
  const endSide = computeSide(first, second.end);
  const isCrossing =
    startSide * endSide < 0 &&
    computeSide(second, first.start) * computeSide(second, first.end) < 0;
  return isCrossing
    ? interpolatePoints(second.start, second.end, startSide / (startSide - endSide))
    : null;
}

/** Finds the self-intersections of `contour`, flattened to `tolerance`, by a sweep along x. */
export function findCrossings(contour: Contour, tolerance: number): Crossing[] {
  const chords = getSegments(contour)
    .flatMap((segment, segmentIndex) =>
      flattenSegment(segment, { tolerance }).map((start, index, points): Chord => {
        const end = points[index + 1] ?? segment.end;
        const minX = Math.min(start.x, end.x);
        return { segmentIndex, start, end, minX, maxX: Math.max(start.x, end.x) };
      }),
    )
    .sort((first, second) => first.minX - second.minX);
  const crossings: Crossing[] = [];
  chords.forEach((chord, index) => {
    for (
      let other = index + 1;
      other < chords.length && chords[other].minX <= chord.maxX;
      other++
    ) {
      const { segmentIndex } = chords[other];
      const point =
        segmentIndex === chord.segmentIndex ? null : intersectChords(chord, chords[other]);
      if (point) {
        const firstIndex = Math.min(segmentIndex, chord.segmentIndex);
        const secondIndex = Math.max(segmentIndex, chord.segmentIndex);
        crossings.push({ firstIndex, secondIndex, point });
      }
    }
  });
  return crossings;
}

function scaleBulge(bulge: number, sweepFraction: number): number {
  return Math.tan(Math.atan(bulge) * sweepFraction);
}

/** Splits `contour` at `crossing` into the loop between the two segments and the remainder. */
function splitAtCrossing(contour: Contour, crossing: Crossing): [Contour, Contour] {
  const { firstIndex, secondIndex, point } = crossing;
  const { vertices, closed } = contour;
  const segments = getSegments(contour);
  const [[firstHead, firstTail], [secondHead, secondTail]] = [firstIndex, secondIndex].map(
    (index): [Vertex, Vertex] => {
      const fraction = findNearestFraction(segments[index], point);
      const vertex = vertices[index];
      return [
        { ...vertex, bulge: scaleBulge(vertex.bulge, fraction) },
        { ...point, bulge: scaleBulge(vertex.bulge, 1 - fraction) },
      ];
    },
  );
  const loop = [firstTail, ...vertices.slice(firstIndex + 1, secondIndex), secondHead];
  const remainder = [
    ...vertices.slice(0, firstIndex),
    firstHead,
    secondTail,
    ...vertices.slice(secondIndex + 1),
  ];
  return [
    { vertices: loop, closed: true },
    { vertices: remainder, closed },
  ];
}

function computeContourLength(contour: Contour): number {
  return getSegments(contour).reduce((sum, segment) => sum + computeSegmentLength(segment), 0);
}

/** Cuts off every loop of `contour` that is shorter than `maxLoopLength`. */
export function removeLoops(contour: Contour, tolerance: number, maxLoopLength: number): Contour {
  const cutFirstLoop = (current: Contour): Contour | null => {
    for (const crossing of findCrossings(current, tolerance)) {
      const parts = splitAtCrossing(current, crossing);
      const lengths = parts.map(computeContourLength);
      const keptIndex = current.closed && lengths[0] > lengths[1] ? 0 : 1;
      if (lengths[1 - keptIndex] < maxLoopLength) {
        return parts[keptIndex];
      }
    }
    return null;
  };
  let result = contour;
  // A cut between adjacent arcs keeps the vertex count, so termination needs this bound.
  for (let remainingCuts = contour.vertices.length; remainingCuts > 0; remainingCuts--) {
    const shortened = cutFirstLoop(result);
    if (!shortened) {
      break;
    }
    result = shortened;
  }
  return result;
}
