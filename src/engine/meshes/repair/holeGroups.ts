import { createPolygon } from '../../../core/geometry/contour';
import { computeNesting } from '../../../core/geometry/nesting';
import type { Point } from '../../../core/geometry/point';
import {
  computeCrossProduct3,
  computeDotProduct3,
  getVector3,
  normalizeVector3,
  offsetPoint3,
  subtractVectors3,
  type Vector3,
} from '../../../core/geometry/vector3';
import type { HoleLoop } from './findHoles';

/** Loops share a plane when their normals and their relative offsets round to the same multiples. */
const PLANE_RESOLUTION = 1e-3;

/** A hole, followed by the islands in it: a missing face with a bore has two rims. */
export interface HoleGroup {
  readonly loops: HoleLoop[];
  /** The unit normal about which the first loop runs counter-clockwise. */
  readonly normal: Vector3;
}

/** Newell's method, which also serves a concave or non-planar loop. */
function computeLoopNormal(positions: Float32Array, loop: HoleLoop): Vector3 {
  const origin = getVector3(positions, loop[0]);
  const offsets = loop.map((vertex) => subtractVectors3(getVector3(positions, vertex), origin));
  return normalizeVector3(
    offsets.reduce<Vector3>(
      (sum, offset, index) =>
        offsetPoint3(sum, computeCrossProduct3(offset, offsets[(index + 1) % loop.length]), 1),
      [0, 0, 0],
    ),
  );
}

/** Projects `loop` along `normal`, so that counter-clockwise about it stays counter-clockwise. */
export function projectLoop(positions: Float32Array, loop: HoleLoop, normal: Vector3): Point[] {
  const xAxis = normalizeVector3(
    computeCrossProduct3(Math.abs(normal[0]) < 0.5 ? [1, 0, 0] : [0, 1, 0], normal),
  );
  const yAxis = computeCrossProduct3(normal, xAxis);
  return loop.map((vertex) => {
    const point = getVector3(positions, vertex);
    return { x: computeDotProduct3(point, xAxis), y: computeDotProduct3(point, yAxis) };
  });
}

/** Returns the same key for both sides of a plane. */
function computePlaneKey(normal: Vector3, point: Vector3, meshSize: number): string {
  const plane = [...normal, computeDotProduct3(normal, point) / meshSize].map((value) =>
    Math.round(value / PLANE_RESOLUTION),
  );
  const sign = Math.sign(plane.find((value) => value !== 0) ?? 1);
  return plane.map((value) => value * sign).join();
}

function attachIslands(positions: Float32Array, holes: readonly HoleGroup[]): HoleGroup[] {
  const { normal } = holes[0];
  if (holes.every((hole) => computeDotProduct3(hole.normal, normal) >= 0)) {
    return [...holes];
  }
  const nesting = computeNesting(
    holes.map(({ loops }) => createPolygon(projectLoop(positions, loops[0], normal))),
  );
  return holes.filter((hole, index) => {
    const { depth, parentIndex } = nesting[index];
    const parent = parentIndex !== null && depth % 2 === 1 ? holes[parentIndex] : null;
    const isIsland = parent !== null && computeDotProduct3(parent.normal, hole.normal) < 0;
    if (isIsland) {
      parent.loops.push(hole.loops[0]);
    }
    return !isIsland;
  });
}

/** Joins each loop that lies in the plane of another, inside it and in the opposite winding. */
export function groupHoles(
  positions: Float32Array,
  loops: readonly HoleLoop[],
  meshSize: number,
): HoleGroup[] {
  const holesByPlane = new Map<string, HoleGroup[]>();
  for (const loop of loops) {
    const normal = computeLoopNormal(positions, loop);
    const key = computePlaneKey(normal, getVector3(positions, loop[0]), meshSize);
    const holes = holesByPlane.get(key) ?? [];
    holes.push({ loops: [loop], normal });
    holesByPlane.set(key, holes);
  }
  return [...holesByPlane.values()].flatMap((holes) => attachIslands(positions, holes));
}
