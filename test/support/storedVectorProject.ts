import type { Calibration } from '../../src/core/calibration/calibration';
import { createCircle, createPolygon } from '../../src/core/geometry/contour';
import { createVectorPaths } from '../../src/core/vector/createVectorPaths';
import { DEFAULT_TRACE_SETTINGS } from '../../src/core/vector/traceSettings';
import { UNADJUSTED_FIELDS, type VectorDocument } from '../../src/core/vector/vectorDocument';
import type { Storage } from '../../src/storage/Storage';

export const RULER_CALIBRATION: Calibration = {
  reference: {
    method: 'ruler',
    lengthMm: 100,
    endpoints: [
      { xPx: 0, yPx: 10 },
      { xPx: 1000, yPx: 10 },
    ],
  },
  thicknessMm: 1.5,
};

/** A 50 mm square with a 10 mm hole. */
export const PLATE_DOCUMENT: VectorDocument = {
  ...UNADJUSTED_FIELDS,
  paths: createVectorPaths([
    createPolygon([
      { x: 0, y: 0 },
      { x: 50, y: 0 },
      { x: 50, y: 50 },
      { x: 0, y: 50 },
    ]),
    createCircle({ x: 25, y: 25 }, 5),
  ]),
  calibration: RULER_CALIBRATION,
  traceSettings: DEFAULT_TRACE_SETTINGS,
  traceSummary: {
    imageToDrawing: [0.1, 0, 0, 0, -0.1, 90, 0, 0, 1],
    threshold: 118,
    minAreaPx2: 60,
    subject: 'part',
    histogram: Array(64).fill(1),
    uncertaintyMm: 0.3,
    advice: [],
    touchesBorder: false,
  },
  kerfMm: 0,
  hasManualEdits: false,
};

/** Stores a calibrated and traced project with placeholder file content. Returns its id. */
export async function storeVectorProject(
  storage: Storage,
  { name = 'Plate', vectorDocument = PLATE_DOCUMENT, photoData = btoa('photo') } = {},
) {
  const { writer, projects, sourceImages, vectorDocuments } = storage;
  const id = writer.createUuid();
  const photo = {
    path: sourceImages.createPhotoPath(id),
    widthPx: 1200,
    heightPx: 900,
    focalLength35Mm: 26,
  };
  await projects.createProject(
    { id, name, type: 'vector' },
    sourceImages.createPhotoChange(id, 'single', photo, photoData),
    sourceImages.createCalibrationChange(
      id,
      'single',
      vectorDocument.calibration,
      vectorDocument.calibration.reference.method === 'none' ? null : 0.1,
    ),
    vectorDocuments.createDocumentChange(id, vectorDocument),
    writer.createThumbnailChange(id, { light: btoa('light'), dark: btoa('dark') }),
  );
  return id;
}
