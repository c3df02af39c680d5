import { hasTwoFaces, type LinkedMesh } from '../edgeRings';
import { countTriangles, getTriangleIndex } from '../TriangleMesh';

/** Reverses the triangles whose entry in `isFlipped` is 1. */
export function flipTriangles(mesh: LinkedMesh, isFlipped: Uint8Array): LinkedMesh {
  if (!isFlipped.includes(1)) {
    return mesh;
  }
  // Exchanging two vertices exchanges the first and the last half-edge.
  const renumberHalfEdge = (halfEdge: number): number =>
    isFlipped[getTriangleIndex(halfEdge)] ? halfEdge + 2 - 2 * (halfEdge % 3) : halfEdge;
  const indices = mesh.indices.slice();
  const rings = mesh.rings.slice();
  for (
    let triangle = isFlipped.indexOf(1);
    triangle >= 0;
    triangle = isFlipped.indexOf(1, triangle + 1)
  ) {
    indices[3 * triangle + 1] = mesh.indices[3 * triangle + 2];
    indices[3 * triangle + 2] = mesh.indices[3 * triangle + 1];
    for (let first = 3 * triangle; first < 3 * triangle + 3; first++) {
      let halfEdge = first;
      do {
        rings[renumberHalfEdge(halfEdge)] = renumberHalfEdge(mesh.rings[halfEdge]);
        halfEdge = mesh.rings[halfEdge];
      } while (halfEdge !== first);
    }
  }
  return { positions: mesh.positions, indices, rings };
}

/**
 * Returns 1 for each triangle that disagrees with the majority of its shell, by breadth-first
 * search. A non-orientable shell keeps a seam of conflicting edges.
 */
export function findReversedTriangles(mesh: LinkedMesh): Uint8Array {
  const { indices, rings } = mesh;
  const isReversed = new Uint8Array(countTriangles(mesh));
  const isVisited = new Uint8Array(isReversed.length);
  const queue = new Int32Array(isReversed.length);
  for (let seed = 0; seed < isReversed.length; seed++) {
    if (isVisited[seed]) {
      continue;
    }
    isVisited[seed] = 1;
    queue[0] = seed;
    let queueLength = 1;
    let reversedCount = 0;
    for (let head = 0; head < queueLength; head++) {
      const triangle = queue[head];
      reversedCount += isReversed[triangle];
      for (let halfEdge = 3 * triangle; halfEdge < 3 * triangle + 3; halfEdge++) {
        const neighbour = getTriangleIndex(rings[halfEdge]);
        if (!isVisited[neighbour] && hasTwoFaces(rings, halfEdge)) {
          const isConflicting = indices[halfEdge] === indices[rings[halfEdge]];
          isReversed[neighbour] = isReversed[triangle] ^ Number(isConflicting);
          isVisited[neighbour] = 1;
          queue[queueLength++] = neighbour;
        }
      }
    }
    for (let head = 0; head < queueLength && 2 * reversedCount > queueLength; head++) {
      isReversed[queue[head]] ^= 1;
    }
  }
  return isReversed;
}
