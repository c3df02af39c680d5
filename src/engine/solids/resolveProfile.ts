import type { CrossSection, ManifoldToplevel, Vec2 } from 'manifold-3d';

import { computeSignedArea } from '../../core/geometry/area';
import { computeBounds } from '../../core/geometry/bounds';
import {
  createPolygon,
  getSegments,
  type Contour,
  type Segment,
} from '../../core/geometry/contour';
import { visitOverlappingPairs, type Box } from '../../core/geometry/overlappingPairs';
import { computeCrossProduct, subtractVectors, type Point } from '../../core/geometry/point';
import { computeSegmentDistance } from '../../core/geometry/segment';
import { runWithHandles, type TrackHandle } from './handleScope';
import { EXPORT_TESSELLATION, tessellateContour } from './tessellation';

/** Nearer contours touch: a file's float32 or decimal coordinates could merge them. */
const CONTACT_DISTANCE_MM = 0.001;
/** Opens each point of contact to twice this. It also shrinks the contours that touch by as much. */
const INSET_MM = 0.005;
/** An inset polygon whose bounds are this near to those of a contour is that contour. */
const MATCH_DISTANCE_MM = 0.05;
const MIN_AREA_MM2 = 1e-6;

interface Chord extends Segment, Box {
  readonly contourIndex: number;
  readonly index: number;
  readonly nextIndex: number;
}

function isStraddling({ start, end }: Segment, other: Segment): boolean {
  const computeSide = (point: Point): number =>
    computeCrossProduct(subtractVectors(end, start), subtractVectors(point, start));
  return computeSide(other.start) * computeSide(other.end) < 0;
}

function areInContact(first: Chord, second: Chord): boolean {
  const areAdjacent =
    first.contourIndex === second.contourIndex &&
    (first.nextIndex === second.index || second.nextIndex === first.index);
  const isNearEnd = (chord: Chord, { start, end }: Chord): boolean =>
    Math.min(computeSegmentDistance(chord, start), computeSegmentDistance(chord, end)) <
    CONTACT_DISTANCE_MM;
  return (
    !areAdjacent &&
    ((isStraddling(first, second) && isStraddling(second, first)) ||
      isNearEnd(first, second) ||
      isNearEnd(second, first))
  );
}

function listChords(points: readonly Point[], contourIndex: number): Chord[] {
  return getSegments(createPolygon(points)).map(({ start, end }, index) => ({
    start,
    end,
    bulge: 0,
    contourIndex,
    index,
    nextIndex: (index + 1) % points.length,
    minX: Math.min(start.x, end.x),
    minY: Math.min(start.y, end.y),
    maxX: Math.max(start.x, end.x) + CONTACT_DISTANCE_MM,
    maxY: Math.max(start.y, end.y) + CONTACT_DISTANCE_MM,
  }));
}

/** Returns the indices of the polygons that cross or touch any polygon. */
function findPolygonsInContact(polygons: readonly Point[][]): Set<number> {
  const contourIndices = new Set<number>();
  visitOverlappingPairs(polygons.flatMap(listChords), (first, second) => {
    if (areInContact(first, second)) {
      contourIndices.add(first.contourIndex).add(second.contourIndex);
    }
  });
  return contourIndices;
}

/** From the largest down, a shape that lies mostly on material is a hole, and any other adds material. */
function combineShapes(shapes: readonly CrossSection[], trackHandle: TrackHandle): CrossSection {
  return [...shapes]
    .sort((first, second) => second.area() - first.area())
    .reduce((region, shape) => {
      const isHole = trackHandle(region.intersect(shape)).area() > shape.area() / 2;
      return trackHandle(isHole ? region.subtract(shape) : region.add(shape));
    });
}

function haveSameBounds(first: Contour, second: Contour): boolean {
  const [firstBounds, secondBounds] = [computeBounds([first]), computeBounds([second])];
  return (['minX', 'minY', 'maxX', 'maxY'] as const).every(
    (side) => Math.abs(firstBounds[side] - secondBounds[side]) < MATCH_DISTANCE_MM,
  );
}

/**
 * Returns the region of the closed ones of `contours` as contours that neither cross nor touch, so
 * that its extrusion is manifold in every format. A contour without contact keeps its arcs.
 */
export function resolveProfile(
  contours: readonly Contour[],
  manifold: ManifoldToplevel,
): Contour[] {
  const closedContours = contours.filter(({ closed }) => closed);
  const polygons = closedContours.map((contour) => tessellateContour(contour, EXPORT_TESSELLATION));
  const indicesInContact = findPolygonsInContact(polygons);
  const freeContours = closedContours.filter(
    (contour, index) =>
      !indicesInContact.has(index) && Math.abs(computeSignedArea(contour)) > MIN_AREA_MM2,
  );
  if (indicesInContact.size === 0) {
    return freeContours;
  }
  const insetPolygons = runWithHandles((trackHandle) => {
    const shapes = polygons.map((points) =>
      trackHandle(manifold.CrossSection.nonZero([points.map(({ x, y }): Vec2 => [x, y])])),
    );
    const inset = trackHandle(combineShapes(shapes, trackHandle).offset(-INSET_MM, 'Miter'));
    return trackHandle(inset.simplify(CONTACT_DISTANCE_MM)).toPolygons();
  });
  return insetPolygons
    .map((points) => createPolygon(points.map(([x, y]) => ({ x, y }))))
    .map((polygon) => freeContours.find((contour) => haveSameBounds(contour, polygon)) ?? polygon);
}
