import type { RgbaImage } from './RgbaImage';

/** Returns an opaque copy of `image` over a uniform grey of `matteLevel` (0–255). */
export function compositeOnMatte(image: RgbaImage, matteLevel: number): RgbaImage {
  const data = image.data.slice();
  for (let offset = 0; offset < data.length; offset += 4) {
    const alpha = data[offset + 3];
    if (alpha < 255) {
      for (let channel = offset; channel < offset + 3; channel++) {
        data[channel] = matteLevel + ((data[channel] - matteLevel) * alpha) / 255;
      }
      data[offset + 3] = 255;
    }
  }
  return { ...image, data };
}
