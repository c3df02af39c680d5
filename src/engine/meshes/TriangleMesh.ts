import { gatherVectors } from '../../core/rendering/displayMesh';

/** Counter-clockwise triangles in model space, at the precision of a mesh file. */
export interface TriangleMesh {
  /** Packed x, y, z triples. */
  readonly positions: Float32Array;
  /** Three vertex indices for each triangle. Entry `i` is also the start of half-edge `i`. */
  readonly indices: Uint32Array;
}

export interface NamedMesh {
  readonly name: string;
  readonly mesh: TriangleMesh;
}

export function countTriangles({ indices }: TriangleMesh): number {
  return indices.length / 3;
}

export function countVertices({ positions }: TriangleMesh): number {
  return positions.length / 3;
}

export function getTriangleIndex(halfEdge: number): number {
  // Truncation compiles to an integer division, which `Math.floor` does not.
  return (halfEdge / 3) | 0;
}

/** Returns the half-edge that starts where `halfEdge` ends, in the same triangle. */
export function getNextHalfEdge(halfEdge: number): number {
  return halfEdge % 3 === 2 ? halfEdge - 2 : halfEdge + 1;
}

export function computeVertexDistance(
  { positions }: TriangleMesh,
  first: number,
  second: number,
): number {
  const x = positions[3 * first] - positions[3 * second];
  const y = positions[3 * first + 1] - positions[3 * second + 1];
  const z = positions[3 * first + 2] - positions[3 * second + 2];
  return Math.sqrt(x * x + y * y + z * z);
}

export function mergeMeshes(meshes: readonly TriangleMesh[]): TriangleMesh {
  const positions = new Float32Array(meshes.reduce((sum, mesh) => sum + mesh.positions.length, 0));
  const indices = new Uint32Array(meshes.reduce((sum, mesh) => sum + mesh.indices.length, 0));
  let vertexCount = 0;
  let indexCount = 0;
  for (const mesh of meshes) {
    positions.set(mesh.positions, 3 * vertexCount);
    for (const index of mesh.indices) {
      indices[indexCount++] = vertexCount + index;
    }
    vertexCount += countVertices(mesh);
  }
  return { positions, indices };
}

export function scaleMesh({ positions, indices }: TriangleMesh, factor: number): TriangleMesh {
  return { positions: positions.map((coordinate) => coordinate * factor), indices };
}

export function removeUnusedVertices(mesh: TriangleMesh): TriangleMesh {
  const usedIndices: number[] = [];
  const newIndices = new Int32Array(countVertices(mesh)).fill(-1);
  const indices = new Uint32Array(mesh.indices.length);
  for (let corner = 0; corner < indices.length; corner++) {
    const index = mesh.indices[corner];
    if (newIndices[index] < 0) {
      newIndices[index] = usedIndices.push(index) - 1;
    }
    indices[corner] = newIndices[index];
  }
  return { positions: gatherVectors(mesh.positions, usedIndices), indices };
}
