import type { RgbaImage } from '../../photos/RgbaImage';

/** Returns the darkest channel of the pixel at `index`, in which ink of any colour shows most. */
export function getBrightness({ data }: RgbaImage, index: number): number {
  const offset = 4 * index;
  return Math.min(data[offset], data[offset + 1], data[offset + 2]);
}

/** Interpolates the brightness bilinearly. Positions outside the image take the border's value. */
export function sampleBrightness(image: RgbaImage, xPx: number, yPx: number): number {
  const x = Math.max(0, Math.min(image.width - 1.001, xPx - 0.5));
  const y = Math.max(0, Math.min(image.height - 1.001, yPx - 0.5));
  const weightX = x - Math.floor(x);
  const weightY = y - Math.floor(y);
  const top = Math.floor(y) * image.width + Math.floor(x);
  const bottom = top + image.width;
  const upper = getBrightness(image, top) * (1 - weightX) + getBrightness(image, top + 1) * weightX;
  const lower =
    getBrightness(image, bottom) * (1 - weightX) + getBrightness(image, bottom + 1) * weightX;
  return upper + (lower - upper) * weightY;
}
