import { expect, test } from 'vitest';

import { createPhotoRaster } from '../image/Raster';
import { removeSmallRegions, thresholdMap } from './selectRegions';

test('thresholding reaches the last cells of a map whose size is not a multiple of four', () => {
  const map = { width: 7, height: 1, cellSizePx: 1, values: Uint8Array.of(0, 0, 0, 0, 9, 10, 11) };

  expect([...thresholdMap(map, 10).values]).toEqual([0, 0, 0, 0, 0, 0, 1]);
});

test('a mask of 3600 dots keeps 3000 regions', () => {
  const mask = createPhotoRaster({ width: 120, height: 120, cellSizePx: 1 });
  const values = mask.values.map((_, cell) => (cell % 2) * (Math.floor(cell / 120) % 2));

  expect(removeSmallRegions({ ...mask, values }, 0)).toHaveLength(3000);
});
