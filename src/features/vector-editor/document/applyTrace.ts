import type { Calibration } from '../../../core/calibration/calibration';
import { invertMatrix, multiplyMatrices, type Matrix3 } from '../../../core/geometry/matrix3';
import { createVectorPaths } from '../../../core/vector/createVectorPaths';
import type { TraceSettings } from '../../../core/vector/traceSettings';
import type { VectorDocument } from '../../../core/vector/vectorDocument';
import type { TraceResult } from '../../../engine/protocol/traceApi';
import { carryOverChoices } from './carryOverChoices';
import { transformPaths } from './pathEdits';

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

/** Returns the transform from the coordinates of `vectorDocument` to those of the trace `result`. */
function computeCoordinateChange(vectorDocument: VectorDocument, result: TraceResult): Matrix3 {
  return multiplyMatrices(
    result.summary.imageToDrawing,
    invertMatrix(vectorDocument.traceSummary.imageToDrawing),
  );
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
      vectorDocument.paths,
      createVectorPaths(result.contours),
      computeCoordinateChange(vectorDocument, result),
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
    ? {
        ...previous,
        ...traced,
        paths: transformPaths(previous.paths, computeCoordinateChange(previous, result)),
      }
    : { ...applyRetrace(previous, traceSettings, result), ...traced };
}
