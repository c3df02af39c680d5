import { expect, test } from 'vitest';

import { createCircle } from '../contour';
import { findContourIndexAt, findNearestNode } from './hitTest';

const WASHER = [createCircle({ x: 0, y: 0 }, 20), createCircle({ x: 0, y: 0 }, 5)];

test.each([
  ['in the hole', 0, 1],
  ['just outside the edge of the hole', 5.5, 1],
  ['on the material', 12, 0],
  ['just outside the part', 20.5, 0],
  ['far outside the part', 25, null],
])('a tap %s picks the expected contour', (_position, x, expectedIndex) => {
  expect(findContourIndexAt(WASHER, { x, y: 0 }, 1)).toBe(expectedIndex);
});

test('findNearestNode returns the nearer of two nodes in reach', () => {
  expect(findNearestNode(WASHER, { x: -10, y: 0 }, 12)).toEqual({
    contourIndex: 1,
    nodeIndex: 1,
    distance: 5,
  });
});

test('findNearestNode returns null when no node is in reach', () => {
  expect(findNearestNode(WASHER, { x: 0, y: 12 }, 3)).toBeNull();
});
