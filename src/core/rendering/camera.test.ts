import { expect, test } from 'vitest';

import { computePointBounds } from '../geometry/bounds';
import { getBoundsCorners3, type Bounds3 } from '../geometry/vector3';
import { computeProjectionMatrix, computeViewMatrix, createProjector, fitCamera } from './camera';

const BOUNDS: Bounds3 = { min: [-40, -30, 0], max: [40, 30, 32] };
const CORNERS = getBoundsCorners3(BOUNDS);
const AREA = { x: 20, y: 100, width: 350, height: 400 };
const CAMERA = fitCamera(BOUNDS, CORNERS, AREA);

function multiplyMatrixVector(matrix: number[], vector: readonly number[]): number[] {
  return vector.map((_, row) =>
    vector.reduce((sum, value, column) => sum + matrix[4 * column + row] * value, 0),
  );
}

test('a fitted model fills the tighter side of the area and is centred on the other', () => {
  const { minX, maxX, minY, maxY } = computePointBounds(CORNERS.map(createProjector(CAMERA)));

  expect([minX, maxX, (minY + maxY) / 2]).toEqual([20, 370, 300].map((x) => expect.closeTo(x)));
});

test('the default camera is nearest to the front right top corner', () => {
  const depths = CORNERS.map(createProjector(CAMERA)).map(({ depth }) => depth);

  expect(CORNERS[depths.indexOf(Math.min(...depths))]).toEqual([40, -30, 32]);
});

test('the matrices map a point to the same pixel as the projector', () => {
  const point = [12, -7, 25] as const;
  const viewPoint = multiplyMatrixVector(computeViewMatrix(CAMERA), [...point, 1]);
  const projection = computeProjectionMatrix(CAMERA, { width: 390, height: 844 });

  const [x, y, , w] = multiplyMatrixVector(projection, viewPoint);

  expect(createProjector(CAMERA)(point)).toEqual({
    x: expect.closeTo((390 * (1 + x / w)) / 2),
    y: expect.closeTo((844 * (1 - y / w)) / 2),
    depth: expect.closeTo(w),
  });
});
