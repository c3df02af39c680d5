import type { Calibration } from '../../../core/calibration/calibration';
import { createContourCache } from '../../../core/geometry/ContourCache';
import {
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  type Matrix3,
} from '../../../core/geometry/matrix3';
import { transformContour } from '../../../core/geometry/transformContour';
import { createVectorPaths } from '../../../core/vector/createVectorPaths';
import type { TraceSettings, TraceSummary } from '../../../core/vector/traceSettings';
import {
  hasScale,
  UNADJUSTED_FIELDS,
  type VectorDocument,
} from '../../../core/vector/vectorDocument';
import type { TraceResult } from '../../../engine/protocol/traceApi';
import { carryOverChoices, selectChosenPaths } from './carryOverChoices';
import { transformPaths } from './pathEdits';
import { getOrientation, transformKeepingTypedSizes, transformSummary } from './placement';

/** Returns the transform from the coordinates of `vectorDocument` to those of `summary`. */
function computeCoordinateChange(vectorDocument: VectorDocument, summary: TraceSummary): Matrix3 {
  return multiplyMatrices(
    summary.imageToDrawing,
    invertMatrix(vectorDocument.traceSummary.imageToDrawing),
  );
}

/**
 * Replaces the paths of `vectorDocument` with a new trace. This discards manual edits, and keeps
 * the part's orientation and typed scale.
 */
export function applyRetrace(
  vectorDocument: VectorDocument,
  traceSettings: TraceSettings,
  { contours, summary }: TraceResult,
  cache = createContourCache(),
): VectorDocument {
  const { paths, traceToDrawing, hasTypedScale } = vectorDocument;
  const traceSummary = transformSummary(summary, traceToDrawing, hasTypedScale);
  const chosenPaths = transformPaths(
    selectChosenPaths(paths, cache),
    computeCoordinateChange(vectorDocument, traceSummary),
  );
  const isIdentity = traceToDrawing.every((entry, index) => entry === IDENTITY_MATRIX[index]);
  const placedContours = isIdentity
    ? contours
    : contours.map((contour) => transformContour(contour, traceToDrawing));
  return {
    ...vectorDocument,
    paths: carryOverChoices(chosenPaths, createVectorPaths(placedContours, cache), cache),
    traceSettings,
    traceSummary,
    typedPathIds: [],
    hasManualEdits: false,
  };
}

interface CalibratedTrace {
  readonly calibration: Calibration;
  readonly traceSettings: TraceSettings;
  readonly result: TraceResult;
  readonly defaultKerfMm: number;
}

/**
 * Returns the document for the first trace under a calibration, which replaces a typed scale.
 * Manually edited contours of `previous` are transformed into it and kept. An uncalibrated document
 * has no kerf.
 */
export function applyCalibration(
  previous: VectorDocument | null,
  { calibration, traceSettings, result, defaultKerfMm }: CalibratedTrace,
): VectorDocument {
  const isCalibrated = calibration.reference.method !== 'none';
  const initialKerfMm = isCalibrated ? defaultKerfMm : 0;
  if (!previous) {
    return {
      ...UNADJUSTED_FIELDS,
      paths: createVectorPaths(result.contours),
      calibration,
      kerfMm: initialKerfMm,
      traceSettings,
      traceSummary: result.summary,
      hasManualEdits: false,
    };
  }
  const keepsUnit = isCalibrated && hasScale(previous);
  const recalibrated = {
    ...previous,
    ...(!keepsUnit && { kerfMm: initialKerfMm, typedPathIds: [] }),
    calibration,
    traceToDrawing: getOrientation(previous),
    hasTypedScale: false,
  };
  if (!previous.hasManualEdits) {
    return applyRetrace(recalibrated, traceSettings, result);
  }
  const traceSummary = transformSummary(result.summary, recalibrated.traceToDrawing, false);
  const change = computeCoordinateChange(previous, traceSummary);
  return {
    ...recalibrated,
    paths: transformKeepingTypedSizes(recalibrated, change),
    traceSettings,
    traceSummary,
  };
}
