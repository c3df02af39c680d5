import { expect, test } from 'vitest';

import { addMatte, isCutout, renderAlpha } from './cutout';
import type { RgbaImage } from './RgbaImage';

/** Returns one opaque pixel of `level` beside one pixel of `alpha`. */
function createPixelPair(level: number, alpha: number): RgbaImage {
  const data = Uint8ClampedArray.of(level, level, level, 255, 9, 9, 9, alpha);
  return { width: 2, height: 1, data };
}

test.each([
  ['dark', 20, 255],
  ['light', 240, 0],
])('a %s cut-out of level %d gets a background of %d', (_, level, expectedLevel) => {
  const background = addMatte(createPixelPair(level, 0)).data.subarray(4, 7);

  expect([...background]).toEqual([expectedLevel, expectedLevel, expectedLevel]);
});

test('the matte of a cut-out is nearly opaque', () => {
  expect(addMatte(createPixelPair(20, 0)).data[7]).toBeGreaterThan(245);
});

test.each([0, 255])('the shape of a cut-out of level %d survives its matte', (level) => {
  const { data } = renderAlpha(addMatte(createPixelPair(level, 0)));

  expect([data[0], data[4]]).toEqual([0, 255]);
});

test('an opaque image is not a cut-out', () => {
  expect(isCutout(addMatte(createPixelPair(20, 255)))).toBe(false);
});
