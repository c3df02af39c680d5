import { groupByEdge, isPaired, linkMesh, type LinkedMesh } from './edgeRings';
import { computeFaces, type Faces } from './faces';
import type { TriangleMesh } from './TriangleMesh';
import { TripleIndex } from './TripleIndex';

export const NO_TWIN = -1;

/** A mesh as a slicer reads it, with its adjacency. */
export interface ConnectedMesh extends LinkedMesh {
  readonly faces: Faces;
  /** For each half-edge, the opposite one; `NO_TWIN` on an open edge. */
  readonly twins: Int32Array;
  /** Edges without exactly two oppositely directed half-edges. */
  readonly openEdgeCount: number;
  /** The half-edges of each of those edges. */
  readonly openEdges: readonly (readonly number[])[];
}

/** The bits of −0, which must weld with 0. */
const NEGATIVE_ZERO_BITS = 1 << 31;
/** A closed mesh in an STL file repeats each vertex about this often. */
const TYPICAL_VALENCE = 6;

function normalizeBits(bits: number): number {
  return bits === NEGATIVE_ZERO_BITS ? 0 : bits;
}

/** Returns the distinct points of `coordinates`, and the index of each point among them. */
export function weldCorners(coordinates: Float32Array): TriangleMesh {
  const bits = new Int32Array(coordinates.buffer, coordinates.byteOffset, coordinates.length);
  const indices = new Uint32Array(coordinates.length / 3);
  const vertexIndex = new TripleIndex(indices.length / TYPICAL_VALENCE);
  for (let corner = 0; corner < indices.length; corner++) {
    indices[corner] = vertexIndex.internTriple(
      normalizeBits(bits[3 * corner]),
      normalizeBits(bits[3 * corner + 1]),
      normalizeBits(bits[3 * corner + 2]),
    );
  }
  return { positions: new Float32Array(vertexIndex.copyTriples().buffer), indices };
}

/** Merges the vertices whose float32 positions are equal. */
function weldVertices(mesh: TriangleMesh): TriangleMesh {
  const { positions, indices: weldedIndices } = weldCorners(mesh.positions);
  return { positions, indices: mesh.indices.map((index) => weldedIndices[index]) };
}

/** Completes the adjacency of a mesh whose vertices all differ. */
export function pairHalfEdges(mesh: LinkedMesh, faces: Faces): ConnectedMesh {
  const { positions, indices, rings } = mesh;
  const twins = rings.slice();
  const openHalfEdges: number[] = [];
  for (let halfEdge = 0; halfEdge < twins.length; halfEdge++) {
    if (!isPaired(mesh, halfEdge)) {
      twins[halfEdge] = NO_TWIN;
      openHalfEdges.push(halfEdge);
    }
  }
  const openEdges = groupByEdge(rings, openHalfEdges);
  return { positions, indices, rings, faces, twins, openEdges, openEdgeCount: openEdges.length };
}

/** Welds `mesh` by position and finds its adjacency, in linear time. */
export function connectMesh(mesh: TriangleMesh): ConnectedMesh {
  const welded = linkMesh(weldVertices(mesh));
  return pairHalfEdges(welded, computeFaces(welded));
}
