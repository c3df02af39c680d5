import { MeshoptSimplifier } from 'meshoptimizer/simplifier';

import { connectMesh, type ConnectedMesh } from './topology';
import { countTriangles, removeUnusedVertices } from './TriangleMesh';

/** Relative to the mesh's extent. At 1 only the triangle count ends the simplification. */
const MAX_RELATIVE_ERROR = 1;

/**
 * Returns `mesh` with at most `maxTriangleCount` triangles, for display. It collapses edges by
 * quadric error, and clusters vertices when the topology stops that, as in a triangle soup.
 */
export async function decimateMesh(
  mesh: ConnectedMesh,
  maxTriangleCount: number,
): Promise<ConnectedMesh> {
  if (countTriangles(mesh) <= maxTriangleCount) {
    return mesh;
  }
  await MeshoptSimplifier.ready;
  const { positions } = mesh;
  const maxIndexCount = 3 * maxTriangleCount;
  const { simplify, simplifySloppy } = MeshoptSimplifier;
  const [collapsed] = simplify(mesh.indices, positions, 3, maxIndexCount, MAX_RELATIVE_ERROR);
  const isUsable = (indices: Uint32Array): boolean =>
    indices.length > 0 && indices.length <= maxIndexCount;
  const [simplified] = isUsable(collapsed)
    ? [collapsed]
    : simplifySloppy(mesh.indices, positions, 3, null, maxIndexCount, MAX_RELATIVE_ERROR);
  const indices = isUsable(simplified) ? simplified : mesh.indices.slice(0, maxIndexCount);
  return connectMesh(removeUnusedVertices({ positions, indices }));
}
