import type { RgbaImage } from './RgbaImage';

/** Rows copied together, so that a transposing copy reuses each cache line that it loads. */
const BAND_HEIGHT_PX = 16;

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
  const bandHeight = isTransposed ? BAND_HEIGHT_PX : 1;

  const source = new Int32Array(image.data.buffer, image.data.byteOffset, width * height);
  const target = new Int32Array(width * height);
  for (let bandTop = 0; bandTop < height; bandTop += bandHeight) {
    const bandBottom = Math.min(height, bandTop + bandHeight);
    for (let x = 0; x < width; x++) {
      for (let y = bandTop; y < bandBottom; y++) {
        target[y * width + x] = source[firstIndex + x * stepX + y * stepY];
      }
    }
  }
  return { width, height, data: new Uint8ClampedArray(target.buffer) };
}
