import { getSegments, type Contour, type Segment } from './contour';
import { flattenSegment } from './flatten';
import { interpolatePoints, type Point } from './point';

/** A point where two segments cross. `firstIndex` is the smaller segment index. */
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

function isOverlappingAlongY(first: Chord, second: Chord): boolean {
  return (
    Math.min(first.start.y, first.end.y) <= Math.max(second.start.y, second.end.y) &&
    Math.min(second.start.y, second.end.y) <= Math.max(first.start.y, first.end.y)
  );
}

function isSuccessor(first: Chord, second: Chord): boolean {
  return first.start.x === second.end.x && first.start.y === second.end.y;
}

/** An end that lies on the other chord counts as right of it, so a crossing at a node counts once. */
function intersectChords(first: Chord, second: Chord): Point | null {
  if (
    !isOverlappingAlongY(first, second) ||
    isSuccessor(first, second) ||
    isSuccessor(second, first)
  ) {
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

/** Finds the intersections of `segments`, flattened to `tolerance`, by a sweep along x. */
export function findSegmentCrossings(segments: readonly Segment[], tolerance: number): Crossing[] {
  const chords = segments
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

/** Finds the self-intersections of `contour`. */
export function findCrossings(contour: Contour, tolerance: number): Crossing[] {
  return findSegmentCrossings(getSegments(contour), tolerance);
}
