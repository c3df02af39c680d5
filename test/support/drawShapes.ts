import type { RgbaImage } from '../../src/engine/photos/RgbaImage';
import type { Color, Paint } from './renderScene';

export const DRAWING_WIDTH_PX = 480;
export const DRAWING_HEIGHT_PX = 360;
export const PAPER_COLOR: Color = [225, 224, 220];
const GAMMA = 2.2;
const NOISE_LEVELS = 2;

/** Gives the signed distance in px from a shape's boundary; negative inside. */
export type Shape = (x: number, y: number) => number;

export interface Layer {
  readonly shape: Shape;
  /** A surface, or the share of the light that a shadow leaves. */
  readonly fill: Color | number;
  /** Width of the transition at the boundary. The default is a focused edge. */
  readonly blurPx?: number;
}

export function createDisc(centerX: number, centerY: number, radiusPx: number): Shape {
  return (x, y) => Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2) - radiusPx;
}

export function createBox(left: number, top: number, widthPx: number, heightPx: number): Shape {
  return (x, y) => Math.max(left - x, x - left - widthPx, top - y, y - top - heightPx);
}

export function subtractShape(shape: Shape, hole: Shape): Shape {
  return (x, y) => Math.max(shape(x, y), -hole(x, y));
}

/** Draws `layers` in order over `background`, as seen from straight above, with seeded noise. */
export function drawShapes(
  layers: readonly Layer[],
  background: Paint = () => PAPER_COLOR,
): RgbaImage {
  const data = new Uint8ClampedArray(DRAWING_WIDTH_PX * DRAWING_HEIGHT_PX * 4).fill(255);
  for (let pixel = 0, seed = 1; pixel * 4 < data.length; pixel++) {
    const x = (pixel % DRAWING_WIDTH_PX) + 0.5;
    const y = Math.floor(pixel / DRAWING_WIDTH_PX) + 0.5;
    let color: readonly number[] = background(x, y);
    for (const { shape, fill, blurPx = 1.5 } of layers) {
      const coverage = Math.min(1, 0.5 - shape(x, y) / blurPx);
      if (coverage > 0) {
        color = color.map((level, channel) => {
          const light = typeof fill === 'number' ? fill * level ** GAMMA : fill[channel] ** GAMMA;
          return ((1 - coverage) * level ** GAMMA + coverage * light) ** (1 / GAMMA);
        });
      }
    }
    seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0;
    for (let channel = 0; channel < 3; channel++) {
      data[pixel * 4 + channel] = color[channel] + NOISE_LEVELS * (seed / 2 ** 31 - 1);
    }
  }
  return { width: DRAWING_WIDTH_PX, height: DRAWING_HEIGHT_PX, data };
}
