import { hasTwoFaces, linkMesh, listEdges, type LinkedMesh } from './edgeRings';
import { computeFaces, type Faces } from './faces';
import { countVertices, type TriangleMesh } from './TriangleMesh';
import { TripleIndex } from './TripleIndex';

export const NO_TWIN = -1;

/** A mesh as a slicer reads it, with its adjacency. */
export interface ConnectedMesh extends LinkedMesh {
  readonly faces: Faces;
  /** For each half-edge, the opposite one; `NO_TWIN` on an open edge. */
  readonly twins: Int32Array;
  /** Edges without exactly two oppositely directed half-edges. */
  readonly openEdgeCount: number;
}

/** Merges the vertices whose float32 positions are equal. */
export function weldVertices(mesh: TriangleMesh): TriangleMesh {
  // Adding 0 turns −0 into 0, so that equal values have equal bits.
  const source = mesh.positions.map((coordinate) => coordinate + 0);
  const bits = new Int32Array(source.buffer);
  const vertexIndex = new TripleIndex(countVertices(mesh));
  const weldedIndices = new Uint32Array(countVertices(mesh));
  const positions = new Float32Array(source.length);
  for (let offset = 0; offset < source.length; offset += 3) {
    const index = vertexIndex.internTriple(bits[offset], bits[offset + 1], bits[offset + 2]);
    weldedIndices[offset / 3] = index;
    positions[3 * index] = source[offset];
    positions[3 * index + 1] = source[offset + 1];
    positions[3 * index + 2] = source[offset + 2];
  }
  return {
    positions: positions.slice(0, 3 * vertexIndex.size),
    indices: mesh.indices.map((index) => weldedIndices[index]),
  };
}

function pairHalfEdges({
  indices,
  rings,
}: LinkedMesh): Pick<ConnectedMesh, 'twins' | 'openEdgeCount'> {
  const twins = new Int32Array(indices.length);
  for (let halfEdge = 0; halfEdge < indices.length; halfEdge++) {
    const isPaired = hasTwoFaces(rings, halfEdge) && indices[halfEdge] !== indices[rings[halfEdge]];
    twins[halfEdge] = isPaired ? rings[halfEdge] : NO_TWIN;
  }
  const openEdges = listEdges(rings, (halfEdge) => twins[halfEdge] === NO_TWIN);
  return { twins, openEdgeCount: openEdges.length };
}

/** Welds `mesh` by position and finds its adjacency, in linear time. */
export function connectMesh(mesh: TriangleMesh): ConnectedMesh {
  const welded = linkMesh(weldVertices(mesh));
  return { ...welded, faces: computeFaces(welded), ...pairHalfEdges(welded) };
}
