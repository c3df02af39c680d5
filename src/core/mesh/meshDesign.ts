import type { Calibration, Photo } from '../calibration/calibration';
import type { CsgBody } from '../geometry/csg';
import type { LengthUnit } from '../units';
import type { PartGuide } from '../vector/partGuide';
import { hasScale, type VectorDocument } from '../vector/vectorDocument';
import {
  UNMEASURED_SIZE,
  type MeasuredSize,
  type QuarterTurnCount,
  type ViewLabel,
  type ViewStatuses,
} from './views';

/** The unit of a model's coordinates. It is `px` until the front view is calibrated. */
export type ModelUnit = 'mm' | 'px';

export interface CapturedView {
  readonly label: ViewLabel;
  readonly photo: Photo;
  /** Only the front view has one, once the user has confirmed or skipped it. */
  readonly calibration: Calibration | null;
  readonly mmPerPx: number | null;
  readonly quarterTurnCount: QuarterTurnCount;
  readonly guide?: PartGuide;
}

export interface ImportedFile {
  readonly path: string;
  /** The unit of the file's coordinates. */
  readonly unit: LengthUnit;
  readonly isRepaired: boolean;
}

interface TypedLengths {
  /** Null stands for the part's thickness. */
  readonly extrusionDepth: number | null;
  readonly measuredSize: MeasuredSize;
}

/** How the latest multi-view reconstruction ended. */
export interface ReconstructionOutcome {
  /** Identifies the views and sizes that it was computed from. */
  readonly inputKey: string;
  readonly status: 'built' | 'frontNeeded' | 'depthNeeded' | 'noOverlap';
  readonly viewStatuses: ViewStatuses;
}

interface ReconstructedSolid {
  readonly bodies: readonly CsgBody[];
  readonly unit: ModelUnit;
}

/** The saved state of the Mesh Editor, which is also one undo snapshot. */
export interface MeshDesign {
  /** A design with a file has no views. */
  readonly importedFile: ImportedFile | null;
  readonly views: readonly CapturedView[];
  /** The front view's outline, which is extruded while there is no other view. */
  readonly outline: VectorDocument | null;
  /** Kept apart by unit, so that a calibration never reads typed pixels as millimetres. */
  readonly typedLengths: Readonly<Record<ModelUnit, TypedLengths>>;
  readonly reconstruction: ReconstructionOutcome | null;
  /** The last solid that the views gave. A failed reconstruction leaves it. */
  readonly reconstructedSolid: ReconstructedSolid | null;
}

type MeshMode = 'imported' | 'extrusion' | 'multiView';

const NO_TYPED_LENGTHS: TypedLengths = { extrusionDepth: null, measuredSize: UNMEASURED_SIZE };

export const EMPTY_MESH_DESIGN: MeshDesign = {
  importedFile: null,
  views: [],
  outline: null,
  typedLengths: { mm: NO_TYPED_LENGTHS, px: NO_TYPED_LENGTHS },
  reconstruction: null,
  reconstructedSolid: null,
};

export function findView(
  views: readonly CapturedView[],
  label: ViewLabel,
): CapturedView | undefined {
  return views.find((view) => view.label === label);
}

/** A lone front view is extruded. Any other set of views is intersected, or waits for its front. */
export function getMeshMode({ importedFile, views }: MeshDesign): MeshMode {
  if (importedFile) {
    return 'imported';
  }
  return views.length === 1 && views[0].label === 'front' ? 'extrusion' : 'multiView';
}

export function getCalibrationUnit(calibration: Calibration | null | undefined): ModelUnit {
  return calibration && calibration.reference.method !== 'none' ? 'mm' : 'px';
}

export function getOutlineUnit(outline: VectorDocument): ModelUnit {
  return hasScale(outline) ? 'mm' : 'px';
}

/** Returns the unit of the mesh that `design` has now, which can lag a new calibration. */
export function getModelUnit(design: MeshDesign): ModelUnit {
  const { importedFile, reconstructedSolid, outline, views } = design;
  if (importedFile) {
    return 'mm';
  }
  const outlineUnit = outline && getOutlineUnit(outline);
  const calibration = findView(views, 'front')?.calibration;
  return reconstructedSolid?.unit ?? outlineUnit ?? getCalibrationUnit(calibration);
}

/** Returns `design` with `views`. A return to one photo discards what several views gave. */
export function replaceViews(design: MeshDesign, views: readonly CapturedView[]): MeshDesign {
  const nextDesign = { ...design, views };
  return getMeshMode(nextDesign) === 'extrusion'
    ? { ...nextDesign, reconstruction: null, reconstructedSolid: null }
    : nextDesign;
}

export function listFilePaths({ importedFile, views }: MeshDesign): string[] {
  return importedFile ? [importedFile.path] : views.map(({ photo }) => photo.path);
}
