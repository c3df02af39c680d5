import { clampValue } from '../../core/clampValue';
import type { Point } from '../../core/geometry/point';

/** Densely measured points along one boundary or centreline, in drawing space unless stated. */
export interface Polyline {
  /** x0, y0, x1, y1, … A closed polyline does not repeat its first point. */
  readonly coordinates: Float64Array;
  readonly closed: boolean;
}

export function createPolyline(points: readonly Point[], closed: boolean): Polyline {
  const coordinates = new Float64Array(2 * points.length);
  points.forEach(({ x, y }, index) => {
    coordinates[2 * index] = x;
    coordinates[2 * index + 1] = y;
  });
  return { coordinates, closed };
}

export function countPoints({ coordinates }: Polyline): number {
  return coordinates.length / 2;
}

/** Returns the point at `index`, which wraps around in either direction. */
export function getPoint({ coordinates }: Polyline, index: number): Point {
  const offset = (((2 * index) % coordinates.length) + coordinates.length) % coordinates.length;
  return { x: coordinates[offset], y: coordinates[offset + 1] };
}

export function getPoints(polyline: Polyline): Point[] {
  return Array.from({ length: countPoints(polyline) }, (_, index) => getPoint(polyline, index));
}

function computeEdgeLengths({ coordinates, closed }: Polyline): Float64Array {
  const lengths = new Float64Array(Math.max(0, coordinates.length / 2 - (closed ? 0 : 1)));
  for (let index = 0; index < lengths.length; index++) {
    const nextOffset = (2 * index + 2) % coordinates.length;
    const deltaX = coordinates[nextOffset] - coordinates[2 * index];
    const deltaY = coordinates[nextOffset + 1] - coordinates[2 * index + 1];
    lengths[index] = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  }
  return lengths;
}

export function computePolylineLength(polyline: Polyline): number {
  return computeEdgeLengths(polyline).reduce((sum, length) => sum + length, 0);
}

/** Returns points at equal arc length, about `spacing` apart. `polyline` needs two points or more. */
export function resamplePolyline(polyline: Polyline, spacing: number): Polyline {
  const { coordinates: source, closed } = polyline;
  const edgeLengths = computeEdgeLengths(polyline);
  const totalLength = edgeLengths.reduce((sum, length) => sum + length, 0);
  const stepCount = Math.max(1, Math.round(totalLength / spacing));
  const coordinates = new Float64Array(2 * (closed ? stepCount : stepCount + 1));
  let edgeIndex = 0;
  let edgeStart = 0;
  for (let index = 0; 2 * index < coordinates.length; index++) {
    const position = (index * totalLength) / stepCount;
    while (edgeIndex < edgeLengths.length - 1 && edgeStart + edgeLengths[edgeIndex] < position) {
      edgeStart += edgeLengths[edgeIndex++];
    }
    const edgeLength = edgeLengths[edgeIndex];
    const fraction = edgeLength > 0 ? (position - edgeStart) / edgeLength : 0;
    const offset = 2 * edgeIndex;
    const nextOffset = (offset + 2) % source.length;
    coordinates[2 * index] = source[offset] + (source[nextOffset] - source[offset]) * fraction;
    coordinates[2 * index + 1] =
      source[offset + 1] + (source[nextOffset + 1] - source[offset + 1]) * fraction;
  }
  return { coordinates, closed };
}

/**
 * Returns the ascending indices of the points that the Douglas–Peucker algorithm keeps, from 0 to
 * the last point. For a closed polyline the last index is the point count: the first point again.
 */
export function findSalientIndices(polyline: Polyline, tolerance: number): number[] {
  const indices = [0];
  const pendingEnds = [countPoints(polyline) - (polyline.closed ? 0 : 1)];
  while (pendingEnds.length > 0) {
    const end = pendingEnds[pendingEnds.length - 1];
    const farthestIndex = findFarthestIndex(polyline, indices[indices.length - 1], end, tolerance);
    if (farthestIndex === null) {
      indices.push(end);
      pendingEnds.pop();
    } else {
      pendingEnds.push(farthestIndex);
    }
  }
  return indices;
}

/** Returns the index between `start` and `end` that is farthest from their chord, if beyond `tolerance`. */
function findFarthestIndex(
  polyline: Polyline,
  start: number,
  end: number,
  tolerance: number,
): number | null {
  const { coordinates } = polyline;
  const { x: startX, y: startY } = getPoint(polyline, start);
  const { x: endX, y: endY } = getPoint(polyline, end);
  const chordX = endX - startX;
  const chordY = endY - startY;
  const inverseSquaredLength = 1 / (chordX * chordX + chordY * chordY || 1);
  let farthestIndex: number | null = null;
  let maxSquaredDistance = tolerance * tolerance;
  for (let index = start + 1; index < end; index++) {
    const x = coordinates[2 * index] - startX;
    const y = coordinates[2 * index + 1] - startY;
    const fraction = clampValue((x * chordX + y * chordY) * inverseSquaredLength, 0, 1);
    const squaredDistance = (x - fraction * chordX) ** 2 + (y - fraction * chordY) ** 2;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return farthestIndex;
}
