import type { RgbaImage } from './RgbaImage';

/** Side of the squares that are copied in turn, so that a transposition stays within the CPU cache. */
const TILE_SIDE_PX = 64;

function copyRun(
  source: Int32Array,
  sourceStart: number,
  sourceStep: number,
  target: Int32Array,
  targetStart: number,
  length: number,
): void {
  let sourceIndex = sourceStart;
  for (let targetIndex = targetStart; targetIndex < targetStart + length; targetIndex++) {
    target[targetIndex] = source[sourceIndex];
    sourceIndex += sourceStep;
  }
}

/** Returns `image` turned upright according to the EXIF `orientation` (1–8). */
export function orientImage(image: RgbaImage, orientation: number): RgbaImage {
  if (orientation === 1) {
    return image;
  }
  const isTransposed = orientation >= 5;
  const columnStep = [2, 3, 7, 8].includes(orientation) ? -1 : 1;
  const rowStep = [3, 4, 6, 7].includes(orientation) ? -image.width : image.width;
  const firstIndex =
    (columnStep < 0 ? image.width - 1 : 0) + (rowStep < 0 ? (image.height - 1) * image.width : 0);
  const [width, height] = isTransposed ? [image.height, image.width] : [image.width, image.height];
  const [stepX, stepY] = isTransposed ? [rowStep, columnStep] : [columnStep, rowStep];

  const source = new Int32Array(image.data.buffer, image.data.byteOffset, width * height);
  const target = new Int32Array(width * height);
  for (let top = 0; top < height; top += TILE_SIDE_PX) {
    for (let left = 0; left < width; left += TILE_SIDE_PX) {
      const length = Math.min(TILE_SIDE_PX, width - left);
      for (let y = top; y < Math.min(height, top + TILE_SIDE_PX); y++) {
        copyRun(
          source,
          firstIndex + left * stepX + y * stepY,
          stepX,
          target,
          y * width + left,
          length,
        );
      }
    }
  }
  return { width, height, data: new Uint8ClampedArray(target.buffer) };
}
