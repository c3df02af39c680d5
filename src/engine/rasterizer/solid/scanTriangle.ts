import type { Point } from '../../../core/geometry/point';
import type { ImageSize } from '../../photos/RgbaImage';

/** Receives a pixel's row-major index and the barycentric weights of the second and third corner. */
type PixelVisitor = (pixelIndex: number, weightB: number, weightC: number) => void;

/** Returns twice the signed area; negative for a front face, because screen y points down. */
export function computeDoubledArea(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

/** `start` is the upper end, so that two triangles get the same crossing on a shared edge. */
function findCrossingX(start: Point, end: Point, y: number): number {
  return start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
}

/** Visits each pixel whose centre is inside the triangle, row by row. */
export function scanTriangle(
  [a, b, c]: readonly Point[],
  { width, height }: ImageSize,
  visitPixel: PixelVisitor,
): void {
  const doubledArea = computeDoubledArea(a, b, c);
  if (doubledArea === 0) {
    return;
  }
  const [top, middle, bottom] = [a, b, c].sort((first, second) => first.y - second.y);
  const endRow = Math.min(height, Math.ceil(bottom.y - 0.5));
  for (let row = Math.max(0, Math.ceil(top.y - 0.5)); row < endRow; row++) {
    const y = row + 0.5;
    const longX = findCrossingX(top, bottom, y);
    const shortX = y < middle.y ? findCrossingX(top, middle, y) : findCrossingX(middle, bottom, y);
    const startColumn = Math.max(0, Math.ceil(Math.min(longX, shortX) - 0.5));
    const endColumn = Math.min(width, Math.ceil(Math.max(longX, shortX) - 0.5));
    for (let column = startColumn; column < endColumn; column++) {
      const offsetX = column + 0.5 - a.x;
      visitPixel(
        row * width + column,
        (offsetX * (c.y - a.y) - (y - a.y) * (c.x - a.x)) / doubledArea,
        ((b.x - a.x) * (y - a.y) - (b.y - a.y) * offsetX) / doubledArea,
      );
    }
  }
}
