import { expect, test } from 'vitest';

import { createCircle, getSegments } from './contour';
import { findSegmentCrossings } from './findCrossings';

const TOLERANCE = 0.005;

test('a line through a long column of circles crosses each of them exactly twice', () => {
  const circleCount = 200;
  const circles = Array.from({ length: circleCount }, (_, index) =>
    createCircle({ x: 0, y: 3 * index }, 1),
  );
  const line = { start: { x: 0.3, y: -2 }, end: { x: 0.3, y: 3 * circleCount }, bulge: 0 };

  const crossings = findSegmentCrossings([line, ...circles.flatMap(getSegments)], TOLERANCE);

  expect(crossings).toHaveLength(2 * circleCount);
});

test('two long lines that share every band cross once', () => {
  const circles = Array.from({ length: 200 }, (_, index) =>
    createCircle({ x: 50, y: 3 * index }, 1),
  );
  const lines = [
    { start: { x: -10, y: 0 }, end: { x: 10, y: 600 }, bulge: 0 },
    { start: { x: 10, y: 0 }, end: { x: -10, y: 600 }, bulge: 0 },
  ];

  const crossings = findSegmentCrossings([...lines, ...circles.flatMap(getSegments)], TOLERANCE);

  expect(crossings).toEqual([{ firstIndex: 0, secondIndex: 1, point: { x: 0, y: 300 } }]);
});
