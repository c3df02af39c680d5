import type { RgbaImage } from '../../photos/RgbaImage';
import { clampValue } from '../image/statistics';

export const Q = {
  noise: 6,
  change: 0.25,
  dist: 0.03,
  minor: 0.4,
  wchange: 0.6,
  prior: 0.25,
  wall: 0.4,
  thin: 3,
  topv: 0.5,
  ...(globalThis as { Q?: object }).Q,
};

/** Linear light for each sRGB level. The extra entry allows interpolation at level 255. */
const LINEAR_LEVELS = Float32Array.from({ length: 257 }, (_, level) =>
  level <= 10 ? level / 255 / 12.92 : ((level / 255 + 0.055) / 1.055) ** 2.4,
);

export function convertToLinear(level: number): number {
  const index = level | 0;
  return LINEAR_LEVELS[index] + (LINEAR_LEVELS[index + 1] - LINEAR_LEVELS[index]) * (level - index);
}

/** Writes `count` bilinear RGB samples from (`xPx`, `yPx`) in steps of (`stepX`, `stepY`). */
export function sampleLine(
  { width, height, data }: RgbaImage,
  xPx: number,
  yPx: number,
  stepX: number,
  stepY: number,
  count: number,
  target: Float32Array,
  targetOffset: number,
): void {
  for (let index = 0; index < count; index++) {
    const x = clampValue(xPx + index * stepX - 0.5, 0, width - 1.001);
    const y = clampValue(yPx + index * stepY - 0.5, 0, height - 1.001);
    const weightX = x - (x | 0);
    const weightY = y - (y | 0);
    const top = ((y | 0) * width + (x | 0)) * 4;
    const bottom = top + width * 4;
    for (let channel = 0; channel < 3; channel++) {
      const topLeft = data[top + channel];
      const bottomLeft = data[bottom + channel];
      const upper = topLeft + (data[top + channel + 4] - topLeft) * weightX;
      const lower = bottomLeft + (data[bottom + channel + 4] - bottomLeft) * weightX;
      target[targetOffset + index * 3 + channel] = upper + (lower - upper) * weightY;
    }
  }
}

/** Returns the colour difference between the two neighbours of the sample at `offset`. */
export function computeContrast(profiles: Float32Array, offset: number): number {
  const red = profiles[offset + 3] - profiles[offset - 3];
  const green = profiles[offset + 4] - profiles[offset - 2];
  const blue = profiles[offset + 5] - profiles[offset - 1];
  return Math.sqrt((red * red + green * green + blue * blue) / 3);
}

export function scoreContrast(contrast: number): number {
  return Math.log(1 + contrast / Q.noise);
}

export function locateStep(profiles: Float32Array, offset: number, reach: number): number {
  const inner = offset - reach * 3;
  const outer = offset + reach * 3;
  let r = profiles[outer] - profiles[inner],
    g = profiles[outer + 1] - profiles[inner + 1],
    b = profiles[outer + 2] - profiles[inner + 2];
  const project = (o: number): number =>
    r * convertToLinear(profiles[o]) +
    g * convertToLinear(profiles[o + 1]) +
    b * convertToLinear(profiles[o + 2]);
  const middle = (project(inner) + project(outer)) / 2;
  const center = project(offset);
  const direction = center < middle ? 1 : -1;
  let previous = center;
  for (let step = 1; step <= reach; step++) {
    const value = project(offset + direction * step * 3);
    if ((value - middle) * direction > 0) {
      return direction * (step - 1 + (middle - previous) / (value - previous));
    }
    previous = value;
  }
  return 0;
}
