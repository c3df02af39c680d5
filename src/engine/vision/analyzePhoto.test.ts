import { describe, expect, test } from 'vitest';

import { createBox, createDisc, drawShapes, subtractShape } from '../../../test/support/drawShapes';
import { type Color } from '../../../test/support/renderScene';
import { createTracer, listSizes, traceImage } from '../../../test/support/traceImage';
import { addMatte } from '../photos/cutout';
const BLACK: Color = [40, 40, 42];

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
