import { computePointBounds } from '../../core/geometry/bounds';
import { offsetPoint3, type Vector3 } from '../../core/geometry/vector3';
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

/** Returns the packed minimum x, maximum x, minimum y and maximum y of each triangle. */
function computeFootprints({ positions, indices }: ConnectedMesh): Float32Array {
  const footprints = new Float32Array((4 * indices.length) / 3);
  for (let triangle = 0; triangle < indices.length / 3; triangle++) {
    for (let axis = 0; axis < 2; axis++) {
      const a = positions[3 * indices[3 * triangle] + axis];
      const b = positions[3 * indices[3 * triangle + 1] + axis];
      const c = positions[3 * indices[3 * triangle + 2] + axis];
      footprints[4 * triangle + 2 * axis] = Math.min(a, b, c);
      footprints[4 * triangle + 2 * axis + 1] = Math.max(a, b, c);
    }
  }
  return footprints;
}

/** Returns the distance at which the ray leaves through `triangle`, or Infinity (Plücker side test). */
function findTriangleExit(
  { positions, indices, faces: { normals } }: ConnectedMesh,
  triangle: number,
  origin: Vector3,
  direction: Vector3,
): number {
  const offset = 3 * triangle;
  const cosine =
    normals[offset] * direction[0] +
    normals[offset + 1] * direction[1] +
    normals[offset + 2] * direction[2];
  if (cosine <= 0) {
    return Infinity;
  }
  const a = 3 * indices[offset];
  const b = 3 * indices[offset + 1];
  const c = 3 * indices[offset + 2];
  const planeDistance =
    normals[offset] * (positions[a] - origin[0]) +
    normals[offset + 1] * (positions[a + 1] - origin[1]) +
    normals[offset + 2] * (positions[a + 2] - origin[2]);
  const isHit =
    planeDistance > 0 &&
    computeEdgeSide(positions, a, b, origin, direction) >= 0 &&
    computeEdgeSide(positions, b, c, origin, direction) >= 0 &&
    computeEdgeSide(positions, c, a, origin, direction) >= 0;
  return isHit ? planeDistance / cosine : Infinity;
}

/** Returns the distance at which a ray along the unit `direction` first leaves the solid. */
export type ExitFinder = (origin: Vector3, direction: Vector3) => number;

/** No result exceeds `maxDistance`, so a ray tests only the triangles that it can reach in x and y. */
export function createExitFinder(mesh: ConnectedMesh, maxDistance: number): ExitFinder {
  const footprints = computeFootprints(mesh);
  return (origin, direction) => {
    const end = offsetPoint3(origin, direction, maxDistance);
    const { minX, maxX, minY, maxY } = computePointBounds(
      [origin, end].map(([x, y]) => ({ x, y })),
    );
    let nearestDistance = maxDistance;
    for (let offset = 0; offset < footprints.length; offset += 4) {
      if (
        footprints[offset] <= maxX &&
        footprints[offset + 1] >= minX &&
        footprints[offset + 2] <= maxY &&
        footprints[offset + 3] >= minY
      ) {
        const distance = findTriangleExit(mesh, offset >> 2, origin, direction);
        nearestDistance = Math.min(nearestDistance, distance);
      }
    }
    return nearestDistance;
  };
}
