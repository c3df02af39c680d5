import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeSignedArea } from '../../../core/geometry/area';
import { createPolygon } from '../../../core/geometry/contour';
import { getPoints } from '../../contours/Polyline';
import { findRegions } from '../outline/selectRegions';
import type { PhotoRaster } from './Raster';
import { traceBoundary } from './traceBoundary';

const WIDTH = 9;
const HEIGHT = 7;

const masks = fc
  .uint8Array({ minLength: WIDTH * HEIGHT, maxLength: WIDTH * HEIGHT, max: 1 })
  .map((values): PhotoRaster => ({ width: WIDTH, height: HEIGHT, cellSizePx: 1, values }));

function countExposedSides({ values }: PhotoRaster): number {
  const isSet = (x: number, y: number): number =>
    x >= 0 && x < WIDTH ? (values[y * WIDTH + x] ?? 0) : 0;
  return values.reduce((count, value, cell) => {
    const x = cell % WIDTH;
    const y = Math.floor(cell / WIDTH);
    return (
      count + value * (4 - isSet(x - 1, y) - isSet(x + 1, y) - isSet(x, y - 1) - isSet(x, y + 1))
    );
  }, 0);
}

test('the boundaries have one point for each exposed cell side', () => {
  fc.assert(
    fc.property(masks, (mask) => {
      const pointCounts = findRegions(mask).map((region) => traceBoundary(mask, region).length / 2);

      expect(pointCounts.reduce((sum, count) => sum + count, 0)).toBe(countExposedSides(mask));
    }),
  );
});

test('parts and holes have opposite windings', () => {
  fc.assert(
    fc.property(masks, (mask) => {
      for (const region of findRegions(mask)) {
        const points = getPoints({ coordinates: traceBoundary(mask, region), closed: true });

        expect(computeSignedArea(createPolygon(points)) > 0).toBe(region.value === 1);
      }
    }),
  );
});
