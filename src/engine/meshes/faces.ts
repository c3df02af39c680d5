import { countTriangles, type TriangleMesh } from './TriangleMesh';

export interface Faces {
  /** Packed unit normals; the zero vector for a triangle without area. */
  readonly normals: Float64Array;
  readonly areas: Float64Array;
}

export function computeFaces(mesh: TriangleMesh): Faces {
  const { positions, indices } = mesh;
  const normals = new Float64Array(indices.length);
  const areas = new Float64Array(countTriangles(mesh));
  for (let offset = 0; offset < indices.length; offset += 3) {
    const a = 3 * indices[offset];
    const b = 3 * indices[offset + 1];
    const c = 3 * indices[offset + 2];
    const abX = positions[b] - positions[a];
    const abY = positions[b + 1] - positions[a + 1];
    const abZ = positions[b + 2] - positions[a + 2];
    const acX = positions[c] - positions[a];
    const acY = positions[c + 1] - positions[a + 1];
    const acZ = positions[c + 2] - positions[a + 2];
    const x = abY * acZ - abZ * acY;
    const y = abZ * acX - abX * acZ;
    const z = abX * acY - abY * acX;
    const length = Math.sqrt(x * x + y * y + z * z);
    if (length > 0) {
      normals[offset] = x / length;
      normals[offset + 1] = y / length;
      normals[offset + 2] = z / length;
      areas[offset / 3] = length / 2;
    }
  }
  return { normals, areas };
}
