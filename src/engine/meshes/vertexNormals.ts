import { isCrease } from './dihedral';
import type { ConnectedMesh } from './topology';
import { getNextHalfEdge, getTriangleIndex } from './TriangleMesh';

const UNASSIGNED = 0xffffffff;

/** A mesh whose vertices are split along creases, so that each has one normal. */
interface ShadedVertices {
  /** For each vertex, the index of its position in the source mesh. */
  readonly pointIndices: Uint32Array;
  /** Packed unit normals. */
  readonly normals: Float32Array;
  /** Three vertex indices for each triangle. */
  readonly indices: Uint32Array;
}

/** Returns the triangle's interior angle at the start of `halfEdge`. */
function computeCornerAngle(
  { positions, indices, faces }: ConnectedMesh,
  halfEdge: number,
): number {
  const next = getNextHalfEdge(halfEdge);
  const corner = 3 * indices[halfEdge];
  const first = 3 * indices[next];
  const second = 3 * indices[getNextHalfEdge(next)];
  let dotProduct = 0;
  for (let axis = 0; axis < 3; axis++) {
    const origin = positions[corner + axis];
    dotProduct += (positions[first + axis] - origin) * (positions[second + axis] - origin);
  }
  return Math.atan2(2 * faces.areas[getTriangleIndex(halfEdge)], dotProduct);
}

/** Gives one vertex index to all the corners around a point that no crease separates. */
function groupCorners(mesh: ConnectedMesh): Pick<ShadedVertices, 'pointIndices' | 'indices'> {
  const indices = new Uint32Array(mesh.indices.length).fill(UNASSIGNED);
  const pointIndices: number[] = [];
  const pendingCorners: number[] = [];
  for (let seed = 0; seed < indices.length; seed++) {
    if (indices[seed] !== UNASSIGNED) {
      continue;
    }
    for (
      let corner: number | undefined = seed;
      corner !== undefined;
      corner = pendingCorners.pop()
    ) {
      if (indices[corner] !== UNASSIGNED) {
        continue;
      }
      indices[corner] = pointIndices.length;
      const incoming = getNextHalfEdge(getNextHalfEdge(corner));
      if (!isCrease(mesh, corner)) {
        pendingCorners.push(getNextHalfEdge(mesh.twins[corner]));
      }
      if (!isCrease(mesh, incoming)) {
        pendingCorners.push(mesh.twins[incoming]);
      }
    }
    pointIndices.push(mesh.indices[seed]);
  }
  return { pointIndices: Uint32Array.from(pointIndices), indices };
}

/** Computes angle-weighted vertex normals (Thürmer and Wüthrich) that are sharp at creases. */
export function computeShadedVertices(mesh: ConnectedMesh): ShadedVertices {
  const { pointIndices, indices } = groupCorners(mesh);
  const normals = new Float32Array(3 * pointIndices.length);
  for (let corner = 0; corner < indices.length; corner++) {
    const angleRad = computeCornerAngle(mesh, corner);
    const face = 3 * getTriangleIndex(corner);
    for (let axis = 0; axis < 3; axis++) {
      normals[3 * indices[corner] + axis] += angleRad * mesh.faces.normals[face + axis];
    }
  }
  for (let offset = 0; offset < normals.length; offset += 3) {
    const length = Math.sqrt(
      normals[offset] ** 2 + normals[offset + 1] ** 2 + normals[offset + 2] ** 2,
    );
    if (length === 0) {
      // The vertex belongs only to triangles without area, and glTF requires a unit normal.
      normals[offset + 2] = 1;
    } else {
      normals[offset] /= length;
      normals[offset + 1] /= length;
      normals[offset + 2] /= length;
    }
  }
  return { pointIndices, normals, indices };
}
