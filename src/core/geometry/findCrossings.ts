import { getSegments, type Contour, type Segment } from './contour';
import { flattenSegment } from './flatten';
import { visitOverlappingPairs, type Box } from './overlappingPairs';
import { interpolatePoints, type Point } from './point';

/** A point where two segments cross. `firstIndex` is the smaller segment index. */
export interface Crossing {
  readonly firstIndex: number;
  readonly secondIndex: number;
  readonly point: Point;
}

interface Chord extends Box {
  readonly segmentIndex: number;
  readonly start: Point;
  readonly end: Point;
}

interface ChordCrossing {
  /** The chord that starts further left. */
  readonly first: Chord;
  readonly second: Chord;
  readonly point: Point;
}

function computeSide({ start, end }: Chord, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function isSuccessor(first: Chord, second: Chord): boolean {
  return first.start.x === second.end.x && first.start.y === second.end.y;
}

/** An end that lies on the other chord counts as right of it, so a crossing at a node counts once. */
function intersectChords(first: Chord, second: Chord): Point | null {
  if (isSuccessor(first, second) || isSuccessor(second, first)) {
    return null;
  }
  const startSide = computeSide(first, second.start);
  const endSide = computeSide(first, second.end);
  const isCrossing =
    startSide > 0 !== endSide > 0 &&
    computeSide(second, first.start) > 0 !== computeSide(second, first.end) > 0;
  return isCrossing
    ? interpolatePoints(second.start, second.end, startSide / (startSide - endSide))
    : null;
}

function listChords(segments: readonly Segment[], tolerance: number): Chord[] {
  const chords: Chord[] = [];
  segments.forEach((segment, segmentIndex) => {
    flattenSegment(segment, { tolerance }).forEach((start, index, points) => {
      const end = points[index + 1] ?? segment.end;
      chords.push({
        segmentIndex,
        start,
        end,
        minX: Math.min(start.x, end.x),
        maxX: Math.max(start.x, end.x),
        minY: Math.min(start.y, end.y),
        maxY: Math.max(start.y, end.y),
      });
    });
  });
  return chords;
}

/** Finds the intersections of `segments`, flattened to `tolerance`, from left to right. */
export function findSegmentCrossings(segments: readonly Segment[], tolerance: number): Crossing[] {
  const crossings: ChordCrossing[] = [];
  visitOverlappingPairs(listChords(segments, tolerance), (first, second) => {
    const point =
      first.segmentIndex === second.segmentIndex ? null : intersectChords(first, second);
    if (point) {
      crossings.push({ first, second, point });
    }
  });
  return crossings
    .sort((left, right) => left.first.minX - right.first.minX)
    .map(({ first, second, point }) => ({
      firstIndex: Math.min(first.segmentIndex, second.segmentIndex),
      secondIndex: Math.max(first.segmentIndex, second.segmentIndex),
      point,
    }));
}

/** Finds the self-intersections of `contour`. */
export function findCrossings(contour: Contour, tolerance: number): Crossing[] {
  return findSegmentCrossings(getSegments(contour), tolerance);
}
