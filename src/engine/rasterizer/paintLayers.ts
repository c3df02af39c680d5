import type { ImageSize, RgbaImage } from '../photos/RgbaImage';
import type { Coverage } from './coverage';

export interface PaintLayer {
  readonly coverage: Coverage;
  /** `#RRGGBB`. */
  readonly color: string;
}

function parseColorChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Composites `layers`, first at the back, on a transparent image (source-over, straight alpha). */
export function paintLayers(size: ImageSize, layers: readonly PaintLayer[]): RgbaImage {
  const data = new Uint8ClampedArray(size.width * size.height * 4);
  for (const { coverage, color } of layers) {
    const [red, green, blue] = parseColorChannels(color);
    for (let index = 0; index < coverage.length; index++) {
      const sourceAlpha = coverage[index];
      if (sourceAlpha > 0) {
        const offset = index * 4;
        const alpha = sourceAlpha + data[offset + 3] * (1 - sourceAlpha / 255);
        const weight = sourceAlpha / alpha;
        data[offset] += (red - data[offset]) * weight;
        data[offset + 1] += (green - data[offset + 1]) * weight;
        data[offset + 2] += (blue - data[offset + 2]) * weight;
        data[offset + 3] = alpha;
      }
    }
  }
  return { width: size.width, height: size.height, data };
}
