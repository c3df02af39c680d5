import { computeCrossProduct, type ImagePoint, type Point } from '../geometry/point';
import { computeCrossProduct3, computeDotProduct3, type Vector3 } from '../geometry/vector3';
import type { Quadrilateral } from './calibration';
import type { Lens } from './camera';

/** A shorter side cannot give a usable scale. */
const MIN_SIDE_LENGTH_PX = 12;
/** Sine of the flattest accepted corner angle (about 3°). */
const MIN_CORNER_SINE = 0.05;

export type QuadrilateralValidity = 'valid' | 'crossed' | 'concave' | 'degenerate';

/** The parallelogram in space that a lens images as a given quadrilateral. */
interface RectifiedShape {
  /** Length of the side from corner 0 to corner 1, divided by that of the next side. */
  readonly aspectRatio: number;
  /** Cosine of the corner angle: 0 for a rectangle. */
  readonly cornerCosine: number;
  /** The direction of the plane's normal, as `Camera.nadir`. */
  readonly nadir: Point;
}

/** Returns the quadrilateral of `createCorner` at the indices 0–3. */
export function createQuadrilateral(createCorner: (index: number) => ImagePoint): Quadrilateral {
  return [createCorner(0), createCorner(1), createCorner(2), createCorner(3)];
}

export function reverseCorners(corners: Quadrilateral): Quadrilateral {
  return createQuadrilateral((index) => corners[3 - index]);
}

/** Returns the vector of each side in px. Side `index` runs from corner `index` to the next. */
export function computeSideVectors(corners: Quadrilateral): Point[] {
  return corners.map(({ xPx, yPx }, index) => {
    const next = corners[(index + 1) % 4];
    return { x: next.xPx - xPx, y: next.yPx - yPx };
  });
}

export function computeSideLengthsPx(corners: Quadrilateral): number[] {
  return computeSideVectors(corners).map(({ x, y }) => Math.hypot(x, y));
}

export function computeAreaPx2(corners: Quadrilateral): number {
  const [first, second, third, fourth] = computeSideVectors(corners);
  return Math.abs(computeCrossProduct(first, second) + computeCrossProduct(third, fourth)) / 2;
}

/** Tells whether convex `corners` run clockwise on screen. */
export function isClockwise(corners: Quadrilateral): boolean {
  const [first, second] = computeSideVectors(corners);
  return computeCrossProduct(first, second) > 0;
}

/** Only a `valid` quadrilateral, which is convex and not tiny, can be the image of a rectangle. */
export function validateQuadrilateral(corners: Quadrilateral): QuadrilateralValidity {
  const lengthsPx = computeSideLengthsPx(corners);
  if (!lengthsPx.every((lengthPx) => lengthPx >= MIN_SIDE_LENGTH_PX)) {
    return 'degenerate';
  }
  const sines = computeSideVectors(corners).map((side, index, sides) => {
    const nextIndex = (index + 1) % 4;
    return computeCrossProduct(side, sides[nextIndex]) / (lengthsPx[index] * lengthsPx[nextIndex]);
  });
  const clockwiseTurnCount = sines.filter((sine) => sine > 0).length;
  if (clockwiseTurnCount === 2) {
    return 'crossed';
  }
  if (sines.some((sine) => Math.abs(sine) < MIN_CORNER_SINE)) {
    return 'degenerate';
  }
  return clockwiseTurnCount % 2 === 1 ? 'concave' : 'valid';
}

/** Recovers the shape from the depths at which the four corner rays form a parallelogram. */
export function rectifyQuadrilateral(corners: Quadrilateral, lens: Lens): RectifiedShape {
  const [origin, first, opposite, last] = corners.map(({ xPx, yPx }): Vector3 => [
    (xPx - lens.principalPoint.xPx) / lens.focalLengthPx,
    (yPx - lens.principalPoint.yPx) / lens.focalLengthPx,
    1,
  ]);
  const computeSide = (ray: Vector3, otherRay: Vector3): Vector3 => {
    const normal = computeCrossProduct3(opposite, otherRay);
    const depth = computeDotProduct3(origin, normal) / computeDotProduct3(ray, normal);
    return [depth * ray[0] - origin[0], depth * ray[1] - origin[1], depth - 1];
  };
  const firstSide = computeSide(first, last);
  const lastSide = computeSide(last, first);
  const firstLength = Math.hypot(...firstSide);
  const lastLength = Math.hypot(...lastSide);
  const [normalX, normalY, normalZ] = computeCrossProduct3(firstSide, lastSide);
  return {
    aspectRatio: firstLength / lastLength,
    cornerCosine: computeDotProduct3(firstSide, lastSide) / (firstLength * lastLength),
    nadir: { x: normalX / normalZ, y: normalY / normalZ },
  };
}
