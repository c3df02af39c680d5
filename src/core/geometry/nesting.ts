import { computeSignedArea } from './area';
import { computeBounds, computePointBounds, findExtremePoints, type Bounds } from './bounds';
import { BoundsGrid } from './BoundsGrid';
import { countSegments, getSegment, getSegments, type Contour, type Segment } from './contour';
import { computeDistance, type Point } from './point';
import { computeArc, computeSegmentPoint } from './segment';

/** Points of a contour that vote on its containment. Several tolerate contact with the parent. */
const SAMPLE_COUNT = 5;
/** Not 0.5, because symmetric shapes touch each other at midpoints. */
const SAMPLE_FRACTION = 0.37;
/** Fewer segments in a row make a containment test faster and its index larger. */
const SEGMENTS_PER_ROW = 8;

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

function isEnclosedBy(segments: readonly Segment[], point: Point): boolean {
  return segments.reduce(
    (isInside, segment) => isInside !== hasOddCrossingCount(segment, point),
    false,
  );
}

/** Even-odd containment, exact for arcs and for either winding. An open contour contains nothing. */
export function containsPoint(contour: Contour, point: Point): boolean {
  return contour.closed && isEnclosedBy(getSegments(contour), point);
}

/** Indexes the segments of `contour` by y, so that a containment test visits only one row of them. */
function createSegmentRows(contour: Contour, bounds: Bounds): BoundsGrid<Segment> {
  const rows = new BoundsGrid<Segment>(
    bounds,
    1,
    Math.ceil(countSegments(contour) / SEGMENTS_PER_ROW),
  );
  for (const segment of getSegments(contour)) {
    rows.insertEntry(segment, computePointBounds(findExtremePoints(segment)));
  }
  return rows;
}

function sampleContour(contour: Contour): Point[] {
  const segmentCount = countSegments(contour);
  return Array.from({ length: segmentCount === 0 ? 0 : SAMPLE_COUNT }, (_, sampleIndex) => {
    const position = ((sampleIndex + SAMPLE_FRACTION) / SAMPLE_COUNT) * segmentCount;
    return computeSegmentPoint(getSegment(contour, Math.floor(position)), position % 1);
  });
}

interface Container {
  readonly index: number;
  readonly area: number;
  readonly segmentRows: BoundsGrid<Segment>;
}

function containsMajority({ segmentRows }: Container, points: readonly Point[]): boolean {
  const innerPoints = points.filter((point) => isEnclosedBy(segmentRows.getEntries(point), point));
  return innerPoints.length > points.length / 2;
}

/** Returns the nesting of each of `contours`, whatever their winding. An open contour is never a parent. */
export function computeNesting(contours: readonly Contour[]): Nesting[] {
  const largestFirst = contours
    .map((contour, index) => ({
      contour,
      index,
      area: contour.closed ? Math.abs(computeSignedArea(contour)) : 0,
    }))
    .sort((first, second) => second.area - first.area);
  const sideCellCount = Math.ceil(Math.sqrt(contours.length));
  const grid = new BoundsGrid<Container>(computeBounds(contours), sideCellCount, sideCellCount);
  const nestings = new Array<Nesting>(contours.length);
  for (const { contour, index, area } of largestFirst) {
    const samples = sampleContour(contour);
    const parent = [...new Set(samples.flatMap((point) => grid.getEntries(point)))]
      .sort((first, second) => first.area - second.area)
      .find((container) => container.area > area && containsMajority(container, samples));
    nestings[index] = parent
      ? { parentIndex: parent.index, depth: nestings[parent.index].depth + 1 }
      : { parentIndex: null, depth: 0 };
    if (area > 0) {
      const bounds = computeBounds([contour]);
      grid.insertEntry({ index, area, segmentRows: createSegmentRows(contour, bounds) }, bounds);
    }
  }
  return nestings;
}
