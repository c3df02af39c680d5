import { clampValue } from '../../core/clampValue';
import { getModelUnit, getOutlineUnit, type MeshDesign } from '../../core/mesh/meshDesign';
import { MAX_EXTRUSION_DEPTH_MM, MIN_EXTRUSION_DEPTH_MM } from '../../core/mesh/meshLimits';
import type { VectorDocument } from '../../core/vector/vectorDocument';
import type { SolidSource } from '../../engine/protocol/solidApi';
import type { Storage } from '../../storage/Storage';
import type { SavedSolid } from '../export';

/** For a part of unknown thickness. The two look alike in a photo of about 0.1 mm/px. */
const DEFAULT_DEPTHS = { mm: 5, px: 50 };

/** The fields of a design that decide its solid. */
type SolidFields = Pick<
  MeshDesign,
  'importedFile' | 'outline' | 'typedLengths' | 'reconstructedSolid'
>;

/** Returns the depth in the unit of `outline`. Until one is typed, it is the part's thickness. */
export function getExtrusionDepth(
  outline: VectorDocument,
  typedLengths: MeshDesign['typedLengths'],
): number {
  const unit = getOutlineUnit(outline);
  const { thicknessMm } = outline.calibration;
  const initialDepth =
    unit === 'mm' && thicknessMm !== null
      ? clampValue(thicknessMm, MIN_EXTRUSION_DEPTH_MM, MAX_EXTRUSION_DEPTH_MM)
      : DEFAULT_DEPTHS[unit];
  return typedLengths[unit].extrusionDepth ?? initialDepth;
}

/** Returns null when there is no solid yet. Views that have given none leave the front's extrusion. */
export function createMeshSource(fields: SolidFields): SolidSource | null {
  const { importedFile, outline, typedLengths, reconstructedSolid } = fields;
  if (importedFile) {
    return { kind: 'imported', ...importedFile };
  }
  if (reconstructedSolid) {
    return { kind: 'csg', bodies: reconstructedSolid.bodies };
  }
  const contours = (outline?.paths ?? [])
    .filter(({ enabled, contour }) => enabled && contour.closed)
    .map(({ contour }) => contour);
  return outline && contours.length > 0
    ? { kind: 'extrusion', contours, depthMm: getExtrusionDepth(outline, typedLengths) }
    : null;
}

export async function loadMeshSolid({ meshes }: Storage, projectId: string): Promise<SavedSolid> {
  const design = await meshes.getDesign(projectId);
  const solid = createMeshSource(design);
  if (!solid) {
    throw new Error(`Mesh project ${projectId} has no solid`);
  }
  return { solid, isCalibrated: getModelUnit(design) === 'mm' };
}
