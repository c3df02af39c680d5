import { hasTwoFaces, listBoundaryHalfEdges, NO_HALF_EDGE, type LinkedMesh } from '../edgeRings';
import { getNextHalfEdge } from '../TriangleMesh';

/** The distinct vertices around a hole, in the winding of the faces that fill it. */
export type HoleLoop = readonly number[];

/** Turns about the end of `boundaryHalfEdge` through its own faces, to the other rim of that fan. */
function findFanRim({ indices, rings }: LinkedMesh, boundaryHalfEdge: number): number {
  let halfEdge = getNextHalfEdge(boundaryHalfEdge);
  while (hasTwoFaces(rings, halfEdge) && indices[rings[halfEdge]] !== indices[halfEdge]) {
    halfEdge = getNextHalfEdge(rings[halfEdge]);
  }
  return rings[halfEdge] === halfEdge ? halfEdge : NO_HALF_EDGE;
}

/** Follows the open edges of a consistently oriented mesh. A chain that does not close is skipped. */
export function findHoles(mesh: LinkedMesh): HoleLoop[] {
  const { indices } = mesh;
  const unusedByStart = new Map<number, number[]>();
  for (const halfEdge of listBoundaryHalfEdges(mesh.rings)) {
    const halfEdges = unusedByStart.get(indices[halfEdge]) ?? [];
    halfEdges.push(halfEdge);
    unusedByStart.set(indices[halfEdge], halfEdges);
  }

  /** Where two holes touch, the other rim of the same fan belongs to the other hole. */
  function takeSuccessor(halfEdge: number): number | undefined {
    const candidates = unusedByStart.get(indices[getNextHalfEdge(halfEdge)]) ?? [];
    const isLastInFan =
      candidates.length > 1 && candidates[candidates.length - 1] === findFanRim(mesh, halfEdge);
    return isLastInFan ? candidates.splice(-2, 1)[0] : candidates.pop();
  }

  const loops: HoleLoop[] = [];
  function followChain(firstHalfEdge: number): void {
    const path = [indices[firstHalfEdge]];
    const pathIndices = new Map([[path[0], 0]]);
    let halfEdge: number | undefined = firstHalfEdge;
    while (halfEdge !== undefined) {
      const end = indices[getNextHalfEdge(halfEdge)];
      const loopStart = pathIndices.get(end);
      if (loopStart !== undefined) {
        const loop = path.splice(loopStart);
        loop.forEach((vertex) => pathIndices.delete(vertex));
        loops.push(loop.reverse());
      }
      pathIndices.set(end, path.push(end) - 1);
      halfEdge = path.length > 1 ? takeSuccessor(halfEdge) : undefined;
    }
  }

  for (const halfEdges of unusedByStart.values()) {
    for (let halfEdge = halfEdges.pop(); halfEdge !== undefined; halfEdge = halfEdges.pop()) {
      followChain(halfEdge);
    }
  }
  return loops;
}
