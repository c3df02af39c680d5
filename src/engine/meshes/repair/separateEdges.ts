import { UnionFind } from '../../UnionFind';
import { hasTwoFaces, linkMesh, listSingularEdges, type LinkedMesh } from '../edgeRings';
import { computeMeshBounds } from '../measureMesh';
import { countVertices, getNextHalfEdge } from '../TriangleMesh';
import type { RepairStep } from './RepairStep';

/** Relative to the largest coordinate: about 200 float32 steps, or 2 µm at 100 mm. */
const RELATIVE_SEPARATION = 2e-5;

/** Groups the corners of each of `vertices` into fans, which edges with two faces connect. */
function findFans({ indices, rings }: LinkedMesh, vertices: ReadonlySet<number>): number[][] {
  const corners: number[] = [];
  const sets = new UnionFind(indices.length);
  indices.forEach((vertex, corner) => {
    if (!vertices.has(vertex)) {
      return;
    }
    corners.push(corner);
    for (const halfEdge of [corner, getNextHalfEdge(getNextHalfEdge(corner))]) {
      const other = rings[halfEdge];
      if (hasTwoFaces(rings, halfEdge)) {
        sets.mergeSets(corner, indices[other] === vertex ? other : getNextHalfEdge(other));
      }
    }
  });
  const fansByRoot = new Map<number, number[]>();
  for (const corner of corners) {
    const fan = fansByRoot.get(sets.findRoot(corner)) ?? [];
    fan.push(corner);
    fansByRoot.set(sets.findRoot(corner), fan);
  }
  return [...fansByRoot.values()];
}

/** Returns the fan's vertex, moved by `distance` towards the centroid of its faces. */
function moveIntoFan(
  { positions, indices }: LinkedMesh,
  fan: number[],
  distance: number,
): number[] {
  const vertex = indices[fan[0]];
  const neighbours = fan.flatMap((corner) => [
    indices[getNextHalfEdge(corner)],
    indices[getNextHalfEdge(getNextHalfEdge(corner))],
  ]);
  const direction = [0, 1, 2].map((axis) =>
    neighbours.reduce(
      (sum, other) => sum + positions[3 * other + axis] - positions[3 * vertex + axis],
      0,
    ),
  );
  const scale = distance / (Math.hypot(...direction) || 1);
  return direction.map((component, axis) => positions[3 * vertex + axis] + component * scale);
}

/**
 * Cuts the mesh along each edge with more than two faces (Guéziec's cutting). The copies of a
 * vertex move apart, because a slicer would weld them again. Counts the edges.
 */
export function separateEdges(mesh: LinkedMesh): RepairStep {
  const edges = listSingularEdges(mesh.rings);
  if (edges.length === 0) {
    return { mesh, changeCount: 0 };
  }
  const vertices = edges.flatMap(([halfEdge]) => [
    mesh.indices[halfEdge],
    mesh.indices[getNextHalfEdge(halfEdge)],
  ]);
  const fans = findFans(mesh, new Set(vertices));
  const { min, max } = computeMeshBounds(mesh);
  const distance = RELATIVE_SEPARATION * Math.max(...[...min, ...max].map(Math.abs));
  const indices = mesh.indices.slice();
  const positions = new Float32Array(mesh.positions.length + 3 * fans.length);
  positions.set(mesh.positions);
  fans.forEach((fan, fanIndex) => {
    const copy = countVertices(mesh) + fanIndex;
    positions.set(moveIntoFan(mesh, fan, distance), 3 * copy);
    for (const corner of fan) {
      indices[corner] = copy;
    }
  });
  return { mesh: linkMesh({ positions, indices }), changeCount: edges.length };
}
