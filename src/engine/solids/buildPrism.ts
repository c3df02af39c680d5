import type { TriangleMesh } from '../meshes/TriangleMesh';
import type { Polygon } from './polygon';
import { findContactGroups, type ContactDistances } from './polygonContact';
import { triangulatePolygons, type TriangulatedRegion } from './triangulatePolygons';

/** The triangulator's predicates are exact, so this only has to exceed the contact test's rounding. */
const CONTACT_DISTANCES_MM: ContactDistances = { withinPolygon: 1e-6, betweenPolygons: 1e-6 };

/** Point `i` of the polygons is vertex `2i` at the bottom and `2i + 1` at the top. */
function listPositions(polygons: readonly Polygon[], height: number): Float32Array {
  const positions: number[] = [];
  polygons.forEach((points) => points.forEach(({ x, y }) => positions.push(x, y, 0, x, y, height)));
  return new Float32Array(positions);
}

function listIndices({ corners, boundary }: TriangulatedRegion): Uint32Array {
  const indices: number[] = [];
  for (let offset = 0; offset < corners.length; offset += 3) {
    const a = 2 * corners[offset];
    const b = 2 * corners[offset + 1];
    const c = 2 * corners[offset + 2];
    indices.push(a, c, b, a + 1, b + 1, c + 1);
  }
  for (let offset = 0; offset < boundary.length; offset += 2) {
    const start = 2 * boundary[offset];
    const end = 2 * boundary[offset + 1];
    indices.push(start, end, end + 1, start, end + 1, start + 1);
  }
  return new Uint32Array(indices);
}

/**
 * Extrudes the even-odd region of `polygons` from z = 0 to `height`, with exactly their points. Each
 * polygon must have an area. Returns null when any two edges meet.
 */
export function buildPrism(polygons: readonly Polygon[], height: number): TriangleMesh | null {
  const hasContact = findContactGroups(polygons, CONTACT_DISTANCES_MM).length > 0;
  const region = hasContact ? null : triangulatePolygons(polygons);
  return region && { positions: listPositions(polygons, height), indices: listIndices(region) };
}
