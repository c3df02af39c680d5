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
  const x = Math.min(raster.width - 1, Math.max(0, Math.floor(xPx / raster.cellSizePx)));
  const y = Math.min(raster.height - 1, Math.max(0, Math.floor(yPx / raster.cellSizePx)));
  return y * raster.width + x;
}
