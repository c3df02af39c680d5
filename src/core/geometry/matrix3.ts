import type { ImagePoint, Point } from './point';

/** A 3 × 3 projective transform in row-major order. */
export type Matrix3 = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

export const IDENTITY_MATRIX: Matrix3 = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** Returns the transform that applies `right` first and `left` second. */
export function multiplyMatrices(left: Matrix3, right: Matrix3): Matrix3 {
  const computeEntry = (row: number, column: number): number =>
    left[row * 3] * right[column] +
    left[row * 3 + 1] * right[3 + column] +
    left[row * 3 + 2] * right[6 + column];
  // prettier-ignore
  return [
    computeEntry(0, 0), computeEntry(0, 1), computeEntry(0, 2),
    computeEntry(1, 0), computeEntry(1, 1), computeEntry(1, 2),
    computeEntry(2, 0), computeEntry(2, 1), computeEntry(2, 2),
  ];
}

/** Inverts `matrix` through its adjugate. Throws a RangeError when it is singular. */
export function invertMatrix(matrix: Matrix3): Matrix3 {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  if (determinant === 0 || !Number.isFinite(determinant)) {
    throw new RangeError(`matrix must be invertible, received determinant ${determinant}`);
  }
  // prettier-ignore
  return [
    (e * i - f * h) / determinant, (c * h - b * i) / determinant, (b * f - c * e) / determinant,
    (f * g - d * i) / determinant, (a * i - c * g) / determinant, (c * d - a * f) / determinant,
    (d * h - e * g) / determinant, (b * g - a * h) / determinant, (a * e - b * d) / determinant,
  ];
}

export function createTranslation({ x, y }: Point): Matrix3 {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

/** Returns a counter-clockwise rotation about the origin. */
export function createRotation(angleRad: number): Matrix3 {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1];
}

export function createScaling(factorX: number, factorY: number = factorX): Matrix3 {
  return [factorX, 0, 0, 0, factorY, 0, 0, 0, 1];
}

/** Returns the reflection in the line through `origin` at `angleRad`. */
export function createReflection(origin: Point, angleRad: number): Matrix3 {
  const cosine = Math.cos(2 * angleRad);
  const sine = Math.sin(2 * angleRad);
  const offsetX = origin.x - cosine * origin.x - sine * origin.y;
  const offsetY = origin.y - sine * origin.x + cosine * origin.y;
  return [cosine, sine, offsetX, sine, -cosine, offsetY, 0, 0, 1];
}

/** Returns the factor by which the similarity `matrix` multiplies lengths. */
export function getSimilarityScale(matrix: Matrix3): number {
  return Math.hypot(matrix[0], matrix[3]);
}

export function transformPoint(matrix: Matrix3, { x, y }: Point): Point {
  const weight = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  };
}

export function mapImageToDrawing(imageToDrawing: Matrix3, { xPx, yPx }: ImagePoint): Point {
  return transformPoint(imageToDrawing, { x: xPx, y: yPx });
}

export function mapDrawingToImage(drawingToImage: Matrix3, point: Point): ImagePoint {
  const { x, y } = transformPoint(drawingToImage, point);
  return { xPx: x, yPx: y };
}
