import type { ManifoldToplevel } from 'manifold-3d';

import { computeBoundingRadius, getVector3 } from '../../../core/geometry/vector3';
import { convertToVectors } from '../../solids/polygon';
import { listBoundaryHalfEdges, type LinkedMesh } from '../edgeRings';
import { computeMeshBounds } from '../measureMesh';
import { countVertices, getNextHalfEdge } from '../TriangleMesh';
import { TripleIndex } from '../TripleIndex';
import { findHoles, type HoleLoop } from './findHoles';
import { groupHoles, projectLoop, type HoleGroup } from './holeGroups';
import type { RepairStep } from './RepairStep';
import { triangulateByArea } from './triangulateByArea';

/** The minimum-area search follows a bent rim best. Its time grows with the cube of this. */
const MAX_SEARCHED_EDGE_COUNT = 24;

/** The edges between rim vertices. A patch that repeated one would give it more than two faces. */
class RimEdgeSet {
  private readonly keys = new Set<number>();
  private readonly vertexCount: number;

  constructor(mesh: LinkedMesh, loops: readonly HoleLoop[]) {
    const { indices } = mesh;
    this.vertexCount = countVertices(mesh);
    const isOnRim = new Uint8Array(this.vertexCount);
    loops.flat().forEach((vertex) => (isOnRim[vertex] = 1));
    for (let halfEdge = 0; halfEdge < indices.length; halfEdge++) {
      if (isOnRim[indices[halfEdge]] && isOnRim[indices[getNextHalfEdge(halfEdge)]]) {
        this.addEdge(indices[halfEdge], indices[getNextHalfEdge(halfEdge)]);
      }
    }
  }

  addEdge(start: number, end: number): void {
    this.keys.add(this.computeKey(start, end));
  }

  hasEdge(start: number, end: number): boolean {
    return this.keys.has(this.computeKey(start, end));
  }

  private computeKey(start: number, end: number): number {
    return Math.min(start, end) * this.vertexCount + Math.max(start, end);
  }
}

/** Returns a patch as vertex triples, or null when it would repeat an edge of the mesh. */
function triangulateHole(
  { loops, normal }: HoleGroup,
  positions: Float32Array,
  rimEdges: RimEdgeSet,
  manifold: ManifoldToplevel,
): number[] | null {
  const vertices = loops.flat();
  if (loops.length === 1 && vertices.length <= MAX_SEARCHED_EDGE_COUNT) {
    const corners = triangulateByArea(
      vertices.map((vertex) => getVector3(positions, vertex)),
      (first, last) => !rimEdges.hasEdge(vertices[first], vertices[last]),
    );
    return corners && corners.map((corner) => vertices[corner]);
  }
  const polygons = loops.map((loop) => convertToVectors(projectLoop(positions, loop, normal)));
  // Ear clipping keeps every vertex, also a collinear one. The convex shortcut makes slivers.
  const patch = manifold
    .triangulate(polygons, -1, false)
    .flatMap((corners) => corners.map((corner) => vertices[corner]));
  const knownEdgeCount = patch.filter((start, halfEdge) =>
    rimEdges.hasEdge(start, patch[getNextHalfEdge(halfEdge)]),
  ).length;
  return knownEdgeCount === vertices.length ? patch : null;
}

function computeCentroid(positions: Float32Array, loop: HoleLoop): number[] {
  return [0, 1, 2].map(
    (axis) => loop.reduce((sum, vertex) => sum + positions[3 * vertex + axis], 0) / loop.length,
  );
}

/** Links only the added and the boundary half-edges, because a patch shares no other edge. */
function appendTriangles(mesh: LinkedMesh, addedIndices: readonly number[]): LinkedMesh {
  const indices = new Uint32Array(mesh.indices.length + addedIndices.length);
  indices.set(mesh.indices);
  indices.set(addedIndices, mesh.indices.length);
  const rings = new Int32Array(indices.length);
  rings.set(mesh.rings);
  const addedHalfEdges = addedIndices.map((_, offset) => mesh.indices.length + offset);
  const edgeIndex = new TripleIndex(addedIndices.length);
  const ringHeads: number[] = [];
  for (const halfEdge of listBoundaryHalfEdges(mesh.rings).concat(addedHalfEdges)) {
    const [start, end] = [indices[halfEdge], indices[getNextHalfEdge(halfEdge)]];
    const edge = edgeIndex.internTriple(Math.min(start, end), Math.max(start, end), 0);
    const head = (ringHeads[edge] ??= halfEdge);
    rings[halfEdge] = rings[head];
    rings[head] = halfEdge;
  }
  return { positions: mesh.positions, indices, rings };
}

/** Appends faces that close each hole. Counts the holes. */
export function fillHoles(mesh: LinkedMesh, manifold: ManifoldToplevel): RepairStep {
  const loops = findHoles(mesh);
  if (loops.length === 0) {
    return { mesh, changeCount: 0 };
  }
  const meshSize = 2 * computeBoundingRadius(computeMeshBounds(mesh));
  const holes = groupHoles(mesh.positions, loops, meshSize);
  const rimEdges = new RimEdgeSet(mesh, loops);
  const addedPositions: number[] = [];
  const createFan = (loop: HoleLoop): number[] => {
    const center = countVertices(mesh) + addedPositions.length / 3;
    addedPositions.push(...computeCentroid(mesh.positions, loop));
    return loop.flatMap((vertex, index) => [vertex, loop[(index + 1) % loop.length], center]);
  };
  const addedIndices = holes.flatMap((hole) => {
    const patch = triangulateHole(hole, mesh.positions, rimEdges, manifold);
    patch?.forEach((start, halfEdge) => rimEdges.addEdge(start, patch[getNextHalfEdge(halfEdge)]));
    return patch ?? hole.loops.flatMap(createFan);
  });

  const positions = new Float32Array(mesh.positions.length + addedPositions.length);
  positions.set(mesh.positions);
  positions.set(addedPositions, mesh.positions.length);
  return { mesh: appendTriangles({ ...mesh, positions }, addedIndices), changeCount: holes.length };
}
