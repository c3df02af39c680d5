import type { Calibration } from '../../../core/calibration/calibration';
import { invertMatrix, multiplyMatrices } from '../../../core/geometry/matrix3';
import { transformContour } from '../../../core/geometry/transformContour';
import { createVectorPaths } from '../../../core/vector/createVectorPaths';
import type { TraceSettings } from '../../../core/vector/traceSettings';
import type { VectorDocument, VectorPath } from '../../../core/vector/vectorDocument';
import type { TraceResult } from '../../../engine/protocol/traceApi';
import { carryOverChoices } from './carryOverChoices';

function areValuesEqual(first: unknown, second: unknown): boolean {
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) {
    return first === second;
  }
  const firstEntries = Object.entries(first);
  const secondValues = new Map(Object.entries(second));
  return (
    firstEntries.length === secondValues.size &&
    firstEntries.every(([key, value]) => areValuesEqual(value, secondValues.get(key)))
  );
}

/** Compares by value, because the photo's and the document's calibration are stored separately. */
export function areCalibrationsEqual(first: Calibration, second: Calibration): boolean {
  return areValuesEqual(first, second);
}

/** Returns the paths of `vectorDocument` in the coordinates of the trace `result`. */
function transformPaths(vectorDocument: VectorDocument, result: TraceResult): VectorPath[] {
  const matrix = multiplyMatrices(
    result.summary.imageToDrawing,
    invertMatrix(vectorDocument.traceSummary.imageToDrawing),
  );
  return vectorDocument.paths.map((path) => ({
    ...path,
    contour: transformContour(path.contour, matrix),
  }));
}

/** Replaces the paths of `vectorDocument` with a new trace. This discards manual edits. */
export function applyRetrace(
  vectorDocument: VectorDocument,
  traceSettings: TraceSettings,
  result: TraceResult,
): VectorDocument {
  return {
    ...vectorDocument,
    paths: carryOverChoices(
      transformPaths(vectorDocument, result),
      createVectorPaths(result.contours),
    ),
    traceSettings,
    traceSummary: result.summary,
    hasManualEdits: false,
  };
}

export interface CalibratedTrace {
  readonly calibration: Calibration;
  readonly traceSettings: TraceSettings;
  readonly result: TraceResult;
  readonly defaultKerfMm: number;
}

/**
 * Returns the document for the first trace under a calibration. Manually edited contours of
 * `previous` are transformed into it and kept. An uncalibrated document has no kerf.
 */
export function applyCalibration(
  previous: VectorDocument | null,
  { calibration, traceSettings, result, defaultKerfMm }: CalibratedTrace,
): VectorDocument {
  const hadKerf = previous !== null && previous.calibration.reference.method !== 'none';
  const calibratedKerfMm = hadKerf ? previous.kerfMm : defaultKerfMm;
  const kerfMm = calibration.reference.method === 'none' ? 0 : calibratedKerfMm;
  const traced = { calibration, kerfMm, traceSettings, traceSummary: result.summary };
  if (!previous) {
    return { ...traced, paths: createVectorPaths(result.contours), hasManualEdits: false };
  }
  return previous.hasManualEdits
    ? { ...previous, ...traced, paths: transformPaths(previous, result) }
    : { ...applyRetrace(previous, traceSettings, result), ...traced };
}
