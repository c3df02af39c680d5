import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  createCardPaint,
  renderScene,
  SCENE_CARD,
  type Paint,
  type Scene,
  type SceneObject,
} from '../../../../test/support/renderScene';
import {
  measureCornerErrorPx,
  projectCorners,
  SCENE_CAMERA,
} from '../../../../test/support/sceneCamera';
import type { RgbaImage } from '../../photos/RgbaImage';
import type { ReferenceDetection } from '../../protocol/referenceApi';
import { reduceImage } from '../image/reduceImage';
import { detectReferences } from './detectReferences';

const paintWhiteTable: Paint = () => [215, 215, 210];
const paintDarkTable: Paint = () => [50, 45, 40];
const paintGridMat: Paint = (x, y) =>
  (x + 500) % 10 < 0.7 || (y + 500) % 10 < 0.7 ? [220, 230, 210] : [40, 140, 100];

const SHEET_CAMERA = { ...SCENE_CAMERA, distanceMm: 330 };
const A4_SHEET: SceneObject = {
  widthMm: 297,
  heightMm: 210,
  thicknessMm: 0,
  cornerRadiusMm: 0,
  center: { x: 0, y: 10 },
  angleDeg: 5,
  paint: () => [230, 230, 228],
};
const PART: SceneObject = {
  ...A4_SHEET,
  widthMm: 50,
  heightMm: 50,
  center: { x: -60, y: 0 },
  paint: () => [40, 40, 40],
};

function detectInImage(
  image: RgbaImage,
  focalLength35Mm: number | null = null,
): ReferenceDetection {
  return detectReferences(image, reduceImage(image), {
    widthPx: image.width,
    heightPx: image.height,
    focalLength35Mm,
  });
}

function detectInScene(scene: Partial<Scene>): ReferenceDetection {
  const image = renderScene({
    camera: SCENE_CAMERA,
    table: paintWhiteTable,
    objects: [],
    ...scene,
  });
  return detectInImage(image, SCENE_CAMERA.focalLength35Mm);
}

function measureCardErrorPx(
  card: SceneObject,
  table: Paint = paintWhiteTable,
  camera = SCENE_CAMERA,
): number {
  const [best] = detectInScene({ camera, table, objects: [card] }).candidates;
  return best?.method === 'card'
    ? measureCornerErrorPx(best.corners, projectCorners(camera, card))
    : Infinity;
}

describe('cards', () => {
  test('finds the corners within a pixel at any angle and tilt', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 179 }),
        fc.integer({ min: 0, max: 35 }),
        (angleDeg, tiltDeg) => {
          expect(
            measureCardErrorPx({ ...SCENE_CARD, angleDeg }, paintWhiteTable, {
              ...SCENE_CAMERA,
              tiltDeg,
            }),
          ).toBeLessThan(1);
        },
      ),
      { numRuns: 8 },
    );
  });

  test('excludes a shadow of 1 mm', () => {
    expect(measureCardErrorPx({ ...SCENE_CARD, shadowOffset: { x: 0.8, y: -0.6 } })).toBeLessThan(
      1,
    );
  });

  test('bridges a stripe that has the colour of the table', () => {
    const paint: Paint = (x, y) =>
      y > 9 && y < 21.5 ? paintDarkTable(x, y) : SCENE_CARD.paint(x, y);

    expect(measureCardErrorPx({ ...SCENE_CARD, paint }, paintDarkTable)).toBeLessThan(1);
  });

  test('finds a white card on a white table', () => {
    expect(
      measureCardErrorPx({ ...SCENE_CARD, paint: createCardPaint([225, 225, 222]) }),
    ).toBeLessThan(1.5);
  });

  test('finds a card on a grid mat', () => {
    expect(measureCardErrorPx(SCENE_CARD, paintGridMat)).toBeLessThan(1.5);
  });

  test('one printed card needs no confirmation', () => {
    expect(detectInScene({ objects: [SCENE_CARD, PART] })).toMatchObject({
      candidates: [{ method: 'card' }],
      isAmbiguous: false,
    });
  });

  test('two cards are both offered for confirmation', () => {
    const detection = detectInScene({
      objects: [SCENE_CARD, { ...SCENE_CARD, center: { x: -60, y: 0 } }],
    });

    expect(detection).toMatchObject({
      candidates: [{ method: 'card' }, { method: 'card' }],
      isAmbiguous: true,
    });
  });

  test('a plain part with the exact shape of a card needs confirmation', () => {
    expect(detectInScene({ objects: [{ ...SCENE_CARD, paint: PART.paint }] }).isAmbiguous).toBe(
      true,
    );
  });

  test.each<[string, Partial<SceneObject>]>([
    [
      'a phone',
      { widthMm: 147, heightMm: 71, cornerRadiusMm: 9, thicknessMm: 8, center: { x: 0, y: 0 } },
    ],
    ['a business card with square corners', { cornerRadiusMm: 0 }],
    ['a tin with corners of 9 mm', { cornerRadiusMm: 9 }],
    ['a label that is 6 mm shorter than a card', { widthMm: 79.6 }],
  ])('%s is no reference', (_, differences) => {
    expect(detectInScene({ objects: [{ ...SCENE_CARD, ...differences }] }).candidates).toEqual([]);
  });

  test('the cells of a grid mat are no reference', () => {
    expect(detectInScene({ table: paintGridMat }).candidates).toEqual([]);
  });
});

