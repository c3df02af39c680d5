import {
  findView,
  getCalibrationUnit,
  type MeshDesign,
  type ModelUnit,
} from '../../../core/mesh/meshDesign';
import type { View } from '../../../core/mesh/views';
import type { Reconstruction, ReconstructionRequest } from '../../../engine/protocol/meshApi';

/** Returns the unit of the next reconstruction, and so of the sizes that the user types. */
export function getViewsUnit({ views }: Pick<MeshDesign, 'views'>): ModelUnit {
  return getCalibrationUnit(findView(views, 'front')?.calibration);
}

export function createReconstructionRequest({
  views,
  typedLengths,
}: Pick<MeshDesign, 'views' | 'typedLengths'>): ReconstructionRequest {
  return {
    views: views.map(({ label, photo, calibration, quarterTurnCount, guide }): View => {
      // The engine looks for a card in the other views. The front's scale is the user's to confirm.
      const frontReference = calibration?.reference ?? { method: 'none' };
      const reference = label === 'front' ? frontReference : null;
      return { label, photo, reference, quarterTurnCount, guide };
    }),
    measuredSize: typedLengths[getViewsUnit({ views })].measuredSize,
  };
}

/** Identifies `request`. Photos count by file name, which a duplicated project keeps. */
export function createInputKey({ views, measuredSize }: ReconstructionRequest): string {
  const viewKeys = views.map(({ photo, ...view }) => [photo.path.split('/').pop(), view]);
  return JSON.stringify([viewKeys, measuredSize]);
}

/** Records `result` in `design`. A failure keeps the last solid. */
export function applyReconstruction(
  design: MeshDesign,
  inputKey: string,
  result: Reconstruction,
): MeshDesign {
  return {
    ...design,
    reconstruction: { inputKey, status: result.status, viewStatuses: result.viewStatuses },
    reconstructedSolid:
      result.status === 'built'
        ? { bodies: result.bodies, unit: result.isCalibrated ? 'mm' : 'px' }
        : design.reconstructedSolid,
  };
}
