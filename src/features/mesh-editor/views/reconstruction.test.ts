import { extrudeContours } from '../../../core/geometry/csg';
import { EMPTY_MESH_DESIGN, type MeshDesign } from '../../../core/mesh/meshDesign';
import { applyReconstruction } from './reconstruction';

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
