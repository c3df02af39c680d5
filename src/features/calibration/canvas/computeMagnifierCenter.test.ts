import { computeMagnifierCenter, MAGNIFIER_SIZE } from './computeMagnifierCenter';

const FRAME = { x: 0, y: 100, width: 390, height: 500 };

test('the magnifier is 96 points above the handle', () => {
  expect(computeMagnifierCenter({ x: 200, y: 400 }, FRAME)).toEqual({ x: 200, y: 304 });
});

test('near the top edge it moves sideways and stays clear of the handle', () => {
  const center = computeMagnifierCenter({ x: 300, y: 130 }, FRAME);

  expect(center.x).toBeLessThan(300 - MAGNIFIER_SIZE / 2);
});

test('it stays inside the frame at a side edge', () => {
  const center = computeMagnifierCenter({ x: 5, y: 400 }, FRAME);

  expect(center.x).toBeGreaterThanOrEqual(MAGNIFIER_SIZE / 2);
});
