import {
  computeCrossProduct3,
  computeDotProduct3,
  subtractVectors3,
  type Vector3,
} from '../../../core/geometry/vector3';

/** Relative to the squared longest side. A thinner triangle is used only where no other fits. */
const MIN_RELATIVE_AREA = 1e-6;
/** Breaks the ties of a planar hole in favour of short diagonals, and changes no other choice. */
const SIDE_WEIGHT = 1e-4;

function computeWeight(a: Vector3, b: Vector3, c: Vector3): number {
  const [ab, ac, bc] = [subtractVectors3(b, a), subtractVectors3(c, a), subtractVectors3(c, b)];
  const normal = computeCrossProduct3(ab, ac);
  const area = Math.sqrt(computeDotProduct3(normal, normal)) / 2;
  const squaredSide = Math.max(
    computeDotProduct3(ab, ab),
    computeDotProduct3(ac, ac),
    computeDotProduct3(bc, bc),
  );
  return area > MIN_RELATIVE_AREA * squaredSide
    ? area + SIDE_WEIGHT * squaredSide
    : 10 * SIDE_WEIGHT * squaredSide;
}

/**
 * Returns the minimum-area triangulation of a closed polygon in space (Barequet and Sharir), as
 * triples of indices into `points`, or null when `isDiagonalAllowed` leaves none. Cubic time.
 */
export function triangulateByArea(
  points: readonly Vector3[],
  isDiagonalAllowed: (first: number, last: number) => boolean,
): number[] | null {
  const count = points.length;
  const weights = new Float64Array(count * count);
  const apexes = new Int32Array(count * count);
  for (let span = 2; span < count; span++) {
    for (let first = 0, last = span; last < count; first++, last++) {
      const entry = first * count + last;
      const isAllowed = span === count - 1 || isDiagonalAllowed(first, last);
      weights[entry] = Infinity;
      for (let apex = first + 1; isAllowed && apex < last; apex++) {
        const weight =
          weights[first * count + apex] +
          weights[apex * count + last] +
          computeWeight(points[first], points[apex], points[last]);
        if (weight < weights[entry]) {
          weights[entry] = weight;
          apexes[entry] = apex;
        }
      }
    }
  }
  const listTriangles = (first: number, last: number): number[] => {
    const apex = apexes[first * count + last];
    return last - first < 2
      ? []
      : [first, apex, last, ...listTriangles(first, apex), ...listTriangles(apex, last)];
  };
  return weights[count - 1] < Infinity ? listTriangles(0, count - 1) : null;
}
