import { hasTwoFaces, linkMesh, type LinkedMesh } from '../edgeRings';
import { computeFaces, type Faces } from '../faces';
import { computeVertexDistance, getNextHalfEdge, getTriangleIndex } from '../TriangleMesh';

/** A run of caps along one edge loses at least one cap in each pass. */
const MAX_PASS_COUNT = 8;
/** Bounds the search around a vertex, which keeps a pass linear. */
const MAX_VALENCE = 64;

function findLongestHalfEdge(mesh: LinkedMesh, triangle: number): number {
  const measureLength = (halfEdge: number): number =>
    computeVertexDistance(mesh, mesh.indices[halfEdge], mesh.indices[getNextHalfEdge(halfEdge)]);
  return [3 * triangle, 3 * triangle + 1, 3 * triangle + 2].reduce((longest, halfEdge) =>
    measureLength(halfEdge) > measureLength(longest) ? halfEdge : longest,
  );
}

/** Tells whether a closed fan surrounds the start of `firstHalfEdge`, with no edge to `vertex`. */
function canConnect(
  { indices, rings }: LinkedMesh,
  firstHalfEdge: number,
  vertex: number,
): boolean {
  let halfEdge = firstHalfEdge;
  for (let step = 0; step < MAX_VALENCE; step++) {
    if (!hasTwoFaces(rings, halfEdge) || indices[rings[halfEdge]] === vertex) {
      return false;
    }
    halfEdge = getNextHalfEdge(rings[halfEdge]);
    if (halfEdge === firstHalfEdge) {
      return true;
    }
  }
  return false;
}

/**
 * Replaces each cap (a face of three collinear vertices) and the face across its long edge by two
 * faces with area, through an edge flip. The surface and the number of faces stay the same.
 * Returns the result with its faces.
 */
export function flipCaps(
  mesh: LinkedMesh,
  passCount = MAX_PASS_COUNT,
): { mesh: LinkedMesh; faces: Faces } {
  const faces = computeFaces(mesh);
  const { areas } = faces;
  if (passCount === 0 || !areas.includes(0)) {
    return { mesh, faces };
  }
  const indices = mesh.indices.slice();
  const touchedVertices = new Set<number>();
  areas.forEach((area, triangle) => {
    if (area > 0) {
      return;
    }
    const base = findLongestHalfEdge(mesh, triangle);
    const twin = mesh.rings[base];
    const apexCorner = getNextHalfEdge(getNextHalfEdge(base));
    const farCorner = getNextHalfEdge(getNextHalfEdge(twin));
    const quad = [base, twin, apexCorner, farCorner].map((corner) => mesh.indices[corner]);
    const [, , apex, far] = quad;
    if (
      areas[getTriangleIndex(twin)] > 0 &&
      hasTwoFaces(mesh.rings, base) &&
      !quad.some((vertex) => touchedVertices.has(vertex)) &&
      canConnect(mesh, apexCorner, far)
    ) {
      indices[base] = far;
      indices[twin] = apex;
      quad.forEach((vertex) => touchedVertices.add(vertex));
    }
  });
  return touchedVertices.size === 0
    ? { mesh, faces }
    : flipCaps(linkMesh({ positions: mesh.positions, indices }), passCount - 1);
}
