import type { LogColorImage } from './logColor';

/** Chroma is noisier than lightness in a JPEG, and spans a larger range. */
const CHROMA_WEIGHT = 0.4;

export interface EdgeMaps {
  /** Squared colour difference across each cell. */
  readonly gradients: Float32Array;
  /** Height of the colour step at each cell, without the contribution of a gradual ramp. */
  readonly steps: Float32Array;
}

/**
 * Separates the edges of objects from the penumbras of shadows by their width. With the central
 * differences d1 over ±1 cell and d2 over ±2 cells, 2·d1 − d2 is a step's height and 0 on a ramp.
 */
export function computeEdgeMaps({ width, height, colors }: LogColorImage): EdgeMaps {
  const gradients = new Float32Array(width * height);
  const steps = new Float32Array(width * height);
  const stride = width * 3;
  for (let y = 2; y < height - 2; y++) {
    for (let cell = y * width + 2; cell < (y + 1) * width - 2; cell++) {
      let narrowProduct = 0;
      let wideProduct = 0;
      for (let channel = 0; channel < 3; channel++) {
        const offset = cell * 3 + channel;
        const weight = channel === 0 ? 1 : CHROMA_WEIGHT;
        const deltaX = colors[offset + 3] - colors[offset - 3];
        const deltaY = colors[offset + stride] - colors[offset - stride];
        narrowProduct += weight * (deltaX * deltaX + deltaY * deltaY);
        wideProduct +=
          weight *
          (deltaX * (colors[offset + 6] - colors[offset - 6]) +
            deltaY * (colors[offset + 2 * stride] - colors[offset - 2 * stride]));
      }
      gradients[cell] = narrowProduct;
      const stepProduct = Math.min(narrowProduct, 2 * narrowProduct - wideProduct);
      steps[cell] = stepProduct > 0 ? stepProduct / Math.sqrt(narrowProduct) : 0;
    }
  }
  return { gradients, steps };
}
