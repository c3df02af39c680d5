import { getSegments, type Contour } from '../../../core/geometry/contour';
import { flattenSegment } from '../../../core/geometry/flatten';
import { interpolatePoints, type Point } from '../../../core/geometry/point';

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
