import { computeSignedArea } from './area';
import { computeBounds, type Bounds } from './bounds';
import { countSegments, getSegment, type Contour, type Segment } from './contour';
import { computeDistance, type Point } from './point';
import { computeArc, computeSegmentPoint } from './segment';

/** Points of a contour that vote on its containment. Several tolerate contact with the parent. */
const SAMPLE_COUNT = 5;
/** Not 0.5, because symmetric shapes touch each other at midpoints. */
const SAMPLE_FRACTION = 0.37;

export interface Nesting {
  /** Index of the smallest closed contour that surrounds this one. */
  readonly parentIndex: number | null;
  /** Number of surrounding contours: 0 is an outline, 1 a hole and 2 an island. */
  readonly depth: number;
}

/**
 * Returns the sign of the side of the chord on which `point` lies, positive for the left.
 * A point on the chord counts as displaced up, as in the crossing test, after a shift to the right.
 */
function computeChordSide({ start, end }: Segment, point: Point): number {
  const crossProduct =
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return Math.sign(crossProduct || start.y - end.y || end.x - start.x);
}

/** Returns whether the ray from `point` towards +x crosses `segment` an odd number of times. */
function hasOddCrossingCount(segment: Segment, point: Point): boolean {
  const { start, end, bulge } = segment;
  const side = computeChordSide(segment, point);
  const crossesChord = start.y > point.y !== end.y > point.y && side === Math.sign(end.y - start.y);
  const arc = side * bulge < 0 ? computeArc(segment) : null;
  const isBetweenChordAndArc = arc !== null && computeDistance(point, arc.center) < arc.radius;
  return crossesChord !== isBetweenChordAndArc;
}

/** Even-odd containment, exact for arcs and for either winding. An open contour contains nothing. */
export function containsPoint(contour: Contour, point: Point): boolean {
  const segmentCount = contour.closed ? countSegments(contour) : 0;
  let isInside = false;
  for (let index = 0; index < segmentCount; index++) {
    isInside = isInside !== hasOddCrossingCount(getSegment(contour, index), point);
  }
  return isInside;
}

function sampleContour(contour: Contour): Point[] {
  const segmentCount = countSegments(contour);
  return Array.from({ length: segmentCount === 0 ? 0 : SAMPLE_COUNT }, (_, sampleIndex) => {
    const position = ((sampleIndex + SAMPLE_FRACTION) / SAMPLE_COUNT) * segmentCount;
    return computeSegmentPoint(getSegment(contour, Math.floor(position)), position % 1);
  });
}

function containsMajority(contour: Contour, points: readonly Point[]): boolean {
  return points.filter((point) => containsPoint(contour, point)).length > points.length / 2;
}

interface NestingEntry {
  readonly index: number;
  readonly bounds: Bounds;
  readonly area: number;
}

/** A uniform grid whose cells list the entries with bounds that overlap them, in insertion order. */
class BoundsGrid {
  private readonly cells: NestingEntry[][];

  constructor(
    private readonly bounds: Bounds,
    private readonly sideCellCount: number,
  ) {
    this.cells = Array.from({ length: sideCellCount ** 2 }, () => []);
  }

  insertEntry(entry: NestingEntry): void {
    const { minX, minY, maxX, maxY } = entry.bounds;
    for (let row = this.computeRow(minY); row <= this.computeRow(maxY); row++) {
      for (let column = this.computeColumn(minX); column <= this.computeColumn(maxX); column++) {
        this.cells[row * this.sideCellCount + column].push(entry);
      }
    }
  }

  findEntries({ x, y }: Point): NestingEntry[] {
    return this.cells[this.computeRow(y) * this.sideCellCount + this.computeColumn(x)].filter(
      ({ bounds }) => x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY,
    );
  }

  private computeColumn(x: number): number {
    return this.computeCellIndex((x - this.bounds.minX) / this.bounds.width);
  }

  private computeRow(y: number): number {
    return this.computeCellIndex((y - this.bounds.minY) / this.bounds.height);
  }

  private computeCellIndex(fraction: number): number {
    const index = Math.floor((fraction || 0) * this.sideCellCount);
    return Math.max(0, Math.min(this.sideCellCount - 1, index));
  }
}

/** Returns the nesting of each of `contours`, whatever their winding. An open contour is never a parent. */
export function computeNesting(contours: readonly Contour[]): Nesting[] {
  const largestFirst = contours
    .map((contour, index) => ({
      index,
      bounds: computeBounds([contour]),
      area: contour.closed ? Math.abs(computeSignedArea(contour)) : 0,
    }))
    .sort((first, second) => second.area - first.area);
  const grid = new BoundsGrid(computeBounds(contours), Math.ceil(Math.sqrt(contours.length)));
  const nestings = new Array<Nesting>(contours.length);
  for (const entry of largestFirst) {
    const samples = sampleContour(contours[entry.index]);
    const parent = [...new Set(samples.flatMap((point) => grid.findEntries(point)))]
      .sort((first, second) => first.area - second.area)
      .find(({ index, area }) => area > entry.area && containsMajority(contours[index], samples));
    nestings[entry.index] = parent
      ? { parentIndex: parent.index, depth: nestings[parent.index].depth + 1 }
      : { parentIndex: null, depth: 0 };
    if (entry.area > 0) {
      grid.insertEntry(entry);
    }
  }
  return nestings;
}
