import { getVector3 } from '../../../../core/geometry/vector3';
import { countTriangles, countVertices, type TriangleMesh } from '../../../meshes/TriangleMesh';
import { FLOAT32_DIGIT_COUNT } from '../../formatDecimal';

function formatRows(rowCount: number, getRow: (index: number) => readonly number[]): string {
  return Array.from({ length: rowCount }, (_, index) => `      [${getRow(index).join(', ')}]`).join(
    ',\n',
  );
}

/** Returns the module `part()` as one polyhedron. OpenSCAD winds its faces clockwise. */
export function serializeMesh(mesh: TriangleMesh): string {
  const points = formatRows(countVertices(mesh), (vertex) =>
    getVector3(mesh.positions, vertex).map((value) =>
      Number(value.toPrecision(FLOAT32_DIGIT_COUNT)),
    ),
  );
  const faces = formatRows(countTriangles(mesh), (triangle) =>
    [...getVector3(mesh.indices, triangle)].reverse(),
  );
  return `module part() {
  polyhedron(
    points = [\n${points}\n    ],
    faces = [\n${faces}\n    ],
    convexity = 10
  );
}`;
}
