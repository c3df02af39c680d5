import type { Bounds3 } from '../../core/geometry/vector3';
import type { SolidMetrics } from '../protocol/solidApi';
import type { ConnectedMesh } from './topology';
import { countTriangles, countVertices, type TriangleMesh } from './TriangleMesh';

/** Requires at least one vertex. */
export function computeMeshBounds({ positions }: TriangleMesh): Bounds3 {
  const min: [number, number, number] = [Infinity, Infinity, Infinity];
  const max: [number, number, number] = [-Infinity, -Infinity, -Infinity];
  for (let offset = 0; offset < positions.length; offset++) {
    const axis = offset % 3;
    min[axis] = Math.min(min[axis], positions[offset]);
    max[axis] = Math.max(max[axis], positions[offset]);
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
