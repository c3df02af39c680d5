export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

/** Upright sRGB pixels in row-major order, four bytes each, with straight alpha. */
export interface RgbaImage extends ImageSize {
  readonly data: Uint8ClampedArray;
}
