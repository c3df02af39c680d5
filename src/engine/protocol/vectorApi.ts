import type { PaperSize } from '../../core/calibration/calibration';
import type { Line } from '../../core/geometry/carrier';
import type { Contour } from '../../core/geometry/contour';
import type { Point } from '../../core/geometry/point';
import type { Thumbnails } from '../../core/rendering/thumbnail';
import type { DrawingUnit } from '../../core/units';
import type { CutRequest, CutSettings } from '../../core/vector/cutRequest';
import type { VectorPath } from '../../core/vector/vectorDocument';

export const VECTOR_FORMATS = ['svg', 'dxf', 'pdf', 'png', 'jpg'] as const;
export type VectorFormat = (typeof VECTOR_FORMATS)[number];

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
  /** The enabled paths with fit clearance and dogbones, which is the part that the cut leaves. */
  readonly finishedPaths: readonly CutPath[];
  /** Where a closed path crosses itself or another. */
  readonly crossings: readonly Point[];
  /** The edges that a router bit cannot reach, or where a laser's kerf reaches into another contour. */
  readonly unreachableEdges: readonly Contour[];
}

/** The paths of `revision`, as their difference from those of `baseRevision`. */
export interface CutPreviewRequest {
  /** Null when `changedPaths` are all the paths. */
  readonly baseRevision: string | null;
  readonly revision: string;
  readonly changedPaths: readonly VectorPath[];
  readonly removedPathIds: readonly string[];
  readonly settings: CutSettings;
  readonly includesPaths: boolean;
}

interface CutPreviewPaths extends Pick<CutPlan, 'cutPaths' | 'unreachableEdges'> {
  /** Null when they are the drawn paths. */
  readonly finishedPaths: readonly CutPath[] | null;
}

export interface CutPreview extends Pick<CutPlan, 'collapsedPathIds' | 'crossings'> {
  /** Null unless the request has `includesPaths`. */
  readonly paths: CutPreviewPaths | null;
}

export interface VectorExportRequest extends CutRequest {
  readonly projectName: string;
  /** Exactly one format, unless `isZipPack`. */
  readonly formats: readonly VectorFormat[];
  readonly isZipPack: boolean;
  readonly unit: DrawingUnit;
  /** Replaces arcs and circles with lines, for importers that drop arcs. */
  readonly isDxfLinesOnly: boolean;
  /** The sheet of a PDF. It defaults to A4. */
  readonly paperSize?: PaperSize;
}

export interface VectorApi {
  computeCutPlan(request: CutRequest): CutPlan;
  /** Returns null when the engine no longer holds `baseRevision`. */
  updateCutPreview(request: CutPreviewRequest): CutPreview | null;
  /** Best first. The intact side is on the left of each. */
  findSymmetryAxes(request: { readonly contours: readonly Contour[] }): Line[];
  renderVectorThumbnails(request: { readonly contours: readonly Contour[] }): Thumbnails;
}
