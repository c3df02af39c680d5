import type { RgbaImage } from '../../../photos/RgbaImage';

/** The Sobel response to a step of one level. */
const SOBEL_GAIN = 4;

/** The edge points of an image: pixels at which the gradient peaks across the edge. */
export interface EdgeMap {
  readonly width: number;
  readonly height: number;
  /** The index of each pixel's edge point, or -1. */
  readonly pointIndices: Int32Array;
  readonly pointCount: number;
  /** Sub-pixel position, with the centre of the first pixel at (0.5, 0.5). */
  readonly x: Float32Array;
  readonly y: Float32Array;
  /** Unit normal of the edge, with either sign. */
  readonly normalX: Float32Array;
  readonly normalY: Float32Array;
  /** Height of the step in 8-bit levels. */
  readonly contrast: Uint8Array;
}

interface Gradient {
  readonly gradientX: Int16Array;
  readonly gradientY: Int16Array;
  readonly squaredMagnitude: Int32Array;
}

/** Computes the Sobel gradient of the channel that changes most at each pixel. */
function computeGradient({ width, height, data }: RgbaImage): Gradient {
  const gradientX = new Int16Array(width * height);
  const gradientY = new Int16Array(width * height);
  const squaredMagnitude = new Int32Array(width * height);
  const stride = width * 4;
  for (let row = 1; row < height - 1; row++) {
    for (let channel = 0; channel < 3; channel++) {
      let offset = row * stride + channel;
      let leftSum = data[offset - stride] + 2 * data[offset] + data[offset + stride];
      let leftDifference = data[offset + stride] - data[offset - stride];
      offset += 4;
      let centerSum = data[offset - stride] + 2 * data[offset] + data[offset + stride];
      let centerDifference = data[offset + stride] - data[offset - stride];
      for (let pixel = row * width + 1; pixel < (row + 1) * width - 1; pixel++) {
        offset += 4;
        const above = data[offset - stride];
        const below = data[offset + stride];
        const rightSum = above + 2 * data[offset] + below;
        const x = rightSum - leftSum;
        const y = leftDifference + 2 * centerDifference + below - above;
        if (x * x + y * y > squaredMagnitude[pixel]) {
          squaredMagnitude[pixel] = x * x + y * y;
          gradientX[pixel] = x;
          gradientY[pixel] = y;
        }
        leftSum = centerSum;
        centerSum = rightSum;
        leftDifference = centerDifference;
        centerDifference = below - above;
      }
    }
  }
  return { gradientX, gradientY, squaredMagnitude };
}

/** Finds steps of at least `minStepLevels` by non-maximum suppression, with Devernay's sub-pixel correction. */
export function createEdgeMap(image: RgbaImage, minStepLevels: number): EdgeMap {
  const { width, height } = image;
  const { gradientX, gradientY, squaredMagnitude } = computeGradient(image);
  const pointIndices = new Int32Array(width * height).fill(-1);
  const [x, y, normalX, normalY] = [0, 1, 2, 3].map(() => new Float32Array(width * height));
  const contrast = new Uint8Array(width * height);
  let pointCount = 0;
  for (let row = 2; row < height - 2; row++) {
    for (let column = 2; column < width - 2; column++) {
      const pixel = row * width + column;
      const squared = squaredMagnitude[pixel];
      if (squared < (minStepLevels * SOBEL_GAIN) ** 2) {
        continue;
      }
      const isVertical = Math.abs(gradientX[pixel]) > Math.abs(gradientY[pixel]);
      const step = isVertical ? 1 : width;
      if (squared <= squaredMagnitude[pixel - step] || squared < squaredMagnitude[pixel + step]) {
        continue;
      }
      const magnitude = Math.sqrt(squared);
      const before = Math.sqrt(squaredMagnitude[pixel - step]);
      const after = Math.sqrt(squaredMagnitude[pixel + step]);
      const shift = (after - before) / (2 * (2 * magnitude - before - after));
      x[pointCount] = column + 0.5 + (isVertical ? shift : 0);
      y[pointCount] = row + 0.5 + (isVertical ? 0 : shift);
      normalX[pointCount] = gradientX[pixel] / magnitude;
      normalY[pointCount] = gradientY[pixel] / magnitude;
      contrast[pointCount] = Math.min(255, magnitude / SOBEL_GAIN);
      pointIndices[pixel] = pointCount++;
    }
  }
  return { width, height, pointIndices, pointCount, x, y, normalX, normalY, contrast };
}
