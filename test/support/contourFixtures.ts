import fc from 'fast-check';

import { createPolygon, type Contour } from '../../src/core/geometry/contour';
import { createPolarPoint } from '../../src/core/geometry/point';

/** Returns a counter-clockwise square centred on the origin. */
export function createSquare(side: number): Contour {
  const half = side / 2;
  return createPolygon([
    { x: -half, y: -half },
    { x: half, y: -half },
    { x: half, y: half },
    { x: -half, y: half },
  ]);
}

/** A counter-clockwise half disc of radius 10 above the x axis. */
export const HALF_DISC: Contour = {
  vertices: [
    { x: -10, y: 0, bulge: 0 },
    { x: 10, y: 0, bulge: 1 },
  ],
  closed: true,
};

/** An open path of 10 along x and then 5 along y. */
export const OPEN_CORNER: Contour = {
  vertices: [
    { x: 0, y: 0, bulge: 0 },
    { x: 10, y: 0, bulge: 0 },
    { x: 10, y: 5, bulge: 0 },
  ],
  closed: false,
};

/** Uniform fractions. `fc.double` would give mostly values next to zero. */
export function createUniformArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);
}

/** Counter-clockwise stars of lines and arcs around the origin, without self-intersections. */
export const starContourArbitrary: fc.Arbitrary<Contour> = fc
  .array(
    fc.record({
      radius: createUniformArbitrary(6, 15),
      bulge: fc.oneof(fc.constant(0), createUniformArbitrary(-0.1, 0.1)),
    }),
    { minLength: 4, maxLength: 12 },
  )
  .map((nodes) => ({
    closed: true,
    vertices: nodes.map(({ radius, bulge }, index) => ({
      ...createPolarPoint({ x: 0, y: 0 }, radius, (2 * Math.PI * index) / nodes.length),
      bulge,
    })),
  }));
