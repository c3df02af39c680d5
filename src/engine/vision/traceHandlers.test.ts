import { describe, expect, test } from 'vitest';

import { createBox, drawShapes } from '../../../test/support/drawShapes';
import {
  renderScene,
  SCENE_CARD,
  type Color,
  type SceneObject,
} from '../../../test/support/renderScene';
import { projectCorners, SCENE_CAMERA } from '../../../test/support/sceneCamera';
import { createTracer, listSizes, traceImage } from '../../../test/support/traceImage';
import { computeBounds } from '../../core/geometry/bounds';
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
