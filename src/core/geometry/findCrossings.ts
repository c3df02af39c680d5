import { computePointBounds } from './bounds';
import { computeCellIndex } from './BoundsGrid';
import { getSegments, type Contour, type Segment } from './contour';
import { flattenSegment } from './flatten';
import { interpolatePoints, type Point } from './point';

/** Fewer chords in a band shorten each sweep, and put more chords into several bands. */
const CHORDS_PER_BAND = 500;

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
  readonly minY: number;
  readonly maxY: number;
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

function isOverlappingAlongY(first: Chord, second: Chord): boolean {
  return first.minY <= second.maxY && second.minY <= first.maxY;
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

/** Sweeps along x over `chords`, which it sorts. */
function sweepChords(chords: Chord[]): ChordCrossing[] {
  chords.sort((first, second) => first.minX - second.minX);
  const crossings: ChordCrossing[] = [];
  chords.forEach((first, index) => {
    for (let next = index + 1; next < chords.length && chords[next].minX <= first.maxX; next++) {
      const second = chords[next];
      const point =
        first.segmentIndex === second.segmentIndex ? null : intersectChords(first, second);
      if (point) {
        crossings.push({ first, second, point });
      }
    }
  });
  return crossings;
}

/**
 * Finds the intersections of `segments`, flattened to `tolerance`, from left to right. Each horizontal
 * band is swept by itself, because one sweep would compare every hole of a grid with its whole column.
 */
export function findSegmentCrossings(segments: readonly Segment[], tolerance: number): Crossing[] {
  const chords = listChords(segments, tolerance);
  const { minY, height } = computePointBounds(chords.map(({ start }) => start));
  const bandCount = Math.ceil(chords.length / CHORDS_PER_BAND);
  const computeBandIndex = (y: number): number => computeCellIndex(y - minY, height, bandCount);
  const bands = Array.from({ length: bandCount }, (): Chord[] => []);
  for (const chord of chords) {
    for (let index = computeBandIndex(chord.minY); index <= computeBandIndex(chord.maxY); index++) {
      bands[index].push(chord);
    }
  }
  // A pair that shares several bands belongs to the lowest of them.
  const crossings = bands.flatMap((band, index) =>
    sweepChords(band).filter(
      ({ first, second }) => computeBandIndex(Math.max(first.minY, second.minY)) === index,
    ),
  );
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
