import { getBoundsCorners3, type Bounds3 } from '../../src/core/geometry/vector3';
import type { DisplayMesh } from '../../src/core/rendering/displayMesh';

/** Returns the corners and the bottom face of a cube that stands on the origin. */
export function createCubeMesh(sideMm: number): DisplayMesh {
  const half = sideMm / 2;
  const bounds: Bounds3 = { min: [-half, -half, 0], max: [half, half, sideMm] };
  return {
    bounds,
    positions: new Float32Array(getBoundsCorners3(bounds).flat()),
    normals: new Int8Array(24),
    indices: new Uint16Array([0, 2, 4, 4, 2, 6]),
    creaseEdges: new Float32Array(),
    smoothEdges: new Float32Array(),
    smoothEdgeNormals: new Int8Array(),
  };
}
