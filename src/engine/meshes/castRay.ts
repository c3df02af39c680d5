import type { Vector3 } from '../../core/geometry/vector3';
import type { ConnectedMesh } from './topology';

/** Returns the scalar triple product of `direction` with two vertices relative to `origin`. */
function computeEdgeSide(
  positions: Float32Array,
  start: number,
  end: number,
  origin: Vector3,
  direction: Vector3,
): number {
  const startX = positions[start] - origin[0];
  const startY = positions[start + 1] - origin[1];
  const startZ = positions[start + 2] - origin[2];
  const endX = positions[end] - origin[0];
  const endY = positions[end + 1] - origin[1];
  const endZ = positions[end + 2] - origin[2];
  return (
    direction[0] * (startY * endZ - startZ * endY) +
    direction[1] * (startZ * endX - startX * endZ) +
    direction[2] * (startX * endY - startY * endX)
  );
}

/**
 * Returns the distance at which a ray along the unit `direction` first leaves the solid, or
 * Infinity when it never does. Every triangle is tested (Plücker side test).
 */
export function findExitDistance(mesh: ConnectedMesh, origin: Vector3, direction: Vector3): number {
  const { positions, indices } = mesh;
  const { normals } = mesh.faces;
  let nearestDistance = Infinity;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const cosine =
      normals[offset] * direction[0] +
      normals[offset + 1] * direction[1] +
      normals[offset + 2] * direction[2];
    if (cosine <= 0) {
      continue;
    }
    const a = 3 * indices[offset];
    const b = 3 * indices[offset + 1];
    const c = 3 * indices[offset + 2];
    const planeDistance =
      normals[offset] * (positions[a] - origin[0]) +
      normals[offset + 1] * (positions[a + 1] - origin[1]) +
      normals[offset + 2] * (positions[a + 2] - origin[2]);
    if (
      planeDistance > 0 &&
      planeDistance < nearestDistance * cosine &&
      computeEdgeSide(positions, a, b, origin, direction) >= 0 &&
      computeEdgeSide(positions, b, c, origin, direction) >= 0 &&
      computeEdgeSide(positions, c, a, origin, direction) >= 0
    ) {
      nearestDistance = planeDistance / cosine;
    }
  }
  return nearestDistance;
}
