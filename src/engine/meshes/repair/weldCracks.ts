import { computeBoundingRadius } from '../../../core/geometry/vector3';
import { computeMedian } from '../../../core/statistics';
import { linkMesh, listBoundaryHalfEdges, type LinkedMesh } from '../edgeRings';
import { computeMeshBounds } from '../measureMesh';
import { computeVertexDistance, countVertices, getNextHalfEdge } from '../TriangleMesh';
import { NO_TRIPLE, TripleIndex } from '../TripleIndex';
import type { RepairStep } from './RepairStep';

/** Relative to the bounding diagonal. A larger value closes wider cracks and moves vertices further. */
const MAX_RELATIVE_TOLERANCE = 2e-4;
/** Relative to the median open edge, so that the rim of a finely tessellated hole keeps its vertices. */
const MAX_EDGE_FRACTION = 0.2;
/** In tolerances. A larger cell holds more vertices, and fewer searches cross into a neighbour. */
const CELL_SIZE = 4;
const NO_VERTEX = -1;

/** Maps each of `vertices` to an earlier one within `tolerance` that was not merged itself. */
function findRepresentatives(
  mesh: LinkedMesh,
  vertices: ReadonlySet<number>,
  tolerance: number,
): Map<number, number> {
  const { positions } = mesh;
  const cells = new TripleIndex(vertices.size);
  const listHeads = new Int32Array(vertices.size).fill(NO_VERTEX);
  const listLinks = new Int32Array(countVertices(mesh));
  // A cell coordinate that overflows 32 bits only shares its list with a distant cell.
  const computeCell = (vertex: number, axis: number, shift: number): number =>
    Math.floor((positions[3 * vertex + axis] / tolerance + shift) / CELL_SIZE) | 0;

  function findNeighbour(vertex: number): number {
    for (let x = computeCell(vertex, 0, -1); x <= computeCell(vertex, 0, 1); x++) {
      for (let y = computeCell(vertex, 1, -1); y <= computeCell(vertex, 1, 1); y++) {
        for (let z = computeCell(vertex, 2, -1); z <= computeCell(vertex, 2, 1); z++) {
          const cell = cells.findTriple(x, y, z);
          let other = cell === NO_TRIPLE ? NO_VERTEX : listHeads[cell];
          for (; other !== NO_VERTEX; other = listLinks[other]) {
            if (computeVertexDistance(mesh, vertex, other) <= tolerance) {
              return other;
            }
          }
        }
      }
    }
    return NO_VERTEX;
  }

  const representatives = new Map<number, number>();
  for (const vertex of vertices) {
    const neighbour = findNeighbour(vertex);
    if (neighbour === NO_VERTEX) {
      const [x, y, z] = [0, 1, 2].map((axis) => computeCell(vertex, axis, 0));
      const cell = cells.internTriple(x, y, z);
      listLinks[vertex] = listHeads[cell];
      listHeads[cell] = vertex;
    } else {
      representatives.set(vertex, neighbour);
    }
  }
  return representatives;
}

/** Merges vertices on open edges that nearly coincide, with a spatial hash. Counts those vertices. */
export function weldCracks(mesh: LinkedMesh): RepairStep {
  const { positions, indices } = mesh;
  const vertices = new Set<number>();
  const edgeLengths = listBoundaryHalfEdges(mesh.rings).map((halfEdge) => {
    const start = indices[halfEdge];
    const end = indices[getNextHalfEdge(halfEdge)];
    vertices.add(start).add(end);
    return computeVertexDistance(mesh, start, end);
  });
  const tolerance = Math.min(
    MAX_RELATIVE_TOLERANCE * 2 * computeBoundingRadius(computeMeshBounds(mesh)),
    MAX_EDGE_FRACTION * computeMedian(edgeLengths.filter((length) => length > 0)),
  );
  const representatives = tolerance > 0 ? findRepresentatives(mesh, vertices, tolerance) : null;
  if (!representatives?.size) {
    return { mesh, changeCount: 0 };
  }
  const targets = new Uint32Array(countVertices(mesh)).map(
    (_, vertex) => representatives.get(vertex) ?? vertex,
  );
  return {
    mesh: linkMesh({ positions, indices: indices.map((vertex) => targets[vertex]) }),
    changeCount: representatives.size,
  };
}
