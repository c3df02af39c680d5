import type { Contour } from '../../core/geometry/contour';
import type { Thumbnails } from '../../core/rendering/thumbnail';
import type { DrawingUnit } from '../../core/units';
import type { VectorPath } from '../../core/vector/vectorDocument';
import type { ExportedFile } from './exportedFile';

export type VectorFormat = 'svg' | 'dxf' | 'png' | 'jpg';

export interface CutRequest {
  readonly paths: readonly VectorPath[];
  readonly kerfMm: number;
}

export interface CutPath {
  /** An offset can split one path into several cut paths, which then share its id. */
  readonly pathId: string;
  readonly role: 'outline' | 'hole' | 'open';
  readonly contour: Contour;
}

export interface CutPlan {
  /** The enabled paths with kerf applied, innermost first. */
  readonly cutPaths: readonly CutPath[];
  readonly collapsedPathIds: readonly string[];
}

export interface VectorExportRequest extends CutRequest {
  readonly projectName: string;
  /** Exactly one format, unless `isZipPack`. */
  readonly formats: readonly VectorFormat[];
  readonly isZipPack: boolean;
  readonly unit: DrawingUnit;
  /** Replaces arcs and circles with lines, for importers that drop arcs. */
  readonly isDxfLinesOnly: boolean;
}

export interface VectorApi {
  computeCutPlan(request: CutRequest): CutPlan;
  exportVector(request: VectorExportRequest): ExportedFile;
  renderVectorThumbnails(request: { readonly contours: readonly Contour[] }): Thumbnails;
}
