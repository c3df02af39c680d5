/** A point or vector in drawing space: millimetres (pixels when uncalibrated), y up. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A point in the upright photo: y down, and the centre of the first pixel is (0.5, 0.5). */
export interface ImagePoint {
  readonly xPx: number;
  readonly yPx: number;
}

export function addVectors(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractVectors(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scaleVector(vector: Point, factor: number): Point {
  return { x: vector.x * factor, y: vector.y * factor };
}

export function computeDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function computeCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the point at `fraction` of the way from `start` to `end`. */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the point at `distance` from `origin` in the direction `angleRad`. */
export function createPolarPoint(origin: Point, distance: number, angleRad: number): Point {
  return {
    x: origin.x + distance * Math.cos(angleRad),
    y: origin.y + distance * Math.sin(angleRad),
  };
}

export function findNearestPoint(points: readonly Point[], target: Point): Point | undefined {
  return [...points].sort(
    (first, second) => computeDistance(first, target) - computeDistance(second, target),
  )[0];
}
