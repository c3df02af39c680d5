import { expect, test } from 'vitest';

import { createSquare } from '../../../../test/support/contourFixtures';
import { createCircle } from '../contour';
import { computeDistance } from '../point';
import { measureBetween, snapPoint } from './snap';

const PLATE = [
  createSquare(100),
  createCircle({ x: -20, y: 0 }, 8),
  createCircle({ x: 20, y: 0 }, 8),
];

type Coordinates = readonly [number, number];

function measureTaps(...taps: [Coordinates, Coordinates]): number {
  const [first, second] = taps.map(([x, y]) => snapPoint(PLATE, { x, y }, 3));
  return computeDistance(...measureBetween(first, second));
}

test.each<[string, Coordinates, Coordinates, number]>([
  ['two corners', [-49, -49], [49, 51], 100 * Math.SQRT2],
  ['the centres of two holes', [-23, 2], [21, 1], 40],
  ['two parallel edges', [-49, 20], [51, -30], 100],
  ['a centre and an edge', [20, 1], [49, 17], 30],
  ['an edge and a centre', [49, 17], [20, 1], 30],
  ['the near rims of two holes', [-12, 2], [12, -3], 24],
  ['the opposite sides of one hole', [15, 6], [26, -5], 16],
  ['a rim and an edge', [28, 2], [50, 30], 22],
])('taps near %s measure their exact distance', (_, first, second, expectedDistance) => {
  expect(measureTaps(first, second)).toBeCloseTo(expectedDistance, 9);
});

test('a tap far from every feature stays where it is', () => {
  expect(snapPoint(PLATE, { x: 0, y: 30 }, 3)).toEqual({ kind: 'free', point: { x: 0, y: 30 } });
});
