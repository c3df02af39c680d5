import { recognizeCircle } from './circle';
import { createCircle, getSegment, type Contour } from './contour';
import { transformPoint, type Matrix3 } from './matrix3';
import { computeDistance, createPolarPoint } from './point';
import { computeBulgeThrough, computeSegmentPoint } from './segment';

/**
 * Applies `matrix` to `contour`. Exact for a similarity, mirrors included. Under any other
 * transform an arc passes through its transformed ends and midpoint, and a circle stays a circle.
 */
export function transformContour(contour: Contour, matrix: Matrix3): Contour {
  const circle = contour.vertices.length === 2 ? recognizeCircle(contour) : null;
  if (circle) {
    const center = transformPoint(matrix, circle.center);
    const radii = [0, 1, 2, 3].map((quadrant) => {
      const point = createPolarPoint(circle.center, circle.radius, (quadrant * Math.PI) / 2);
      return computeDistance(center, transformPoint(matrix, point));
    });
    return createCircle(center, radii.reduce((sum, radius) => sum + radius) / radii.length);
  }
  const vertices = contour.vertices.map((vertex, index) => {
    const start = transformPoint(matrix, vertex);
    if (vertex.bulge === 0) {
      return { ...start, bulge: 0 };
    }
    const segment = getSegment(contour, index);
    const middle = transformPoint(matrix, computeSegmentPoint(segment, 0.5));
    return {
      ...start,
      bulge: computeBulgeThrough(start, middle, transformPoint(matrix, segment.end)),
    };
  });
  return { vertices, closed: contour.closed };
}