describe('sheets', () => {
  test.each([
    ['a4', 297, 210],
    ['letter', 279.4, 215.9],
  ])('tells %s by its shape', (paperSize, widthMm, heightMm) => {
    const detection = detectInScene({
      camera: SHEET_CAMERA,
      table: paintDarkTable,
      objects: [{ ...A4_SHEET, widthMm, heightMm }, PART],
    });

    expect(detection).toMatchObject({
      candidates: [{ method: 'paper', paperSize }],
      isAmbiguous: false,
    });
  });

  test('a card that lies on a sheet comes first and needs no confirmation', () => {
    const detection = detectInScene({
      camera: SHEET_CAMERA,
      table: paintDarkTable,
      objects: [A4_SHEET, PART, SCENE_CARD],
    });

    expect(detection).toMatchObject({
      candidates: [{ method: 'card' }, { method: 'paper' }],
      isAmbiguous: false,
    });
  });

  test('finds a grey sheet inside the larger rectangle of a light box', () => {
    const camera = { ...SCENE_CAMERA, distanceMm: 480 };
    const lightBox = { ...A4_SHEET, widthMm: 480, heightMm: 270 };
    const sheet: SceneObject = { ...A4_SHEET, paint: () => [110, 105, 105] };

    const [best] = detectInScene({
      camera,
      table: paintDarkTable,
      objects: [lightBox, sheet, PART],
    }).candidates;

    expect(measureCornerErrorPx(best.corners, projectCorners(camera, sheet))).toBeLessThan(0.5);
  });

  test('a coloured plate with the shape of a sheet is no reference', () => {
    const plate: SceneObject = { ...A4_SHEET, paint: () => [200, 60, 40] };

    expect(detectInScene({ camera: SHEET_CAMERA, objects: [plate] }).candidates).toEqual([]);
  });
});

describe('blank photos', () => {
  test('a noisy photo under uneven light is blank', () => {
    expect(detectInScene({ table: (x) => [150 + x / 4, 150 + x / 4, 140 + x / 4] }).isBlank).toBe(
      true,
    );
  });

  test('a photo of a part without a reference is not blank', () => {
    expect(detectInScene({ objects: [PART] }).isBlank).toBe(false);
  });

  test('artwork that shows only in its alpha is not blank', () => {
    const data = new Uint8ClampedArray(100 * 100 * 4).map((_, index) =>
      index % 4 === 3 && index > 20_000 ? 255 : 0,
    );

    expect(detectInImage({ width: 100, height: 100, data }).isBlank).toBe(false);
  });

  test.each([
    [1, 1],
    [2, 3],
    [3000, 1],
  ])('an image of %i × %i px has no reference', (width, height) => {
    const data = new Uint8ClampedArray(width * height * 4).map((_, index) => (index * 97) % 256);

    expect(detectInImage({ width, height, data }).candidates).toEqual([]);
  });
});
