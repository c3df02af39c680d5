import { compositeOnMatte } from './compositeOnMatte';
import { DISPLAY_GAMMA, type RgbaImage } from './RgbaImage';

/** A cut-out with a higher mean level would have too little contrast against white. */
const MAX_LEVEL_ON_WHITE = 170;
/** Alpha levels that a stored cut-out keeps: too few to show on screen, enough for sub-pixel edges. */
const RETAINED_ALPHA_RANGE = 8;
/** A picture with a smaller transparent share is a photo with rounded corners or a thin frame. */
const MIN_TRANSPARENT_SHARE = 0.02;

function findMinAlpha({ data }: RgbaImage): number {
  let minAlpha = 255;
  for (let offset = 3; offset < data.length; offset += 4) {
    minAlpha = Math.min(minAlpha, data[offset]);
  }
  return minAlpha;
}

/**
 * Composites a cut-out over white, or over black when it is light, so that it shows in either theme.
 * Its shape stays in the highest alpha levels. Returns `image` itself when it needs no matte.
 */
export function addMatte(image: RgbaImage): RgbaImage {
  const { data } = image;
  if (findMinAlpha(image) >= 255 - RETAINED_ALPHA_RANGE) {
    return image;
  }
  let alphaSum = 0;
  let weightedLevelSum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    alphaSum += data[offset + 3];
    weightedLevelSum += data[offset + 3] * (data[offset] + data[offset + 1] + data[offset + 2]);
  }
  const isLight = weightedLevelSum > 3 * MAX_LEVEL_ON_WHITE * alphaSum;
  const composite = compositeOnMatte(image, isLight ? 0 : 255);
  for (let offset = 3; offset < data.length; offset += 4) {
    composite.data[offset] = 255 - RETAINED_ALPHA_RANGE * (1 - data[offset] / 255);
  }
  return composite;
}

/** Returns whether enough of `image` is transparent for its alpha to be the shape to trace. */
export function isCutout({ width, height, data }: RgbaImage): boolean {
  let transparentCount = 0;
  for (let offset = 3; offset < data.length; offset += 4) {
    transparentCount += data[offset] < 255 ? 1 : 0;
  }
  return transparentCount > MIN_TRANSPARENT_SHARE * width * height;
}

/** Draws the alpha of the cut-out `image` in black on white, mixed in linear light as a lens would. */
export function renderAlpha(image: RgbaImage): RgbaImage {
  const minAlpha = findMinAlpha(image);
  const levels = Uint8ClampedArray.from(
    { length: 256 },
    (_, alpha) => 255 * ((255 - alpha) / (255 - minAlpha)) ** (1 / DISPLAY_GAMMA),
  );
  const data = new Uint8ClampedArray(image.data.length).fill(255);
  for (let offset = 0; offset < data.length; offset += 4) {
    data[offset] = data[offset + 1] = data[offset + 2] = levels[image.data[offset + 3]];
  }
  return { width: image.width, height: image.height, data };
}
