import { clampValue } from '../../core/clampValue';
import { getSegments, type Contour } from '../../core/geometry/contour';
import { flattenContour } from '../../core/geometry/flatten';
import { computeDistance, interpolatePoints, type Point } from '../../core/geometry/point';
import type { ImageSize } from '../photos/RgbaImage';

/** Chord error of arcs. A larger value shows facets and shrinks convex shapes. */
const FLATTEN_TOLERANCE_PX = 0.02;
/** Vertical samples in each pixel row. More give smoother near-horizontal edges and cost time. */
const SCANLINES_PER_ROW = 8;
/** Strokes are drawn in pieces, so that a diagonal does not visit its whole bounding box. */
const STROKE_PIECE_LENGTH_PX = 8;

/** The covered fraction of each pixel in row-major order, 0–255. */
export type Coverage = Uint8ClampedArray;

function flattenToEdges(contours: readonly Contour[]): { start: Point; end: Point }[] {
  return contours.flatMap((contour) => {
    const points = flattenContour(contour, { tolerance: FLATTEN_TOLERANCE_PX });
    const vertices = points.map(({ x, y }) => ({ x, y, bulge: 0 }));
    return getSegments({ vertices, closed: contour.closed });
  });
}

/** Returns, for each scanline, the x of every crossing with a closed contour. */
function findCrossings(contours: readonly Contour[], { width, height }: ImageSize): number[][] {
  const crossings = Array.from({ length: height * SCANLINES_PER_ROW }, (): number[] => []);
  for (const { start, end } of flattenToEdges(contours.filter(({ closed }) => closed))) {
    const firstIndex = Math.ceil(Math.min(start.y, end.y) * SCANLINES_PER_ROW - 0.5);
    const endIndex = Math.ceil(Math.max(start.y, end.y) * SCANLINES_PER_ROW - 0.5);
    const slope = (end.x - start.x) / (end.y - start.y);
    for (
      let index = Math.max(0, firstIndex);
      index < Math.min(crossings.length, endIndex);
      index++
    ) {
      const x = start.x + ((index + 0.5) / SCANLINES_PER_ROW - start.y) * slope;
      crossings[index].push(clampValue(x, 0, width));
    }
  }
  return crossings;
}

/** Even-odd scanline fill of `contours`, in pixels: exact along x and supersampled along y. */
export function computeFillCoverage(contours: readonly Contour[], size: ImageSize): Coverage {
  const crossings = findCrossings(contours, size);
  const coverage = new Uint8ClampedArray(size.width * size.height);
  // The change in coverage from each pixel of a row to the next.
  const differences = new Float64Array(size.width + 2);
  for (let row = 0; row < size.height; row++) {
    differences.fill(0);
    for (const xs of crossings.slice(row * SCANLINES_PER_ROW, (row + 1) * SCANLINES_PER_ROW)) {
      xs.sort((first, second) => first - second).forEach((x, crossingIndex) => {
        const step = (crossingIndex % 2 === 0 ? 255 : -255) / SCANLINES_PER_ROW;
        const column = Math.floor(x);
        differences[column] += step * (column + 1 - x);
        differences[column + 1] += step * (x - column);
      });
    }
    let level = 0;
    for (let column = 0; column < size.width; column++) {
      level += differences[column];
      coverage[row * size.width + column] = level;
    }
  }
  return coverage;
}

function drawCapsule(
  coverage: Coverage,
  { width, height }: ImageSize,
  start: Point,
  end: Point,
  radiusPx: number,
): void {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const left = Math.max(0, Math.floor(Math.min(start.x, end.x) - radiusPx));
  const right = Math.min(width, Math.max(start.x, end.x) + radiusPx);
  const top = Math.max(0, Math.floor(Math.min(start.y, end.y) - radiusPx));
  const bottom = Math.min(height, Math.max(start.y, end.y) + radiusPx);
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const x = column + 0.5 - start.x;
      const y = row + 0.5 - start.y;
      const fraction = clampValue((x * deltaX + y * deltaY) / squaredLength, 0, 1);
      const distancePx = Math.sqrt((x - fraction * deltaX) ** 2 + (y - fraction * deltaY) ** 2);
      const index = row * width + column;
      coverage[index] = Math.max(coverage[index], (radiusPx + 0.5 - distancePx) * 255);
    }
  }
}

/** Strokes `contours`, in pixels, with round joins and caps, from each pixel's distance to them. */
export function computeStrokeCoverage(
  contours: readonly Contour[],
  size: ImageSize,
  strokeWidthPx: number,
): Coverage {
  const coverage = new Uint8ClampedArray(size.width * size.height);
  for (const { start, end } of flattenToEdges(contours)) {
    const pieceCount = Math.ceil(computeDistance(start, end) / STROKE_PIECE_LENGTH_PX);
    for (let pieceIndex = 0; pieceIndex < pieceCount; pieceIndex++) {
      const pieceStart = interpolatePoints(start, end, pieceIndex / pieceCount);
      const pieceEnd = interpolatePoints(start, end, (pieceIndex + 1) / pieceCount);
      drawCapsule(coverage, size, pieceStart, pieceEnd, strokeWidthPx / 2);
    }
  }
  return coverage;
}
