import type { LinkedMesh } from '../edgeRings';
import { getTriangleIndex } from '../TriangleMesh';

/** The mesh after one step of a repair, and how many elements that step changed. */
export interface RepairStep {
  readonly mesh: LinkedMesh;
  readonly changeCount: number;
}

/** Removes the triangles whose entry in `isRemoved` is 1. */
export function removeTriangles(mesh: LinkedMesh, isRemoved: Uint8Array): RepairStep {
  if (!isRemoved.includes(1)) {
    return { mesh, changeCount: 0 };
  }
  const firstHalfEdges = new Int32Array(isRemoved.length);
  let indexCount = 0;
  for (let triangle = 0; triangle < isRemoved.length; triangle++) {
    firstHalfEdges[triangle] = indexCount;
    indexCount += isRemoved[triangle] ? 0 : 3;
  }
  const indices = new Uint32Array(indexCount);
  const rings = new Int32Array(indexCount);
  for (let halfEdge = 0, keptCount = 0; keptCount < indexCount; halfEdge++) {
    if (isRemoved[getTriangleIndex(halfEdge)]) {
      continue;
    }
    let next = mesh.rings[halfEdge];
    while (isRemoved[getTriangleIndex(next)]) {
      next = mesh.rings[next];
    }
    indices[keptCount] = mesh.indices[halfEdge];
    rings[keptCount++] = firstHalfEdges[getTriangleIndex(next)] + (next % 3);
  }
  return {
    mesh: { positions: mesh.positions, indices, rings },
    changeCount: isRemoved.length - indexCount / 3,
  };
}
