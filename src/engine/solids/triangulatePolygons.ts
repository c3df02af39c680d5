import Constrainautor from '@kninnug/constrainautor';
import Delaunator from 'delaunator';

import { getNextHalfEdge, getTriangleIndex } from '../meshes/TriangleMesh';
import type { Polygon } from './polygon';

/** Delaunator's opposite of a half-edge on the convex hull. */
const NO_HALF_EDGE = -1;

const UNVISITED = 0;
const OUTSIDE = 1;
const INSIDE = 2;

/** Clockwise triangles that cover the convex hull of some polygons, and contain all their edges. */
interface Triangulation {
  /** The start vertex of each half-edge. */
  readonly corners: Uint32Array;
  readonly twins: Int32Array;
  /** For each vertex, the next one along its polygon. */
  readonly successors: Uint32Array;
}

/** Returns null when rounding made Delaunator skip a point. */
function triangulateHull(polygons: readonly Polygon[]): Triangulation | null {
  const vertexCount = polygons.reduce((sum, { length }) => sum + length, 0);
  const coordinates = new Float64Array(2 * vertexCount);
  const successors = new Uint32Array(vertexCount);
  let firstVertex = 0;
  for (const points of polygons) {
    points.forEach(({ x, y }, index) => {
      coordinates[2 * (firstVertex + index)] = x;
      coordinates[2 * (firstVertex + index) + 1] = y;
      successors[firstVertex + index] = firstVertex + ((index + 1) % points.length);
    });
    firstVertex += points.length;
  }
  const delaunay = new Delaunator(coordinates);
  const constrainer = new Constrainautor(delaunay);
  if (constrainer.untriangulatedPoints().length > 0) {
    return null;
  }
  successors.forEach((end, start) => constrainer.constrainOne(start, end));
  return { corners: delaunay.triangles, twins: delaunay.halfedges, successors };
}

function isPolygonEdge({ corners, successors }: Triangulation, halfEdge: number): boolean {
  const start = corners[halfEdge];
  const end = corners[getNextHalfEdge(halfEdge)];
  return successors[start] === end || successors[end] === start;
}

/** Flood fill from the hull. Crossing a polygon's edge changes between `OUTSIDE` and `INSIDE`. */
function classifyTriangles(triangulation: Triangulation): Uint8Array {
  const { twins } = triangulation;
  const sides = new Uint8Array(twins.length / 3);
  const pendingTriangles: number[] = [];
  function enterTriangle(halfEdge: number, isFromInside: boolean): void {
    const triangle = getTriangleIndex(halfEdge);
    if (sides[triangle] === UNVISITED) {
      sides[triangle] = isFromInside !== isPolygonEdge(triangulation, halfEdge) ? INSIDE : OUTSIDE;
      pendingTriangles.push(triangle);
    }
  }
  enterTriangle(twins.indexOf(NO_HALF_EDGE), false);
  for (const triangle of pendingTriangles) {
    for (let halfEdge = 3 * triangle; halfEdge < 3 * triangle + 3; halfEdge++) {
      if (twins[halfEdge] !== NO_HALF_EDGE) {
        enterTriangle(twins[halfEdge], sides[triangle] === INSIDE);
      }
    }
  }
  return sides;
}

/** Vertices are numbered through all polygons in order. */
export interface TriangulatedRegion {
  /** Three vertices for each counter-clockwise triangle. */
  readonly corners: readonly number[];
  /** Two vertices for each edge of the polygons, directed so that the region is on its left. */
  readonly boundary: readonly number[];
}

/**
 * Constrained Delaunay triangulation of the even-odd region of `polygons`, in O(n log n) time. They
 * may have either winding, and must not cross or touch. Returns null when two points coincide.
 */
export function triangulatePolygons(polygons: readonly Polygon[]): TriangulatedRegion | null {
  const triangulation = triangulateHull(polygons);
  if (!triangulation) {
    return null;
  }
  const corners: number[] = [];
  const boundary: number[] = [];
  classifyTriangles(triangulation).forEach((side, triangle) => {
    if (side !== INSIDE) {
      return;
    }
    for (let halfEdge = 3 * triangle + 2; halfEdge >= 3 * triangle; halfEdge--) {
      const start = triangulation.corners[halfEdge];
      corners.push(start);
      if (isPolygonEdge(triangulation, halfEdge)) {
        boundary.push(triangulation.corners[getNextHalfEdge(halfEdge)], start);
      }
    }
  });
  return { corners, boundary };
}
