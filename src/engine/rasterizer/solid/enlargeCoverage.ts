import { clampValue } from '../../../core/clampValue';
import type { ImageSize } from '../../photos/RgbaImage';
import type { Coverage } from '../coverage';

/** Returns the position of each target pixel's centre among the source pixels of one axis. */
function listSourcePositions(sourceLength: number, targetLength: number): Float32Array {
  return Float32Array.from({ length: targetLength }, (_, index) =>
    clampValue(((index + 0.5) * sourceLength) / targetLength - 0.5, 0, sourceLength - 1),
  );
}

/** Interpolates each row of `source` at the positions `xs`. */
function widenRows(source: Coverage, { width, height }: ImageSize, xs: Float32Array): Coverage {
  const target = new Uint8ClampedArray(xs.length * height);
  for (let column = 0; column < xs.length; column++) {
    const left = Math.floor(xs[column]);
    const right = Math.ceil(xs[column]);
    const weight = xs[column] - left;
    for (let row = 0; row < height; row++) {
      target[row * xs.length + column] =
        source[row * width + left] * (1 - weight) + source[row * width + right] * weight;
    }
  }
  return target;
}

/** Bilinear interpolation, first along the rows and then between them. */
export function enlargeCoverage(
  source: Coverage,
  sourceSize: ImageSize,
  { width, height }: ImageSize,
): Coverage {
  if (sourceSize.width === width && sourceSize.height === height) {
    return source;
  }
  const wideRows = widenRows(source, sourceSize, listSourcePositions(sourceSize.width, width));
  const ys = listSourcePositions(sourceSize.height, height);
  const target = new Uint8ClampedArray(width * height);
  for (let row = 0; row < height; row++) {
    const upper = Math.floor(ys[row]) * width;
    const lower = Math.ceil(ys[row]) * width;
    const weight = ys[row] % 1;
    for (let column = 0; column < width; column++) {
      target[row * width + column] =
        wideRows[upper + column] * (1 - weight) + wideRows[lower + column] * weight;
    }
  }
  return target;
}
