import { computePointBounds, type Bounds } from '../../core/geometry/bounds';
import { BoundsGrid } from '../../core/geometry/BoundsGrid';
import { computeCrossProduct, subtractVectors } from '../../core/geometry/point';
import { getVector3, type Vector3 } from '../../core/geometry/vector3';
import { hasTwoFaces, isPaired, type LinkedMesh } from './edgeRings';
import type { Faces } from './faces';
import { getTriangleIndex, type TriangleMesh } from './TriangleMesh';

export const NO_SHELL = -1;

/** Irrational barycentric weights keep a ray off the edges of a regular tessellation. */
const PROBE_WEIGHTS = [Math.SQRT2 - 1, Math.PI / 10, 2 - Math.SQRT2 - Math.PI / 10];
/** More cells shorten each ray's list of triangles, and repeat a large triangle more often. */
const MAX_GRID_SIDE = 64;

/** The sets of triangles that edges with exactly two faces connect. */
export interface Shells {
  /** For each triangle, the index of its shell. */
  readonly shellIndices: Int32Array;
  readonly shells: readonly Shell[];
}

export interface Shell {
  readonly firstTriangle: number;
  readonly area: number;
  /** Signed, and meaningful only for a closed shell. */
  readonly volume: number;
  /** The length of the sum of the faces' area vectors: `area` when flat, 0 when closed. */
  readonly projectedArea: number;
  /** Every edge has two oppositely directed faces. */
  readonly isClosed: boolean;
}

/** Labels the shells by breadth-first search. Returns the labels and each shell's first triangle. */
export function labelShells({ rings }: LinkedMesh): { shellIndices: Int32Array; seeds: number[] } {
  const shellIndices = new Int32Array(rings.length / 3).fill(NO_SHELL);
  const queue = new Int32Array(shellIndices.length);
  const seeds: number[] = [];
  for (let seed = 0; seed < shellIndices.length; seed++) {
    if (shellIndices[seed] !== NO_SHELL) {
      continue;
    }
    const shellIndex = seeds.push(seed) - 1;
    shellIndices[seed] = shellIndex;
    queue[0] = seed;
    for (let head = 0, queueLength = 1; head < queueLength; head++) {
      for (let halfEdge = 3 * queue[head]; halfEdge < 3 * queue[head] + 3; halfEdge++) {
        const neighbour = getTriangleIndex(rings[halfEdge]);
        if (shellIndices[neighbour] === NO_SHELL && hasTwoFaces(rings, halfEdge)) {
          shellIndices[neighbour] = shellIndex;
          queue[queueLength++] = neighbour;
        }
      }
    }
  }
  return { shellIndices, seeds };
}

export function findShells(mesh: LinkedMesh, { normals, areas }: Faces): Shells {
  const { positions, indices } = mesh;
  const { shellIndices, seeds } = labelShells(mesh);
  const shellAreas = new Float64Array(seeds.length);
  const volumes = new Float64Array(seeds.length);
  const areaVectors = new Float64Array(3 * seeds.length);
  const isOpen = new Uint8Array(seeds.length);
  for (let triangle = 0; triangle < shellIndices.length; triangle++) {
    const shell = shellIndices[triangle];
    const vertex = 3 * indices[3 * triangle];
    // Measuring from a vertex of the shell keeps the volume exact far from the origin.
    const origin = 3 * indices[3 * seeds[shell]];
    const area = areas[triangle];
    const x = area * normals[3 * triangle];
    const y = area * normals[3 * triangle + 1];
    const z = area * normals[3 * triangle + 2];
    shellAreas[shell] += area;
    areaVectors[3 * shell] += x;
    areaVectors[3 * shell + 1] += y;
    areaVectors[3 * shell + 2] += z;
    volumes[shell] +=
      (x * (positions[vertex] - positions[origin]) +
        y * (positions[vertex + 1] - positions[origin + 1]) +
        z * (positions[vertex + 2] - positions[origin + 2])) /
      3;
    if (!(
      isPaired(mesh, 3 * triangle) &&
      isPaired(mesh, 3 * triangle + 1) &&
      isPaired(mesh, 3 * triangle + 2)
    )) {
      isOpen[shell] = 1;
    }
  }
  const shells = seeds.map((firstTriangle, shell) => ({
    firstTriangle,
    area: shellAreas[shell],
    volume: volumes[shell],
    projectedArea: Math.hypot(...getVector3(areaVectors, shell)),
    isClosed: !isOpen[shell],
  }));
  return { shellIndices, shells };
}

