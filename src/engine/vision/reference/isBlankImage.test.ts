import { expect, test } from 'vitest';

import { DARK_PART, detectInImage, detectInScene } from '../../../../test/support/detectInScene';

test('a noisy photo under uneven light is blank', () => {
  expect(detectInScene({ table: (x) => [150 + x / 4, 150 + x / 4, 140 + x / 4] }).isBlank).toBe(
    true,
  );
});

test('a photo of a part without a reference is not blank', () => {
  expect(detectInScene({ objects: [DARK_PART] }).isBlank).toBe(false);
});

test('artwork that shows only in its alpha is not blank', () => {
  const data = new Uint8ClampedArray(100 * 100 * 4).map((_, index) =>
    index % 4 === 3 && index > 20_000 ? 255 : 0,
  );

  expect(detectInImage({ width: 100, height: 100, data }).isBlank).toBe(false);
});

test.each([
  [1, 1],
  [2, 3],
  [3000, 1],
])('an image of %i × %i px has no reference', (width, height) => {
  const data = new Uint8ClampedArray(width * height * 4).map((_, index) => (index * 97) % 256);

  expect(detectInImage({ width, height, data }).candidates).toEqual([]);
});
