import type { Base64 } from '../../core/base64';
import type { CsgBody } from '../../core/geometry/csg';
import type { Vector3 } from '../../core/geometry/vector3';
import type { MeasuredSize, View, ViewStatuses } from '../../core/mesh/views';
import type { SolidMetrics, SolidSource } from './solidApi';

export interface ReconstructionRequest {
  /** Labels are unique. */
  readonly views: readonly View[];
  readonly measuredSize: MeasuredSize;
}

type ReconstructionFailure =
  /** The front view is missing or needs a retake. */
  | 'frontNeeded'
  /** No usable view shows the depth, and `measuredSize.depthMm` is null. */
  | 'depthNeeded'
  /** The outlines have no volume in common. */
  | 'noOverlap';

export type Reconstruction = { readonly viewStatuses: ViewStatuses } & (
  | {
      readonly status: 'built';
      /** For a source of the kind `csg`. The solid's lower corner is the origin. */
      readonly bodies: readonly CsgBody[];
      /** Width, depth and height. */
      readonly sizeMm: Vector3;
      /** False when the front view has no reference and no typed scale, so that lengths are pixels. */
      readonly isCalibrated: boolean;
    }
  | { readonly status: ReconstructionFailure }
);

/** A connected group of edges that each have one face. */
export interface Gap {
  /** A point on its rim, for a label's leader line. */
  readonly anchor: Vector3;
  readonly edgeCount: number;
}

export interface RepairReport {
  /** Vertices that were merged into a neighbour to close a crack. */
  readonly weldedVertexCount: number;
  readonly degenerateFaceCount: number;
  readonly duplicateFaceCount: number;
  /** Faces of inner walls, fins and loose sheets, which bound no volume. */
  readonly strayFaceCount: number;
  readonly flippedFaceCount: number;
  readonly filledGapCount: number;
  readonly addedFaceCount: number;
  /** Edges at which solids touched, and which were moved apart by a few micrometres. */
  readonly separatedEdgeCount: number;
  /** Three points for each of up to 10,000 added faces. See `decodePointList`. */
  readonly addedFacePoints: Base64;
}

export interface MeshCheck {
  /** The same as those of a full preview. */
  readonly metrics: SolidMetrics;
  /** Two points for each of up to 10,000 open edges. See `decodePointList`. */
  readonly openEdgePoints: Base64;
  readonly gapCount: number;
  /** The largest few, largest first. */
  readonly gaps: readonly Gap[];
  /** Open edges with more than two faces, or with two faces of opposite orientation. */
  readonly conflictingEdgeCount: number;
  /** Shells whose normals point into the material. They are counted once no edge is open. */
  readonly invertedShellCount: number;
  /** Null unless the source is a repaired import. The mesh can still be broken: see `metrics`. */
  readonly repairReport: RepairReport | null;
}

export interface MultiViewApi {
  /** Reports progress, and can be cancelled. Outlines are cached, so a repeat call is quick. */
  reconstructViews(request: ReconstructionRequest): Reconstruction;
}

export interface MeshCheckApi {
  /**
   * Checks the mesh as a slicer reads it. The first call for an imported source also validates its
   * file, and rejects with one of the `mesh…` error codes. Reports progress, and can be cancelled.
   */
  checkMesh(request: { readonly source: SolidSource }): MeshCheck;
}
