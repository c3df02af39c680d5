import { createPhotoRaster, type PhotoRaster } from '../image/Raster';

/** Replaces each cell with the maximum over `radius` cells on each side along one axis, in place. */
function dilateAxis(values: Uint8Array, radius: number, stride: number, length: number): void {
  // The window doubles in each pass, so the cost is logarithmic in the radius.
  for (let reach = 0; reach < radius;) {
    const step = Math.min(reach + 1, radius - reach);
    const shift = step * stride;
    for (let lineStart = 0; lineStart < values.length; lineStart += length * stride) {
      const lineEnd = lineStart + length * stride;
      for (let cell = lineStart; cell < lineEnd - shift; cell++) {
        values[cell] = Math.max(values[cell], values[cell + shift]);
      }
      for (let cell = lineEnd - 1; cell >= lineStart + shift; cell--) {
        values[cell] = Math.max(values[cell], values[cell - shift]);
      }
    }
    reach += step;
  }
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
  const values = raster.values.slice();
  dilateAxis(values, radius, 1, width);
  dilateAxis(values, radius, width, height);
  return { width, height, cellSizePx, values };
}

/** Morphological closing: removes dark features narrower than 2 · `radius` cells and keeps steps. */
export function closeRaster(raster: PhotoRaster, radius: number): PhotoRaster {
  return invertRaster(dilateRaster(invertRaster(dilateRaster(raster, radius)), radius));
}
