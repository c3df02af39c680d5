import type { Component } from './labelComponents';
import type { PhotoRaster } from './Raster';

/**
 * Follows the cell edges around `component` (crack following) and returns their midpoints in photo
 * pixels: x0, y0, x1, y1, … The set cells lie to the right of the direction of travel (y down).
 */
export function traceBoundary(mask: PhotoRaster, component: Component): Float64Array {
  const { width, height, cellSizePx, values } = mask;
  const isSet = (x: number, y: number): boolean =>
    x >= 0 && y >= 0 && x < width && y < height && values[y * width + x] !== 0;
  const startX = component.firstCell % width;
  const startY = Math.floor(component.firstCell / width);
  const coordinates: number[] = [];
  let x = startX;
  let y = startY;
  let stepX = component.value ? 1 : 0;
  let stepY = 1 - stepX;
  do {
    coordinates.push((x + stepX / 2) * cellSizePx, (y + stepY / 2) * cellSizePx);
    x += stepX;
    y += stepY;
    const isRightSet = isSet(x + (stepX - stepY - 1) / 2, y + (stepY + stepX - 1) / 2);
    const isLeftSet = isSet(x + (stepX + stepY - 1) / 2, y + (stepY - stepX - 1) / 2);
    if (!isRightSet || isLeftSet) {
      const turn = isRightSet ? -1 : 1;
      const previousStepX = stepX;
      stepX = 0 - turn * stepY;
      stepY = 0 + turn * previousStepX;
    }
  } while (x !== startX || y !== startY);
  return Float64Array.from(coordinates);
}
