import Constrainautor from '@kninnug/constrainautor';
import Delaunator from 'delaunator';

import { getNextHalfEdge, getTriangleIndex, type TriangleMesh } from '../meshes/TriangleMesh';
import type { Polygon } from './polygon';
import { findContactGroups, type ContactDistances } from './polygonContact';

/** The triangulator's predicates are exact, so this only has to exceed the contact test's rounding. */
const CONTACT_DISTANCES_MM: ContactDistances = { withinPolygon: 1e-6, betweenPolygons: 1e-6 };
/** Delaunator's opposite of a half-edge on the convex hull. */
const NO_HALF_EDGE = -1;

const UNVISITED = 0;
const OUTSIDE = 1;
const INSIDE = 2;

/** Clockwise triangles that cover the convex hull of some polygons, and contain all their edges. */
interface Triangulation {
  /** Packed x, y pairs. */
  readonly coordinates: Float64Array;
  /** The start vertex of each half-edge. */
  readonly corners: Uint32Array;
  readonly twins: Int32Array;
  /** For each vertex, the next one along its polygon. */
  readonly successors: Uint32Array;
}

/** Constrained Delaunay triangulation. Returns null when rounding made Delaunator skip a point. */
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
  return { coordinates, corners: delaunay.triangles, twins: delaunay.halfedges, successors };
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

/** Vertex `i` of the triangulation is vertex `2i` at the bottom and `2i + 1` at the top. */
function extrudeTriangulation(triangulation: Triangulation, height: number): TriangleMesh {
  const { coordinates, corners, successors } = triangulation;
  const positions = new Float32Array(6 * successors.length);
  successors.forEach((_, vertex) => {
    const x = coordinates[2 * vertex];
    const y = coordinates[2 * vertex + 1];
    positions.set([x, y, 0, x, y, height], 6 * vertex);
  });
  const indices: number[] = [];
  classifyTriangles(triangulation).forEach((side, triangle) => {
    if (side !== INSIDE) {
      return;
    }
    const a = 2 * corners[3 * triangle];
    const b = 2 * corners[3 * triangle + 1];
    const c = 2 * corners[3 * triangle + 2];
    indices.push(a, b, c, a + 1, c + 1, b + 1);
    for (let halfEdge = 3 * triangle; halfEdge < 3 * triangle + 3; halfEdge++) {
      if (isPolygonEdge(triangulation, halfEdge)) {
        const start = 2 * corners[halfEdge];
        const end = 2 * corners[getNextHalfEdge(halfEdge)];
        indices.push(end, start, start + 1, end, start + 1, end + 1);
      }
    }
  });
  return { positions, indices: new Uint32Array(indices) };
}

/**
 * Extrudes the even-odd region of `polygons` from z = 0 to `height`, in O(n log n) time and with
 * exactly their points. Each polygon must have an area. Returns null when any two edges meet.
 */
export function buildPrism(polygons: readonly Polygon[], height: number): TriangleMesh | null {
  if (findContactGroups(polygons, CONTACT_DISTANCES_MM).length > 0) {
    return null;
  }
  const triangulation = triangulateHull(polygons);
  return triangulation && extrudeTriangulation(triangulation, height);
}
