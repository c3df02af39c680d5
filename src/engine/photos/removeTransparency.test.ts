import { expect, test } from 'vitest';

import { removeTransparency } from './removeTransparency';

test.each([
  ['dark', 20, 255],
  ['light', 240, 0],
])('a %s cut-out of level %d gets a background of %d', (_, level, expectedLevel) => {
  const data = Uint8ClampedArray.of(level, level, level, 255, 9, 9, 9, 0);

  const background = removeTransparency({ width: 2, height: 1, data }).data.subarray(4);

  expect([...background]).toEqual([expectedLevel, expectedLevel, expectedLevel, 255]);
});
