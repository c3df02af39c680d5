import type { Contour } from '../../core/geometry/contour';
import type { CsgBody } from '../../core/geometry/csg';
import type { Bounds3 } from '../../core/geometry/vector3';
import type { ParametricModel } from '../../core/presets/parametricModel';
import type { PrintGeometry } from '../../core/print/printGeometry';
import type { EncodedDisplayMesh } from '../../core/rendering/displayMesh';
import type { Thumbnails } from '../../core/rendering/thumbnail';
import type { DrawingUnit, LengthUnit } from '../../core/units';

export const SOLID_FORMATS = ['stl', '3mf', 'step', 'scad', 'obj', 'glb', 'png', 'jpg'] as const;
export type SolidFormat = (typeof SOLID_FORMATS)[number];

/** The closed ones of `contours`, from z = 0 up. They may cross and touch each other or themselves. */
export interface ExtrusionSource {
  readonly kind: 'extrusion';
  readonly contours: readonly Contour[];
  readonly depthMm: number;
}

/** A stored STL file, which never changes. Repair is deterministic, so a flag records it. */
export interface ImportedSource {
  readonly kind: 'imported';
  readonly path: string;
  /** The unit of the file's coordinates. */
  readonly unit: LengthUnit;
  readonly isRepaired: boolean;
}

/** An invalid preset model rejects with `solidInvalid`, and an empty solid with `solidEmpty`. */
export type SolidSource =
  | { readonly kind: 'preset'; readonly model: ParametricModel }
  | { readonly kind: 'csg'; readonly bodies: readonly CsgBody[] }
  | ExtrusionSource
  | ImportedSource;

export const MAX_DISPLAY_TRIANGLE_COUNT = 50_000;

/** `draft` is for a drag: at most 100 kB as JSON. `full` has at most 50,000 triangles, as an import always does. */
export type PreviewQuality = 'draft' | 'full';

export interface SolidMetrics {
  readonly volumeMm3: number;
  readonly bounds: Bounds3;
  readonly vertexCount: number;
  readonly triangleCount: number;
  /** Edges without exactly two oppositely directed faces, after welding by float32 position. */
  readonly openEdgeCount: number;
  /** No open edge, and a positive volume. */
  readonly isManifold: boolean;
}

export interface SolidPreview {
  readonly mesh: EncodedDisplayMesh;
  /** For `full`, those of the exported mesh. For `draft`, those of the coarser mesh. */
  readonly metrics: SolidMetrics;
  readonly printGeometry: PrintGeometry;
}

export interface SolidExportRequest {
  readonly source: SolidSource;
  readonly projectName: string;
  /** Exactly one format, unless `isZipPack`. */
  readonly formats: readonly SolidFormat[];
  readonly isZipPack: boolean;
  /** GLB is in metres whatever the unit. `px` is written as 1 mm where a format needs a unit. */
  readonly unit: DrawingUnit;
}

export interface SolidApi {
  previewSolid(request: {
    readonly source: SolidSource;
    readonly quality: PreviewQuality;
  }): SolidPreview;
  renderSolidThumbnails(request: { readonly source: SolidSource }): Thumbnails;
}
