import type { Raster } from './Raster';

const RADIUS = 2;
const SIDE = 2 * RADIUS + 1;

/** Gives each cell of `mask` the value of most of its 5 × 5 neighbourhood, in place. */
export function applyMajorityFilter({ width, values }: Raster): void {
  const margin = RADIUS * width + RADIUS;
  const start = Math.max(margin, values.indexOf(1));
  const end = Math.min(values.length - margin, values.lastIndexOf(1) + 1);
  const rowSums = new Uint8Array(values.length);
  for (let cell = start - RADIUS * width; cell < end + RADIUS * width; cell++) {
    rowSums[cell] =
      values[cell - 2] + values[cell - 1] + values[cell] + values[cell + 1] + values[cell + 2];
  }
  for (let cell = start; cell < end; cell++) {
    const upperSum = rowSums[cell - 2 * width] + rowSums[cell - width];
    const lowerSum = rowSums[cell + 2 * width] + rowSums[cell + width];
    values[cell] = 2 * (upperSum + rowSums[cell] + lowerSum) > SIDE * SIDE ? 1 : 0;
  }
}
