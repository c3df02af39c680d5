import type { DiameterGeometry, LinearGeometry } from './dimension';
import { layoutDimension } from './layoutDimension';

const WIDTH: LinearGeometry = {
  kind: 'linear',
  start: { x: 0, y: 50 },
  end: { x: 100, y: 50 },
  startFeature: { x: 0, y: 80 },
  endFeature: { x: 100, y: 80 },
};
const SMALL_HOLE: DiameterGeometry = {
  kind: 'diameter',
  center: { x: 200, y: 200 },
  radius: 8,
  leaderDirection: null,
};

test('a label that fits is centred on its line', () => {
  expect(layoutDimension(WIDTH, 60, 'default').labelCenter).toEqual({ x: 50, y: 50 });
});

test('a label that does not fit moves to the side away from the part', () => {
  expect(layoutDimension(WIDTH, 90, 'default').labelCenter?.y).toBeLessThan(40);
});

test.each([100, -100])('a vertical label reads from the bottom when its line ends at y %d', (y) => {
  const geometry = { ...WIDTH, start: { x: 0, y: 0 }, end: { x: 0, y } };

  expect(layoutDimension(geometry, 60, 'default').labelAngleRad).toBeCloseTo(-Math.PI / 2);
});

test('a diameter that does not fit its hole is hidden without a leader direction', () => {
  expect(layoutDimension(SMALL_HOLE, 40, 'default').labelCenter).toBeNull();
});

test('a diameter that does not fit its hole moves along its leader direction', () => {
  const geometry = { ...SMALL_HOLE, leaderDirection: { x: -1, y: 1 } };

  expect(layoutDimension(geometry, 40, 'default').labelCenter?.x).toBeLessThan(150);
});

test('a dimension of zero length gives finite path data', () => {
  const geometry = { ...WIDTH, end: WIDTH.start, endFeature: WIDTH.start };

  expect(JSON.stringify(layoutDimension(geometry, 60, 'default'))).not.toMatch(/NaN|Infinity/);
});
