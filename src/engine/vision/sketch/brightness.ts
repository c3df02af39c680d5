import { clampValue } from '../../../core/clampValue';
import type { RgbaImage } from '../../photos/RgbaImage';

/** Returns the darkest channel of the pixel at `index`, in which ink of any colour shows most. */
export function getBrightness({ data }: RgbaImage, index: number): number {
  const offset = 4 * index;
  return Math.min(data[offset], data[offset + 1], data[offset + 2]);
}

/** Interpolates the brightness bilinearly. Positions outside the image take the border's value. */
export function sampleBrightness(image: RgbaImage, xPx: number, yPx: number): number {
  const x = clampValue(xPx - 0.5, 0, image.width - 1.001);
  const y = clampValue(yPx - 0.5, 0, image.height - 1.001);
  const weightX = x - Math.trunc(x);
  const weightY = y - Math.trunc(y);
  const top = Math.trunc(y) * image.width + Math.trunc(x);
  const bottom = top + image.width;
  const upper = getBrightness(image, top) * (1 - weightX) + getBrightness(image, top + 1) * weightX;
  const lower =
    getBrightness(image, bottom) * (1 - weightX) + getBrightness(image, bottom + 1) * weightX;
  return upper + (lower - upper) * weightY;
}
