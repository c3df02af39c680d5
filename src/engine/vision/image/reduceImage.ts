import type { RgbaImage } from '../../photos/RgbaImage';

/** Keeps a 2 mm hole five cells wide in a typical photo. Region finding is linear in the area. */
const MAX_REDUCED_SIDE = 1100;

/** A low-resolution copy of a photo. Cell (x, y) starts at photo pixel (x, y) · `cellSizePx`. */
export interface ReducedImage extends RgbaImage {
  readonly cellSizePx: number;
}

/** Reduces `image` by the smallest integer factor that fits `maxSide`, with a box filter. */
export function reduceImage(image: RgbaImage, maxSide: number = MAX_REDUCED_SIDE): ReducedImage {
  const cellSizePx = Math.min(
    Math.ceil(Math.max(image.width, image.height) / maxSide),
    image.width,
    image.height,
  );
  if (cellSizePx === 1) {
    return { ...image, cellSizePx };
  }
  const width = Math.floor(image.width / cellSizePx);
  const height = Math.floor(image.height / cellSizePx);
  const source = image.data;
  const sourceStride = image.width * 4;
  const data = new Uint8ClampedArray(width * height * 4);
  const weight = 1 / (cellSizePx * cellSizePx);
  for (let y = 0, target = 0; y < height; y++) {
    for (let x = 0; x < width; x++, target += 4) {
      let red = 0;
      let green = 0;
      let blue = 0;
      let alpha = 0;
      let rowStart = (y * sourceStride + x * 4) * cellSizePx;
      for (let row = 0; row < cellSizePx; row++, rowStart += sourceStride) {
        for (let offset = rowStart; offset < rowStart + cellSizePx * 4; offset += 4) {
          red += source[offset];
          green += source[offset + 1];
          blue += source[offset + 2];
          alpha += source[offset + 3];
        }
      }
      data[target] = red * weight;
      data[target + 1] = green * weight;
      data[target + 2] = blue * weight;
      data[target + 3] = alpha * weight;
    }
  }
  return { width, height, data, cellSizePx };
}
