import { computePointBounds, findExtremePoints, type Bounds } from './bounds';
import { getSegments, type Contour } from './contour';
import { findSegmentCrossings } from './findCrossings';
import { visitOverlappingPairs, type Box } from './overlappingPairs';
import type { Point } from './point';

interface ContourCrossing {
  /** The same contour twice where it crosses itself. */
  readonly contours: readonly [Contour, Contour];
  readonly point: Point;
}

interface ContourBox extends Box {
  readonly contour: Contour;
  readonly isAdded: boolean;
}

function createBox(
  { minX, minY, maxX, maxY }: Box,
  contour: Contour,
  isAdded: boolean,
): ContourBox {
  return { minX, minY, maxX, maxY, contour, isAdded };
}

/** Returns the `keptContours` whose bounding box overlaps that of a segment of `addedContours`. */
function findNeighbours(
  addedContours: readonly Contour[],
  keptContours: readonly Contour[],
  getBounds: (contour: Contour) => Bounds,
): Contour[] {
  if (addedContours.length === 0 || keptContours.length === 0) {
    return [];
  }
  const addedBoxes = addedContours.flatMap((contour) =>
    getSegments(contour).map((segment) =>
      createBox(computePointBounds(findExtremePoints(segment)), contour, true),
    ),
  );
  const keptBoxes = keptContours.map((contour) => createBox(getBounds(contour), contour, false));
  const neighbours = new Set<Contour>();
  visitOverlappingPairs(addedBoxes.concat(keptBoxes), (first, second) => {
    if (first.isAdded !== second.isAdded) {
      neighbours.add(first.isAdded ? second.contour : first.contour);
    }
  });
  return [...neighbours];
}

function findContourCrossings(contours: readonly Contour[], tolerance: number): ContourCrossing[] {
  const segmentLists = contours.map(getSegments);
  const owners = segmentLists.flatMap((segments, index) => segments.map(() => contours[index]));
  return findSegmentCrossings(segmentLists.flat(), tolerance).map(
    ({ firstIndex, secondIndex, point }) => ({
      contours: [owners[firstIndex], owners[secondIndex]],
      point,
    }),
  );
}

/**
 * Returns a function that finds where contours, flattened to `tolerance`, cross themselves or each
 * other. It remembers its last argument, and tests only the new contours and their neighbours.
 */
export function createIncrementalCrossings(
  tolerance: number,
  getBounds: (contour: Contour) => Bounds,
): (contours: readonly Contour[]) => Point[] {
  let knownContours = new Set<Contour>();
  let crossings: ContourCrossing[] = [];

  return (contours) => {
    const currentContours = new Set(contours);
    const isAdded = (contour: Contour): boolean => !knownContours.has(contour);
    const addedContours = contours.filter(isAdded);
    const keptContours = contours.filter((contour) => !isAdded(contour));
    const neighbours = findNeighbours(addedContours, keptContours, getBounds);
    const addedCrossings = findContourCrossings(addedContours.concat(neighbours), tolerance).filter(
      (crossing) => crossing.contours.some(isAdded),
    );
    crossings = crossings
      .filter((crossing) => crossing.contours.every((contour) => currentContours.has(contour)))
      .concat(addedCrossings);
    knownContours = currentContours;
    return crossings.map(({ point }) => point);
  };
}
