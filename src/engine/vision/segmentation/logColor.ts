import type { RgbaImage } from '../../photos/RgbaImage';

/** Added to each sRGB value. A larger offset hides more noise in the darks, and more contrast. */
const BLACK_OFFSET = 16;

const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + BLACK_OFFSET));

/**
 * Three values for each cell: log lightness, red − green and yellow − blue. A change of
 * illumination is a constant shift of the first value, whatever the surface's colour.
 */
export interface LogColorImage {
  readonly width: number;
  readonly height: number;
  readonly colors: Float32Array;
}

export function convertToLogColor({ width, height, data }: RgbaImage): LogColorImage {
  const colors = new Float32Array(width * height * 3);
  for (let source = 0, target = 0; source < data.length; source += 4, target += 3) {
    const red = LOG_LEVELS[data[source]];
    const green = LOG_LEVELS[data[source + 1]];
    const blue = LOG_LEVELS[data[source + 2]];
    colors[target] = (red + green + blue) / 3;
    colors[target + 1] = red - green;
    colors[target + 2] = (red + green) / 2 - blue;
  }
  return { width, height, colors };
}

export type Color = readonly [number, number, number];

/** Returns the log colour of a surface of log colour `color` whose sRGB levels are scaled by `factor`. */
export function dimColor([lightness, redness, yellowness]: Color, factor: number): Color {
  const [red, green, blue] = [
    lightness + yellowness / 3 + redness / 2,
    lightness + yellowness / 3 - redness / 2,
    lightness - (2 * yellowness) / 3,
  ].map((value) => Math.log(Math.max(0, Math.exp(value) - BLACK_OFFSET) * factor + BLACK_OFFSET));
  return [(red + green + blue) / 3, red - green, (red + green) / 2 - blue];
}

export function getColor(colors: Float32Array, index: number): Color {
  return [colors[index * 3], colors[index * 3 + 1], colors[index * 3 + 2]];
}

/** Returns the size of a colour difference. */
export function computeContrast([lightness, redness, yellowness]: Color): number {
  return Math.sqrt(lightness * lightness + redness * redness + yellowness * yellowness);
}
