import { readFile } from 'node:fs/promises';

import { expect, test, vi } from 'vitest';

import { createNodeContext } from '../../../scripts/engine/createNodeContext';
import { NO_REFERENCE } from '../../core/calibration/calibration';
import { createScaling } from '../../core/geometry/matrix3';
import { UNMEASURED_SIZE, type View, type ViewLabel } from '../../core/mesh/views';
import type { CallContext } from '../CallContext';
import { encodePng } from '../formats/imageEncoders';
import { createEngineHandlers } from '../handlers';
import { EngineError } from '../protocol/EngineError';
import type { Reconstruction } from '../protocol/meshApi';

const [WIDTH_PX, HEIGHT_PX] = [1008, 756];
/** Of the stepped block in the photos. */
const SIZE_MM = [60, 40, 36];
const FRONT_WIDTH_PX = 224;

function createView(label: ViewLabel, path = `test/fixtures/multi-view/${label}.jpg`): View {
  const photo = { path, widthPx: WIDTH_PX, heightPx: HEIGHT_PX, focalLength35Mm: 52 };
  return { label, photo, reference: null, quarterTurnCount: 0 };
}

const VIEWS = [createView('front'), createView('right'), createView('top')];
const handlers = createEngineHandlers();

async function reconstructViews(views: readonly View[], overrides: Partial<CallContext> = {}) {
  return handlers.reconstructViews(
    { views, measuredSize: UNMEASURED_SIZE },
    createNodeContext(overrides),
  );
}

/** Returns the largest relative error of `result` against the block, scaled by `factor`. */
function measureSizeError(result: Reconstruction, factor = 1): number {
  const errors = SIZE_MM.map((length, axis) =>
    result.status === 'built' ? Math.abs(result.sizeMm[axis] / (factor * length) - 1) : Infinity,
  );
  return Math.max(...errors);
}

/** Returns the status of a left view that shows a dark disc of `radiusPx` at `centerXPx`. */
async function getDiscStatus(centerXPx: number, radiusPx: number) {
  const data = new Uint8ClampedArray(4 * WIDTH_PX * HEIGHT_PX).map((_, offset) => {
    const pixel = offset >> 2;
    const distancePx = Math.hypot((pixel % WIDTH_PX) - centerXPx, pixel / WIDTH_PX - HEIGHT_PX / 2);
    return offset % 4 < 3 && distancePx < radiusPx ? 40 : 255;
  });
  const bytes = await encodePng({ width: WIDTH_PX, height: HEIGHT_PX, data });
  const { viewStatuses } = await reconstructViews([createView('left', `disc-${radiusPx}.png`)], {
    readFile: async () => bytes,
  });
  return viewStatuses.left;
}

test('three photos give the size of the part within 2.5%', async () => {
  const result = await reconstructViews(VIEWS);

  expect(measureSizeError(result)).toBeLessThan(0.025);
});

test('a repeat call reads no photo', async () => {
  await reconstructViews(VIEWS);
  const readPhoto = vi.fn((path: string) => readFile(path));

  await reconstructViews(VIEWS, { readFile: readPhoto });

  expect(readPhoto).not.toHaveBeenCalled();
});

test('a front view without a reference gives an uncalibrated solid', async () => {
  const [front, ...others] = VIEWS;

  const result = await reconstructViews([{ ...front, reference: { method: 'none' } }, ...others]);

  expect(result).toMatchObject({ status: 'built', isCalibrated: false });
});

test('a card beside a skipped front view does not distort the proportions', async () => {
  const [front, ...others] = VIEWS;

  const result = await reconstructViews([{ ...front, reference: NO_REFERENCE }, ...others]);

  const pxPerMm = result.status === 'built' ? result.sizeMm[0] / SIZE_MM[0] : NaN;
  expect(measureSizeError(result, pxPerMm)).toBeLessThan(0.025);
});

test.each([
  { name: 'a card', reference: null },
  { name: 'no reference', reference: NO_REFERENCE },
])('a typed scale on a front view with $name sets every size', async ({ reference }) => {
  const [front, ...others] = VIEWS;
  const typedImageToDrawing = createScaling((2 * SIZE_MM[0]) / FRONT_WIDTH_PX);

  const result = await reconstructViews([{ ...front, reference, typedImageToDrawing }, ...others]);

  expect(measureSizeError(result, 2)).toBeLessThan(0.025);
});

test('a blank photo has no outline', async () => {
  expect(await getDiscStatus(0, 0)).toEqual({ kind: 'retake', reason: 'noOutline' });
});

test('a part at the edge of its photo is cut off', async () => {
  expect(await getDiscStatus(90, 120)).toEqual({ kind: 'retake', reason: 'outlineCutOff' });
});

test('a missing file is an unreadable photo', async () => {
  const { viewStatuses } = await reconstructViews([createView('back')], {
    readFile: () => Promise.reject(new EngineError('fileUnreadable', 'No file exists')),
  });

  expect(viewStatuses.back).toEqual({ kind: 'retake', reason: 'photoUnreadable' });
});

test('a repeated label is rejected', async () => {
  await expect(reconstructViews([VIEWS[0], VIEWS[0]])).rejects.toThrow(RangeError);
});
