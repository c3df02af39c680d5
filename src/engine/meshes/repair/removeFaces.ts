import { getVector3 } from '../../../core/geometry/vector3';
import { hasTwoFaces, listSingularEdges, type LinkedMesh } from '../edgeRings';
import { computeFaces } from '../faces';
import { findShells } from '../shells';
import { countTriangles, getTriangleIndex } from '../TriangleMesh';
import { TripleIndex } from '../TripleIndex';
import { removeTriangles, type RepairStep } from './RepairStep';

/** A sheet whose projected area is a larger share of its area is a wall or a fin, and no body. */
const MIN_SHEET_FLATNESS = 0.7;

/** Returns the triangles at an edge without two faces, or with the same neighbour on two edges. */
function listIrregularTriangles({ rings }: LinkedMesh): number[] {
  const triangles: number[] = [];
  for (let first = 0; first < rings.length; first += 3) {
    const isRegular =
      hasTwoFaces(rings, first) &&
      hasTwoFaces(rings, first + 1) &&
      hasTwoFaces(rings, first + 2) &&
      getTriangleIndex(rings[first]) !== getTriangleIndex(rings[first + 1]);
    if (!isRegular) {
      triangles.push(first / 3);
    }
  }
  return triangles;
}

/**
 * Removes the faces without area, and every copy of a face after the first, in either winding.
 * A face without area that has three proper neighbours closes a T-junction, and stays.
 */
export function removeRedundantFaces(
  mesh: LinkedMesh,
): RepairStep & { readonly duplicateCount: number } {
  const triangles = listIrregularTriangles(mesh);
  const corners = new Uint32Array(3 * triangles.length);
  triangles.forEach((triangle, index) =>
    corners.set(getVector3(mesh.indices, triangle), 3 * index),
  );
  const { areas } = computeFaces({ positions: mesh.positions, indices: corners });
  const distinctFaces = new TripleIndex(triangles.length);
  const isRemoved = new Uint8Array(countTriangles(mesh));
  let duplicateCount = 0;
  triangles.forEach((triangle, index) => {
    const [first, second, third] = corners.subarray(3 * index, 3 * index + 3).sort();
    const knownCount = distinctFaces.size;
    if (areas[index] === 0) {
      isRemoved[triangle] = 1;
    } else if (distinctFaces.internTriple(first, second, third) < knownCount) {
      isRemoved[triangle] = 1;
      duplicateCount++;
    }
  });
  return { ...removeTriangles(mesh, isRemoved), duplicateCount };
}

/** At each edge with an odd number of faces above two, removes the smallest flat sheet. */
export function removeStraySheets(mesh: LinkedMesh): RepairStep {
  const oddEdges = listSingularEdges(mesh.rings).filter((halfEdges) => halfEdges.length % 2 === 1);
  if (oddEdges.length === 0) {
    return { mesh, changeCount: 0 };
  }
  const { shells, shellIndices } = findShells(mesh, computeFaces(mesh));
  const hasFreeEdge = new Uint8Array(shells.length);
  mesh.rings.forEach((next, halfEdge) => {
    hasFreeEdge[shellIndices[getTriangleIndex(halfEdge)]] |= Number(next === halfEdge);
  });
  const isStray = new Uint8Array(shells.length);
  for (const halfEdges of oddEdges) {
    const remaining = halfEdges
      .map((halfEdge) => shellIndices[getTriangleIndex(halfEdge)])
      .filter((shell) => !isStray[shell]);
    const sheets = remaining
      .filter((shell) => shells[shell].projectedArea > MIN_SHEET_FLATNESS * shells[shell].area)
      .sort(
        (first, second) =>
          hasFreeEdge[second] - hasFreeEdge[first] || shells[first].area - shells[second].area,
      );
    if (remaining.length > 2 && remaining.length % 2 === 1 && sheets.length > 0) {
      isStray[sheets[0]] = 1;
    }
  }
  return removeTriangles(
    mesh,
    Uint8Array.from(shellIndices, (shell) => isStray[shell]),
  );
}
