import { getVector3 } from '../../../core/geometry/vector3';
import { countTriangles, countVertices, type NamedMesh } from '../../meshes/TriangleMesh';
import { formatDecimal } from '../formatDecimal';

/** Writes Wavefront OBJ with one object for each mesh. `comment` is a single line. */
export function formatObj(meshes: readonly NamedMesh[], comment: string): string {
  const lines = [`# ${comment}`];
  let firstVertexNumber = 1;
  for (const { name, mesh } of meshes) {
    lines.push(`o ${name}`);
    for (let vertex = 0; vertex < countVertices(mesh); vertex++) {
      const coordinates = getVector3(mesh.positions, vertex).map((value) => formatDecimal(value));
      lines.push(`v ${coordinates.join(' ')}`);
    }
    for (let triangle = 0; triangle < countTriangles(mesh); triangle++) {
      const numbers = getVector3(mesh.indices, triangle).map((index) => firstVertexNumber + index);
      lines.push(`f ${numbers.join(' ')}`);
    }
    firstVertexNumber += countVertices(mesh);
  }
  return `${lines.join('\n')}\n`;
}
