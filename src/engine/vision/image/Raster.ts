import { clampValue } from '../../../core/clampValue';

/** One byte for each cell, in row-major order. A mask holds 0 and 1. */
export interface Raster {
  readonly width: number;
  readonly height: number;
  readonly values: Uint8Array;
}

/** A raster over a photo. Cell (x, y) starts at photo pixel (x, y) · `cellSizePx`. */
export interface PhotoRaster extends Raster {
  readonly cellSizePx: number;
}

/** Returns a raster with the cells of `grid`, filled with `value`. */
export function createPhotoRaster(
  { width, height, cellSizePx }: Omit<PhotoRaster, 'values'>,
  value: number = 0,
): PhotoRaster {
  return { width, height, cellSizePx, values: new Uint8Array(width * height).fill(value) };
}

/** Returns the index of the cell at a position in photo pixels, or of the nearest cell. */
export function findCell(raster: Omit<PhotoRaster, 'values'>, xPx: number, yPx: number): number {
  const x = clampValue(Math.floor(xPx / raster.cellSizePx), 0, raster.width - 1);
  const y = clampValue(Math.floor(yPx / raster.cellSizePx), 0, raster.height - 1);
  return y * raster.width + x;
}
