import { describe, expect, test } from 'vitest';

import {
  createBox,
  createDisc,
  drawShapes,
  subtractShape,
  type Layer,
} from '../../../../test/support/drawShapes';
import type { Color, Paint } from '../../../../test/support/renderScene';
import { createTracer, listSizes, traceImage } from '../../../../test/support/traceImage';

const BLACK: Color = [40, 40, 42];
const GREY: Color = [150, 150, 150];
const RED: Color = [190, 40, 35];
const PLATE = createBox(160, 120, 160, 100);
const PLATE_SIZE = [160, 100];
const SOFT_SHADOW: Layer = { shape: createBox(180, 150, 170, 110), fill: 0.6, blurPx: 30 };

describe('the background stays out', () => {
  test.each<[string, Paint]>([
    ['uneven light', (x, y) => [150 + x / 6, 150 + x / 6, 140 + x / 6 + y / 40]],
    [
      'wood grain',
      (x, y) => {
        const grain = 14 * Math.sin(y / 2 + 2 * Math.sin(x / 50));
        return [190 + grain, 150 + grain, 100 + grain];
      },
    ],
    ["a mat's grid", (x, y) => (x % 18 < 1 || y % 18 < 1 ? [200, 215, 185] : [35, 115, 85])],
  ])('with %s', async (_, background) => {
    const result = await traceImage(drawShapes([{ shape: PLATE, fill: BLACK }], background));

    expect(listSizes(result)).toEqual([PLATE_SIZE]);
  });

  test('with a soft shadow beside a grey part', async () => {
    const result = await traceImage(drawShapes([SOFT_SHADOW, { shape: PLATE, fill: GREY }]));

    expect(listSizes(result)).toEqual([PLATE_SIZE]);
  });

  test('with a hard shadow', async () => {
    const shadow = { shape: createBox(170, 130, 160, 100), fill: 0.35 };

    const result = await traceImage(drawShapes([shadow, { shape: PLATE, fill: RED }]));

    expect(listSizes(result)).toEqual([PLATE_SIZE]);
  });

  test('with a faint stain', async () => {
    const stain = { shape: createDisc(90, 280, 12), fill: 0.7 };

    const result = await traceImage(drawShapes([stain, { shape: PLATE, fill: BLACK }]));

    expect(listSizes(result)).toEqual([PLATE_SIZE]);
  });

  test('with an object that reaches in from a corner', async () => {
    const foot = { shape: createDisc(10, 10, 70), fill: BLACK };

    const result = await traceImage(drawShapes([foot, { shape: PLATE, fill: BLACK }]));

    expect(listSizes(result)).toEqual([PLATE_SIZE]);
  });
});

test('a hole that shows the background is traced', async () => {
  const shape = subtractShape(PLATE, createDisc(240, 170, 15));

  const result = await traceImage(drawShapes([{ shape, fill: BLACK }]));

  expect(listSizes(result)).toEqual([PLATE_SIZE, [30, 30]]);
});

test('a deep hole that shows mostly its wall is traced', async () => {
  const hole = createDisc(240, 170, 15);
  const floor = createDisc(258, 170, 15);
  const layers: Layer[] = [
    { shape: PLATE, fill: [190, 155, 70] },
    { shape: hole, fill: [125, 100, 40] },
    { shape: (x, y) => Math.max(hole(x, y), floor(x, y)), fill: [90, 92, 95] },
  ];

  const result = await traceImage(drawShapes(layers, () => [140, 143, 147]));

  expect(listSizes(result)).toEqual([PLATE_SIZE, [30, 30]]);
});

test('a shaded hole in a grey part is traced', async () => {
  const layers: Layer[] = [
    { shape: PLATE, fill: GREY },
    { shape: createDisc(240, 170, 12), fill: [90, 90, 88] },
  ];

  expect(listSizes(await traceImage(drawShapes(layers)))).toEqual([PLATE_SIZE, [24, 24]]);
});

test("a part with the colour of a mat's grid lines is traced", async () => {
  const lineColor: Color = [200, 215, 185];
  const paintMat: Paint = (x, y) => (x % 18 < 2 || y % 18 < 2 ? lineColor : [35, 115, 85]);
  const shape = createDisc(240, 170, 70);

  const result = await traceImage(drawShapes([{ shape, fill: lineColor }], paintMat));

  expect(listSizes(result)).toEqual([[140, 140]]);
});

test('a highlight as bright as the background is not a hole', async () => {
  const highlight: Layer = { shape: createDisc(240, 170, 20), fill: [225, 224, 220], blurPx: 36 };

  const result = await traceImage(drawShapes([{ shape: PLATE, fill: [110, 112, 116] }, highlight]));

  expect(listSizes(result)).toEqual([PLATE_SIZE]);
});

test('a grey blade stays attached to its coloured handle', async () => {
  const layers = [
    { shape: createBox(200, 160, 160, 20), fill: GREY },
    { shape: createBox(100, 145, 100, 50), fill: RED },
  ];

  expect(listSizes(await traceImage(drawShapes(layers)))).toEqual([[260, 50]]);
});

describe('the threshold', () => {
  test('adds the shadow when it is lowered', async () => {
    const trace = createTracer(drawShapes([SOFT_SHADOW, { shape: PLATE, fill: BLACK }]));

    const [[width]] = listSizes(await trace({ threshold: 10 }));

    expect(width).toBeGreaterThan(PLATE_SIZE[0] + 15);
  });

  test('drops the fainter of two parts when it is raised', async () => {
    const trace = createTracer(
      drawShapes([
        { shape: PLATE, fill: BLACK },
        { shape: createDisc(80, 170, 40), fill: [90, 110, 200] },
      ]),
    );

    const counts = [
      (await trace()).contours.length,
      (await trace({ threshold: 240 })).contours.length,
    ];

    expect(counts).toEqual([2, 1]);
  });
});

describe('a ruler line', () => {
  const endpoints = [
    { xPx: 100, yPx: 280 },
    { xPx: 400, yPx: 280 },
  ] as const;
  const options = {
    reference: { method: 'ruler', lengthMm: 150, endpoints },
    thicknessMm: 0,
  } as const;
  const ruler = { shape: createBox(80, 280, 340, 30), fill: RED };

  test('excludes the ruler under it', async () => {
    const result = await traceImage(drawShapes([ruler, { shape: PLATE, fill: BLACK }]), options);

    expect(listSizes(result)).toEqual([[80, 50]]);
  });

  test('keeps the only object, whose own length it gives', async () => {
    expect(listSizes(await traceImage(drawShapes([ruler]), options))).toEqual([[170, 15]]);
  });
});
