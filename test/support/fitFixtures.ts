import { createPolygon, type Contour } from '../../src/core/geometry/contour';
import { createRotation } from '../../src/core/geometry/matrix3';
import { transformContour } from '../../src/core/geometry/transformContour';

/** Returns a counter-clockwise rectangle with its lower left corner at the origin. */
export function createRoundedRectangle(width: number, height: number, radius: number): Contour {
  if (radius === 0) {
    return createPolygon([
      { x: 0, y: 0 },
      { x: width, y: 0 },
      { x: width, y: height },
      { x: 0, y: height },
    ]);
  }
  const bulge = Math.tan(Math.PI / 8);
  const vertices = [
    { x: radius, y: 0, bulge: 0 },
    { x: width - radius, y: 0, bulge },
    { x: width, y: radius, bulge: 0 },
    { x: width, y: height - radius, bulge },
    { x: width - radius, y: height, bulge: 0 },
    { x: radius, y: height, bulge },
    { x: 0, y: height - radius, bulge: 0 },
    { x: 0, y: radius, bulge },
  ];
  return { vertices, closed: true };
}

export function rotateContour(contour: Contour, angleRad: number): Contour {
  return transformContour(contour, createRotation(angleRad));
}
