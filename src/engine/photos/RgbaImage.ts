/** The exponent that turns 8-bit levels into linear light, near enough for every phone's tone curve. */
export const DISPLAY_GAMMA = 2.2;

export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

/** Upright sRGB pixels in row-major order, four bytes each, with straight alpha. */
export interface RgbaImage extends ImageSize {
  readonly data: Uint8ClampedArray;
}
