import { describe, expect, test } from 'vitest';

import { projectCorners, SCENE_CAMERA } from '../../../test/support/sceneCamera';
import type { Quadrilateral } from './calibration';
import { getLensPrior } from './camera';
import { createQuadrilateral, rectifyQuadrilateral, validateQuadrilateral } from './quadrilateral';

function createCorners(coordinates: readonly number[]): Quadrilateral {
  return createQuadrilateral((index) => ({
    xPx: coordinates[2 * index],
    yPx: coordinates[2 * index + 1],
  }));
}

describe('validateQuadrilateral', () => {
  test.each([
    ['a clockwise rectangle', 'valid', [0, 0, 200, 0, 200, 100, 0, 100]],
    ['a counter-clockwise rectangle', 'valid', [0, 0, 0, 100, 200, 100, 200, 0]],
    ['two swapped corners', 'crossed', [0, 0, 200, 0, 0, 100, 200, 100]],
    ['a corner pushed inside', 'concave', [0, 0, 200, 0, 40, 30, 0, 100]],
    ['three collinear corners', 'degenerate', [0, 0, 200, 0, 100, 50, 0, 100]],
    ['a side of 5 px', 'degenerate', [0, 0, 200, 0, 200, 5, 0, 100]],
    ['a coordinate that is NaN', 'degenerate', [NaN, 0, 200, 0, 200, 100, 0, 100]],
  ])('%s: %s', (_, expected, coordinates) => {
    expect(validateQuadrilateral(createCorners(coordinates))).toBe(expected);
  });
});

test('rectifyQuadrilateral recovers the aspect ratio from a steep view', () => {
  const camera = { ...SCENE_CAMERA, tiltDeg: 45 };
  const rectangle = {
    widthMm: 90,
    heightMm: 60,
    thicknessMm: 0,
    center: { x: 30, y: 20 },
    angleDeg: 25,
  };

  const shape = rectifyQuadrilateral(projectCorners(camera, rectangle), getLensPrior(camera).lens);

  expect(shape.aspectRatio).toBeCloseTo(1.5, 4);
});
