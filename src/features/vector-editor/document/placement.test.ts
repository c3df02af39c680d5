import { PLATE_DOCUMENT, RULER_CALIBRATION } from '../../../../test/support/storedVectorProject';
import { computeBounds, getBoundsCenter } from '../../../core/geometry/bounds';
import { getSegment } from '../../../core/geometry/contour';
import { createRotation, createScaling, mapImageToDrawing } from '../../../core/geometry/matrix3';
import { hasScale, type VectorDocument } from '../../../core/vector/vectorDocument';
import { applyCalibration, applyRetrace } from './applyTrace';
import { resizeHoles } from './holeEdits';
import { mirrorDocument } from './mirrorDocument';
import { alignEdge, rescaleDocument, transformDocument } from './placement';

const { traceSettings } = PLATE_DOCUMENT;
const TRACE = {
  contours: PLATE_DOCUMENT.paths.map(({ contour }) => contour),
  summary: PLATE_DOCUMENT.traceSummary,
};
const TYPED_HOLE_DOCUMENT = resizeHoles(PLATE_DOCUMENT, ['path-2'], { diameter: 5.5 });
const SKIPPED = { reference: { method: 'none' }, thicknessMm: null } as const;

function measureWidths({ paths }: VectorDocument): number[] {
  return paths.map(({ contour }) => Number(computeBounds([contour]).width.toFixed(6)));
}

describe('a rescale', () => {
  test('scales a traced hole', () => {
    expect(measureWidths(rescaleDocument(PLATE_DOCUMENT, 2, 0))).toEqual([100, 20]);
  });

  test('keeps a typed diameter', () => {
    expect(measureWidths(rescaleDocument(TYPED_HOLE_DOCUMENT, 2, 0))).toEqual([100, 5.5]);
  });

  test('scales a diameter that was typed in pixels', () => {
    const uncalibrated = { ...TYPED_HOLE_DOCUMENT, calibration: SKIPPED };

    expect(measureWidths(rescaleDocument(uncalibrated, 2, 0))).toEqual([100, 11]);
  });

  test('gives an uncalibrated document a scale and the default kerf', () => {
    const rescaled = rescaleDocument({ ...PLATE_DOCUMENT, calibration: SKIPPED }, 2, 0.15);

    expect([hasScale(rescaled), rescaled.kerfMm]).toEqual([true, 0.15]);
  });

  test('holds after a re-trace', () => {
    const retraced = applyRetrace(rescaleDocument(PLATE_DOCUMENT, 2, 0), traceSettings, TRACE);

    expect(measureWidths(retraced)).toEqual([100, 20]);
  });

  test('gives way to a new calibration', () => {
    const recalibrated = applyCalibration(rescaleDocument(TYPED_HOLE_DOCUMENT, 2, 0), {
      calibration: { ...RULER_CALIBRATION, thicknessMm: 3 },
      traceSettings,
      result: TRACE,
      defaultKerfMm: 0,
    });

    expect(measureWidths(recalibrated)).toEqual([50, 5.5]);
  });
});

test('the photo stays under the part after a flip, a rotation and a rescale', () => {
  const holeCenterPx = { xPx: 250, yPx: 650 };
  const flipped = transformDocument(PLATE_DOCUMENT, createScaling(-1, 1));

  const { paths, traceSummary } = rescaleDocument(
    transformDocument(flipped, createRotation(1)),
    3,
    0,
  );

  const { x, y } = getBoundsCenter(computeBounds([paths[1].contour]));
  expect(mapImageToDrawing(traceSummary.imageToDrawing, holeCenterPx)).toEqual({
    x: expect.closeTo(x, 9),
    y: expect.closeTo(y, 9),
  });
});

test('aligning an edge undoes a small rotation', () => {
  const tilted = transformDocument(PLATE_DOCUMENT, createRotation(0.2));

  expect(measureWidths(alignEdge(tilted, getSegment(tilted.paths[0].contour, 1)))).toEqual([
    50, 10,
  ]);
});

test('the mirror image of a typed hole is typed too', () => {
  const axis = { origin: { x: 40, y: 0 }, angleRad: Math.PI / 2 };

  const mirrored = mirrorDocument(TYPED_HOLE_DOCUMENT, axis);

  expect(measureWidths(rescaleDocument(mirrored, 2, 0))).toEqual([160, 5.5, 5.5]);
});
