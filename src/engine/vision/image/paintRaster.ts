import { clampValue } from '../../../core/clampValue';
import type { ImagePoint } from '../../../core/geometry/point';
import type { PhotoRaster } from './Raster';

/** Sets the cells whose centres lie inside `polygon` (even-odd rule) to `value`. */
export function paintPolygon(
  { width, height, cellSizePx, values }: PhotoRaster,
  polygon: readonly ImagePoint[],
  value: number,
): void {
  for (let y = 0; y < height; y++) {
    const rowPx = (y + 0.5) * cellSizePx;
    const crossings: number[] = [];
    polygon.forEach((start, index) => {
      const end = polygon[(index + 1) % polygon.length];
      if (start.yPx <= rowPx !== end.yPx <= rowPx) {
        const xPx =
          start.xPx + ((end.xPx - start.xPx) * (rowPx - start.yPx)) / (end.yPx - start.yPx);
        crossings.push(clampValue(Math.round(xPx / cellSizePx), 0, width));
      }
    });
    crossings.sort((first, second) => first - second);
    for (let index = 0; index < crossings.length; index += 2) {
      values.fill(value, y * width + crossings[index], y * width + crossings[index + 1]);
    }
  }
}

/** Sets the cells whose centres lie within `radiusPx` of the path through `points` to `value`. */
export function paintStroke(
  { width, height, cellSizePx, values }: PhotoRaster,
  points: readonly ImagePoint[],
  radiusPx: number,
  value: number,
): void {
  const radius = radiusPx / cellSizePx;
  points.forEach((end, index) => {
    const start = points[Math.max(0, index - 1)];
    const startX = start.xPx / cellSizePx - 0.5;
    const startY = start.yPx / cellSizePx - 0.5;
    const deltaX = (end.xPx - start.xPx) / cellSizePx;
    const deltaY = (end.yPx - start.yPx) / cellSizePx;
    const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
    const minX = Math.max(0, Math.ceil(startX + Math.min(0, deltaX) - radius));
    const maxX = Math.min(width - 1, startX + Math.max(0, deltaX) + radius);
    const minY = Math.max(0, Math.ceil(startY + Math.min(0, deltaY) - radius));
    const maxY = Math.min(height - 1, startY + Math.max(0, deltaY) + radius);
    for (let y = minY; y <= maxY; y++) {
      for (let x = minX; x <= maxX; x++) {
        const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / squaredLength;
        const fraction = clampValue(projection, 0, 1);
        const offsetX = x - startX - fraction * deltaX;
        const offsetY = y - startY - fraction * deltaY;
        if (offsetX * offsetX + offsetY * offsetY <= radius * radius) {
          values[y * width + x] = value;
        }
      }
    }
  });
}
