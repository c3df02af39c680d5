import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { drawShapes } from '../../../test/support/drawShapes';
import { traceImage } from '../../../test/support/traceImage';
import { computeBounds } from '../../core/geometry/bounds';
describe.each(['part', 'sketch', null] as const)('with subject %s', (subject) => {
  test('a blank photo has no contours', async () => {
    expect((await traceImage(drawShapes([]), { subject })).contours).toEqual([]);
  });

  test('random pixels of any small size give finite contours', async () => {
    const images = fc
      .tuple(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 40 }))
      .chain(([width, height]) =>
        fc
          .uint8ClampedArray({ minLength: width * height * 4, maxLength: width * height * 4 })
          .map((data) => ({
            width,
            height,
            data: data.map((value, offset) => (offset % 4 === 3 ? 255 : value)),
          })),
      );
    await fc.assert(
      fc.asyncProperty(images, fc.integer({ min: 0, max: 255 }), async (image, threshold) => {
        const { width, height } = computeBounds(
          (await traceImage(image, { subject, threshold })).contours,
        );

        expect(Number.isFinite(width + height)).toBe(true);
      }),
      { numRuns: 30 },
    );
  });
});
