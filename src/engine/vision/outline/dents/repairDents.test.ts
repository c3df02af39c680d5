import { expect, test } from 'vitest';

import {
  createBox,
  createDisc,
  drawShapes,
  type Shape,
} from '../../../../../test/support/drawShapes';
import { createPlateTracer, createRoundOpening } from '../../../../../test/support/platePhoto';
import { recognizeCircle } from '../../../../core/geometry/circle';
import { createPolarPoint, type Point } from '../../../../core/geometry/point';
import { createPolyline, getPoints, resamplePolyline } from '../../../contours/Polyline';
import { createPhotoRaster } from '../../image/Raster';
import { reduceImage } from '../../image/reduceImage';
import { computePartProjection } from '../wallGeometry';
import { repairDents } from './repairDents';

const CENTER = { x: 240, y: 180 };
const RADIUS_PX = 40;
const DISC = createDisc(CENTER.x, CENTER.y, RADIUS_PX);
const FLAT_X = CENTER.x + RADIUS_PX - 6;
const DISC_WITH_FLAT: Shape = (x, y) => Math.max(DISC(x, y), x - FLAT_X);
const DISC_WITH_FLAT_POINTS = Array.from({ length: 120 }, (_, index) => {
  const { x, y } = createPolarPoint(CENTER, RADIUS_PX, (index * Math.PI) / 60);
  return { x: Math.min(x, FLAT_X), y };
});

/** Repairs the boundary through `points` in a photo of `shape`, and returns its largest error in px. */
function measureRepairErrorPx(shape: Shape, points: readonly Point[]): number {
  const image = drawShapes([{ shape, fill: [40, 40, 42] }]);
  const mask = createPhotoRaster(reduceImage(image));
  const view = { ...computePartProjection(null, 0), image, mask, brushMask: null };
  const repaired = repairDents(view, resamplePolyline(createPolyline(points, true), 2));
  return Math.max(...getPoints(repaired).map(({ x, y }) => Math.abs(shape(x, y))));
}

test('a flat that the photo of a disc does not show is removed', () => {
  expect(measureRepairErrorPx(DISC, DISC_WITH_FLAT_POINTS)).toBeLessThan(1);
});

test('a flat that the photo shows stays', () => {
  expect(measureRepairErrorPx(DISC_WITH_FLAT, DISC_WITH_FLAT_POINTS)).toBeLessThan(1);
});

test('a corner that the boundary cuts off is restored', () => {
  const points = [
    [100, 100],
    [290, 100],
    [300, 110],
    [300, 200],
    [100, 200],
  ].map(([x, y]) => ({ x, y }));

  expect(measureRepairErrorPx(createBox(100, 100, 200, 100), points)).toBeLessThan(1);
});

test.each([3, 4, 5])(
  'a 5.5 mm hole that shows its wall of %d mm is a true circle',
  async (thicknessMm) => {
    const { contours } = await createPlateTracer(createRoundOpening(5.5), { thicknessMm })({
      thicknessMm,
    });

    expect(recognizeCircle(contours[1])?.radius).toBeCloseTo(2.75, 1);
  },
);
