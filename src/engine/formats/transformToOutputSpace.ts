import { computeBounds } from '../../core/geometry/bounds';
import type { Contour } from '../../core/geometry/contour';
import type { Point } from '../../core/geometry/point';

interface OutputTransform {
  /** Output units per drawing unit. */
  readonly scale: number;
  /** True for images and SVG. The drawing then still looks the same way up, never mirrored. */
  readonly isYDown: boolean;
  /** The smallest x and y of the result, in output units. */
  readonly offset: Point;
}

/** Converts `contours` from drawing space to the coordinates of a file or an image. */
export function transformToOutputSpace(
  contours: readonly Contour[],
  { scale, isYDown, offset }: OutputTransform,
): Contour[] {
  const { minX, minY, maxY } = computeBounds(contours);
  return contours.map(({ vertices, closed }) => ({
    closed,
    vertices: vertices.map(({ x, y, bulge }) => ({
      x: offset.x + (x - minX) * scale,
      y: offset.y + (isYDown ? maxY - y : y - minY) * scale,
      bulge: isYDown ? -bulge : bulge,
    })),
  }));
}
