import type { RgbaImage } from '../../photos/RgbaImage';

/** Artwork with a transparent corner is drawn by its alpha, whatever its colour. */
export function hasTransparentBackground({ width, data }: RgbaImage): boolean {
  const cornerOffsets = [0, 4 * (width - 1), data.length - 4 * width, data.length - 4];
  return cornerOffsets.some((offset) => data[offset + 3] < 128);
}

/** Returns the darkest channel of the pixel at `index`, in which ink of any colour shows most. */
export function getBrightness({ data }: RgbaImage, index: number, usesAlpha: boolean): number {
  const offset = 4 * index;
  return usesAlpha
    ? 255 - data[offset + 3]
    : Math.min(data[offset], data[offset + 1], data[offset + 2]);
}

/** Interpolates the brightness bilinearly. Positions outside the image take the border's value. */
export function sampleBrightness(
  image: RgbaImage,
  xPx: number,
  yPx: number,
  usesAlpha: boolean,
): number {
  const x = Math.max(0, Math.min(image.width - 1.001, xPx - 0.5));
  const y = Math.max(0, Math.min(image.height - 1.001, yPx - 0.5));
  const weightX = x - Math.floor(x);
  const weightY = y - Math.floor(y);
  const top = Math.floor(y) * image.width + Math.floor(x);
  const bottom = top + image.width;
  const upper =
    getBrightness(image, top, usesAlpha) * (1 - weightX) +
    getBrightness(image, top + 1, usesAlpha) * weightX;
  const lower =
    getBrightness(image, bottom, usesAlpha) * (1 - weightX) +
    getBrightness(image, bottom + 1, usesAlpha) * weightX;
  return upper + (lower - upper) * weightY;
}
