import type { Quadrilateral } from '../../../../core/calibration/calibration';
import { computeAreaPx2 } from '../../../../core/calibration/quadrilateral';
import type { Matrix3 } from '../../../../core/geometry/matrix3';
import type { RgbaImage } from '../../../photos/RgbaImage';
import { accumulateColor } from '../colorSamples';

/** A quadrilateral of the photo, addressed by fractions of its first and last sides. */
export interface Face {
  readonly image: RgbaImage;
  readonly squareToImage: Matrix3;
  readonly areaPx2: number;
}

/** Builds the face from the homography of the unit square (Heckbert's closed form). */
export function createFace(image: RgbaImage, [a, b, c, d]: Quadrilateral): Face {
  const sumX = a.xPx - b.xPx + c.xPx - d.xPx;
  const sumY = a.yPx - b.yPx + c.yPx - d.yPx;
  const determinant = (b.xPx - c.xPx) * (d.yPx - c.yPx) - (d.xPx - c.xPx) * (b.yPx - c.yPx);
  const g = (sumX * (d.yPx - c.yPx) - (d.xPx - c.xPx) * sumY) / determinant;
  const h = ((b.xPx - c.xPx) * sumY - sumX * (b.yPx - c.yPx)) / determinant;
  // prettier-ignore
  const squareToImage: Matrix3 = [
    b.xPx * (1 + g) - a.xPx, d.xPx * (1 + h) - a.xPx, a.xPx,
    b.yPx * (1 + g) - a.yPx, d.yPx * (1 + h) - a.yPx, a.yPx,
    g, h, 1,
  ];
  return { image, squareToImage, areaPx2: computeAreaPx2([a, b, c, d]) };
}

/** Returns the RGB triples at `points`, each a pair of fractions. */
export function sampleFace(
  { image, squareToImage: m }: Face,
  points: readonly number[],
): Float32Array {
  const colors = new Float32Array((points.length / 2) * 3);
  for (let index = 0; index < points.length / 2; index++) {
    const u = points[index * 2];
    const v = points[index * 2 + 1];
    const weight = m[6] * u + m[7] * v + m[8];
    const xPx = (m[0] * u + m[1] * v + m[2]) / weight;
    accumulateColor(image, xPx, (m[3] * u + m[4] * v + m[5]) / weight, colors, index * 3);
  }
  return colors;
}
