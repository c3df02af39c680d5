import { PLATE_DOCUMENT, RULER_CALIBRATION } from '../../../../test/support/storedVectorProject';
import { SKIPPED_CALIBRATION } from '../../../core/calibration/calibration';
import { extrudeContours } from '../../../core/geometry/csg';
import { EMPTY_MESH_DESIGN, type MeshDesign } from '../../../core/mesh/meshDesign';
import { applyReconstruction, createReconstructionRequest } from './reconstruction';

const USED = { kind: 'used' } as const;

test('views that do not overlap keep the last solid', () => {
  const design: MeshDesign = {
    ...EMPTY_MESH_DESIGN,
    reconstructedSolid: { bodies: [{ name: 'part', node: extrudeContours([], 1) }], unit: 'mm' },
  };
  const viewStatuses = { front: USED, back: USED, left: USED, right: USED, top: USED };

  const result = applyReconstruction(design, 'key', { status: 'noOverlap', viewStatuses });

  expect(result.reconstructedSolid).toBe(design.reconstructedSolid);
});

test('a later calibration replaces the scale that was typed on the outline', () => {
  const photo = { path: 'front.jpg', widthPx: 1200, heightPx: 900, focalLength35Mm: null };
  const design: MeshDesign = {
    ...EMPTY_MESH_DESIGN,
    views: [
      { label: 'front', photo, calibration: RULER_CALIBRATION, mmPerPx: 0.1, quarterTurnCount: 0 },
    ],
    outline: { ...PLATE_DOCUMENT, calibration: SKIPPED_CALIBRATION, hasTypedScale: true },
  };

  const { views } = createReconstructionRequest(design);

  expect(views[0].typedImageToDrawing).toBeUndefined();
});
