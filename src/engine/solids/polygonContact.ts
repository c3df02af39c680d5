import type { Segment } from '../../core/geometry/contour';
import { visitOverlappingPairs, type Box } from '../../core/geometry/overlappingPairs';
import { computeCrossProduct, subtractVectors, type Point } from '../../core/geometry/point';
import { computeSegmentDistance } from '../../core/geometry/segment';
import { UnionFind } from '../UnionFind';
import type { Polygon } from './polygon';

/** Edges that are nearer than these distances touch. */
export interface ContactDistances {
  readonly withinPolygon: number;
  /** At least `withinPolygon`. */
  readonly betweenPolygons: number;
}

interface Chord extends Segment, Box {
  readonly polygonIndex: number;
}

function isStraddling({ start, end }: Segment, other: Segment): boolean {
  const computeSide = (point: Point): number =>
    computeCrossProduct(subtractVectors(end, start), subtractVectors(point, start));
  return computeSide(other.start) * computeSide(other.end) < 0;
}

function hasEndNear({ start, end }: Segment, other: Segment, distance: number): boolean {
  return (
    computeSegmentDistance(other, start) < distance || computeSegmentDistance(other, end) < distance
  );
}

function areInContact(first: Chord, second: Chord, distances: ContactDistances): boolean {
  const isSamePolygon = first.polygonIndex === second.polygonIndex;
  if (isSamePolygon && (first.end === second.start || second.end === first.start)) {
    return false;
  }
  const distance = isSamePolygon ? distances.withinPolygon : distances.betweenPolygons;
  return (
    (isStraddling(first, second) && isStraddling(second, first)) ||
    hasEndNear(first, second, distance) ||
    hasEndNear(second, first, distance)
  );
}

/** Adjacent chords share a point object. Each box is widened by `margin`. */
function listChords(polygons: readonly Polygon[], margin: number): Chord[] {
  const chords: Chord[] = [];
  polygons.forEach((points, polygonIndex) =>
    points.forEach((start, index) => {
      const end = points[(index + 1) % points.length];
      chords.push({
        start,
        end,
        bulge: 0,
        polygonIndex,
        minX: Math.min(start.x, end.x),
        minY: Math.min(start.y, end.y),
        maxX: Math.max(start.x, end.x) + margin,
        maxY: Math.max(start.y, end.y) + margin,
      });
    }),
  );
  return chords;
}

/**
 * Returns the indices of the `polygons` that cross or touch, in connected groups. A polygon that
 * only meets itself is a group of one.
 */
export function findContactGroups(
  polygons: readonly Polygon[],
  distances: ContactDistances,
): number[][] {
  const sets = new UnionFind(polygons.length);
  const indicesInContact = new Set<number>();
  visitOverlappingPairs(listChords(polygons, distances.betweenPolygons), (first, second) => {
    if (areInContact(first, second, distances)) {
      indicesInContact.add(first.polygonIndex).add(second.polygonIndex);
      sets.mergeSets(first.polygonIndex, second.polygonIndex);
    }
  });
  const groupsByRoot = new Map<number, number[]>();
  for (const index of indicesInContact) {
    const group = groupsByRoot.get(sets.findRoot(index)) ?? [];
    groupsByRoot.set(sets.findRoot(index), group);
    group.push(index);
  }
  return [...groupsByRoot.values()];
}
