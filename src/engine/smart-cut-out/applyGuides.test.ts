import { expect, test } from 'vitest';

import { createNodeContext } from '../../../scripts/engine/createNodeContext';
import {
  CLUTTERED_CALIBRATION,
  CLUTTERED_PLATE,
  renderClutteredScene,
} from '../../../test/support/clutteredScene';
import { renderScene, SCENE_CARD, type SceneObject } from '../../../test/support/renderScene';
import { projectCorners, SCENE_CAMERA } from '../../../test/support/sceneCamera';
import { computeBounds } from '../../core/geometry/bounds';
import type { Contour } from '../../core/geometry/contour';
import type { PartGuide } from '../../core/vector/partGuide';
import { DEFAULT_TRACE_SETTINGS } from '../../core/vector/traceSettings';
import { PhotoCache } from '../photos/PhotoCache';
import type { RgbaImage } from '../photos/RgbaImage';
import { createTraceHandlers } from '../vision/traceHandlers';
import { createCutOutHandlers } from './cutOutHandlers';

const PHOTO = { ...SCENE_CAMERA, path: 'scene' };
const CLUTTERED_IMAGE = renderClutteredScene();
const PLAIN_PLATE: SceneObject = { ...CLUTTERED_PLATE, paint: () => [40, 42, 48] };
const OTHER_PLATE: SceneObject = {
  ...PLAIN_PLATE,
  widthMm: 30,
  heightMm: 20,
  center: { x: 30, y: -65 },
};
const PLAIN_IMAGE = renderScene({
  camera: SCENE_CAMERA,
  table: () => [225, 222, 215],
  objects: [SCENE_CARD, PLAIN_PLATE, OTHER_PLATE],
});

function createPhotoCache(image: RgbaImage): PhotoCache {
  const photoCache = new PhotoCache();
  photoCache.storeImage(PHOTO.path, image);
  return photoCache;
}

function createGuide(plate: SceneObject, errorMm = 0): PartGuide {
  const size = { widthMm: plate.widthMm + errorMm, heightMm: plate.heightMm + errorMm };
  return { outline: projectCorners(SCENE_CAMERA, { ...plate, ...size }) };
}

async function traceImage(image: RgbaImage, guides: readonly PartGuide[]) {
  const settings = { ...DEFAULT_TRACE_SETTINGS, subject: 'part' as const, guides };
  const { contours } = await createTraceHandlers(createPhotoCache(image)).traceOutlines(
    { photo: PHOTO, calibration: CLUTTERED_CALIBRATION, settings },
    createNodeContext(),
  );
  return contours;
}

function measureSides(contour: Contour): number[] {
  const { width, height } = computeBounds([contour]);
  return [Math.min(width, height), Math.max(width, height)];
}

test.each([-3, 3])(
  'the edges come from the pixels when the guide is off by %d mm',
  async (errorMm) => {
    const [outline] = await traceImage(CLUTTERED_IMAGE, [createGuide(CLUTTERED_PLATE, errorMm)]);

    expect(measureSides(outline)).toEqual([expect.closeTo(50, 0), expect.closeTo(70, 0)]);
  },
);

test('a hole that shows clutter opens inside the guide', async () => {
  const [, ...holes] = await traceImage(CLUTTERED_IMAGE, [createGuide(CLUTTERED_PLATE)]);

  expect(holes.map(measureSides)).toEqual([[expect.closeTo(18, 0), expect.closeTo(18, 0)]]);
});

test('a part without a guide is left out', async () => {
  const contours = await traceImage(PLAIN_IMAGE, [createGuide(OTHER_PLATE)]);

  expect(contours.map(measureSides)).toEqual([[expect.closeTo(20, 0), expect.closeTo(30, 0)]]);
});

test('guides do not change parts that were already separated', async () => {
  const contours = await traceImage(PLAIN_IMAGE, [
    createGuide(PLAIN_PLATE),
    createGuide(OTHER_PLATE),
  ]);

  expect(contours).toEqual(await traceImage(PLAIN_IMAGE, []));
});

test('a guide without an area gives no contour', async () => {
  expect(await traceImage(PLAIN_IMAGE, [{ outline: [] }])).toEqual([]);
});

test('a tap on the card finds nothing, and does not load the model', async () => {
  const [point] = projectCorners(SCENE_CAMERA, { ...SCENE_CARD, widthMm: 10, heightMm: 10 });
  const request = {
    photo: PHOTO,
    reference: CLUTTERED_CALIBRATION.reference,
    point,
    modelPath: 'missing',
  };

  const result = await createCutOutHandlers(createPhotoCache(PLAIN_IMAGE)).findPartGuide(
    request,
    createNodeContext(),
  );

  expect(result).toEqual({ guide: null });
});
