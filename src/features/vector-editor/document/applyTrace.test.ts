import { PLATE_DOCUMENT, RULER_CALIBRATION } from '../../../../test/support/storedVectorProject';
import type { Calibration } from '../../../core/calibration/calibration';
import { computeBounds } from '../../../core/geometry/bounds';
import { createCircle, type Contour } from '../../../core/geometry/contour';
import { createScaling, multiplyMatrices } from '../../../core/geometry/matrix3';
import { transformContour } from '../../../core/geometry/transformContour';
import type { VectorDocument } from '../../../core/vector/vectorDocument';
import { applyCalibration, applyRetrace } from './applyTrace';
import { setContour, setKerfMode, setPathEnabled } from './pathEdits';

const { traceSettings, traceSummary } = PLATE_DOCUMENT;
const [OUTLINE, HOLE] = PLATE_DOCUMENT.paths;
const SKIPPED: Calibration = { reference: { method: 'none' }, thicknessMm: null };

function retraceDocument(vectorDocument: VectorDocument, contours: Contour[]) {
  return applyRetrace(vectorDocument, traceSettings, { contours, summary: traceSummary });
}

/** Applies a calibration under which every length is twice as long. */
function recalibrateDocument(previous: VectorDocument | null, calibration = RULER_CALIBRATION) {
  const scaling = createScaling(2);
  const imageToDrawing = multiplyMatrices(scaling, traceSummary.imageToDrawing);
  const result = {
    contours: [OUTLINE, HOLE].map(({ contour }) => transformContour(contour, scaling)),
    summary: { ...traceSummary, imageToDrawing },
  };
  return applyCalibration(previous, { calibration, traceSettings, result, defaultKerfMm: 0.15 });
}

describe('a re-trace', () => {
  const NEW_HOLE = createCircle({ x: 10, y: 10 }, 6);
  const SAME_HOLE = createCircle({ x: 25.1, y: 25 }, 4.8);

  test('keeps a contour switched off when its index changes', () => {
    const previous = setPathEnabled(PLATE_DOCUMENT, HOLE.id, false);

    const { paths } = retraceDocument(previous, [OUTLINE.contour, NEW_HOLE, SAME_HOLE]);

    expect(paths.map(({ enabled }) => enabled)).toEqual([true, true, false]);
  });

  test('keeps a chosen kerf side', () => {
    const previous = setKerfMode(PLATE_DOCUMENT, HOLE.id, 'none');

    const { paths } = retraceDocument(previous, [OUTLINE.contour, NEW_HOLE, SAME_HOLE]);

    expect(paths.map(({ kerfMode }) => kerfMode)).toEqual(['outside', 'inside', 'none']);
  });

  test('passes no choice on from a contour that is gone', () => {
    const previous = setPathEnabled(PLATE_DOCUMENT, HOLE.id, false);

    const { paths } = retraceDocument(previous, [OUTLINE.contour, NEW_HOLE]);

    expect(paths.map(({ enabled }) => enabled)).toEqual([true, true]);
  });
});

describe('a new calibration', () => {
  test('transforms manually edited contours instead of replacing them', () => {
    const edited = setContour(PLATE_DOCUMENT, HOLE.id, createCircle({ x: 25, y: 25 }, 8));

    const { paths } = recalibrateDocument(edited);

    expect(computeBounds([paths[1].contour]).width).toBeCloseTo(32);
  });

  test('finds a switched-off contour again at the new scale', () => {
    const { paths } = recalibrateDocument(setPathEnabled(PLATE_DOCUMENT, HOLE.id, false));

    expect(paths.map(({ enabled }) => enabled)).toEqual([true, false]);
  });

  test('starts a new document at the default kerf', () => {
    expect(recalibrateDocument(null).kerfMm).toBe(0.15);
  });

  test('removes the kerf when it has no scale', () => {
    expect(recalibrateDocument({ ...PLATE_DOCUMENT, kerfMm: 0.2 }, SKIPPED).kerfMm).toBe(0);
  });
});

test('switching off a frame makes the contour inside it an outline', () => {
  const { paths } = setPathEnabled(PLATE_DOCUMENT, OUTLINE.id, false);

  expect(paths[1].kerfMode).toBe('outside');
});
