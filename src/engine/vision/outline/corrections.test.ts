import { expect, test } from 'vitest';

import {
  createBox,
  createDisc,
  drawShapes,
  subtractShape,
} from '../../../../test/support/drawShapes';
import { createTracer, listSizes } from '../../../../test/support/traceImage';

const PLATE_SIZE = [160, 100];
const DISC_SIZE = [60, 60];
const HOLE_SIZE = [30, 30];
const ON_DISC = { xPx: 80, yPx: 170 };

const trace = createTracer(
  drawShapes([
    {
      shape: subtractShape(createBox(160, 120, 160, 100), createDisc(200, 170, 15)),
      fill: [40, 40, 42],
    },
    { shape: createDisc(80, 170, 30), fill: [40, 40, 42] },
    { shape: createDisc(400, 280, 12), fill: 0.7 },
  ]),
);

test('without corrections, both parts and the hole are traced', async () => {
  expect(listSizes(await trace())).toEqual([PLATE_SIZE, DISC_SIZE, HOLE_SIZE]);
});

test('dropping a part removes its holes too', async () => {
  const result = await trace({ corrections: [{ kind: 'drop', point: { xPx: 290, yPx: 170 } }] });

  expect(listSizes(result)).toEqual([DISC_SIZE]);
});

test('dropping the background changes nothing', async () => {
  const result = await trace({ corrections: [{ kind: 'drop', point: { xPx: 400, yPx: 40 } }] });

  expect(result.contours).toEqual((await trace()).contours);
});

test('keeping a hole fills it', async () => {
  const result = await trace({ corrections: [{ kind: 'keep', point: { xPx: 200, yPx: 170 } }] });

  expect(listSizes(result)).toEqual([PLATE_SIZE, DISC_SIZE]);
});

test('keeping a faint object adds its outline', async () => {
  const result = await trace({ corrections: [{ kind: 'keep', point: { xPx: 400, yPx: 280 } }] });

  expect(listSizes(result)).toContainEqual([24, 24]);
});

test('keeping the background changes nothing', async () => {
  const result = await trace({ corrections: [{ kind: 'keep', point: { xPx: 400, yPx: 40 } }] });

  expect(result.contours).toEqual((await trace()).contours);
});

test('a later keep restores a dropped part', async () => {
  const result = await trace({
    corrections: [
      { kind: 'drop', point: ON_DISC },
      { kind: 'keep', point: ON_DISC },
    ],
  });

  expect(listSizes(result)).toContainEqual(DISC_SIZE);
});

test('the add brush joins two parts', async () => {
  const points = [ON_DISC, { xPx: 170, yPx: 170 }];

  const result = await trace({ corrections: [{ kind: 'add', points, radiusPx: 8 }] });

  expect(listSizes(result)).toEqual([[270, 100], HOLE_SIZE]);
});

test('the erase brush cuts a hole of its own size', async () => {
  const points = [{ xPx: 280, yPx: 170 }];

  const result = await trace({ corrections: [{ kind: 'erase', points, radiusPx: 10 }] });

  expect(listSizes(result)).toContainEqual([20, 20]);
});

test('the minimum area removes smaller contours', async () => {
  expect(listSizes(await trace({ minAreaPx2: 1000 }))).toEqual([PLATE_SIZE, DISC_SIZE]);
});