function getCorners({ positions, indices }: TriangleMesh, triangle: number): Vector3[] {
  return getVector3(indices, triangle).map((vertex) => getVector3(positions, vertex));
}

function combineCorners(corners: readonly Vector3[], weights: readonly number[]): Vector3 {
  const combineAxis = (axis: number): number =>
    corners.reduce((sum, corner, index) => sum + corner[axis] * weights[index], 0);
  return [combineAxis(0), combineAxis(1), combineAxis(2)];
}

/** Returns the z at which the vertical line through `point` meets a triangle, or NaN. */
function intersectVerticalLine(corners: readonly Vector3[], [x, y]: Vector3): number {
  const offsets = corners.map((corner) =>
    subtractVectors({ x: corner[0], y: corner[1] }, { x, y }),
  );
  const weights = [0, 1, 2].map((index) =>
    computeCrossProduct(offsets[(index + 1) % 3], offsets[(index + 2) % 3]),
  );
  const isInside = weights.every((weight) => weight > 0) || weights.every((weight) => weight < 0);
  return isInside
    ? combineCorners(corners, weights)[2] / (weights[0] + weights[1] + weights[2])
    : NaN;
}

/**
 * Maps each closed shell of negative volume to the smallest larger shell around it, when that one
 * has a positive volume: the first is then a cavity. Any other is inside out, and maps to
 * `NO_SHELL`. Containment is the parity of a vertical ray's crossings.
 */
export function findCavityParents(
  mesh: TriangleMesh,
  { shells, shellIndices }: Shells,
): Map<number, number> {
  const probes = shells.flatMap(({ isClosed, volume, firstTriangle }, shellIndex) =>
    isClosed && volume < 0
      ? [{ shellIndex, point: combineCorners(getCorners(mesh, firstTriangle), PROBE_WEIGHTS) }]
      : [],
  );
  if (probes.length === 0 || !shells.some(({ volume }) => volume > 0)) {
    return new Map(probes.map(({ shellIndex }) => [shellIndex, NO_SHELL]));
  }
  const computeFootprint = (points: readonly Vector3[]): Bounds =>
    computePointBounds(points.map(([x, y]) => ({ x, y })));
  const side = Math.min(MAX_GRID_SIDE, Math.ceil(Math.sqrt(probes.length)));
  const grid = new BoundsGrid<number>(
    computeFootprint(probes.map(({ point }) => point)),
    side,
    side,
  );
  shellIndices.forEach((_, triangle) =>
    grid.insertEntry(triangle, computeFootprint(getCorners(mesh, triangle))),
  );

  function findParent(shellIndex: number, point: Vector3): number {
    const enclosing = new Set<number>();
    for (const triangle of grid.getEntries({ x: point[0], y: point[1] })) {
      const other = shellIndices[triangle];
      const isCrossed =
        Math.abs(shells[other].volume) > -shells[shellIndex].volume &&
        intersectVerticalLine(getCorners(mesh, triangle), point) > point[2];
      if (isCrossed && !enclosing.delete(other)) {
        enclosing.add(other);
      }
    }
    const [parent] = [...enclosing].sort(
      (first, second) => Math.abs(shells[first].volume) - Math.abs(shells[second].volume),
    );
    return enclosing.size > 0 && shells[parent].volume > 0 ? parent : NO_SHELL;
  }
  return new Map(
    probes.map(({ shellIndex, point }) => [shellIndex, findParent(shellIndex, point)]),
  );
}

/** Returns the indices of the closed shells whose normals point into their material. */
export function findInvertedShells(mesh: TriangleMesh, shells: Shells): number[] {
  return [...findCavityParents(mesh, shells)]
    .filter(([, parent]) => parent === NO_SHELL)
    .map(([shellIndex]) => shellIndex);
}
