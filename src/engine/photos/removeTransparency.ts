import { compositeOnMatte } from './compositeOnMatte';
import type { RgbaImage } from './RgbaImage';

/** A cut-out with a higher mean level would have too little contrast against white. */
const MAX_LEVEL_ON_WHITE = 170;

/** Composites a cut-out over white, or over black when it is light. Returns an opaque `image` itself. */
export function removeTransparency(image: RgbaImage): RgbaImage {
  const { data } = image;
  let alphaSum = 0;
  let weightedLevelSum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    alphaSum += data[offset + 3];
    weightedLevelSum += data[offset + 3] * (data[offset] + data[offset + 1] + data[offset + 2]);
  }
  if (alphaSum === 255 * image.width * image.height) {
    return image;
  }
  return compositeOnMatte(image, weightedLevelSum > 3 * MAX_LEVEL_ON_WHITE * alphaSum ? 0 : 255);
}
