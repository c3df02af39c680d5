import { type } from 'arktype';

import type { Base64 } from '../core/base64';
import type { Calibration, Photo } from '../core/calibration/calibration';
import type { QuarterTurnCount } from '../core/mesh/views';
import type { PartGuide } from '../core/vector/partGuide';
import type { SqlDatabase, SqlRow } from '../platform/database/SqlDatabase';
import { partGuideSchema, referenceSchema } from './calibrationSchema';
import { DamagedProjectError, parseStoredRecord } from './DamagedProjectError';
import type { ProjectChange, ProjectWriter } from './ProjectWriter';
import { createDelete, createInsert, createSelect, createUpdate, createUpsert } from './statements';

export type ViewLabel = 'single' | 'front' | 'back' | 'left' | 'right' | 'top';

export interface SourceImage {
  readonly viewLabel: ViewLabel;
  readonly photo: Photo;
  /** Null until the user has confirmed or skipped calibration. */
  readonly calibration: Calibration | null;
  readonly mmPerPx: number | null;
  /** Clockwise quarter turns that bring a view upright. */
  readonly quarterTurnCount: QuarterTurnCount;
  /** The result of Smart cut-out on a view of a multi-view mesh. */
  readonly guide?: PartGuide;
}

const sourceImageRowSchema = type({
  path: 'string',
  view_label: "'single' | 'front' | 'back' | 'left' | 'right' | 'top'",
  width_px: 'number.integer > 0',
  height_px: 'number.integer > 0',
  focal_length_35mm: 'number > 0 | null',
  reference_json: 'string | null',
  thickness_mm: 'number >= 0 | null',
  mm_per_px: 'number > 0 | null',
  quarter_turn_count: '0 | 1 | 2 | 3',
  guide_json: 'string | null',
});

/** Only these photos go through Calibration. */
export function setsProjectScale(viewLabel: ViewLabel): boolean {
  return viewLabel === 'single' || viewLabel === 'front';
}

export class SourceImageRepository {
  constructor(
    private readonly database: SqlDatabase,
    private readonly writer: ProjectWriter,
  ) {}

  async listSourceImages(projectId: string): Promise<SourceImage[]> {
    const rows = await this.database.queryRows(
      createSelect('source_images', { project_id: projectId }),
    );
    return parseStoredRecord(projectId, () => rows.map(parseSourceImageRow));
  }

  async getSourceImage(projectId: string, viewLabel: ViewLabel): Promise<SourceImage> {
    const images = await this.listSourceImages(projectId);
    const image = images.find((candidate) => candidate.viewLabel === viewLabel);
    if (!image) {
      throw new DamagedProjectError(`Project ${projectId} has no ${viewLabel} photo`);
    }
    return image;
  }

  /** Returns an unused path for a photo. Decoders detect the format from the content. */
  createPhotoPath(projectId: string): string {
    return this.writer.createFilePath(projectId, 'photo');
  }

  /** Returns the change that stores `data` as the uncalibrated photo of the view `viewLabel`. */
  createPhotoChange(
    projectId: string,
    viewLabel: ViewLabel,
    photo: Photo,
    data: Base64,
  ): ProjectChange {
    const image = {
      viewLabel,
      photo,
      calibration: null,
      mmPerPx: null,
      quarterTurnCount: 0,
    } as const;
    return {
      statements: [createUpsert('source_images', this.formatImageRow(projectId, image))],
      newFiles: [{ path: photo.path, data }],
    };
  }

  /** Returns the change that calibrates a view. */
  createCalibrationChange(
    projectId: string,
    viewLabel: ViewLabel,
    calibration: Calibration,
    mmPerPx: number | null,
  ): ProjectChange {
    const statements = [
      createUpdate('source_images', formatCalibrationColumns(calibration, mmPerPx), {
        project_id: projectId,
        view_label: viewLabel,
      }),
    ];
    if (setsProjectScale(viewLabel)) {
      const calibrated = Number(calibration.reference.method !== 'none');
      // Skipping Calibration again leaves a scale that was typed in the editor.
      statements.push({
        sql: `UPDATE projects SET calibrated = ? OR EXISTS (
          SELECT 1 FROM vector_settings WHERE project_id = projects.id AND has_typed_scale = 1
        ) WHERE id = ?`,
        parameters: [calibrated, projectId],
      });
    }
    return { statements };
  }

  createRemovalChange(projectId: string, viewLabel: ViewLabel): ProjectChange {
    const filter = { project_id: projectId, view_label: viewLabel };
    return { statements: [createDelete('source_images', filter)] };
  }

  /** Returns the change that replaces all of a project's photos with `images`, whose files exist. */
  createImagesChange(projectId: string, images: readonly SourceImage[]): ProjectChange {
    return {
      statements: [
        createDelete('source_images', { project_id: projectId }),
        ...images.map((image) =>
          createInsert('source_images', this.formatImageRow(projectId, image)),
        ),
      ],
    };
  }

  private formatImageRow(projectId: string, { photo, ...image }: SourceImage): SqlRow {
    return {
      project_id: projectId,
      id: this.writer.createUuid(),
      path: photo.path,
      view_label: image.viewLabel,
      width_px: photo.widthPx,
      height_px: photo.heightPx,
      focal_length_35mm: photo.focalLength35Mm,
      quarter_turn_count: image.quarterTurnCount,
      guide_json: image.guide ? JSON.stringify(image.guide) : null,
      ...formatCalibrationColumns(image.calibration, image.mmPerPx),
    };
  }
}

function formatCalibrationColumns(calibration: Calibration | null, mmPerPx: number | null): SqlRow {
  return {
    calibration_method: calibration?.reference.method ?? null,
    reference_json: calibration && JSON.stringify(calibration.reference),
    thickness_mm: calibration?.thicknessMm ?? null,
    mm_per_px: mmPerPx,
  };
}

export function parseSourceImageRow(storedRow: SqlRow): SourceImage {
  const row = sourceImageRowSchema.assert(storedRow);
  return {
    viewLabel: row.view_label,
    photo: {
      path: row.path,
      widthPx: row.width_px,
      heightPx: row.height_px,
      focalLength35Mm: row.focal_length_35mm,
    },
    calibration:
      row.reference_json === null
        ? null
        : {
            reference: referenceSchema.assert(JSON.parse(row.reference_json)),
            thicknessMm: row.thickness_mm,
          },
    mmPerPx: row.mm_per_px,
    quarterTurnCount: row.quarter_turn_count,
    guide: row.guide_json === null ? undefined : partGuideSchema.assert(JSON.parse(row.guide_json)),
  };
}
