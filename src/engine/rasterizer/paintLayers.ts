import { parseColorChannels } from '../../core/rendering/colors';
import type { ImageSize, RgbaImage } from '../photos/RgbaImage';
import type { Coverage } from './coverage';

interface PaintLayer {
  readonly coverage: Coverage;
  /** `#RRGGBB`. */
  readonly color: string;
}

/** Composites `layer` over `image`, in place (source-over, straight alpha). */
export function paintLayer({ data }: RgbaImage, { coverage, color }: PaintLayer): void {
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

/** Composites `layers`, first at the back, on a transparent image. */
export function paintLayers(
  { width, height }: ImageSize,
  layers: readonly PaintLayer[],
): RgbaImage {
  const image = { width, height, data: new Uint8ClampedArray(width * height * 4) };
  layers.forEach((layer) => paintLayer(image, layer));
  return image;
}
