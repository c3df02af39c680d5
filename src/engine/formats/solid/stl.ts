import { computeFaces } from '../../meshes/faces';
import { countTriangles, type TriangleMesh } from '../../meshes/TriangleMesh';

export const HEADER_LENGTH = 80;
export const COUNT_LENGTH = 4;
export const FACET_LENGTH = 50;

/** Writes binary STL. `header` must not start with "solid", which marks the ASCII format. */
export function encodeStl(mesh: TriangleMesh, header: string): Uint8Array {
  const { positions, indices } = mesh;
  const { normals } = computeFaces(mesh);
  const triangleCount = countTriangles(mesh);
  const bytes = new Uint8Array(HEADER_LENGTH + COUNT_LENGTH + FACET_LENGTH * triangleCount);
  const view = new DataView(bytes.buffer);
  bytes.set(new TextEncoder().encode(header.padEnd(HEADER_LENGTH)).subarray(0, HEADER_LENGTH));
  view.setUint32(HEADER_LENGTH, triangleCount, true);
  for (let triangle = 0; triangle < triangleCount; triangle++) {
    const facetOffset = HEADER_LENGTH + COUNT_LENGTH + FACET_LENGTH * triangle;
    for (let axis = 0; axis < 3; axis++) {
      view.setFloat32(facetOffset + 4 * axis, normals[3 * triangle + axis], true);
      for (let corner = 0; corner < 3; corner++) {
        const coordinate = positions[3 * indices[3 * triangle + corner] + axis];
        view.setFloat32(facetOffset + 12 * (corner + 1) + 4 * axis, coordinate, true);
      }
    }
  }
  return bytes;
}
