import { expect, test, vi } from 'vitest';

import type { ImagePoint } from '../../core/geometry/point';
import { createPhotoRaster } from '../vision/image/Raster';
import { SAMPLE_COUNT, type MaskedImage } from './crop';
import { locatePart, type PredictSaliency } from './locatePart';

const GRID = { width: 400, height: 300, cellSizePx: 2 };

type Rectangle = readonly [leftPx: number, topPx: number, rightPx: number, bottomPx: number];

/** Takes everything dark for the object. Normalised black is about −2, and white about 2. */
const selectDarkSamples: PredictSaliency = async (inputTensor) =>
  inputTensor.subarray(0, SAMPLE_COUNT).map((value) => Number(value < 0));

function createPhoto(isDark: (point: ImagePoint) => boolean): MaskedImage {
  const data = new Uint8ClampedArray(4 * GRID.width * GRID.height).map((_, offset) => {
    const cell = offset >> 2;
    const point = {
      xPx: (cell % GRID.width) * GRID.cellSizePx,
      yPx: Math.floor(cell / GRID.width) * GRID.cellSizePx,
    };
    return isDark(point) ? 0 : 255;
  });
  return { image: { ...GRID, data }, searchMask: createPhotoRaster(GRID, 1) };
}

function isInside(
  [leftPx, topPx, rightPx, bottomPx]: Rectangle,
  { xPx, yPx }: ImagePoint,
): boolean {
  return xPx >= leftPx && xPx < rightPx && yPx >= topPx && yPx < bottomPx;
}

async function expectGuideBounds(photo: MaskedImage, point: ImagePoint, expectedBounds: Rectangle) {
  const guide = await locatePart(photo, point, selectDarkSamples, vi.fn());
  const xValues = guide?.outline.map(({ xPx }) => xPx) ?? [];
  const yValues = guide?.outline.map(({ yPx }) => yPx) ?? [];
  expect([
    Math.min(...xValues),
    Math.min(...yValues),
    Math.max(...xValues),
    Math.max(...yValues),
  ]).toEqual(expectedBounds.map((valuePx) => expect.closeTo(valuePx, -1)));
}

test('the tapped object is chosen over a larger one', () => {
  const small: Rectangle = [200, 260, 260, 320];
  const photo = createPhoto(
    (point) => isInside(small, point) || isInside([290, 150, 420, 450], point),
  );

  return expectGuideBounds(photo, { xPx: 230, yPx: 290 }, small);
});

test('the crop grows until it holds a long part that was tapped at one end', () => {
  const bar: Rectangle = [100, 260, 700, 340];

  return expectGuideBounds(
    createPhoto((point) => isInside(bar, point)),
    { xPx: 120, yPx: 300 },
    bar,
  );
});

test('a tap inside a hole selects the part around it', () => {
  const frame: Rectangle = [300, 200, 500, 400];
  const photo = createPhoto(
    (point) => isInside(frame, point) && !isInside([330, 230, 470, 370], point),
  );

  return expectGuideBounds(photo, { xPx: 400, yPx: 300 }, frame);
});

test('a well framed part needs one inference', async () => {
  const predictSaliency = vi.fn(selectDarkSamples);
  const photo = createPhoto((point) => isInside([260, 160, 540, 440], point));

  await locatePart(photo, { xPx: 400, yPx: 300 }, predictSaliency, vi.fn());

  expect(predictSaliency).toHaveBeenCalledTimes(1);
});

test('an object outside the search mask is hidden from the model', async () => {
  const photo = createPhoto((point) => isInside([380, 280, 420, 320], point));
  const values = photo.searchMask.values.map((_, cell) => Number(photo.image.data[cell * 4] > 0));
  const maskedPhoto = { ...photo, searchMask: { ...GRID, values } };

  expect(
    await locatePart(maskedPhoto, { xPx: 400, yPx: 300 }, selectDarkSamples, vi.fn()),
  ).toBeNull();
});
