import { orientCounterClockwise } from '../../core/geometry/area';
import { getSegments } from '../../core/geometry/contour';
import type { CsgExtrusion, CsgNode } from '../../core/geometry/csg';
import {
  computeCrossProduct3,
  computeDotProduct3,
  normalizeVector3,
  offsetPoint3,
  type Vector3,
} from '../../core/geometry/vector3';
import { createToolFrame, mapFromToolFrame } from './drilling/toolFrame';

/** The search is cubic in the number of planes, so a boolean is faster above this. */
const MAX_PLANE_COUNT = 32;
/** Far above the rounding error of a double, and far below any feature of a part. */
const COINCIDENCE_MM = 1e-7;
/** Rounding to this many steps removes the error of a rotation, so that a face at z = 0 stays there. */
const STEPS_PER_MM = 1e9;
/** Directions whose angle has a smaller sine are parallel. */
const MIN_SINE = 1e-10;

/** The points whose dot product with the unit `normal` is at most `offset`. */
interface HalfSpace {
  readonly normal: Vector3;
  readonly offset: number;
}

function containsPoint({ normal, offset }: HalfSpace, point: Vector3): boolean {
  return computeDotProduct3(normal, point) <= offset + COINCIDENCE_MM;
}

function listPrismHalfSpaces({ contours, height }: CsgExtrusion): HalfSpace[] | null {
  const { vertices } = contours[0];
  if (
    contours.length > 1 ||
    vertices.length > MAX_PLANE_COUNT ||
    vertices.some(({ bulge }) => bulge !== 0)
  ) {
    return null;
  }
  const sides = getSegments(orientCounterClockwise(contours[0])).map(({ start, end }) => {
    const normal = normalizeVector3([end.y - start.y, start.x - end.x, 0]);
    return { normal, offset: computeDotProduct3(normal, [start.x, start.y, 0]) };
  });
  const isConvex = sides.every((side) =>
    vertices.every(({ x, y }) => containsPoint(side, [x, y, 0])),
  );
  return isConvex
    ? [...sides, { normal: [0, 0, -1], offset: 0 }, { normal: [0, 0, 1], offset: height }]
    : null;
}

/** Returns null unless `node` is the extrusion of one convex polygon, under any transforms. */
function listHalfSpaces(node: CsgNode): HalfSpace[] | null {
  if (node.kind !== 'transform') {
    return node.kind === 'extrude' ? listPrismHalfSpaces(node) : null;
  }
  const rotation = createToolFrame({ ...node, translation: [0, 0, 0] });
  const moveHalfSpace = (halfSpace: HalfSpace): HalfSpace => {
    const normal = mapFromToolFrame(rotation, halfSpace.normal);
    return { normal, offset: halfSpace.offset + computeDotProduct3(normal, node.translation) };
  };
  return listHalfSpaces(node.child)?.map(moveHalfSpace) ?? null;
}

/** Returns the ends of the edge along which the planes of `first` and `second` meet, or no points. */
function findEdgeEnds(
  first: HalfSpace,
  second: HalfSpace,
  halfSpaces: readonly HalfSpace[],
): Vector3[] {
  const direction = computeCrossProduct3(first.normal, second.normal);
  const squaredLength = computeDotProduct3(direction, direction);
  if (squaredLength < MIN_SINE ** 2) {
    return [];
  }
  const origin = offsetPoint3(
    offsetPoint3(
      [0, 0, 0],
      computeCrossProduct3(second.normal, direction),
      first.offset / squaredLength,
    ),
    computeCrossProduct3(direction, first.normal),
    second.offset / squaredLength,
  );
  let start = -Infinity;
  let end = Infinity;
  for (const halfSpace of halfSpaces) {
    const slope = computeDotProduct3(halfSpace.normal, direction);
    const limit = (halfSpace.offset - computeDotProduct3(halfSpace.normal, origin)) / slope;
    if (slope > MIN_SINE) {
      end = Math.min(end, limit);
    } else if (slope < -MIN_SINE) {
      start = Math.max(start, limit);
    } else if (!containsPoint(halfSpace, origin)) {
      return [];
    }
  }
  return start < end
    ? [start, end].map((distance) => offsetPoint3(origin, direction, distance))
    : [];
}

/** Prisms that only touch share a face, an edge or a point, which lies in one of their planes. */
function hasVolume(corners: readonly Vector3[], halfSpaces: readonly HalfSpace[]): boolean {
  return halfSpaces.every(({ normal, offset }) =>
    corners.some((corner) => computeDotProduct3(normal, corner) < offset - COINCIDENCE_MM),
  );
}

function roundCoordinate(coordinateMm: number): number {
  return Math.round(coordinateMm * STEPS_PER_MM) / STEPS_PER_MM;
}

/**
 * Returns the corners of the intersection of `operands`, whose convex hull it is, by clipping the line
 * that each two faces share. Returns null unless they are convex prisms with few faces, and
 * no corners when they share no volume.
 */
export function intersectConvexPrisms(operands: readonly CsgNode[]): Vector3[] | null {
  const halfSpaces = operands.flatMap(listHalfSpaces);
  if (halfSpaces.length > MAX_PLANE_COUNT || !halfSpaces.every((entry) => entry !== null)) {
    return null;
  }
  const corners: Vector3[] = [];
  const isKnown = (point: Vector3): boolean =>
    corners.some((corner) =>
      corner.every((value, axis) => Math.abs(value - point[axis]) < COINCIDENCE_MM),
    );
  halfSpaces.forEach((first, index) => {
    for (const second of halfSpaces.slice(index + 1)) {
      for (const [x, y, z] of findEdgeEnds(first, second, halfSpaces)) {
        const corner: Vector3 = [roundCoordinate(x), roundCoordinate(y), roundCoordinate(z)];
        if (!isKnown(corner)) {
          corners.push(corner);
        }
      }
    }
  });
  return hasVolume(corners, halfSpaces) ? corners : [];
}
