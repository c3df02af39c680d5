import type { Contour } from '../../src/core/geometry/contour';
import { flattenContour } from '../../src/core/geometry/flatten';
import {
  createPolyline,
  getPoints,
  resamplePolyline,
  type Polyline,
} from '../../src/engine/contours/Polyline';

export interface MeasurementModel {
  readonly pixelSize: number;
  readonly seed: number;
  /** Standard deviation of the Gaussian that rounds corners. */
  readonly blurPx?: number;
  /** Standard deviation of the noise, which is correlated over a few pixels. */
  readonly noisePx?: number;
}

const NOISE_CORRELATION_PX = 2;

/** Returns a generator of uniform numbers in [0, 1): Park and Miller's linear congruential method. */
export function createRandomSource(seed: number): () => number {
  let state = ((Math.abs(seed) * 7919) % 2147483646) + 1;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

function blurValues(values: readonly number[], sigma: number, closed: boolean): number[] {
  return values.map((_, index) => {
    const maxRadius = closed ? values.length : Math.min(index, values.length - 1 - index);
    const radius = Math.min(Math.ceil(3 * sigma), maxRadius);
    let sum = 0;
    let weightSum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      const weight = Math.exp(-0.5 * (offset / sigma) ** 2);
      sum += weight * values[(index + offset + values.length) % values.length];
      weightSum += weight;
    }
    return sum / weightSum;
  });
}

/** Simulates the boundary points that a photo of `contour` gives. */
export function measureContour(
  contour: Contour,
  { pixelSize, seed, blurPx = 1.8, noisePx = 0.15 }: MeasurementModel,
): Polyline {
  const { closed } = contour;
  const exact = createPolyline(flattenContour(contour, { tolerance: pixelSize / 200 }), closed);
  const points = getPoints(resamplePolyline(exact, pixelSize));
  const getRandom = createRandomSource(seed);
  // Restores the variance that the uniform distribution and the blur take away.
  const amplitude = noisePx * pixelSize * Math.sqrt(24 * Math.sqrt(Math.PI) * NOISE_CORRELATION_PX);
  const [xs, ys] = (['x', 'y'] as const).map((axis) => {
    const whiteNoise = points.map(() => (getRandom() - 0.5) * amplitude);
    const noise = blurValues(whiteNoise, NOISE_CORRELATION_PX, true);
    const values = points.map((point) => point[axis]);
    return blurValues(values, blurPx, closed).map((value, index) => value + noise[index]);
  });
  return createPolyline(
    xs.map((x, index) => ({ x, y: ys[index] })),
    closed,
  );
}
