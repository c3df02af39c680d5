import { createPhotoRaster, type PhotoRaster } from '../image/Raster';

/** Math.max for small integers, without the branch that noisy pixels would mispredict. */
function selectMaximum(first: number, second: number): number {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

/**
 * Returns the maximum over `radius` cells on each side along the rows, transposed. The algorithm
 * of van Herk, Gil and Werman takes three comparisons for each cell, whatever the radius.
 */
function dilateRowsTransposed(values: Uint8Array, width: number, radius: number): Uint8Array {
  const height = values.length / width;
  const windowSize = 2 * radius + 1;
  const row = new Uint8Array(Math.ceil((width + 2 * radius) / windowSize) * windowSize);
  const prefixMaxima = new Uint8Array(row.length);
  const suffixMaxima = new Uint8Array(row.length);
  const result = new Uint8Array(values.length);
  for (let y = 0; y < height; y++) {
    row.set(values.subarray(y * width, (y + 1) * width), radius);
    for (let blockStart = 0; blockStart < row.length; blockStart += windowSize) {
      let prefixMaximum = 0;
      let suffixMaximum = 0;
      for (
        let forward = blockStart, backward = blockStart + windowSize - 1;
        backward >= blockStart;
        forward++, backward--
      ) {
        prefixMaximum = selectMaximum(prefixMaximum, row[forward]);
        suffixMaximum = selectMaximum(suffixMaximum, row[backward]);
        prefixMaxima[forward] = prefixMaximum;
        suffixMaxima[backward] = suffixMaximum;
      }
    }
    for (let x = 0; x < width; x++) {
      result[x * height + y] = selectMaximum(suffixMaxima[x], prefixMaxima[x + 2 * radius]);
    }
  }
  return result;
}

function invertRaster(raster: PhotoRaster): PhotoRaster {
  const inverted = createPhotoRaster(raster);
  for (let cell = 0; cell < raster.values.length; cell++) {
    inverted.values[cell] = 255 - raster.values[cell];
  }
  return inverted;
}

/** Returns the maximum over a square of `radius` cells around each cell. */
export function dilateRaster(raster: PhotoRaster, radius: number): PhotoRaster {
  const { width, height, cellSizePx } = raster;
  const transposed = dilateRowsTransposed(raster.values, width, radius);
  return { width, height, cellSizePx, values: dilateRowsTransposed(transposed, height, radius) };
}

/** Morphological closing: removes dark features narrower than 2 · `radius` cells and keeps steps. */
export function closeRaster(raster: PhotoRaster, radius: number): PhotoRaster {
  return invertRaster(dilateRaster(invertRaster(dilateRaster(raster, radius)), radius));
}
