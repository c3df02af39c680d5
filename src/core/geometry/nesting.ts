import { computeSignedArea } from './area';
import {
  areBoundsOverlapping,
  computeContourBounds,
  computePointBounds,
  findExtremePoints,
  isWithinBounds,
  mergeBounds,
  type Bounds,
} from './bounds';
import { BoundsGrid } from './BoundsGrid';
import { countSegments, getSegment, getSegments, type Contour, type Segment } from './contour';
import { computeDistance, type Point } from './point';
import { computeArc, computeSegmentPoint } from './segment';

/**
 * Where the points lie that vote on a contour's containment. Several tolerate contact with the
 * parent. None is a midpoint, because symmetric shapes touch each other there.
 */
const SAMPLE_FRACTIONS = [0.074, 0.274, 0.474, 0.674, 0.874];
/** Fewer segments in a row make a containment test faster and its index larger. */
const SEGMENTS_PER_ROW = 8;

interface Nesting {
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
  return SAMPLE_FRACTIONS.map((fraction) => {
    const position = fraction * segmentCount;
    return computeSegmentPoint(getSegment(contour, Math.floor(position)), position % 1);
  });
}

interface Shape {
  readonly contour: Contour;
  readonly area: number;
  readonly bounds: Bounds;
  /** In the latest list of contours, as is `parent`. */
  index: number;
  parent?: Shape;
  /** Built for the first containment test, which most holes never get. */
  segmentRows?: BoundsGrid<Segment>;
}

function containsMajority(shape: Shape, points: readonly Point[]): boolean {
  const segmentRows = (shape.segmentRows ??= createSegmentRows(shape.contour, shape.bounds));
  const innerPoints = points.filter((point) => isEnclosedBy(segmentRows.getEntries(point), point));
  return innerPoints.length > points.length / 2;
}

/** Returns the smallest of the larger shapes in `grid` that surrounds `shape`. */
function findParent({ contour, area }: Shape, grid: BoundsGrid<Shape>): Shape | undefined {
  const samples = countSegments(contour) === 0 ? [] : sampleContour(contour);
  const candidates = new Set<Shape>();
  for (const point of samples) {
    for (const candidate of grid.getEntries(point)) {
      if (candidate.area > area && isWithinBounds(point, candidate.bounds)) {
        candidates.add(candidate);
      }
    }
  }
  return [...candidates]
    .sort((first, second) => first.area - second.area)
    .find((candidate) => containsMajority(candidate, samples));
}

/** Returns the `shapes` that one of `changedShapes` may surround, or may have surrounded. */
function selectAffectedShapes(shapes: readonly Shape[], changedShapes: readonly Shape[]): Shape[] {
  const changedBounds = mergeBounds(changedShapes.map(({ bounds }) => bounds));
  const maxArea = changedShapes.reduce((largest, { area }) => Math.max(largest, area), 0);
  return shapes.filter(
    ({ area, bounds }) => area < maxArea && areBoundsOverlapping(bounds, changedBounds),
  );
}

/** Sets the parent of each of `staleShapes` to one of `shapes`. */
function assignParents(staleShapes: readonly Shape[], shapes: readonly Shape[]): void {
  const staleBounds = mergeBounds(staleShapes.map(({ bounds }) => bounds));
  const sideCellCount = Math.ceil(Math.sqrt(staleShapes.length));
  const grid = new BoundsGrid<Shape>(staleBounds, sideCellCount, sideCellCount);
  for (const shape of shapes) {
    if (shape.area > 0 && areBoundsOverlapping(shape.bounds, staleBounds)) {
      grid.insertEntry(shape, shape.bounds);
    }
  }
  for (const shape of staleShapes) {
    shape.parent = findParent(shape, grid);
  }
}

function countAncestors({ parent }: Shape): number {
  let ancestorCount = 0;
  for (let ancestor = parent; ancestor; ancestor = ancestor.parent) {
    ancestorCount++;
  }
  return ancestorCount;
}

export type NestingFunction = (contours: readonly Contour[]) => Nesting[];

/**
 * Returns a `computeNesting` that remembers its last argument. It tests containment only for the
 * contours that are new, by identity, and for those near a new or a removed one.
 */
export function createIncrementalNesting(getBounds = computeContourBounds): NestingFunction {
  const knownShapes = new Map<Contour, Shape>();

  return (contours) => {
    const addedShapes: Shape[] = [];
    const shapes = contours.map((contour, index) => {
      let shape = knownShapes.get(contour);
      if (!shape) {
        const area = contour.closed ? Math.abs(computeSignedArea(contour)) : 0;
        shape = { contour, index, area, bounds: getBounds(contour) };
        knownShapes.set(contour, shape);
        addedShapes.push(shape);
      }
      shape.index = index;
      return shape;
    });
    const removedShapes = [...knownShapes.values()].filter(
      (shape) => shapes[shape.index] !== shape,
    );
    removedShapes.forEach(({ contour }) => knownShapes.delete(contour));
    const affectedShapes = selectAffectedShapes(shapes, addedShapes.concat(removedShapes));
    const staleShapes = [...new Set(addedShapes.concat(affectedShapes))];
    if (staleShapes.length > 0) {
      assignParents(staleShapes, shapes);
    }
    return shapes.map((shape) => ({
      parentIndex: shape.parent?.index ?? null,
      depth: countAncestors(shape),
    }));
  };
}

/** Returns the nesting of each of `contours`, whatever their winding. An open contour is never a parent. */
export function computeNesting(contours: readonly Contour[]): Nesting[] {
  return createIncrementalNesting()(contours);
}
