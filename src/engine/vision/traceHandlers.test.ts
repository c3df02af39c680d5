import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createBox, createDisc, drawShapes, subtractShape } from '../../../test/support/drawShapes';
import {
  renderScene,
  SCENE_CARD,
  type Color,
  type SceneObject,
} from '../../../test/support/renderScene';
import { projectCorners, SCENE_CAMERA } from '../../../test/support/sceneCamera';
import { createTracer, listSizes, traceImage } from '../../../test/support/traceImage';
import { computeBounds } from '../../core/geometry/bounds';
import { mapImageToDrawing } from '../../core/geometry/matrix3';
import { containsPoint } from '../../core/geometry/nesting';
import { addMatte } from '../photos/cutout';
import { orientImage } from '../photos/orientImage';
import type { RgbaImage } from '../photos/RgbaImage';

const BLACK: Color = [40, 40, 42];
const TILTED_CAMERA = { ...SCENE_CAMERA, tiltDeg: 24 };
const PART: SceneObject = {
  widthMm: 70,
  heightMm: 40,
  thicknessMm: 5,
  cornerRadiusMm: 4,
  center: { x: -45, y: 0 },
  angleDeg: 15,
  paint: () => BLACK,
};

describe('a thick part beside a card, under a tilted camera', () => {
  const trace = createTracer(
    renderScene({
      camera: TILTED_CAMERA,
      table: () => [225, 224, 220],
      objects: [SCENE_CARD, PART],
    }),
  );
  const corners = projectCorners(TILTED_CAMERA, SCENE_CARD);
  const reference = { method: 'card', corners } as const;

  test('is the only contour', async () => {
    expect((await trace({ reference, thicknessMm: 5 })).contours).toHaveLength(1);
  });

  test('is upright and measures its top face within 0.3 mm', async () => {
    const { width, height } = computeBounds((await trace({ reference, thicknessMm: 5 })).contours);

    expect(Math.max(Math.abs(width - 70), Math.abs(height - 40))).toBeLessThan(0.3);
  });

  test.each([5, null])(
    'lies within the stated uncertainty with thickness %s',
    async (thicknessMm) => {
      const { contours, summary } = await trace({ reference, thicknessMm });

      expect(summary.uncertaintyMm).toBeGreaterThan(Math.abs(computeBounds(contours).width - 70));
    },
  );

  test('is advised to enter an unknown thickness first', async () => {
    expect((await trace({ reference })).summary.advice[0]).toBe('enterThickness');
  });

  test('is found beside a small typed rectangle', async () => {
    const rectangle = { method: 'rectangle', widthMm: 85.6, heightMm: 53.98, corners } as const;

    expect(listSizes(await trace({ reference: rectangle, thicknessMm: 5 }))).toEqual([[70, 40]]);
  });
});

describe('a part on a sheet, with another object beside it', () => {
  const camera = { ...SCENE_CAMERA, distanceMm: 340 };
  const sheet: SceneObject = {
    ...PART,
    widthMm: 297,
    heightMm: 210,
    thicknessMm: 0,
    cornerRadiusMm: 0,
    center: { x: -30, y: 0 },
    angleDeg: 2,
    paint: () => [230, 230, 228],
  };
  const otherObject: SceneObject = {
    ...PART,
    center: { x: 170, y: 0 },
    paint: () => [200, 40, 40],
  };
  const trace = createTracer(
    renderScene({ camera, table: () => [90, 60, 40], objects: [sheet, PART, otherObject] }),
  );
  const corners = projectCorners(camera, sheet);

  test.each([
    { method: 'paper', paperSize: 'a4', corners },
    { method: 'rectangle', widthMm: 297, heightMm: 210, corners },
  ] as const)('is traced alone when the sheet is a $method', async (reference) => {
    expect(listSizes(await trace({ reference, thicknessMm: 5 }))).toEqual([[70, 40]]);
  });
});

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

test.each([
  [160, false],
  [20, true],
])(
  'a part that starts at x = %d on a sheet from x = 60 has touchesBorder %s',
  async (left, expected) => {
    const corners = [
      { xPx: 60, yPx: 50 },
      { xPx: 420, yPx: 50 },
      { xPx: 420, yPx: 305 },
      { xPx: 60, yPx: 305 },
    ] as const;
    const image = drawShapes([{ shape: createBox(left, 120, 160, 100), fill: BLACK }]);

    const { summary } = await traceImage(image, {
      reference: { method: 'paper', paperSize: 'a4', corners },
    });

    expect(summary.touchesBorder).toBe(expected);
  },
);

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

describe('a pen outline', () => {
  const loop = subtractShape(createDisc(240, 180, 101), createDisc(240, 180, 99));
  const trace = createTracer(drawShapes([{ shape: loop, fill: BLACK }]));

  test('is traced along its centreline without being asked', async () => {
    expect(listSizes(await trace())).toEqual([[200, 200]]);
  });

  test('opens where the brush erases it', async () => {
    const { contours } = await trace({
      corrections: [{ kind: 'erase', points: [{ xPx: 340, yPx: 180 }], radiusPx: 25 }],
    });

    expect(contours.map(({ closed }) => closed)).toEqual([false]);
  });

  test('is dropped by a tap beside it', async () => {
    const { contours } = await trace({
      corrections: [{ kind: 'drop', point: { xPx: 345, yPx: 180 } }],
    });

    expect(contours).toEqual([]);
  });
});

describe('transparent artwork', () => {
  /** Returns a ring that reaches the image's left edge, with the level `getLevel` in each column. */
  function createArtwork(getLevel: (x: number) => number): RgbaImage {
    const shape = subtractShape(createBox(0, 100, 300, 160), createDisc(150, 180, 40));
    const data = new Uint8ClampedArray(400 * 300 * 4);
    for (let pixel = 0; pixel < 400 * 300; pixel++) {
      data.fill(getLevel(pixel % 400), pixel * 4, pixel * 4 + 3);
      data[pixel * 4 + 3] = 255 * (0.5 - shape((pixel % 400) + 0.5, Math.floor(pixel / 400) + 0.5));
    }
    return addMatte({ width: 400, height: 300, data });
  }

  test.each<[string, (x: number) => number]>([
    ['black', () => 0],
    ['white', () => 255],
    ['black and white', (x) => (x < 150 ? 0 : 255)],
  ])('in %s is traced from its alpha', async (_, getLevel) => {
    expect(listSizes(await traceImage(createArtwork(getLevel)))).toEqual([
      [300, 160],
      [80, 80],
    ]);
  });
});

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
