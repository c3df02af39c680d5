import type { RgbaImage } from '../../photos/RgbaImage';

/** Sensor noise and uneven light stay below this step between cells two apart. */
const MIN_CONTENT_STEP_LEVELS = 12;
/** Fewer steps than this are dust. */
const MIN_CONTENT_STEP_COUNT = 20;

/** Tells whether a reduced photo shows no edge in any channel, alpha included. */
export function isBlankImage({ width, height, data }: RgbaImage): boolean {
  const stride = width * 4;
  let stepCount = 0;
  for (let row = 0; row < height - 2 && stepCount < MIN_CONTENT_STEP_COUNT; row++) {
    for (let offset = row * stride; offset < (row + 1) * stride - 8; offset++) {
      const step = Math.max(
        Math.abs(data[offset + 8] - data[offset]),
        Math.abs(data[offset + 2 * stride] - data[offset]),
      );
      stepCount += step > MIN_CONTENT_STEP_LEVELS ? 1 : 0;
    }
  }
  return stepCount < MIN_CONTENT_STEP_COUNT;
}
