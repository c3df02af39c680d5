import { type } from 'arktype';

import { getBoundsSize3, type Bounds3 } from '../core/geometry/vector3';
import {
  EMPTY_MESH_DESIGN,
  getModelUnit,
  replaceViews,
  type CapturedView,
  type MeshDesign,
} from '../core/mesh/meshDesign';
import type { SqlDatabase, SqlRow } from '../platform/database/SqlDatabase';
import { parseStoredRecord } from './DamagedProjectError';
import { meshDetailsSchema } from './meshDetailsSchema';
import type { ProjectChange } from './ProjectWriter';
import type { SourceImageRepository } from './SourceImageRepository';
import { createSelect, createUpdate, createUpsert } from './statements';
import type { VectorDocumentRepository } from './VectorDocumentRepository';

interface MeshStatistics {
  readonly volumeMm3: number;
  readonly bounds: Bounds3;
  readonly vertexCount: number;
  readonly triangleCount: number;
  readonly openEdgeCount: number;
  readonly isManifold: boolean;
}

const meshRowSchema = type.or(
  { file_path: 'null', details_json: 'string' },
  { file_path: 'string', file_unit: "'mm' | 'in'", is_repaired: '0 | 1', details_json: 'string' },
);

/** A mesh design spans the mesh row, the project's photos and its vector document. */
export class MeshRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly sourceImages: SourceImageRepository,
    private readonly vectorDocuments: VectorDocumentRepository,
  ) {}

  async listViews(projectId: string): Promise<CapturedView[]> {
    const images = await this.sourceImages.listSourceImages(projectId);
    return images.flatMap(({ viewLabel, ...image }) =>
      viewLabel === 'single' ? [] : [{ label: viewLabel, ...image }],
    );
  }

  /** A project that has only been through Capture has no mesh row, and gets the defaults. */
  async getDesign(projectId: string): Promise<MeshDesign> {
    const outline = await this.vectorDocuments.getDocument(projectId);
    const [row] = await this.database.queryRows(createSelect('meshes', { project_id: projectId }));
    const storedFields = row && parseStoredRecord(projectId, () => parseMeshRow(row));
    const design = { ...EMPTY_MESH_DESIGN, ...storedFields, outline };
    return replaceViews(design, await this.listViews(projectId));
  }

  /**
   * Returns the change that stores `design`, whose files must exist. The views and the outline are
   * written only when they differ from `savedDesign`'s, because Capture and Calibration write them too.
   */
  createDesignChange(
    projectId: string,
    design: MeshDesign,
    savedDesign = EMPTY_MESH_DESIGN,
  ): ProjectChange {
    const { importedFile, views, outline, ...details } = design;
    const row = {
      project_id: projectId,
      file_path: importedFile?.path ?? null,
      file_unit: importedFile?.unit ?? null,
      is_repaired: Number(importedFile?.isRepaired ?? false),
      details_json: JSON.stringify(details),
    };
    const statements = [createUpsert('meshes', row)];
    if (views !== savedDesign.views) {
      const images = views.map(({ label, ...view }) => ({ viewLabel: label, ...view }));
      statements.push(...this.sourceImages.createImagesChange(projectId, images).statements);
    }
    if (outline !== savedDesign.outline) {
      const change = outline
        ? this.vectorDocuments.createDocumentChange(projectId, outline)
        : this.vectorDocuments.createDeletionChange(projectId);
      statements.push(...change.statements);
    }
    // Last, because the outline's change sets this column too.
    const calibrated = Number(getModelUnit(design) === 'mm');
    return {
      statements: [...statements, createUpdate('projects', { calibrated }, { id: projectId })],
    };
  }

  createStatisticsChange(projectId: string, statistics: MeshStatistics): ProjectChange {
    const columns = {
      vertex_count: statistics.vertexCount,
      triangle_count: statistics.triangleCount,
      volume_mm3: statistics.volumeMm3,
      bbox_mm_json: JSON.stringify(getBoundsSize3(statistics.bounds)),
      manifold: Number(statistics.isManifold),
      open_edge_count: statistics.openEdgeCount,
    };
    return { statements: [createUpdate('meshes', columns, { project_id: projectId })] };
  }
}

export function parseMeshRow(storedRow: SqlRow): Omit<MeshDesign, 'views' | 'outline'> {
  const row = meshRowSchema.assert(storedRow);
  return {
    ...meshDetailsSchema.assert(JSON.parse(row.details_json)),
    importedFile:
      row.file_path === null
        ? null
        : { path: row.file_path, unit: row.file_unit, isRepaired: row.is_repaired === 1 },
  };
}
