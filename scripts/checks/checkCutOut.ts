/** Usage: npm run -s check:cut-out -- MODEL_PATH. Runs Smart cut-out with the real model on a rendered scene. */
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { computeBounds } from '../../src/core/geometry/bounds';
import type { PartGuide } from '../../src/core/vector/partGuide';
import { DEFAULT_TRACE_SETTINGS } from '../../src/core/vector/traceSettings';
import { PhotoCache } from '../../src/engine/photos/PhotoCache';
import { createCutOutHandlers } from '../../src/engine/smart-cut-out/cutOutHandlers';
import { createTraceHandlers } from '../../src/engine/vision/traceHandlers';
import { MODEL_MANIFEST } from '../../src/features/model-files/modelManifest';
import {
  CLUTTERED_CALIBRATION as calibration,
  CLUTTERED_PLATE,
  renderClutteredScene,
} from '../../test/support/clutteredScene';
import { projectCorners, SCENE_CAMERA } from '../../test/support/sceneCamera';
import { createNodeContext } from '../engine/createNodeContext';

const MAX_SIZE_ERROR_MM = 0.5;

const [modelPath] = process.argv.slice(2);
const photo = { ...SCENE_CAMERA, path: 'scene' };
const photoCache = new PhotoCache();
const context = createNodeContext();

function checkManifest(): void {
  const bytes = readFileSync(modelPath);
  const [{ sizeBytes, sha256 }] = MODEL_MANIFEST;
  assert.equal(bytes.length, sizeBytes);
  assert.equal(createHash('sha256').update(bytes).digest('hex'), sha256);
}

async function tracePlate(
  guides: readonly PartGuide[],
): Promise<{ contourCount: number; sizeErrorMm: number }> {
  const settings = { ...DEFAULT_TRACE_SETTINGS, subject: 'part' as const, guides };
  const { contours } = await createTraceHandlers(photoCache).traceOutlines(
    { photo, calibration, settings },
    context,
  );
  const { width, height } = computeBounds(contours);
  const sizeErrorMm = Math.max(
    Math.abs(Math.min(width, height) - CLUTTERED_PLATE.widthMm),
    Math.abs(Math.max(width, height) - CLUTTERED_PLATE.heightMm),
  );
  return { contourCount: contours.length, sizeErrorMm };
}

checkManifest();
photoCache.storeImage(photo.path, renderClutteredScene());
const [point] = projectCorners(SCENE_CAMERA, { ...CLUTTERED_PLATE, widthMm: 30, heightMm: 40 });
const { guide } = await createCutOutHandlers(photoCache).findPartGuide(
  { photo, reference: calibration.reference, point, modelPath },
  context,
);
assert(guide, 'findPartGuide found no part at the tapped point');
const guidedTrace = await tracePlate([guide]);
console.log({ automaticTrace: await tracePlate([]), guidedTrace });
assert.equal(guidedTrace.contourCount, 2, 'The trace must be the plate and its hole');
assert(
  guidedTrace.sizeErrorMm < MAX_SIZE_ERROR_MM,
  `sizeErrorMm must be below ${MAX_SIZE_ERROR_MM}`,
);
