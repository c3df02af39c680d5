import { countVertices, type TriangleMesh } from './TriangleMesh';

export const NO_HALF_EDGE = -1;

/** For each half-edge, the next one in a cycle through all half-edges of its undirected edge. */
type EdgeRings = Int32Array;

/** A mesh with its adjacency, whatever its defects. */
export interface LinkedMesh extends TriangleMesh {
  readonly rings: EdgeRings;
}

/** Groups half-edges by their lower vertex, then by their higher one. Linear for any valence. */
export function linkMesh(mesh: TriangleMesh): LinkedMesh {
  const { positions, indices } = mesh;
  const vertexCount = countVertices(mesh);
  const listHeads = new Int32Array(vertexCount).fill(NO_HALF_EDGE);
  // An entry holds the link of its lower vertex's list until it joins its ring.
  const rings = new Int32Array(indices.length);
  const highers = new Uint32Array(indices.length);
  for (let first = 0; first < indices.length; first += 3) {
    let end = indices[first];
    for (let halfEdge = first + 2; halfEdge >= first; halfEdge--) {
      const start = indices[halfEdge];
      const lower = start < end ? start : end;
      highers[halfEdge] = start < end ? end : start;
      rings[halfEdge] = listHeads[lower];
      listHeads[lower] = halfEdge;
      end = start;
    }
  }
  const lastLowers = new Int32Array(vertexCount).fill(-1);
  const ringHeads = new Int32Array(vertexCount);
  for (let lower = 0; lower < vertexCount; lower++) {
    for (let halfEdge = listHeads[lower]; halfEdge !== NO_HALF_EDGE;) {
      const nextInList = rings[halfEdge];
      const higher = highers[halfEdge];
      if (lastLowers[higher] === lower) {
        rings[halfEdge] = rings[ringHeads[higher]];
        rings[ringHeads[higher]] = halfEdge;
      } else {
        lastLowers[higher] = lower;
        ringHeads[higher] = halfEdge;
        rings[halfEdge] = halfEdge;
      }
      halfEdge = nextInList;
    }
  }
  return { positions, indices, rings };
}

export function hasTwoFaces(rings: EdgeRings, halfEdge: number): boolean {
  return rings[halfEdge] !== halfEdge && rings[rings[halfEdge]] === halfEdge;
}

/** Tells whether the edge of `halfEdge` has exactly two faces, in opposite directions. */
export function isPaired({ indices, rings }: LinkedMesh, halfEdge: number): boolean {
  const other = rings[halfEdge];
  return rings[other] === halfEdge && indices[other] !== indices[halfEdge];
}

/** Returns the half-edges that are alone on their edge. */
export function listBoundaryHalfEdges(rings: EdgeRings): number[] {
  const halfEdges: number[] = [];
  for (let halfEdge = 0; halfEdge < rings.length; halfEdge++) {
    if (rings[halfEdge] === halfEdge) {
      halfEdges.push(halfEdge);
    }
  }
  return halfEdges;
}

/** Groups `halfEdges`, which hold all or none of each ring, by their edge. */
export function groupByEdge(rings: EdgeRings, halfEdges: readonly number[]): number[][] {
  const isListed = new Uint8Array(rings.length);
  const edges: number[][] = [];
  for (const first of halfEdges) {
    const ring: number[] = [];
    for (let halfEdge = first; !isListed[halfEdge]; halfEdge = rings[halfEdge]) {
      isListed[halfEdge] = 1;
      ring.push(halfEdge);
    }
    if (ring.length > 0) {
      edges.push(ring);
    }
  }
  return edges;
}

/** Returns the half-edges of each edge with more than two faces. */
export function listSingularEdges(rings: EdgeRings): number[][] {
  const halfEdges: number[] = [];
  for (let halfEdge = 0; halfEdge < rings.length; halfEdge++) {
    if (rings[rings[halfEdge]] !== halfEdge) {
      halfEdges.push(halfEdge);
    }
  }
  return groupByEdge(rings, halfEdges);
}
