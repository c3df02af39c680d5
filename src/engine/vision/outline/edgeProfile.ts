import { clampValue } from '../../../core/clampValue';
import type { RgbaImage } from '../../photos/RgbaImage';

/** Contrast in sRGB levels that sensor noise and JPEG give a flat surface. */
export const NOISE_CONTRAST = 6;
/**
 * A lens blurs in linear light (exponent 2.2), but a camera sharpens after encoding (exponent 1),
 * so an edge is symmetric in between. Either extreme moves it by about 0.3 px.
 */
const EDGE_EXPONENT = 1.45;

/** The extra entry allows interpolation at level 255. */
const INTENSITIES = Float32Array.from(
  { length: 257 },
  (_, level) => (level / 255) ** EDGE_EXPONENT,
);

const SCORE_STEPS_PER_LEVEL = 8;
const CONTRAST_SCORES = Float32Array.from({ length: 256 * SCORE_STEPS_PER_LEVEL }, (_, index) =>
  Math.log(1 + index / SCORE_STEPS_PER_LEVEL / NOISE_CONTRAST),
);

/** Equally spaced positions in photo pixels. */
export interface SampleLine {
  readonly xPx: number;
  readonly yPx: number;
  readonly stepX: number;
  readonly stepY: number;
  readonly count: number;
}

/** Converts an sRGB level to the scale in which a blurred edge is symmetric. */
export function convertToIntensity(level: number): number {
  const index = level | 0;
  return INTENSITIES[index] + (INTENSITIES[index + 1] - INTENSITIES[index]) * (level - index);
}

/** Writes the bilinear RGB samples along `line` to `target`, from `targetOffset` on. */
export function sampleColors(
  { width, height, data }: RgbaImage,
  { xPx, yPx, stepX, stepY, count }: SampleLine,
  target: Float32Array | Float64Array,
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

/** Returns the RMS of three channel differences. */
export function combineChannels(red: number, green: number, blue: number): number {
  return Math.sqrt((red * red + green * green + blue * blue) / 3);
}

/** Returns the colour difference between the two neighbours of the sample at `offset`. */
export function computeContrast(colors: Float32Array, offset: number): number {
  return combineChannels(
    colors[offset + 3] - colors[offset - 3],
    colors[offset + 4] - colors[offset - 2],
    colors[offset + 5] - colors[offset - 1],
  );
}

/** The score saturates, so that two faint edges in the right positions outweigh one strong edge. */
export function scoreContrast(contrast: number): number {
  return CONTRAST_SCORES[(contrast * SCORE_STEPS_PER_LEVEL) | 0];
}

/**
 * Returns where the colour is halfway between its values `reach` samples before and after `offset`,
 * in samples from `offset`.
 */
export function locateStep(colors: Float32Array, offset: number, reach: number): number {
  const inner = offset - reach * 3;
  const outer = offset + reach * 3;
  const projectColor = (position: number): number =>
    (colors[outer] - colors[inner]) * convertToIntensity(colors[position]) +
    (colors[outer + 1] - colors[inner + 1]) * convertToIntensity(colors[position + 1]) +
    (colors[outer + 2] - colors[inner + 2]) * convertToIntensity(colors[position + 2]);
  const middle = (projectColor(inner) + projectColor(outer)) / 2;
  let previous = projectColor(offset);
  const direction = previous < middle ? 1 : -1;
  for (let step = 1; step <= reach; step++) {
    const value = projectColor(offset + direction * step * 3);
    if ((value - middle) * direction > 0) {
      return direction * (step - 1 + (middle - previous) / (value - previous));
    }
    previous = value;
  }
  return 0;
}
