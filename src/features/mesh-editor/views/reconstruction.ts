import { areCalibrationsEqual } from '../../../core/calibration/areCalibrationsEqual';
import { SKIPPED_CALIBRATION } from '../../../core/calibration/calibration';
import type { Matrix3 } from '../../../core/geometry/matrix3';
import {
  findView,
  getCalibrationUnit,
  type MeshDesign,
  type ModelUnit,
} from '../../../core/mesh/meshDesign';
import type { View } from '../../../core/mesh/views';
import type { Reconstruction, ReconstructionRequest } from '../../../engine/protocol/meshApi';

type ViewFields = Pick<MeshDesign, 'views' | 'outline'>;

/** Returns the scale that was typed on the front outline, unless a calibration has replaced it. */
function findTypedImageToDrawing({ views, outline }: ViewFields): Matrix3 | undefined {
  const front = findView(views, 'front');
  return front &&
    outline?.hasTypedScale &&
    areCalibrationsEqual(outline.calibration, front.calibration ?? SKIPPED_CALIBRATION)
    ? outline.traceSummary.imageToDrawing
    : undefined;
}

/** Returns the unit of the next reconstruction, and so of the sizes that the user types. */
export function getViewsUnit(design: ViewFields): ModelUnit {
  return findTypedImageToDrawing(design)
    ? 'mm'
    : getCalibrationUnit(findView(design.views, 'front')?.calibration);
}

export function createReconstructionRequest({
  views,
  outline,
  typedLengths,
}: ViewFields & Pick<MeshDesign, 'typedLengths'>): ReconstructionRequest {
  const typedImageToDrawing = findTypedImageToDrawing({ views, outline });
  return {
    views: views.map(({ label, photo, calibration, quarterTurnCount, guide }): View => {
      const view = { label, photo, reference: null, quarterTurnCount, guide };
      // The engine looks for a card in the other views. The front's scale is the user's to confirm.
      const { reference } = calibration ?? SKIPPED_CALIBRATION;
      return label === 'front' ? { ...view, reference, typedImageToDrawing } : view;
    }),
    measuredSize: typedLengths[getViewsUnit({ views, outline })].measuredSize,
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
