import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSquare, createUniformArbitrary } from '../../../test/support/contourFixtures';
import { createCircle, createPolygon } from './contour';
import { flattenContour } from './flatten';
import { createHoleContour, estimateHole, recognizeHole } from './hole';
import { createPolarPoint } from './point';
import { parseSvgPathData } from './svgPathData';

test('a slot is recognised with the size and angle that created it', () => {
  fc.assert(
    fc.property(
      createUniformArbitrary(6, 40),
      createUniformArbitrary(0.1, 3),
      (length, angleRad) => {
        const slot = createHoleContour({ center: { x: 3, y: 4 }, diameter: 5, length, angleRad });

        expect(recognizeHole(slot)).toEqual({
          center: { x: expect.closeTo(3, 9), y: expect.closeTo(4, 9) },
          diameter: expect.closeTo(5, 9),
          length: expect.closeTo(length, 9),
          angleRad: expect.closeTo(angleRad, 9),
        });
      },
    ),
  );
});

test('a roughly round polygon is estimated as a circle', () => {
  const points = flattenContour(createCircle({ x: 0, y: 0 }, 3), { tolerance: 0.05 });

  expect(estimateHole(createPolygon(points))?.diameter).toBeCloseTo(5.94, 1);
});

test('a square is no hole', () => {
  expect(estimateHole(createSquare(10))).toBeNull();
});

test('a circle with a chip is estimated by its intact arc', () => {
  const [chipped] = parseSvgPathData('M4.8 1.4 A5 5 0 1 1 4.8 -1.4 L6.5 0 Z');

  expect(estimateHole(chipped)?.diameter).toBeCloseTo(10, 9);
});

test('a hexagon is no hole', () => {
  const corners = [0, 1, 2, 3, 4, 5].map((index) =>
    createPolarPoint({ x: 0, y: 0 }, 5, (index * Math.PI) / 3),
  );

  expect(estimateHole(createPolygon(corners))).toBeNull();
});
