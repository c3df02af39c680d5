import { computePointBounds } from '../../core/geometry/bounds';
import { transformPoint, type Matrix3 } from '../../core/geometry/matrix3';
import {
  compensateTransform,
  computeFitTransform,
  mapFromScreen,
  mapToScreen,
} from './viewTransform';

const FRAME = { x: 10, y: 100, width: 200, height: 400 };
const BOUNDS = computePointBounds([
  { x: 0, y: 0 },
  { x: 50, y: 50 },
]);
const FIT = computeFitTransform(BOUNDS, FRAME, -1);

test('a fitted drawing spans the narrower side of the frame, with y up', () => {
  expect([mapToScreen(FIT, { x: 0, y: 0 }), mapToScreen(FIT, { x: 50, y: 50 })]).toEqual([
    { x: 10, y: 400 },
    { x: 210, y: 200 },
  ]);
});

test('empty bounds get a finite scale', () => {
  expect(computeFitTransform(computePointBounds([]), FRAME, 1).scale).toBe(1);
});

test('mapFromScreen inverts mapToScreen', () => {
  expect(mapFromScreen(FIT, mapToScreen(FIT, { x: 12, y: 7 }))).toEqual({ x: 12, y: 7 });
});

test('compensateTransform keeps content still when its scale and origin change', () => {
  const change: Matrix3 = [2, 0, 30, 0, 2, -8, 0, 0, 1];
  const point = { x: 12, y: 7 };

  const transform = compensateTransform(FIT, change, FRAME);

  expect(mapToScreen(transform, transformPoint(change, point))).toEqual(mapToScreen(FIT, point));
});
