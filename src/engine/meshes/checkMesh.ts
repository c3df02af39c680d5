import type { Base64 } from '../../core/base64';
import { getVector3, offsetPoint3, subtractVectors3 } from '../../core/geometry/vector3';
import { gatherVectors } from '../../core/rendering/displayMesh';
import { encodeBase64 } from '../base64';
import type { Gap, MeshCheck } from '../protocol/meshApi';
import type { SolidMetrics } from '../protocol/solidApi';
import { UnionFind } from '../UnionFind';
import { measureMesh } from './measureMesh';
import { findInvertedShells, findShells, labelShells } from './shells';
import type { ConnectedMesh } from './topology';
import { countVertices, getNextHalfEdge } from './TriangleMesh';

/** Bounds the message to the viewer: 24 bytes for an edge and 36 for a face. */
export const MAX_HIGHLIGHT_COUNT = 10_000;
/** More labels than this would cover the model. */
const MAX_LISTED_GAP_COUNT = 5;

export function encodePointList(points: Float32Array): Base64 {
  return encodeBase64(new Uint8Array(points.buffer, points.byteOffset, points.byteLength));
}

/** Groups `boundaryHalfEdges` by the vertices that they share, largest group first. */
function findGaps(mesh: ConnectedMesh, boundaryHalfEdges: readonly number[]): Gap[] {
  const { positions, indices } = mesh;
  const rims = new UnionFind(countVertices(mesh));
  for (const halfEdge of boundaryHalfEdges) {
    rims.mergeSets(indices[halfEdge], indices[getNextHalfEdge(halfEdge)]);
  }
  const gapsByRoot = new Map<number, { halfEdge: number; edgeCount: number }>();
  for (const halfEdge of boundaryHalfEdges) {
    const root = rims.findRoot(indices[halfEdge]);
    const gap = gapsByRoot.get(root) ?? { halfEdge, edgeCount: 0 };
    gap.edgeCount++;
    gapsByRoot.set(root, gap);
  }
  return [...gapsByRoot.values()]
    .sort((first, second) => second.edgeCount - first.edgeCount)
    .map(({ halfEdge, edgeCount }) => {
      const start = getVector3(positions, indices[halfEdge]);
      const end = getVector3(positions, indices[getNextHalfEdge(halfEdge)]);
      return { anchor: offsetPoint3(start, subtractVectors3(end, start), 0.5), edgeCount };
    });
}

function countInvertedShells(
  mesh: ConnectedMesh,
  { openEdgeCount, volumeMm3 }: SolidMetrics,
): number {
  if (openEdgeCount > 0) {
    return 0;
  }
  return labelShells(mesh).seeds.length === 1
    ? Number(volumeMm3 < 0)
    : findInvertedShells(mesh, findShells(mesh, mesh.faces)).length;
}

/** Requires two oppositely directed faces on each edge, and outward normals on each shell. */
export function checkMesh(mesh: ConnectedMesh): Omit<MeshCheck, 'repairReport'> {
  const { positions, indices, openEdges } = mesh;
  const boundaryHalfEdges = openEdges.filter((halfEdges) => halfEdges.length === 1).flat();
  const gaps = findGaps(mesh, boundaryHalfEdges);
  const metrics = measureMesh(mesh);
  const invertedShellCount = countInvertedShells(mesh, metrics);
  const highlightedVertices = openEdges
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .flatMap(([halfEdge]) => [indices[halfEdge], indices[getNextHalfEdge(halfEdge)]]);
  return {
    metrics: { ...metrics, isManifold: metrics.isManifold && invertedShellCount === 0 },
    openEdgePoints: encodePointList(gatherVectors(positions, highlightedVertices)),
    gapCount: gaps.length,
    gaps: gaps.slice(0, MAX_LISTED_GAP_COUNT),
    conflictingEdgeCount: openEdges.length - boundaryHalfEdges.length,
    invertedShellCount,
  };
}
