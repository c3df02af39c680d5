import { expect, test } from 'vitest';

import {
  createRotation,
  createScaling,
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix3,
} from './matrix3';

test('a product applies its right factor first', () => {
  const matrix = multiplyMatrices(createTranslation({ x: 1, y: 0 }), createScaling(2));

  expect(transformPoint(matrix, { x: 3, y: 4 })).toEqual({ x: 7, y: 8 });
});

test('a positive rotation is counter-clockwise', () => {
  expect(transformPoint(createRotation(Math.PI / 2), { x: 1, y: 0 }).y).toBeCloseTo(1);
});

test('the inverse undoes a projective transform', () => {
  const matrix: Matrix3 = [2, 0.3, 5, -0.1, 1.5, 7, 0.001, 0.002, 1];

  const point = transformPoint(invertMatrix(matrix), transformPoint(matrix, { x: 30, y: 40 }));

  expect(point).toEqual({ x: expect.closeTo(30, 9), y: expect.closeTo(40, 9) });
});

test('a singular matrix cannot be inverted', () => {
  expect(() => invertMatrix(createScaling(0))).toThrow(RangeError);
});
