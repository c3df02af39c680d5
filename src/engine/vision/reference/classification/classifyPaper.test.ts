import { expect, test } from 'vitest';

import {
  DARK_PART,
  detectInScene,
  paintDarkTable,
} from '../../../../../test/support/detectInScene';
import { SCENE_CARD, type SceneObject } from '../../../../../test/support/renderScene';
import {
  measureCornerErrorPx,
  projectCorners,
  SCENE_CAMERA,
} from '../../../../../test/support/sceneCamera';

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

test.each([
  ['a4', 297, 210],
  ['letter', 279.4, 215.9],
])('tells %s by its shape', (paperSize, widthMm, heightMm) => {
  const detection = detectInScene({
    camera: SHEET_CAMERA,
    table: paintDarkTable,
    objects: [{ ...A4_SHEET, widthMm, heightMm }, DARK_PART],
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
    objects: [A4_SHEET, DARK_PART, SCENE_CARD],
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
    objects: [lightBox, sheet, DARK_PART],
  }).candidates;

  expect(measureCornerErrorPx(best.corners, projectCorners(camera, sheet))).toBeLessThan(0.5);
});

test("a frame's opening and one outer edge of the frame are no sheet", () => {
  const frame: SceneObject = {
    ...A4_SHEET,
    paint: (x) => (x > 125 ? [70, 70, 70] : [230, 230, 228]),
  };

  const detection = detectInScene({
    camera: SHEET_CAMERA,
    table: () => [25, 25, 25],
    objects: [frame, DARK_PART],
  });

  expect(
    detection.candidates.filter(
      ({ corners }) => measureCornerErrorPx(corners, projectCorners(SHEET_CAMERA, frame)) < 5,
    ),
  ).toEqual([]);
});

test('a coloured plate with the shape of a sheet is no reference', () => {
  const plate: SceneObject = { ...A4_SHEET, paint: () => [200, 60, 40] };

  expect(detectInScene({ camera: SHEET_CAMERA, objects: [plate] }).candidates).toEqual([]);
});
