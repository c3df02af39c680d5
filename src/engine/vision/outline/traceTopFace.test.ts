import { expect, test } from 'vitest';

import {
  createBox,
  createDisc,
  drawShapes,
  PAPER_COLOR,
} from '../../../../test/support/drawShapes';
import { createPlateTracer, createRoundOpening } from '../../../../test/support/platePhoto';
import { traceImage } from '../../../../test/support/traceImage';
import { computeBounds } from '../../../core/geometry/bounds';

test('a narrow, hard shadow does not move the edge of a bore', async () => {
  const shadowOffset = { x: 0.5, y: -0.4 };
  const trace = createPlateTracer(createRoundOpening(18), { thicknessMm: 2, shadowOffset });

  const { width, height } = computeBounds([(await trace({ thicknessMm: 2 })).contours[1]]);

  expect(Math.max(Math.abs(width - 18), Math.abs(height - 18))).toBeLessThan(0.15);
});

test.each([
  [1.5, 2],
  [7, 1],
])('a patch of background with an edge %d px wide leaves %d contours', async (blurPx, expected) => {
  const image = drawShapes([
    { shape: createBox(160, 120, 160, 100), fill: [40, 40, 42] },
    { shape: createDisc(240, 170, 20), fill: PAPER_COLOR, blurPx },
  ]);

  expect((await traceImage(image)).contours).toHaveLength(expected);
});
