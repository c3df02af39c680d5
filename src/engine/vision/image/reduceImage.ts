import type { RgbaImage } from '../../photos/RgbaImage';

/** Keeps a 2 mm hole five cells wide in a typical photo. Region finding is linear in the area. */
const MAX_REDUCED_SIDE_CELLS = 1100;
/** The sum of a larger cell would overflow 16 bits. */
const MAX_CELL_SIZE_PX = 16;

/** A low-resolution copy of a photo. Cell (x, y) starts at photo pixel (x, y) · `cellSizePx`. */
export interface ReducedImage extends RgbaImage {
  readonly cellSizePx: number;
}

/** Reduces `image` by the smallest integer factor that fits `maxSide`, with a box filter. */
export function reduceImage(
  image: RgbaImage,
  maxSide: number = MAX_REDUCED_SIDE_CELLS,
): ReducedImage {
  const cellSizePx = Math.min(
    Math.ceil(Math.max(image.width, image.height) / maxSide),
    MAX_CELL_SIZE_PX,
    image.width,
    image.height,
  );
  if (cellSizePx === 1) {
    return { ...image, cellSizePx };
  }
  const width = Math.floor(image.width / cellSizePx);
  const height = Math.floor(image.height / cellSizePx);
  // Each 32-bit sum holds two channels of a little-endian pixel, in 16 bits each.
  const pixels = new Int32Array(
    image.data.buffer,
    image.data.byteOffset,
    image.width * image.height,
  );
  const data = new Uint8ClampedArray(width * height * 4);
  const weight = 1 / (cellSizePx * cellSizePx);
  const sourceWidth = image.width;
  for (let y = 0, target = 0; y < height; y++) {
    for (let x = 0; x < width; x++, target += 4) {
      let redBlue = 0;
      let greenAlpha = 0;
      let rowStart = (y * sourceWidth + x) * cellSizePx;
      for (let row = 0; row < cellSizePx; row++, rowStart += sourceWidth) {
        for (let index = rowStart; index < rowStart + cellSizePx; index++) {
          redBlue = (redBlue + (pixels[index] & 0xff00ff)) | 0;
          greenAlpha = (greenAlpha + ((pixels[index] >> 8) & 0xff00ff)) | 0;
        }
      }
      data[target] = (redBlue & 0xffff) * weight;
      data[target + 1] = (greenAlpha & 0xffff) * weight;
      data[target + 2] = (redBlue >>> 16) * weight;
      data[target + 3] = (greenAlpha >>> 16) * weight;
    }
  }
  return { width, height, data, cellSizePx };
}
