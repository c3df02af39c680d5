import { clampValue } from '../../../core/clampValue';
import type { RgbaImage } from '../../photos/RgbaImage';

/** Adds the bilinear RGB sample at (`xPx`, `yPx`) to `sums`, from `index` on. Clamps at the border. */
export function accumulateColor(
  { width, height, data }: RgbaImage,
  xPx: number,
  yPx: number,
  sums: Float32Array,
  index: number,
): void {
  const x = clampValue(xPx - 0.5, 0, width - 1.001);
  const y = clampValue(yPx - 0.5, 0, height - 1.001);
  const column = x | 0;
  const row = y | 0;
  const weightX = x - column;
  const weightY = y - row;
  const top = (row * width + column) * 4;
  const bottom = top + width * 4;
  for (let channel = 0; channel < 3; channel++) {
    const topLeft = data[top + channel];
    const bottomLeft = data[bottom + channel];
    const upper = topLeft + (data[top + channel + 4] - topLeft) * weightX;
    const lower = bottomLeft + (data[bottom + channel + 4] - bottomLeft) * weightX;
    sums[index + channel] += upper + (lower - upper) * weightY;
  }
}

/** Returns the largest channel difference between two RGB triples of `colors`. */
export function computeColorDifference(
  colors: Float32Array,
  first: number,
  second: number,
): number {
  return Math.max(
    Math.abs(colors[first * 3] - colors[second * 3]),
    Math.abs(colors[first * 3 + 1] - colors[second * 3 + 1]),
    Math.abs(colors[first * 3 + 2] - colors[second * 3 + 2]),
  );
}
