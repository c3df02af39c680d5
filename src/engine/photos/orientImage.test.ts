import { expect, test } from 'vitest';

import { orientImage } from './orientImage';
import type { RgbaImage } from './RgbaImage';

function createNumberedImage(width: number, height: number): RgbaImage {
  const pixels = Uint32Array.from({ length: width * height }, (_, index) => index + 1);
  return { width, height, data: new Uint8ClampedArray(pixels.buffer) };
}

function formatRows({ width, height, data }: RgbaImage): string {
  const pixels = new Uint32Array(data.buffer);
  return Array.from({ length: height }, (_, row) =>
    pixels.subarray(row * width, (row + 1) * width).join(''),
  ).join(' ');
}

test.each([
  [1, '123 456'],
  [2, '321 654'],
  [3, '654 321'],
  [4, '456 123'],
  [5, '14 25 36'],
  [6, '41 52 63'],
  [7, '63 52 41'],
  [8, '36 25 14'],
])('orientation %d turns the rows 123 456 into %s', (orientation, expectedRows) => {
  expect(formatRows(orientImage(createNumberedImage(3, 2), orientation))).toBe(expectedRows);
});

test('opposite turns restore an image of several tiles', () => {
  const image = createNumberedImage(150, 70);

  expect(formatRows(orientImage(orientImage(image, 6), 8))).toBe(formatRows(image));
});
