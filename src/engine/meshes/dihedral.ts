import { CREASE_ANGLE_RAD } from '../../core/rendering/solidShading';
import { NO_TWIN, type ConnectedMesh } from './topology';
import { getNextHalfEdge, getTriangleIndex } from './TriangleMesh';

const CREASE_COSINE = Math.cos(CREASE_ANGLE_RAD);
/** Faces that differ by less than about 0.1° count as coplanar, which absorbs float32 noise. */
const COPLANAR_COSINE = 1 - 2e-6;

function computeDihedralCosine(
  { faces: { normals }, twins }: ConnectedMesh,
  halfEdge: number,
): number {
  const first = 3 * getTriangleIndex(halfEdge);
  const second = 3 * getTriangleIndex(twins[halfEdge]);
  return (
    normals[first] * normals[second] +
    normals[first + 1] * normals[second + 1] +
    normals[first + 2] * normals[second + 2]
  );
}

/** Returns whether `halfEdge` is open, or its faces meet at more than the crease angle. */
export function isCrease(mesh: ConnectedMesh, halfEdge: number): boolean {
  return mesh.twins[halfEdge] === NO_TWIN || computeDihedralCosine(mesh, halfEdge) < CREASE_COSINE;
}

/** Returns whether the face across `halfEdge` bends away from the outside. False when open. */
export function isConvex(mesh: ConnectedMesh, halfEdge: number): boolean {
  const { positions, indices, faces, twins } = mesh;
  if (twins[halfEdge] === NO_TWIN || computeDihedralCosine(mesh, halfEdge) > COPLANAR_COSINE) {
    return false;
  }
  const normal = 3 * getTriangleIndex(halfEdge);
  const start = 3 * indices[halfEdge];
  const apex = 3 * indices[getNextHalfEdge(getNextHalfEdge(twins[halfEdge]))];
  let height = 0;
  for (let axis = 0; axis < 3; axis++) {
    height += faces.normals[normal + axis] * (positions[apex + axis] - positions[start + axis]);
  }
  return height < 0;
}
