import type { Point } from '../../src/core/geometry/point';
import { computeSegmentDistance } from '../../src/core/geometry/segment';
import type { RgbaImage } from '../../src/engine/photos/RgbaImage';

export const DRAWING_SIZE_PX = 800;

export interface DrawingStyle {
  readonly strokeWidthPx?: number;
  /** The fraction of the light that the ink absorbs. */
  readonly inkOpacity?: number;
  /** The paper's brightness (0–255) in each pixel column. */
  readonly getPaperLevel?: (xPx: number) => number;
}

/** Renders antialiased pen strokes, each through its points, on a square sheet. */
export function drawStrokes(
  strokes: readonly (readonly Point[])[],
  { strokeWidthPx = 3, inkOpacity = 0.8, getPaperLevel = () => 220 }: DrawingStyle = {},
): RgbaImage {
  const coverage = new Float32Array(DRAWING_SIZE_PX * DRAWING_SIZE_PX);
  const reachPx = Math.ceil(strokeWidthPx / 2) + 1;
  for (const points of strokes) {
    points.slice(1).forEach((end, index) => {
      const start = points[index];
      const [minX, maxX] = [Math.min(start.x, end.x) - reachPx, Math.max(start.x, end.x) + reachPx];
      const [minY, maxY] = [Math.min(start.y, end.y) - reachPx, Math.max(start.y, end.y) + reachPx];
      for (let y = Math.floor(minY); y <= maxY; y++) {
        for (let x = Math.floor(minX); x <= maxX; x++) {
          const distancePx = computeSegmentDistance(
            { start, end, bulge: 0 },
            { x: x + 0.5, y: y + 0.5 },
          );
          const pixel = y * DRAWING_SIZE_PX + x;
          coverage[pixel] = Math.max(
            coverage[pixel],
            Math.min(1, (strokeWidthPx + 1) / 2 - distancePx),
          );
        }
      }
    });
  }
  const data = new Uint8ClampedArray(4 * coverage.length).fill(255);
  coverage.forEach((fraction, pixel) => {
    const level = getPaperLevel(pixel % DRAWING_SIZE_PX) * (1 - inkOpacity * fraction);
    data[4 * pixel] = data[4 * pixel + 1] = data[4 * pixel + 2] = level;
  });
  return { width: DRAWING_SIZE_PX, height: DRAWING_SIZE_PX, data };
}

/** Returns the points with `coordinates` x0, y0, x1, y1, … */
export function createStroke(...coordinates: number[]): Point[] {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
}
