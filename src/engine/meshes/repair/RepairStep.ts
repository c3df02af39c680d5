import { linkMesh, type LinkedMesh } from '../edgeRings';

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
  const indices = new Uint32Array(mesh.indices.length);
  let indexCount = 0;
  for (let triangle = 0; triangle < isRemoved.length; triangle++) {
    for (let corner = 0; corner < 3 && !isRemoved[triangle]; corner++) {
      indices[indexCount++] = mesh.indices[3 * triangle + corner];
    }
  }
  return {
    mesh: linkMesh({ positions: mesh.positions, indices: indices.subarray(0, indexCount) }),
    changeCount: isRemoved.length - indexCount / 3,
  };
}
