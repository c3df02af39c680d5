import { type } from 'arktype';

import { formatSvgPathData, parseSvgPathData } from '../core/geometry/svgPathData';
import { hasScale, type VectorDocument, type VectorPath } from '../core/vector/vectorDocument';
import type { SqlDatabase, SqlRow } from '../platform/database/SqlDatabase';
import { calibrationSchema, imagePointSchema, partGuideSchema } from './calibrationSchema';
import { parseStoredRecord } from './DamagedProjectError';
import type { ProjectChange, ProjectWriter } from './ProjectWriter';
import { createDelete, createInsert, createSelect, createUpdate, createUpsert } from './statements';

const subjectSchema = type("'part' | 'sketch'");

const correctionSchema = type.or(
  { kind: "'keep' | 'drop'", point: imagePointSchema },
  { kind: "'add' | 'erase'", points: imagePointSchema.array(), radiusPx: 'number > 0' },
);

const matrixRowSchema = ['number', 'number', 'number'] as const;
const matrixSchema = type([...matrixRowSchema, ...matrixRowSchema, ...matrixRowSchema]);

const detailsSchema = type({
  calibration: calibrationSchema,
  subject: subjectSchema.or('null'),
  guides: partGuideSchema.array(),
  corrections: correctionSchema.array(),
  hasManualEdits: 'boolean',
  router: type({ bitDiameterMm: 'number > 0', hasDogbones: 'boolean' }).or('null'),
  fitClearanceMm: 'number >= 0',
  traceToDrawing: matrixSchema,
  typedPathIds: 'string[]',
  traceSummary: {
    imageToDrawing: matrixSchema,
    threshold: 'number',
    minAreaPx2: 'number',
    subject: subjectSchema,
    histogram: 'number[]',
    uncertaintyMm: 'number | null',
    advice: "('enterThickness' | 'stepBack' | 'usePaper' | 'holdLevel')[]",
    touchesBorder: 'boolean',
  },
});

const settingsRowSchema = type({
  threshold: 'number | null',
  smoothing: 'number',
  min_area_px2: 'number | null',
  kerf_mm: 'number >= 0',
  has_typed_scale: '0 | 1',
  details_json: 'string',
});

const pathRowSchema = type({
  id: 'string',
  svg_path_data: 'string',
  enabled: '0 | 1',
  kerf_mode: "'outside' | 'inside' | 'none'",
});

export class VectorDocumentRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly writer: ProjectWriter,
  ) {}

  /** Returns null when the project has not been traced yet. */
  getDocument(projectId: string): Promise<VectorDocument | null> {
    const filter = { project_id: projectId };
    return this.writer.readConsistently(async () => {
      const [settingsRow] = await this.database.queryRows(createSelect('vector_settings', filter));
      const pathRows = await this.database.queryRows(createSelect('vector_paths', filter));
      return settingsRow
        ? parseStoredRecord(projectId, () => parseDocumentRows(settingsRow, pathRows))
        : null;
    });
  }

  createDeletionChange(projectId: string): ProjectChange {
    const filter = { project_id: projectId };
    return {
      statements: [createDelete('vector_settings', filter), createDelete('vector_paths', filter)],
    };
  }

  /** Returns the change that makes the project's badge follow a typed scale and its undo. */
  createScaleChange(projectId: string, vectorDocument: VectorDocument): ProjectChange {
    const calibrated = Number(hasScale(vectorDocument));
    return { statements: [createUpdate('projects', { calibrated }, { id: projectId })] };
  }

  createDocumentChange(projectId: string, vectorDocument: VectorDocument): ProjectChange {
    const { paths, traceSettings, kerfMm, hasTypedScale, ...details } = vectorDocument;
    const { threshold, smoothing, minAreaPx2, ...otherSettings } = traceSettings;
    const settingsRow = {
      project_id: projectId,
      threshold,
      smoothing,
      min_area_px2: minAreaPx2,
      kerf_mm: kerfMm,
      has_typed_scale: Number(hasTypedScale),
      details_json: JSON.stringify({ ...details, ...otherSettings }),
    };
    const pathRows = paths.map((path, index) => ({
      project_id: projectId,
      path_index: index,
      id: path.id,
      svg_path_data: formatSvgPathData(path.contour),
      enabled: Number(path.enabled),
      kerf_mode: path.kerfMode,
      closed: Number(path.contour.closed),
    }));
    return {
      statements: [
        createUpsert('vector_settings', settingsRow),
        createDelete('vector_paths', { project_id: projectId }),
        ...pathRows.map((row) => createInsert('vector_paths', row)),
      ],
    };
  }
}

export function parseDocumentRows(
  settingsRow: SqlRow,
  pathRows: readonly SqlRow[],
): VectorDocument {
  const row = settingsRowSchema.assert(settingsRow);
  const { subject, guides, corrections, ...details } = detailsSchema.assert(
    JSON.parse(row.details_json),
  );
  return {
    ...details,
    paths: pathRows.map(parsePathRow),
    traceSettings: {
      threshold: row.threshold,
      smoothing: row.smoothing,
      minAreaPx2: row.min_area_px2,
      subject,
      guides,
      corrections,
    },
    kerfMm: row.kerf_mm,
    hasTypedScale: row.has_typed_scale === 1,
  };
}

function parsePathRow(storedRow: SqlRow): VectorPath {
  const row = pathRowSchema.assert(storedRow);
  const contours = parseSvgPathData(row.svg_path_data);
  if (contours.length !== 1) {
    throw new RangeError(`svg_path_data must hold 1 contour, received ${contours.length}`);
  }
  return { id: row.id, contour: contours[0], enabled: row.enabled === 1, kerfMode: row.kerf_mode };
}
