/** A point or vector in model space: millimetres (pixels when uncalibrated), z up. */
export type Vector3 = readonly [x: number, y: number, z: number];

export interface Bounds3 {
  readonly min: Vector3;
  readonly max: Vector3;
}

export function subtractVectors3(first: Vector3, second: Vector3): Vector3 {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

/** Returns `origin + direction × distance`. */
export function offsetPoint3(origin: Vector3, direction: Vector3, distance: number): Vector3 {
  return [
    origin[0] + direction[0] * distance,
    origin[1] + direction[1] * distance,
    origin[2] + direction[2] * distance,
  ];
}

export function computeDotProduct3(first: Vector3, second: Vector3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function computeCrossProduct3(first: Vector3, second: Vector3): Vector3 {
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

/** Returns the unit vector along `vector`, or the zero vector unchanged. */
export function normalizeVector3([x, y, z]: Vector3): Vector3 {
  const length = Math.hypot(x, y, z) || 1;
  return [x / length, y / length, z / length];
}

/** Returns entry `index` of an array of packed x, y, z triples. */
export function getVector3(values: ArrayLike<number>, index: number): Vector3 {
  return [values[3 * index], values[3 * index + 1], values[3 * index + 2]];
}

export function getBoundsSize3({ min, max }: Bounds3): Vector3 {
  return subtractVectors3(max, min);
}

export function getBoundsCenter3(bounds: Bounds3): Vector3 {
  return offsetPoint3(bounds.min, getBoundsSize3(bounds), 0.5);
}

/** Returns the radius of the sphere through the corners of `bounds`. */
export function computeBoundingRadius(bounds: Bounds3): number {
  return Math.hypot(...getBoundsSize3(bounds)) / 2;
}

export function getBoundsCorners3({ min, max }: Bounds3): Vector3[] {
  return [min, max].flatMap(([x]) =>
    [min, max].flatMap(([, y]) => [min, max].map(([, , z]): Vector3 => [x, y, z])),
  );
}
