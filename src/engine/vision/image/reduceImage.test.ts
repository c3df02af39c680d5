import fc from 'fast-check';
import { expect, test } from 'vitest';

import { reduceImage } from './reduceImage';

test('a cell is the mean of its pixels in each channel', () => {
  fc.assert(
    fc.property(fc.uint8ClampedArray({ minLength: 36, maxLength: 36 }), (data) => {
      const expectedMeans = [0, 1, 2, 3].map((channel) =>
        Math.round(
          data.reduce((sum, value, offset) => sum + (offset % 4 === channel ? value : 0), 0) / 9,
        ),
      );

      expect([...reduceImage({ width: 3, height: 3, data }, 1).data]).toEqual(expectedMeans);
    }),
  );
});
