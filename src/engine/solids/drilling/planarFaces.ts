import type { Bounds } from '../../../core/geometry/bounds';
import { getVector3, type Vector3 } from '../../../core/geometry/vector3';

/** Far above the rounding error of a double, and far below any feature of a part. */
const COINCIDENCE_MM = 1e-6;

/** All the triangles in one plane perpendicular to the tool that face the same way. */
export interface PlanarFace {
  readonly z: number;
  /** Whether the tool leaves the solid here: the normal points along +z. */
  readonly isExit: boolean;
  readonly triangles: number[];
}

function touchesBounds(a: Vector3, b: Vector3, c: Vector3, bounds: Bounds): boolean {
  return (
    Math.max(a[0], b[0], c[0]) > bounds.minX - COINCIDENCE_MM &&
    Math.min(a[0], b[0], c[0]) < bounds.maxX + COINCIDENCE_MM &&
    Math.max(a[1], b[1], c[1]) > bounds.minY - COINCIDENCE_MM &&
    Math.min(a[1], b[1], c[1]) < bounds.maxY + COINCIDENCE_MM
  );
}

/**
 * Returns the faces perpendicular to z between 0 and `height`, in ascending order. Returns null
 * when any other triangle in that range touches one of `holeBounds`; otherwise each hole lies
 * wholly inside or wholly outside each face.
 */
export function findPlanarFaces(
  points: readonly Vector3[],
  indices: Uint32Array,
  { holeBounds, height }: { holeBounds: readonly Bounds[]; height: number },
): PlanarFace[] | null {
  const faces: PlanarFace[] = [];
  for (let triangle = 0; triangle < indices.length / 3; triangle++) {
    const a = points[indices[3 * triangle]];
    const b = points[indices[3 * triangle + 1]];
    const c = points[indices[3 * triangle + 2]];
    const minZ = Math.min(a[2], b[2], c[2]);
    const maxZ = Math.max(a[2], b[2], c[2]);
    if (maxZ < -COINCIDENCE_MM || minZ > height + COINCIDENCE_MM) {
      continue;
    }
    const isPierceable =
      maxZ - minZ < COINCIDENCE_MM && minZ > COINCIDENCE_MM && maxZ < height - COINCIDENCE_MM;
    const doubledArea = (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
    if (isPierceable && Math.abs(doubledArea) > COINCIDENCE_MM) {
      const isExit = doubledArea > 0;
      const face = faces.find(
        (other) => other.isExit === isExit && Math.abs(other.z - minZ) < COINCIDENCE_MM,
      );
      if (face) {
        face.triangles.push(triangle);
      } else {
        faces.push({ z: minZ, isExit, triangles: [triangle] });
      }
    } else if (holeBounds.some((bounds) => touchesBounds(a, b, c, bounds))) {
      return null;
    }
  }
  return faces.sort((first, second) => first.z - second.z);
}

/** Returns the boundary of `face` as loops of vertex indices, or null when two loops share a vertex. */
export function traceBoundary(face: PlanarFace, indices: Uint32Array): number[][] | null {
  const encodeEdge = (start: number, end: number): number => start * indices.length + end;
  const edges = face.triangles.flatMap((triangle) => {
    const [a, b, c] = getVector3(indices, triangle);
    return [
      [a, b],
      [b, c],
      [c, a],
    ];
  });
  const edgeKeys = new Set(edges.map(([start, end]) => encodeEdge(start, end)));
  const boundaryEdges = edges.filter(([start, end]) => !edgeKeys.has(encodeEdge(end, start)));
  const successors = new Map(boundaryEdges.map(([start, end]) => [start, end]));
  if (successors.size < boundaryEdges.length) {
    return null;
  }
  const loops: number[][] = [];
  for (const [first, second] of successors) {
    const loop = [first];
    for (let vertex = second; vertex !== first; vertex = successors.get(vertex) ?? first) {
      loop.push(vertex);
    }
    loop.forEach((vertex) => successors.delete(vertex));
    loops.push(loop);
  }
  return loops;
}
