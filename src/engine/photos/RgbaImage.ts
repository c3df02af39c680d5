/** Upright sRGB pixels in row-major order, four bytes each, with straight alpha. */
export interface RgbaImage {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8ClampedArray;
}
