import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createBox, createDisc, drawShapes, subtractShape } from '../../../test/support/drawShapes';
import { type Color } from '../../../test/support/renderScene';
import { listSizes, traceImage } from '../../../test/support/traceImage';
import { computeBounds } from '../../core/geometry/bounds';
import { mapImageToDrawing } from '../../core/geometry/matrix3';
import { containsPoint } from '../../core/geometry/nesting';
import { orientImage } from '../photos/orientImage';
const BLACK: Color = [40, 40, 42];

describe('an uncalibrated photo', () => {
  const plate = subtractShape(createBox(160, 120, 160, 100), createDisc(190, 145, 12));
  const image = drawShapes([{ shape: plate, fill: BLACK }]);

  test('has no uncertainty', async () => {
    expect((await traceImage(image)).summary.uncertaintyMm).toBeNull();
  });

  test('is not mirrored: a hole at the top left stays there', async () => {
    const [outline, hole] = (await traceImage(image)).contours.map((contour) =>
      computeBounds([contour]),
    );

    expect([hole.minX - outline.minX, outline.maxY - hole.maxY].map(Math.round)).toEqual([18, 13]);
  });

  test('has a transform that maps a pixel of the hole into its contour', async () => {
    const { contours, summary } = await traceImage(image);

    expect(
      containsPoint(contours[1], mapImageToDrawing(summary.imageToDrawing, { xPx: 190, yPx: 145 })),
    ).toBe(true);
  });

  test.each([2, 3, 4, 5, 6, 7, 8])(
    'gives the same sizes in orientation %d',
    async (orientation) => {
      const sizes = listSizes(await traceImage(orientImage(image, orientation)));

      expect(sizes).toEqual([orientation >= 5 ? [100, 160] : [160, 100], [24, 24]]);
    },
  );

  test.each([
    [160, false],
    [-20, true],
  ])('with a part that starts at x = %d has touchesBorder %s', async (left, expected) => {
    const { summary } = await traceImage(
      drawShapes([{ shape: createBox(left, 120, 260, 100), fill: BLACK }]),
    );

    expect(summary.touchesBorder).toBe(expected);
  });
});

test('a disc of any size and position is measured within half a pixel', async () => {
  const generateValue = (min: number, max: number): fc.Arbitrary<number> =>
    fc.double({ min, max, noNaN: true });
  await fc.assert(
    fc.asyncProperty(
      generateValue(200, 280),
      generateValue(150, 210),
      generateValue(10, 100),
      async (x, y, radiusPx) => {
        const { contours } = await traceImage(
          drawShapes([{ shape: createDisc(x, y, radiusPx), fill: BLACK }]),
        );

        expect(Math.abs(computeBounds(contours).width - 2 * radiusPx)).toBeLessThan(0.5);
      },
    ),
    { numRuns: 8 },
  );
});
