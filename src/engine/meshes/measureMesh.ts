import type { Bounds3 } from '../../core/geometry/vector3';
import type { SolidMetrics } from '../protocol/solidApi';
import type { ConnectedMesh } from './topology';
import { countTriangles, countVertices, type TriangleMesh } from './TriangleMesh';

/** Requires at least one vertex. */
export function computeMeshBounds({ positions }: TriangleMesh): Bounds3 {
  const min: [number, number, number] = [Infinity, Infinity, Infinity];
  const max: [number, number, number] = [-Infinity, -Infinity, -Infinity];
  for (let axis = 0; axis < 3; axis++) {
    let [lowest, highest] = [min[axis], max[axis]];
    for (let offset = axis; offset < positions.length; offset += 3) {
      lowest = positions[offset] < lowest ? positions[offset] : lowest;
      highest = positions[offset] > highest ? positions[offset] : highest;
    }
    [min[axis], max[axis]] = [lowest, highest];
  }
  return { min, max };
}

/** Returns the signed volume by the divergence theorem; positive when the normals point outward. */
function computeVolume({ positions, indices, faces }: ConnectedMesh): number {
  let volume = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const vertex = 3 * indices[offset];
    const planeDistance =
      faces.normals[offset] * positions[vertex] +
      faces.normals[offset + 1] * positions[vertex + 1] +
      faces.normals[offset + 2] * positions[vertex + 2];
    volume += (faces.areas[offset / 3] * planeDistance) / 3;
  }
  return volume;
}

export function measureMesh(mesh: ConnectedMesh): SolidMetrics {
  const volumeMm3 = computeVolume(mesh);
  return {
    volumeMm3,
    bounds: computeMeshBounds(mesh),
    vertexCount: countVertices(mesh),
    triangleCount: countTriangles(mesh),
    openEdgeCount: mesh.openEdgeCount,
    isManifold: mesh.openEdgeCount === 0 && volumeMm3 > 0,
  };
}
