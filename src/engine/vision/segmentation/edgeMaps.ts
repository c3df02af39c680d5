import { clampValue } from '../../../core/clampValue';
import type { Raster } from '../image/Raster';
import type { LogColorImage } from './logColor';

/** Chroma is noisier than lightness in a JPEG, and spans a larger range. */
const CHROMA_WEIGHT = 0.4;
/** Differences below this many sRGB levels are attenuated as noise (Wiener filter). */
const NOISE_LEVELS = 5;
/** A ramp counts as a step of this share of its slope, since a defocused edge is a steep ramp. */
const MIN_STEP_SHARE = 0.25;

const NEGLIGIBLE_GRADIENT = 0.008 ** 2;
const STEPS_PER_LOG_UNIT = 32;
/** Sensor noise is constant in sRGB levels, so it grows in the darks of a log image. */
const NOISE_VARIANCES = Float32Array.from(
  { length: 6 * STEPS_PER_LOG_UNIT },
  (_, index) => (NOISE_LEVELS / Math.exp((index + 0.5) / STEPS_PER_LOG_UNIT)) ** 2,
);

export interface EdgeMaps {
  /** Squared colour difference across each cell. */
  readonly gradients: Float32Array;
  /** Height of the colour step across each cell from left to right, without any gradual ramp. */
  readonly horizontalSteps: Float32Array;
  /** The same from top to bottom. */
  readonly verticalSteps: Float32Array;
}

/** Returns the weighted dot product of the central differences over ±1 and ±`reach` cells. */
function multiplyDifferences(
  colors: Float32Array,
  offset: number,
  stride: number,
  reach: number,
): number {
  const next = offset + stride;
  const previous = offset - stride;
  const farNext = offset + reach * stride;
  const farPrevious = offset - reach * stride;
  return (
    (colors[next] - colors[previous]) * (colors[farNext] - colors[farPrevious]) +
    CHROMA_WEIGHT *
      ((colors[next + 1] - colors[previous + 1]) * (colors[farNext + 1] - colors[farPrevious + 1]) +
        (colors[next + 2] - colors[previous + 2]) * (colors[farNext + 2] - colors[farPrevious + 2]))
  );
}

/** With the central differences d1 and d2, 2·d1 − d2 is the height of a step and 0 on a ramp. */
function computeStep(narrowProduct: number, wideProduct: number): number {
  const stepShare = clampValue(2 - wideProduct / (narrowProduct + 1e-12), MIN_STEP_SHARE, 1);
  return stepShare * Math.sqrt(narrowProduct);
}

/** Separates the edges of objects from the penumbras of shadows by their width, within `area`. */
export function computeEdgeMaps({ width, height, colors }: LogColorImage, area: Raster): EdgeMaps {
  const gradients = new Float32Array(width * height);
  const horizontalSteps = new Float32Array(width * height);
  const verticalSteps = new Float32Array(width * height);
  for (let cell = 0; cell < width * height; cell++) {
    if (!area.values[cell]) {
      continue;
    }
    const offset = cell * 3;
    const horizontal = multiplyDifferences(colors, offset, 3, 1);
    const vertical = multiplyDifferences(colors, offset, width * 3, 1);
    const noiseVariance = NOISE_VARIANCES[(colors[offset] * STEPS_PER_LOG_UNIT) | 0];
    const gain = (horizontal + vertical) / (horizontal + vertical + noiseVariance);
    gradients[cell] = (horizontal + vertical) * gain * gain;
    if (gradients[cell] < NEGLIGIBLE_GRADIENT) {
      // The width of so faint an edge is noise, so it counts as half a step.
      horizontalSteps[cell] = verticalSteps[cell] = Math.sqrt(gradients[cell] / 8);
      continue;
    }
    horizontalSteps[cell] =
      gain * computeStep(horizontal, multiplyDifferences(colors, offset, 3, 2));
    verticalSteps[cell] =
      gain * computeStep(vertical, multiplyDifferences(colors, offset, width * 3, 2));
  }
  return { gradients, horizontalSteps, verticalSteps };
}
