import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  DARK_PART,
  detectInScene,
  paintDarkTable,
  paintWhiteTable,
} from '../../../../test/support/detectInScene';
import {
  createCardPaint,
  SCENE_CARD,
  type Paint,
  type SceneObject,
} from '../../../../test/support/renderScene';
import {
  measureCornerErrorPx,
  projectCorners,
  SCENE_CAMERA,
} from '../../../../test/support/sceneCamera';

const paintGridMat: Paint = (x, y) =>
  (x + 500) % 10 < 0.7 || (y + 500) % 10 < 0.7 ? [220, 230, 210] : [40, 140, 100];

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

  test('finds a card that is only three levels lighter than the table', () => {
    const card: SceneObject = {
      ...SCENE_CARD,
      paint: createCardPaint([218, 218, 213]),
      wallColor: [205, 205, 200],
    };

    expect(measureCardErrorPx(card)).toBeLessThan(2);
  });

  test('finds a card on a grid mat', () => {
    expect(measureCardErrorPx(SCENE_CARD, paintGridMat)).toBeLessThan(1.5);
  });

  test('one printed card needs no confirmation', () => {
    expect(detectInScene({ objects: [SCENE_CARD, DARK_PART] })).toMatchObject({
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
    expect(
      detectInScene({ objects: [{ ...SCENE_CARD, paint: DARK_PART.paint }] }).isAmbiguous,
    ).toBe(true);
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
